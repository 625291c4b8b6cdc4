type OptionalDetail = string | false | null | undefined;

/** Joins independent facts into one line, such as "Tennis · 520 ms". Skips absent ones. */
export function joinDetails(...details: OptionalDetail[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Joins independent facts into an accessibility label. Screen readers pause at each comma. */
export function joinSpokenDetails(...details: OptionalDetail[]): string {
  return details.filter(Boolean).join(', ');
}
