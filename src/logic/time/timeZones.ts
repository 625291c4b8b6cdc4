import memoize from 'lodash/memoize';

import { convertToLocalTime, type LocalTime } from './localTime';
import { MS_PER_MINUTE } from '../timeUnits';

/** An IANA name. Null stands for the JavaScript engine's zone, which Hermes fixes at launch. */
export type TimeZone = string | null;

/** Every clock change falls on a quarter of an hour, so the offset is constant within one. */
const OFFSET_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** Memoised twice, because constructing and calling a formatter are both slow on Hermes. */
const getOffsetLookup = memoize((timeZone: string) => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  return memoize((timeMs: number) => {
    const [month, day, year, hour, minute] = formatter.format(timeMs).split(/\D+/).map(Number);
    return (Date.UTC(year, month - 1, day, hour, minute) - timeMs) / MS_PER_MINUTE;
  });
});

/** Returns the minutes east of UTC at the Unix time `timeMs`. Throws for an unknown `timeZone`. */
export function getUtcOffsetMinutes(timeMs: number, timeZone: TimeZone): number {
  // Subtraction from 0 avoids the -0 that negation gives in UTC.
  if (timeZone === null) return 0 - new Date(timeMs).getTimezoneOffset();
  return getOffsetLookup(timeZone)(Math.floor(timeMs / OFFSET_INTERVAL_MS) * OFFSET_INTERVAL_MS);
}

export function getTimeInZone(timeMs: number, timeZone: TimeZone): LocalTime {
  return convertToLocalTime(timeMs, getUtcOffsetMinutes(timeMs, timeZone));
}
