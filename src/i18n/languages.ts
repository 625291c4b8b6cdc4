/** Decides the fonts, line heights and letter case that a language can use. */
export type WritingSystem =
  | 'arabic'
  | 'bengali'
  | 'cjk'
  | 'cyrillic'
  | 'devanagari'
  | 'greek'
  | 'hebrew'
  | 'latin'
  | 'thai'
  | 'turkish'
  | 'vietnamese';

interface Language {
  nativeName: string;
  writingSystem: WritingSystem;
  /** A function, so that only the language files in use are evaluated. */
  loadTranslations: () => object;
}

function defineLanguage(
  nativeName: string,
  writingSystem: WritingSystem,
  loadTranslations: () => object,
): Language {
  return { nativeName, writingSystem, loadTranslations };
}

/** In the order of the language picker: Latin-script names alphabetically, then by script. */
export const LANGUAGES = {
  en: defineLanguage('English', 'latin', () => require('./locales/en.json')),
};

export type LanguageTag = keyof typeof LANGUAGES;

export const LANGUAGE_TAGS = Object.keys(LANGUAGES) as LanguageTag[];
export const DEFAULT_LANGUAGE: LanguageTag = 'en';

export function isLanguageTag(value: string): value is LanguageTag {
  return Object.hasOwn(LANGUAGES, value);
}
