/** Joins independent facts into one line, such as "Tennis · 520 ms". Skips absent ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
