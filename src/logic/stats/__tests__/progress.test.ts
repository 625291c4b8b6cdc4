import { buildSwingSummary } from '@dev/fixtures/builders';

import { getDayStart } from '../../time/localTime';
import { computeProgress } from '../progress';

const TODAY_INDEX = 21_000;

function buildSwingDaysAgo(dayCount: number, maxSpeedKmh = 80) {
  return buildSwingSummary({
    startedAtMs: getDayStart(TODAY_INDEX - dayCount),
    utcOffsetMinutes: 0,
    maxSpeedKmh,
  });
}

describe('computeProgress', () => {
  it.each([
    ['week', 2],
    ['month', 4],
    ['all', 5],
  ] as const)('counts the days inside the %s range, today included', (range, expectedDayCount) => {
    const swings = [30, 29, 7, 6, 0].map((dayCount) => buildSwingDaysAgo(dayCount));

    expect(computeProgress(swings, range, TODAY_INDEX).activeDayCount).toBe(expectedDayCount);
  });

  it('gives each day its count, best and average', () => {
    const swings = [70, 95, 90].map((speedKmh) => buildSwingDaysAgo(0, speedKmh));

    const { periods } = computeProgress(swings, 'week', TODAY_INDEX);

    expect(periods).toMatchObject([{ swingCount: 3, bestKmh: 95, averageKmh: 85 }]);
  });

  it('gives a single day of swings a week-long axis', () => {
    const { axis } = computeProgress([buildSwingDaysAgo(0)], 'all', TODAY_INDEX);

    expect(axis).toEqual({ firstDayIndex: TODAY_INDEX - 6, lastDayIndex: TODAY_INDEX });
  });

  it.each([
    [90, 'day'],
    [365, 'week'],
    [5 * 365, 'month'],
  ])('groups a history of %i days by %s', (dayCount, expectedUnit) => {
    expect(computeProgress([buildSwingDaysAgo(dayCount)], 'all', TODAY_INDEX).periodUnit).toBe(
      expectedUnit,
    );
  });

  it('includes a swing dated in the future in all time', () => {
    expect(computeProgress([buildSwingDaysAgo(-3)], 'all', TODAY_INDEX).total.swingCount).toBe(1);
  });

  it.each([
    [[0], 4],
    [[3, 2, 1, 0], 1],
    [[5, 4, 3, 2, 1, 0], 0],
  ])('with swings %j days ago, needs %i more days for a trend', (dayCounts, expectedDayCount) => {
    const swings = dayCounts.map((dayCount) => buildSwingDaysAgo(dayCount));

    expect(computeProgress(swings, 'week', TODAY_INDEX).missingTrendDayCount).toBe(
      expectedDayCount,
    );
  });

  it.each([
    [[0, 0], true],
    [[1, 0], false],
    [[20, 0], false],
  ])('with swings %j days ago, sets isFirstDay to %s', (dayCounts, isFirstDay) => {
    const swings = dayCounts.map((dayCount) => buildSwingDaysAgo(dayCount));

    expect(computeProgress(swings, 'week', TODAY_INDEX).isFirstDay).toBe(isFirstDay);
  });

  it('has no periods without swings', () => {
    expect(computeProgress([], 'all', TODAY_INDEX).periods).toEqual([]);
  });
});

describe('all time with 20 recent days', () => {
  const recentSwings = Array.from({ length: 20 }, (_, dayIndex) =>
    buildSwingDaysAgo(19 - dayIndex),
  );

  it.each([
    ['27 years ago', [buildSwingDaysAgo(27 * 365), ...recentSwings]],
    ['10 years ahead', [...recentSwings, buildSwingDaysAgo(-10 * 365)]],
  ])('omits a swing dated %s', (_date, swings) => {
    expect(computeProgress(swings, 'all', TODAY_INDEX)).toMatchObject({
      axis: { firstDayIndex: TODAY_INDEX - 19, lastDayIndex: TODAY_INDEX },
      unchartedSwingCount: 1,
    });
  });

  it('keeps a swing from before a break of a year', () => {
    const swings = [buildSwingDaysAgo(385), ...recentSwings];

    expect(computeProgress(swings, 'all', TODAY_INDEX).total.swingCount).toBe(21);
  });
});
