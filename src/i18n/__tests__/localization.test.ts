/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import type { SpeedUnit } from '@/logic/models/settings';
import { convertToLocalTime } from '@/logic/time/localTime';

import { formatMinutes } from '../formatMinutes';
import { LANGUAGE_TAGS, LANGUAGES } from '../languages';
import { createLocalization } from '../localization';

const EVENING = convertToLocalTime(Date.parse('2026-05-01T18:42:00Z'), 0);

function buildLocalization(
  language: string,
  unit: SpeedUnit = 'kmh',
  is24HourClock: boolean | null = null,
) {
  return createLocalization(
    { language, unit },
    { languageTags: ['en-US'], regionCode: 'US', is24HourClock },
  );
}

beforeEach(() => setTimeZone('UTC'));
afterEach(() => jest.restoreAllMocks());

describe('translations', () => {
  it('evaluates only the active language and English', () => {
    const loadSpies = LANGUAGE_TAGS.map((tag) => jest.spyOn(LANGUAGES[tag], 'loadTranslations'));

    buildLocalization('fi');

    expect(LANGUAGE_TAGS.filter((_, index) => loadSpies[index].mock.calls.length > 0)).toEqual([
      'en',
      'fi',
    ]);
  });

  it.each([
    [1, 'one'],
    [3, 'few'],
    [11, 'many'],
    [21, 'one'],
  ])('selects the Russian plural form of %i', (count, expectedForm) => {
    const swingCount = { one: 'one', few: 'few', many: 'many', other: 'other' };
    jest.spyOn(LANGUAGES.ru, 'loadTranslations').mockReturnValue({ common: { swingCount } });

    expect(buildLocalization('ru').translate('common.swingCount', { count })).toBe(expectedForm);
  });

  it('falls back to English for a missing key', () => {
    jest.spyOn(LANGUAGES.ru, 'loadTranslations').mockReturnValue({});

    expect(buildLocalization('ru').translate('measure.start')).toBe('Start');
  });

  it("writes a count in the locale's digits", () => {
    expect(buildLocalization('fa').translate('common.swingCount', { count: 12 })).toContain('۱۲');
  });

  it('lays out Arabic, Persian and Hebrew from right to left', () => {
    const rightToLeftTags = LANGUAGE_TAGS.filter(
      (tag) => buildLocalization(tag).direction === 'rtl',
    );

    expect(rightToLeftTags.sort()).toEqual(['ar', 'fa', 'he']);
  });
});

describe('speeds', () => {
  it("uses the locale's decimal separator", () => {
    expect(buildLocalization('de').formatSpeed(96.44).value).toBe('96,4');
  });

  it('attaches the unit of the settings with a no-break space', () => {
    expect(buildLocalization('en', 'mph').formatSpeed(160.9344).text).toBe('100.0\u00A0mph');
  });

  it.each([
    ['kmh', '100'],
    ['mph', '62.1'],
  ] as const)('writes a goal of 100 km/h in %s as %s', (unit, expectedValue) => {
    expect(buildLocalization('en', unit).formatGoalSpeed(100).value).toBe(expectedValue);
  });
});

describe('speed differences', () => {
  it.each([
    // 82.3 − 80.1
    [82.34, 80.06, 'kmh', '+2.2'],
    // 46.6 − 61.5
    [75.04, 98.9, 'mph', '−14.9'],
  ] as const)(
    'subtracts %f and %f km/h as displayed in %s',
    (speedKmh, baselineKmh, unit, expectedValue) => {
      const { formatSpeedDifference } = buildLocalization('en', unit);

      expect(formatSpeedDifference(speedKmh, baselineKmh).value).toBe(expectedValue);
    },
  );

  it.each(['kmh', 'mph'] as const)('writes a tie as ±0.0 in %s', (unit) => {
    expect(buildLocalization('en', unit).formatSpeedDifference(80.14, 80.06).value).toBe('±0.0');
  });

  it('writes the gap between 105 and a displayed 99.1 as 5.9', () => {
    expect(buildLocalization('en').formatSpeedGap(105, 99.05).value).toBe('5.9');
  });

  it('writes the gap between 100 and 99.9 km/h as <0.1 mph', () => {
    expect(buildLocalization('en', 'mph').formatSpeedGap(100, 99.9).value).toBe('<0.1');
  });

  it.each(['kmh', 'mph'] as const)('adds a part and its gap up to the total in %s', (unit) => {
    const { formatSpeed, formatSpeedGap } = buildLocalization('en', unit);

    const sum = Number(formatSpeed(30.26).value) + Number(formatSpeedGap(80.54, 30.26).value);

    expect(sum).toBeCloseTo(Number(formatSpeed(80.54).value));
  });
});

describe('right-to-left quantities', () => {
  it('isolates a number together with its Latin-script unit', () => {
    expect(buildLocalization('he').formatDuration(520).text).toBe('\u2067520\u00A0ms\u2069');
  });

  it('isolates a signed number from left to right', () => {
    expect(buildLocalization('he').formatSpeedDifference(82.3, 80).value).toBe('\u2066+2.3\u2069');
  });
});

describe('times', () => {
  it.each([
    ['en', /^6:42\sPM$/],
    ['de', /^18:42$/],
  ])('uses the customary clock of %s', (language, expectedPattern) => {
    expect(buildLocalization(language).formatDate(EVENING, 'time')).toMatch(expectedPattern);
  });

  it("honours the device's 24-hour setting", () => {
    expect(buildLocalization('en', 'kmh', true).formatDate(EVENING, 'time')).toBe('18:42');
  });

  it("does not shift a local time by the engine's time zone", () => {
    setTimeZone('Europe/Berlin');

    expect(buildLocalization('de').formatDate(EVENING, 'time')).toBe('18:42');
  });
});

it('joins minutes to their unit with a no-break space', () => {
  expect(formatMinutes(8, buildLocalization('en').translate)).toBe('8\u00A0min');
});
