import { getCalendars, getLocales } from 'expo-localization';
import memoize from 'lodash/memoize';

import { getUtcOffsetMinutes } from '@/logic/time/timeZones';

import { logError } from './errorLog';
import type { LocaleService } from './types';

/** The system can report a name, such as `GMT+0530`, that `Intl` rejects. */
const isSupportedTimeZone = memoize((timeZone: string): boolean => {
  try {
    return Number.isInteger(getUtcOffsetMinutes(Date.now(), timeZone));
  } catch (cause) {
    logError(new Error(`Intl does not support timeZone ${timeZone}`, { cause }));
    return false;
  }
});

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
    hasDecimalComma: () => getLocales()[0].decimalSeparator === ',',
    getTimeZone() {
      const { timeZone } = getCalendars()[0];
      return timeZone !== null && isSupportedTimeZone(timeZone) ? timeZone : null;
    },
  };
}
