import { max, mean, quantileSorted, sort, sum } from 'd3-array';

import type { DayGroup } from './periods';
import { selectRegularSwings } from './speedStats';

/** With fewer days, one good or bad day decides the slope. */
export const MIN_TREND_DAY_COUNT = 5;

/** Tukey's outer fence, in interquartile ranges. */
const FENCE_RANGE_COUNT = 3;

/** A break of up to a month is ordinary, however close together the other days are. */
const MIN_FENCE_DAY_COUNT = 30;

export interface DailyBest {
  dayIndex: number;
  bestKmh: number;
}

/** The fitted line rises by `changeKmh` over the `dayCount` days that the data spans. */
export interface Trend {
  changeKmh: number;
  dayCount: number;
}

/** Returns the best regular swing's speed for each of `days` that has a regular swing. */
export function getDailyBests(days: readonly DayGroup[]): DailyBest[] {
  return days.flatMap(({ dayIndex, swings }) => {
    const bestKmh = max(selectRegularSwings(swings), (swing) => swing.maxSpeedKmh);
    return bestKmh === undefined ? [] : [{ dayIndex, bestKmh }];
  });
}

/** A day far from all the others, such as one dated by a wrong clock, would decide the slope. */
export function omitOutlierDays<Day extends { dayIndex: number }>(days: readonly Day[]): Day[] {
  const dayIndexes = sort(days.map((day) => day.dayIndex));
  const lowerQuartile = quantileSorted(dayIndexes, 0.25) ?? 0;
  const upperQuartile = quantileSorted(dayIndexes, 0.75) ?? 0;
  const fenceDayCount = Math.max(
    FENCE_RANGE_COUNT * (upperQuartile - lowerQuartile),
    MIN_FENCE_DAY_COUNT,
  );
  return days.filter(
    ({ dayIndex }) =>
      dayIndex >= lowerQuartile - fenceDayCount && dayIndex <= upperQuartile + fenceDayCount,
  );
}

/** Returns how many more days `computeTrend` needs. */
export function countMissingTrendDays(days: readonly DailyBest[]): number {
  return Math.max(MIN_TREND_DAY_COUNT - omitOutlierDays(days).length, 0);
}

/** Fits a least-squares line to `allDays`, which must be ascending. Returns null for too few days. */
export function computeTrend(allDays: readonly DailyBest[]): Trend | null {
  const days = omitOutlierDays(allDays);
  if (days.length < MIN_TREND_DAY_COUNT) return null;

  const meanDayIndex = mean(days, (day) => day.dayIndex) ?? 0;
  const slopeKmhPerDay =
    sum(days, (day) => (day.dayIndex - meanDayIndex) * day.bestKmh) /
    sum(days, (day) => (day.dayIndex - meanDayIndex) ** 2);
  const elapsedDayCount = days[days.length - 1].dayIndex - days[0].dayIndex;

  return { changeKmh: slopeKmhPerDay * elapsedDayCount, dayCount: elapsedDayCount + 1 };
}
