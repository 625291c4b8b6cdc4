import type { DeviceLocale } from '@/logic/models/deviceLocale';

import { DEFAULT_LANGUAGE, isLanguageTag, type LanguageTag } from './languages';

export interface Locale {
  /** Selects the language file. */
  language: LanguageTag;
  /** Selects number and date formats: `language`, with the device's region for that language. */
  localeTag: string;
  /** Null leaves the choice to `localeTag`. */
  is24HourClock: boolean | null;
}

/** Legacy codes that Android still reports, and languages served by a close relative. */
const LANGUAGE_ALIASES: Partial<Record<string, string>> = {
  in: 'id',
  iw: 'he',
  nn: 'nb',
  no: 'nb',
  tl: 'fil',
};

const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'TW', 'HK', 'MO'];
const REGION_SUBTAG_PATTERN = /^([A-Z]{2}|\d{3})$/;

function getLanguageOfTag(deviceTag: string): string {
  const [languageCode, ...subtags] = deviceTag.split('-');
  if (languageCode !== 'zh') return LANGUAGE_ALIASES[languageCode] ?? languageCode;

  const isTraditional =
    !subtags.includes('Hans') &&
    subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** A `languageSetting` that is not a supported tag selects the first supported device language. */
export function resolveLocale(languageSetting: string, deviceLocale: DeviceLocale): Locale {
  const deviceLanguages = deviceLocale.languageTags.map(getLanguageOfTag);
  const language = [languageSetting, ...deviceLanguages].find(isLanguageTag) ?? DEFAULT_LANGUAGE;

  const deviceTag = deviceLocale.languageTags.find((tag) => getLanguageOfTag(tag) === language);
  if (deviceTag === undefined) return { language, localeTag: language, is24HourClock: null };

  const region = deviceTag.split('-').find((subtag) => REGION_SUBTAG_PATTERN.test(subtag));
  return {
    language,
    localeTag: region === undefined ? language : `${language}-${region}`,
    is24HourClock: deviceLocale.is24HourClock,
  };
}
