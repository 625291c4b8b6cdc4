/** Returns the ISO timestamp of noon, local time, `dayCount` days before Saturday 20 June 2026. */
export function getTimestampDaysAgo(dayCount: number, minutesAfterNoon = 0): string {
  return new Date(2026, 5, 20 - dayCount, 12, minutesAfterNoon).toISOString();
}

/** Sets Jest's clock to 13:00 on the day that `getTimestampDaysAgo` counts from. */
export function resetClock(): void {
  jest.useFakeTimers({ now: Date.parse(getTimestampDaysAgo(0, 60)) });
}
