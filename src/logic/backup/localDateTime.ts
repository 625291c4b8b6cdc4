import { shiftToLocalTime } from '../stats/localDays';

/** Returns the device's local `YYYY-MM-DD` and `HH:MM:SS` for the Unix time `timeMs`. */
export function formatLocalDateTime(timeMs: number): { date: string; time: string } {
  const [date, time] = new Date(shiftToLocalTime(timeMs)).toISOString().split(/[T.]/);
  return { date, time };
}
