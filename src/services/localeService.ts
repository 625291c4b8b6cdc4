import { getCalendars, getLocales } from 'expo-localization';
import memoize from 'lodash/memoize';
import { Platform } from 'react-native';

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

// On iOS, expo-localization takes a time pattern without `a` for a 24-hour one. The 12-hour patterns
// of these locales have `B`, a flexible day period, in its place.
const FLEXIBLE_DAY_PERIOD_TAG_PATTERN = /^(hi|zh-Hant|zh-TW)\b/;

function getClockPreference(languageTag: string): boolean | null {
  const { uses24hourClock } = getCalendars()[0];
  const isUnreliable = Platform.OS === 'ios' && FLEXIBLE_DAY_PERIOD_TAG_PATTERN.test(languageTag);
  return uses24hourClock && isUnreliable ? null : uses24hourClock;
}

export function createLocaleService(): LocaleService {
  return {
    // Not cached: Android changes these preferences without restarting the app.
    getDeviceLocale() {
      const locales = getLocales();
      return {
        languageTags: locales.map((locale) => locale.languageTag),
        regionCode: locales[0].regionCode,
        is24HourClock: getClockPreference(locales[0].languageTag),
      };
    },
    hasDecimalComma: () => getLocales()[0].decimalSeparator === ',',
    getTimeZone() {
      const { timeZone } = getCalendars()[0];
      return timeZone !== null && isSupportedTimeZone(timeZone) ? timeZone : null;
    },
  };
}
