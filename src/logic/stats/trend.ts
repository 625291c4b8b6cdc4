import { mean, sum } from 'd3-array';

/** With fewer days, one good or bad day decides the slope. */
const MIN_TREND_DAY_COUNT = 5;

interface DailyBest {
  dayIndex: number;
  bestKmh: number;
}

/** The fitted line rises by `changeKmh` over the `dayCount` days that the data spans. */
export interface Trend {
  changeKmh: number;
  dayCount: number;
}

/** Fits a least-squares line to `days`, which must be ascending. Returns null for too few days. */
export function computeTrend(days: readonly DailyBest[]): Trend | null {
  if (days.length < MIN_TREND_DAY_COUNT) return null;

  const meanDayIndex = mean(days, (day) => day.dayIndex) ?? 0;
  const slopeKmhPerDay =
    sum(days, (day) => (day.dayIndex - meanDayIndex) * day.bestKmh) /
    sum(days, (day) => (day.dayIndex - meanDayIndex) ** 2);
  const elapsedDayCount = days[days.length - 1].dayIndex - days[0].dayIndex;

  return { changeKmh: slopeKmhPerDay * elapsedDayCount, dayCount: elapsedDayCount + 1 };
}
