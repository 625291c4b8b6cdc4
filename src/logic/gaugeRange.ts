import type { SpeedUnit } from './models/settings';
import type { SportId } from './models/sport';
import { convertFromKmh } from './speedUnits';

/** Puts a strong amateur swing at about two thirds of the gauge. */
const BASE_RANGES_KMH: Record<SportId, number> = {
  tennis: 140,
  badminton: 180,
  tableTennis: 80,
  baseball: 160,
  golf: 160,
};

const RANGE_INCREMENTS: Record<SpeedUnit, number> = { kmh: 20, mph: 10 };

/** Leaves room to beat the highest marker. */
const MARKER_HEADROOM_RATIO = 1.1;

/** Returns the gauge's maximum as a round number in `unit`, above `highestMarkerKmh`. */
export function getGaugeMaximum(
  sportId: SportId,
  unit: SpeedUnit,
  highestMarkerKmh: number,
): number {
  const rangeKmh = Math.max(BASE_RANGES_KMH[sportId], highestMarkerKmh * MARKER_HEADROOM_RATIO);
  const increment = RANGE_INCREMENTS[unit];
  return Math.ceil(convertFromKmh(rangeKmh, unit) / increment) * increment;
}

/** Moves two positions on the gauge away from their midpoint until they are `minDistance` apart. */
export function separateMarkerRatios(
  firstRatio: number,
  secondRatio: number,
  minDistance: number,
): [number, number] {
  const overlap = Math.max(minDistance - Math.abs(secondRatio - firstRatio), 0);
  const offset = (firstRatio <= secondRatio ? overlap : -overlap) / 2;
  return [firstRatio - offset, secondRatio + offset];
}
