import { max } from 'd3-array';

import {
  getPeriod,
  getSwingDayIndex,
  getTrailingDays,
  groupByDay,
  groupByPeriod,
  selectSwingsInRange,
  type DayGroup,
  type DayRange,
  type PeriodUnit,
} from './periods';
import { computeSpeedStats, type SpeedStats } from './speedStats';
import {
  computeTrend,
  countMissingTrendDays,
  getDailyBests,
  omitOutlierDays,
  type Trend,
} from './trend';
import type { SwingSummary } from '../models/swing';
import { DAYS_PER_WEEK } from '../timeUnits';

export const PROGRESS_RANGES = ['week', 'month', 'all'] as const;
export type ProgressRange = (typeof PROGRESS_RANGES)[number];

/** Counted back from today. `all` grows from its minimum to cover the history. */
export const RANGE_DAY_COUNTS: Record<ProgressRange, number> = { week: 7, month: 30, all: 7 };

/** More bars than this would be under 2 pt wide on a phone. */
const MAX_PERIOD_COUNT = 120;

/** A break of up to two years is plausible, so a day this close to today is always charted. */
const MAX_PLAUSIBLE_BREAK_DAY_COUNT = 730;

export type PeriodStats = DayRange & SpeedStats;

export interface Progress {
  /** The extent of the time axis, in whole periods. */
  axis: DayRange;
  periodUnit: PeriodUnit;
  /** Only the periods that have swings, oldest first. */
  periods: PeriodStats[];
  total: SpeedStats;
  maxPeriodSwingCount: number;
  activeDayCount: number;
  /** True if the range holds every swing of the sport, and all are from one day. */
  isFirstDay: boolean;
  trend: Trend | null;
  /** The further days with swings that `trend` needs. */
  missingTrendDayCount: number;
  /** The swings that the range `all` omits because of their date. */
  unchartedSwingCount: number;
}

/** Omits a day far from both today and the others: a wrong clock would compress the whole axis. */
function getChartedDayIndexes(swings: readonly SwingSummary[], todayIndex: number): number[] {
  const days = Array.from(new Set(swings.map(getSwingDayIndex)), (dayIndex) => ({ dayIndex }));
  const clusteredDays = new Set(omitOutlierDays(days));
  return days
    .filter(
      (day) =>
        clusteredDays.has(day) ||
        Math.abs(day.dayIndex - todayIndex) <= MAX_PLAUSIBLE_BREAK_DAY_COUNT,
    )
    .map((day) => day.dayIndex);
}

/** Returns the days that the charts of `range` cover. */
export function getDayRange(
  swings: readonly SwingSummary[],
  range: ProgressRange,
  todayIndex: number,
): DayRange {
  const trailingDays = getTrailingDays(todayIndex, RANGE_DAY_COUNTS[range]);
  if (range !== 'all') return trailingDays;

  const dayIndexes = getChartedDayIndexes(swings, todayIndex);
  return {
    firstDayIndex: Math.min(trailingDays.firstDayIndex, ...dayIndexes),
    lastDayIndex: Math.max(todayIndex, ...dayIndexes),
  };
}

function choosePeriodUnit({ firstDayIndex, lastDayIndex }: DayRange): PeriodUnit {
  const dayCount = lastDayIndex - firstDayIndex + 1;
  if (dayCount <= MAX_PERIOD_COUNT) return 'day';
  return dayCount <= MAX_PERIOD_COUNT * DAYS_PER_WEEK ? 'week' : 'month';
}

function computePeriodStats(days: readonly DayGroup[], unit: PeriodUnit): PeriodStats[] {
  return groupByPeriod(days, unit).map(({ swings, ...period }) => ({
    ...period,
    ...computeSpeedStats(swings),
  }));
}

/** `sportSwings` are the swings of one sport, in ascending `startedAtMs`. */
export function computeProgress(
  sportSwings: readonly SwingSummary[],
  range: ProgressRange,
  todayIndex: number,
): Progress {
  const dayRange = getDayRange(sportSwings, range, todayIndex);
  const swings = selectSwingsInRange(sportSwings, dayRange);
  const periodUnit = choosePeriodUnit(dayRange);
  const days = groupByDay(swings);
  const periods = computePeriodStats(days, periodUnit);
  const dailyBests = getDailyBests(days);
  const outOfRangeSwingCount = sportSwings.length - swings.length;

  return {
    axis: {
      firstDayIndex: getPeriod(dayRange.firstDayIndex, periodUnit).firstDayIndex,
      lastDayIndex: getPeriod(dayRange.lastDayIndex, periodUnit).lastDayIndex,
    },
    periodUnit,
    periods,
    total: computeSpeedStats(swings),
    maxPeriodSwingCount: max(periods, (period) => period.swingCount) ?? 0,
    activeDayCount: days.length,
    isFirstDay: days.length === 1 && outOfRangeSwingCount === 0,
    trend: computeTrend(dailyBests),
    missingTrendDayCount: countMissingTrendDays(dailyBests),
    unchartedSwingCount: range === 'all' ? outOfRangeSwingCount : 0,
  };
}
