import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleService } from './types';

export function createLocaleService(): LocaleService {
  return {
    // Not cached: Android changes these preferences without restarting the app.
    getDeviceLocale() {
      const locales = getLocales();
      return {
        languageTags: locales.map((locale) => locale.languageTag),
        regionCode: locales[0].regionCode,
        is24HourClock: getCalendars()[0].uses24hourClock,
      };
    },
  };
}
