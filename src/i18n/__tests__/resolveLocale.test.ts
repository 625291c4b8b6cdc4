import { FOLLOW_DEVICE } from '@/logic/models/settings';

import { resolveLocale } from '../resolveLocale';

function buildDeviceLocale(...languageTags: string[]) {
  return { languageTags, regionCode: null, is24HourClock: false };
}

describe('resolveLocale', () => {
  it.each([
    ['iw-IL', 'he'],
    ['in-ID', 'id'],
    ['no-NO', 'nb'],
    ['nn-NO', 'nb'],
    ['tl-PH', 'fil'],
    ['pt-PT', 'pt'],
    ['zh', 'zh-Hans'],
    ['zh-CN', 'zh-Hans'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh-TW', 'zh-Hant'],
    ['zh-HK', 'zh-Hant'],
    ['zh-MO', 'zh-Hant'],
    ['zh-Hant-US', 'zh-Hant'],
  ])('serves a device in %s with %s', (deviceTag, expectedLanguage) => {
    expect(resolveLocale(FOLLOW_DEVICE, buildDeviceLocale(deviceTag)).language).toBe(
      expectedLanguage,
    );
  });

  it("takes the first supported language of the device's list", () => {
    expect(
      resolveLocale(FOLLOW_DEVICE, buildDeviceLocale('eu-ES', 'es-ES', 'en-US')).language,
    ).toBe('es');
  });

  it('falls back to English', () => {
    expect(resolveLocale(FOLLOW_DEVICE, buildDeviceLocale('eu-ES')).language).toBe('en');
  });

  it("formats with the device's region and clock for the device's language", () => {
    expect(resolveLocale(FOLLOW_DEVICE, buildDeviceLocale('en-GB'))).toEqual({
      language: 'en',
      localeTag: 'en-GB',
      is24HourClock: false,
    });
  });

  it('formats a chosen language by its own conventions', () => {
    expect(resolveLocale('de', buildDeviceLocale('en-US'))).toEqual({
      language: 'de',
      localeTag: 'de',
      is24HourClock: null,
    });
  });
});
