import { extent } from 'd3-array';

import {
  getPeriod,
  getSwingDayIndex,
  groupByPeriod,
  selectSwingsInRange,
  type DayRange,
  type PeriodUnit,
} from './periods';
import { computeSpeedStats, type SpeedStats } from './speedStats';
import { computeTrend, type Trend } from './trend';
import type { SwingSummary } from '../models/swing';
import { DAYS_PER_WEEK } from '../timeUnits';

export const PROGRESS_RANGES = ['week', 'month', 'all'] as const;
export type ProgressRange = (typeof PROGRESS_RANGES)[number];

/** Counted back from today. `all` grows from its minimum to include every swing. */
const RANGE_DAY_COUNTS: Record<ProgressRange, number> = { week: 7, month: 30, all: 7 };

/** More bars than this would be under 2 pt wide on a phone. */
const MAX_PERIOD_COUNT = 120;

export type PeriodStats = DayRange & SpeedStats;

export interface Progress {
  /** The extent of the time axis, in whole periods. */
  axis: DayRange;
  periodUnit: PeriodUnit;
  /** Only the periods that have swings, oldest first. */
  periods: PeriodStats[];
  total: SpeedStats;
  activeDayCount: number;
  trend: Trend | null;
}

function getDayRange(
  swings: readonly SwingSummary[],
  range: ProgressRange,
  todayIndex: number,
): DayRange {
  const firstDayIndex = todayIndex - RANGE_DAY_COUNTS[range] + 1;
  if (range !== 'all') return { firstDayIndex, lastDayIndex: todayIndex };

  const [minDayIndex = firstDayIndex, maxDayIndex = todayIndex] = extent(swings, getSwingDayIndex);
  return {
    firstDayIndex: Math.min(firstDayIndex, minDayIndex),
    lastDayIndex: Math.max(todayIndex, maxDayIndex),
  };
}

function choosePeriodUnit({ firstDayIndex, lastDayIndex }: DayRange): PeriodUnit {
  const dayCount = lastDayIndex - firstDayIndex + 1;
  if (dayCount <= MAX_PERIOD_COUNT) return 'day';
  return dayCount <= MAX_PERIOD_COUNT * DAYS_PER_WEEK ? 'week' : 'month';
}

function computePeriodStats(swings: readonly SwingSummary[], unit: PeriodUnit): PeriodStats[] {
  return groupByPeriod(swings, unit).map(({ swings: periodSwings, ...period }) => ({
    ...period,
    ...computeSpeedStats(periodSwings),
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
  const days = computePeriodStats(swings, 'day');

  return {
    axis: {
      firstDayIndex: getPeriod(dayRange.firstDayIndex, periodUnit).firstDayIndex,
      lastDayIndex: getPeriod(dayRange.lastDayIndex, periodUnit).lastDayIndex,
    },
    periodUnit,
    periods: periodUnit === 'day' ? days : computePeriodStats(swings, periodUnit),
    total: computeSpeedStats(swings),
    activeDayCount: days.length,
    trend: computeTrend(days.map((day) => ({ dayIndex: day.firstDayIndex, bestKmh: day.bestKmh }))),
  };
}
