import type { SpeedUnit } from './models/settings';

export const SPEED_FRACTION_DIGIT_COUNT = 1;

const SPEED_SCALE = 10 ** SPEED_FRACTION_DIGIT_COUNT;

/** The smallest step of a displayed speed in its unit, and of a compared speed in km/h. */
export const SPEED_RESOLUTION = 1 / SPEED_SCALE;

const KMH_PER_UNIT: Record<SpeedUnit, number> = { kmh: 1, mph: 1.609344 };

/** The United States and the United Kingdom, with their territories and Crown Dependencies. */
const MPH_REGION_CODES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'GB', 'GG', 'IM', 'JE'];

export function convertFromKmh(speedKmh: number, unit: SpeedUnit): number {
  return speedKmh / KMH_PER_UNIT[unit];
}

export function convertToKmh(speed: number, unit: SpeedUnit): number {
  return speed * KMH_PER_UNIT[unit];
}

function roundSpeed(speed: number): number {
  return Math.round(speed * SPEED_SCALE) / SPEED_SCALE;
}

/**
 * Returns 1 if `speedKmh` is faster than `baselineKmh` at 0.1 km/h, -1 if it is slower and 0 for a
 * tie. Records and goals use this comparison, so that no status depends on the display unit.
 */
export function compareSpeeds(speedKmh: number, baselineKmh: number): number {
  return Math.sign(roundSpeed(speedKmh) - roundSpeed(baselineKmh));
}

/**
 * Converts `speedKmh` to `unit`, at the precision that screens show. It is rounded in km/h first,
 * so that tied speeds are displayed as the same value in every unit.
 */
export function roundToDisplayedSpeed(speedKmh: number, unit: SpeedUnit): number {
  return roundSpeed(convertFromKmh(roundSpeed(speedKmh), unit));
}

/** Returns the lowest multiple of 0.1 km/h that is displayed as `displayedSpeed` in `unit`. */
export function getLowestKmhDisplayedAs(displayedSpeed: number, unit: SpeedUnit): number {
  const lowerBoundKmh = convertToKmh(displayedSpeed - SPEED_RESOLUTION / 2, unit);
  return Math.ceil(lowerBoundKmh * SPEED_SCALE) / SPEED_SCALE;
}

/** Returns the customary speed unit for an ISO 3166-1 `regionCode`. */
export function getRegionSpeedUnit(regionCode: string | null): SpeedUnit {
  return regionCode !== null && MPH_REGION_CODES.includes(regionCode) ? 'mph' : 'kmh';
}
