import type { Translate } from './translator';

/** Returns a duration such as "8 min", which does not wrap between the number and the unit. */
export function formatMinutes(minutes: number, translate: Translate): string {
  return translate('units.minutes', { minutes }).replaceAll(' ', '\u00A0');
}
