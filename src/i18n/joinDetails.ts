type OptionalDetail = string | false | null | undefined;

const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06FF]/;
const ARABIC_COMMA = '\u060C';

/** The result of `isolateUserText`, whose script says nothing about the app's language. */
const USER_TEXT_PATTERN = /\u2068[^\u2069]*\u2069/g;

/**
 * Joins independent facts into one line, such as "Tennis · 520 ms". Skips absent ones. Text in
 * Arabic script gets a comma instead, because the Arabic-Indic zero is a dot.
 */
export function joinDetails(...details: OptionalDetail[]): string {
  const presentDetails = details.filter(Boolean);
  const appText = presentDetails.join('').replace(USER_TEXT_PATTERN, '');
  const isArabicScript = ARABIC_SCRIPT_PATTERN.test(appText);
  return presentDetails.join(isArabicScript ? `${ARABIC_COMMA} ` : ' · ');
}

/** Joins independent facts into an accessibility label. Screen readers pause at each comma. */
export function joinSpokenDetails(...details: OptionalDetail[]): string {
  return details.filter(Boolean).join(', ');
}
