const MS_PER_MINUTE = 60_000;

/** Returns the device's local `YYYY-MM-DD` and `HH:MM:SS` for the Unix time `timeMs`. */
export function formatLocalDateTime(timeMs: number): { date: string; time: string } {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * MS_PER_MINUTE;
  const [date, time] = new Date(timeMs - offsetMs).toISOString().split(/[T.]/);
  return { date, time };
}
