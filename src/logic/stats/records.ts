import type { SportId } from '../models/sport';
import type { SwingSummary } from '../models/swing';
import { compareSpeeds } from '../speedUnits';

export type RecordsBySport = Partial<Record<SportId, SwingSummary>>;

function isBetterSwing(swing: SwingSummary, record: SwingSummary): boolean {
  const speedOrder = compareSpeeds(swing.maxSpeedKmh, record.maxSpeedKmh);
  return speedOrder === 0 ? swing.startedAtMs < record.startedAtMs : speedOrder > 0;
}

/** Returns the swing with the highest `maxSpeedKmh` at 0.1 km/h. The earlier swing wins a tie. */
export function findFastestSwing(swings: readonly SwingSummary[]): SwingSummary | undefined {
  let fastestSwing: SwingSummary | undefined;
  for (const swing of swings) {
    if (!fastestSwing || isBetterSwing(swing, fastestSwing)) fastestSwing = swing;
  }
  return fastestSwing;
}

/** Returns the result of `findFastestSwing` for each sport, in one pass over `swings`. */
export function findRecords(swings: readonly SwingSummary[]): RecordsBySport {
  const records: RecordsBySport = {};
  for (const swing of swings) {
    const record = records[swing.sportId];
    if (!record || isBetterSwing(swing, record)) records[swing.sportId] = swing;
  }
  return records;
}
