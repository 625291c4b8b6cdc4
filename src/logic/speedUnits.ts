import type { SpeedUnit } from './models/settings';

export const SPEED_FRACTION_DIGIT_COUNT = 1;

const KMH_PER_UNIT: Record<SpeedUnit, number> = { kmh: 1, mph: 1.609344 };

/** The United States and the United Kingdom, with their territories and Crown Dependencies. */
const MPH_REGION_CODES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'GB', 'GG', 'IM', 'JE'];

export function convertFromKmh(speedKmh: number, unit: SpeedUnit): number {
  return speedKmh / KMH_PER_UNIT[unit];
}

export function convertToKmh(speed: number, unit: SpeedUnit): number {
  return speed * KMH_PER_UNIT[unit];
}

/** Converts `speedKmh` to `unit`, at the precision that screens show. */
export function roundToDisplayedSpeed(speedKmh: number, unit: SpeedUnit): number {
  const scale = 10 ** SPEED_FRACTION_DIGIT_COUNT;
  return Math.round(convertFromKmh(speedKmh, unit) * scale) / scale;
}

/** Returns the customary speed unit for an ISO 3166-1 `regionCode`. */
export function getRegionSpeedUnit(regionCode: string | null): SpeedUnit {
  return regionCode !== null && MPH_REGION_CODES.includes(regionCode) ? 'mph' : 'kmh';
}
