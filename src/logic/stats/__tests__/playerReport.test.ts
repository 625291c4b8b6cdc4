import { range } from 'd3-array';

import { buildPastSwing, TODAY_INDEX, WARM_UP } from './playerFixtures';
import type { SwingSummary } from '../../models/swing';
import { getDayStart } from '../../time/localTime';
import { computePlayerReport } from '../playerReport';

function getChartedSpeeds(reportedSwings: SwingSummary[], sportSwings = reportedSwings) {
  return computePlayerReport(reportedSwings, sportSwings, null).dailyBests.map(
    (day) => day.bestKmh,
  );
}

it('takes its figures from the reported swings only', () => {
  const swings = [buildPastSwing(40, 120), buildPastSwing(2, 80), buildPastSwing(1, 90)];

  expect(computePlayerReport(swings.slice(1), swings, null)).toMatchObject({
    swingCount: 2,
    bestKmh: 90,
    averageKmh: 85,
    period: { firstDayIndex: TODAY_INDEX - 2, lastDayIndex: TODAY_INDEX - 1 },
  });
});

describe('changeDay', () => {
  const baselineSwing = buildPastSwing(2, 90);
  const baseline = { baselineKmh: 90, baselineTime: getDayStart(TODAY_INDEX - 2) };

  it('is the latest day with a regular swing, if that was slower than the best', () => {
    const swings = [baselineSwing, buildPastSwing(1, 85), buildPastSwing(0, 60, WARM_UP)];

    const { changeDay } = computePlayerReport(swings, swings, { ...baseline, speedKmh: 85 });

    expect(changeDay).toMatchObject({ dayIndex: TODAY_INDEX - 1, bestKmh: 85 });
  });

  it('is undefined if the latest day has the best speed', () => {
    const swings = [baselineSwing, buildPastSwing(1, 95)];

    const { changeDay } = computePlayerReport(swings, swings, { ...baseline, speedKmh: 95 });

    expect(changeDay).toBeUndefined();
  });
});

describe('the chart', () => {
  it('has the best regular swing of each day', () => {
    const swings = [
      buildPastSwing(1, 99, WARM_UP),
      buildPastSwing(1, 80),
      buildPastSwing(1, 70),
      buildPastSwing(0, 85),
    ];

    expect(getChartedSpeeds(swings)).toEqual([80, 85]);
  });

  it('adds the five earlier days to a report of one day', () => {
    const swings = range(10).map((index) => buildPastSwing(300 - 30 * index, 70 + index));

    expect(getChartedSpeeds(swings.slice(-1), swings)).toEqual([74, 75, 76, 77, 78, 79]);
  });

  it('ends with the reported swings', () => {
    const swings = [buildPastSwing(5, 80), buildPastSwing(0, 90)];

    expect(getChartedSpeeds(swings.slice(0, 1), swings)).toEqual([80]);
  });

  it('keeps the fastest day when it downsamples a long history', () => {
    const swings = range(500).map((index) => buildPastSwing(500 - index, index === 123 ? 99 : 80));

    const speedsKmh = getChartedSpeeds(swings);

    expect(speedsKmh.length).toBeLessThanOrEqual(30);
    expect(speedsKmh).toContain(99);
  });

  it('omits a day that a wrong clock dated decades earlier', () => {
    const recentSwings = range(5).map((index) => buildPastSwing(5 - index, 80));

    expect(getChartedSpeeds([buildPastSwing(9000, 60), ...recentSwings])).not.toContain(60);
  });
});
