import type { SportId } from '../models/sport';
import type { SwingSummary } from '../models/swing';

export type RecordsBySport = Partial<Record<SportId, SwingSummary>>;

function isBetterSwing(swing: SwingSummary, record: SwingSummary): boolean {
  return swing.maxSpeedKmh === record.maxSpeedKmh
    ? swing.startedAtMs < record.startedAtMs
    : swing.maxSpeedKmh > record.maxSpeedKmh;
}

/** Returns each sport's swing with the highest `maxSpeedKmh`. The earlier swing wins a tie. */
export function findRecords(swings: readonly SwingSummary[]): RecordsBySport {
  const records: RecordsBySport = {};
  for (const swing of swings) {
    const record = records[swing.sportId];
    if (!record || isBetterSwing(swing, record)) records[swing.sportId] = swing;
  }
  return records;
}
