import { extent, greatest } from 'd3-array';
import chunk from 'lodash/chunk';

import { getSwingDayIndex, groupByDay, selectSwingsInRange, type DayRange } from './periods';
import { getDayRange } from './progress';
import type { SpeedChange } from './ranking';
import { computeSpeedStats, type SpeedStats } from './speedStats';
import { getDailyBests, type DailyBest } from './trend';
import type { SwingSummary } from '../models/swing';
import { compareSpeeds } from '../speedUnits';

/** A report of fewer days also charts the days before it, up to this many in all. */
const MIN_CHART_DAY_COUNT = 6;

/** Beyond this many days, each point is the best of several. */
const MAX_CHART_POINT_COUNT = 30;

export interface PlayerReport extends SpeedStats, Pick<SwingSummary, 'playerId' | 'sportId'> {
  /** From the first to the last of the reported swings. */
  period: DayRange;
  change: SpeedChange | null;
  /** The day of `change.speedKmh`. Undefined without `change`, or if that speed is `bestKmh`. */
  changeDay: DailyBest | undefined;
  /** Of regular swings, oldest first. None is later than `period`. */
  dailyBests: DailyBest[];
}

function computeDailyBests(
  sportSwings: readonly SwingSummary[],
  lastDayIndex: number,
): DailyBest[] {
  const { firstDayIndex } = getDayRange(sportSwings, 'all', lastDayIndex);
  const swings = selectSwingsInRange(sportSwings, { firstDayIndex, lastDayIndex });
  return getDailyBests(groupByDay(swings));
}

function selectChartDays(days: readonly DailyBest[], period: DayRange): DailyBest[] {
  const dailyBests = days.filter(
    (day, index) =>
      day.dayIndex >= period.firstDayIndex || index >= days.length - MIN_CHART_DAY_COUNT,
  );

  return chunk(dailyBests, Math.ceil(dailyBests.length / MAX_CHART_POINT_COUNT)).flatMap(
    (bucket) => greatest(bucket, (day) => day.bestKmh) ?? [],
  );
}

/**
 * Summarizes `reportedSwings`, which must be a non-empty subset of `sportSwings`. Those are one
 * player's swings of one sport, in ascending `startedAtMs`.
 */
export function computePlayerReport(
  reportedSwings: readonly SwingSummary[],
  sportSwings: readonly SwingSummary[],
  change: SpeedChange | null,
): PlayerReport {
  const [{ playerId, sportId }] = reportedSwings;
  const [firstDayIndex = 0, lastDayIndex = 0] = extent(reportedSwings, getSwingDayIndex);
  const period = { firstDayIndex, lastDayIndex };
  const stats = computeSpeedStats(reportedSwings);
  const days = computeDailyBests(sportSwings, lastDayIndex);
  const isChangeBelowBest = change !== null && compareSpeeds(change.speedKmh, stats.bestKmh) < 0;

  return {
    ...stats,
    playerId,
    sportId,
    period,
    change,
    changeDay: isChangeBelowBest ? days.at(-1) : undefined,
    dailyBests: selectChartDays(days, period),
  };
}
