import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural/cardinals';

import { DEFAULT_LANGUAGE, LANGUAGES, type LanguageTag } from './languages';
import type englishTranslations from './locales/en.json';

/** The dotted path of every string and plural group in `Tree`. */
type LeafPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
    ? Key
    : `${Key}.${LeafPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = LeafPath<typeof englishTranslations>;

/** `values.count` selects the plural form. Numeric values are formatted for the locale. */
export type Translate = (
  key: TranslationKey,
  values?: Record<string, string | number | undefined>,
) => string;

export function createTranslator(
  language: LanguageTag,
  formatNumber: (value: number) => string,
): Translate {
  const i18n = new I18n(
    {},
    { locale: language, defaultLocale: DEFAULT_LANGUAGE, enableFallback: true },
  );
  for (const tag of new Set([DEFAULT_LANGUAGE, language])) {
    i18n.store({ [tag]: LANGUAGES[tag].loadTranslations() });
  }

  // i18n-js applies English plural rules to every language unless a rule is registered.
  const getPluralCategory = pluralRules[language.split('-')[0] as keyof typeof pluralRules];
  i18n.pluralization.register(language, (_i18n, count) => [getPluralCategory(count), 'other']);

  const interpolateValues = i18n.interpolate;
  i18n.interpolate = (instance, message, values) => {
    const formattedEntries = Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(value) : value,
    ]);
    return interpolateValues(instance, message, Object.fromEntries(formattedEntries));
  };

  return (key, values) => i18n.t(key, values);
}
