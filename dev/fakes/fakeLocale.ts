import type { DeviceLocale } from '@/logic/models/deviceLocale';
import type { TimeZone } from '@/logic/time/timeZones';
import type { LocaleService } from '@/services/types';

/** Without a region, the default speed unit is km/h. */
const DEFAULT_DEVICE_LOCALE: DeviceLocale = {
  languageTags: ['en'],
  regionCode: null,
  is24HourClock: true,
};

export interface FakeLocale extends LocaleService {
  updateDeviceLocale: (patch: Partial<DeviceLocale>) => void;
  setTimeZone: (timeZone: string) => void;
}

export function createFakeLocale(overrides: Partial<DeviceLocale> = {}): FakeLocale {
  let deviceLocale = { ...DEFAULT_DEVICE_LOCALE, ...overrides };
  let timeZone: TimeZone = null;
  return {
    getTimeZone: () => timeZone,
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
    },
    getDeviceLocale: () => deviceLocale,
    hasDecimalComma: () => (0.5).toLocaleString(deviceLocale.languageTags[0]).includes(','),
    updateDeviceLocale(patch) {
      deviceLocale = { ...deviceLocale, ...patch };
    },
  };
}
