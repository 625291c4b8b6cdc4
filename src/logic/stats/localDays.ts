import { MS_PER_DAY, MS_PER_MINUTE } from '../timeUnits';

/** Shifts the Unix time `timeMs` so that its UTC date and time are those of the local clock. */
export function shiftToLocalTime(timeMs: number): number {
  return timeMs - new Date(timeMs).getTimezoneOffset() * MS_PER_MINUTE;
}

/**
 * Returns the local calendar day of the Unix time `timeMs`, counted from 1 January 1970.
 * Consecutive days differ by exactly 1, also across a daylight-saving change.
 */
export function getDayIndex(timeMs: number): number {
  return Math.floor(shiftToLocalTime(timeMs) / MS_PER_DAY);
}

/** Returns the first instant of the local day `dayIndex`. */
export function getDayStart(dayIndex: number): Date {
  return new Date(1970, 0, 1 + dayIndex);
}
