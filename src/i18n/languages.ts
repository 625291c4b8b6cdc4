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

export type LayoutDirection = 'ltr' | 'rtl';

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
  id: defineLanguage('Bahasa Indonesia', 'latin', () => require('./locales/id.json')),
  ms: defineLanguage('Bahasa Melayu', 'latin', () => require('./locales/ms.json')),
  ca: defineLanguage('Català', 'latin', () => require('./locales/ca.json')),
  cs: defineLanguage('Čeština', 'latin', () => require('./locales/cs.json')),
  da: defineLanguage('Dansk', 'latin', () => require('./locales/da.json')),
  de: defineLanguage('Deutsch', 'latin', () => require('./locales/de.json')),
  en: defineLanguage('English', 'latin', () => require('./locales/en.json')),
  es: defineLanguage('Español', 'latin', () => require('./locales/es.json')),
  fil: defineLanguage('Filipino', 'latin', () => require('./locales/fil.json')),
  fr: defineLanguage('Français', 'latin', () => require('./locales/fr.json')),
  hr: defineLanguage('Hrvatski', 'latin', () => require('./locales/hr.json')),
  it: defineLanguage('Italiano', 'latin', () => require('./locales/it.json')),
  hu: defineLanguage('Magyar', 'latin', () => require('./locales/hu.json')),
  nl: defineLanguage('Nederlands', 'latin', () => require('./locales/nl.json')),
  nb: defineLanguage('Norsk bokmål', 'latin', () => require('./locales/nb.json')),
  pl: defineLanguage('Polski', 'latin', () => require('./locales/pl.json')),
  pt: defineLanguage('Português', 'latin', () => require('./locales/pt.json')),
  ro: defineLanguage('Română', 'latin', () => require('./locales/ro.json')),
  sk: defineLanguage('Slovenčina', 'latin', () => require('./locales/sk.json')),
  fi: defineLanguage('Suomi', 'latin', () => require('./locales/fi.json')),
  sv: defineLanguage('Svenska', 'latin', () => require('./locales/sv.json')),
  vi: defineLanguage('Tiếng Việt', 'vietnamese', () => require('./locales/vi.json')),
  tr: defineLanguage('Türkçe', 'turkish', () => require('./locales/tr.json')),
  el: defineLanguage('Ελληνικά', 'greek', () => require('./locales/el.json')),
  bg: defineLanguage('Български', 'cyrillic', () => require('./locales/bg.json')),
  ru: defineLanguage('Русский', 'cyrillic', () => require('./locales/ru.json')),
  uk: defineLanguage('Українська', 'cyrillic', () => require('./locales/uk.json')),
  he: defineLanguage('עברית', 'hebrew', () => require('./locales/he.json')),
  ar: defineLanguage('العربية', 'arabic', () => require('./locales/ar.json')),
  fa: defineLanguage('فارسی', 'arabic', () => require('./locales/fa.json')),
  hi: defineLanguage('हिन्दी', 'devanagari', () => require('./locales/hi.json')),
  bn: defineLanguage('বাংলা', 'bengali', () => require('./locales/bn.json')),
  th: defineLanguage('ไทย', 'thai', () => require('./locales/th.json')),
  ko: defineLanguage('한국어', 'cjk', () => require('./locales/ko.json')),
  ja: defineLanguage('日本語', 'cjk', () => require('./locales/ja.json')),
  'zh-Hans': defineLanguage('简体中文', 'cjk', () => require('./locales/zh-Hans.json')),
  'zh-Hant': defineLanguage('繁體中文', 'cjk', () => require('./locales/zh-Hant.json')),
};

export type LanguageTag = keyof typeof LANGUAGES;

export const LANGUAGE_TAGS = Object.keys(LANGUAGES) as LanguageTag[];
export const DEFAULT_LANGUAGE: LanguageTag = 'en';

export function isLanguageTag(value: string): value is LanguageTag {
  return Object.hasOwn(LANGUAGES, value);
}
