const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/**
 * Returns the local calendar day of the Unix time `timeMs`, counted from 1 January 1970.
 * Consecutive days differ by exactly 1, also across a daylight-saving change.
 */
export function getDayIndex(timeMs: number): number {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * MS_PER_MINUTE;
  return Math.floor((timeMs - offsetMs) / MS_PER_DAY);
}

/** Returns the first instant of the local day `dayIndex`. */
export function getDayStart(dayIndex: number): Date {
  return new Date(1970, 0, 1 + dayIndex);
}
