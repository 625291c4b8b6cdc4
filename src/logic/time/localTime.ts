import { MS_PER_DAY, MS_PER_MINUTE } from '../timeUnits';

/**
 * A wall-clock reading: Unix time plus a UTC offset, so its UTC fields are the local date and time.
 * The brand prevents passing a Unix time in its place.
 */
export type LocalTime = number & { readonly brand: 'LocalTime' };

export function convertToLocalTime(timeMs: number, utcOffsetMinutes: number): LocalTime {
  return (timeMs + utcOffsetMinutes * MS_PER_MINUTE) as LocalTime;
}

/** Returns the start of a swing on the clock of the place where it was made. */
export function getLocalStartTime(swing: {
  startedAtMs: number;
  utcOffsetMinutes: number;
}): LocalTime {
  return convertToLocalTime(swing.startedAtMs, swing.utcOffsetMinutes);
}

/** Returns the calendar day of `localTime`, counted from 1 January 1970. */
export function getDayIndex(localTime: LocalTime): number {
  return Math.floor(localTime / MS_PER_DAY);
}

export function getDayStart(dayIndex: number): LocalTime {
  return (dayIndex * MS_PER_DAY) as LocalTime;
}

/** Returns `YYYY-MM-DD` and `HH:MM:SS`. */
export function formatIsoDateTime(localTime: LocalTime): { date: string; time: string } {
  const [date, time] = new Date(localTime).toISOString().split(/[T.]/);
  return { date, time };
}
