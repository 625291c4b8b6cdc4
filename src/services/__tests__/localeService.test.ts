import { Platform } from 'react-native';

import { createLocaleService } from '../localeService';
import { waitForWarning } from './waitForWarning';

const mockGetLocales = jest.fn();
const mockGetCalendars = jest.fn();

jest.mock('expo-localization', () => ({
  getLocales: () => mockGetLocales(),
  getCalendars: () => mockGetCalendars(),
}));

beforeEach(() => {
  mockGetLocales.mockReturnValue([
    { languageTag: 'de-CH', regionCode: 'CH' },
    { languageTag: 'zh-Hant-TW', regionCode: 'TW' },
  ]);
  mockGetCalendars.mockReturnValue([{ uses24hourClock: true }]);
});

describe('createLocaleService', () => {
  it('lists full language tags in order of preference', () => {
    expect(createLocaleService().getDeviceLocale().languageTags).toEqual(['de-CH', 'zh-Hant-TW']);
  });

  it('takes the region from the first locale', () => {
    expect(createLocaleService().getDeviceLocale().regionCode).toBe('CH');
  });

  it.each([true, false, null])('reports a 24-hour clock preference of %s', (uses24hourClock) => {
    mockGetCalendars.mockReturnValue([{ uses24hourClock }]);

    expect(createLocaleService().getDeviceLocale().is24HourClock).toBe(uses24hourClock);
  });

  it.each([
    [',', true],
    ['.', false],
    [null, false],
  ])('reports the decimal separator %j as a decimal comma: %s', (decimalSeparator, expected) => {
    mockGetLocales.mockReturnValue([{ decimalSeparator }]);

    expect(createLocaleService().hasDecimalComma()).toBe(expected);
  });

  it.each(['hi-IN', 'zh-Hant-TW'])(
    'ignores the 24-hour clock that only iOS always reports in %s',
    (languageTag) => {
      mockGetLocales.mockReturnValue([{ languageTag }]);

      expect(createLocaleService().getDeviceLocale().is24HourClock).toBe(
        Platform.OS === 'ios' ? null : true,
      );
    },
  );

  it("takes the time zone from the device's calendar", () => {
    mockGetCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);

    expect(createLocaleService().getTimeZone()).toBe('Europe/Berlin');
  });

  it('reports no time zone if Intl rejects its name', async () => {
    mockGetCalendars.mockReturnValue([{ timeZone: 'GMT+0530' }]);
    const warning = waitForWarning();

    expect(createLocaleService().getTimeZone()).toBeNull();
    await warning;
  });

  it('reports a language that changed while the app was running', () => {
    const locale = createLocaleService();
    locale.getDeviceLocale();

    mockGetLocales.mockReturnValue([{ languageTag: 'fr-FR', regionCode: 'FR' }]);

    expect(locale.getDeviceLocale().languageTags).toEqual(['fr-FR']);
  });
});
