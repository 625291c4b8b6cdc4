import { getSwingDayIndex, getTrailingDays, type DayRange } from './periods';
import { RANGE_DAY_COUNTS, type ProgressRange } from './progress';
import { rankScores, type RankedScore, type Score } from './ranking';
import type { DailyBest } from './trend';
import type { SportId } from '../models/sport';
import { isRegularSwing, type SwingSummary } from '../models/swing';
import { getDayStart } from '../time/localTime';

/** Selects the swings that a ranking or a report covers. */
export interface ScoreFilter extends DayRange {
  sportId: SportId;
}

export interface PlayerRanking {
  scores: RankedScore[];
  /** The players without a swing that matches the filter. */
  unrankedPlayerIds: string[];
}

interface ScoreAccumulator {
  /** Of every kind of swing within the range. */
  bestKmh?: number;
  /** The last two days with regular swings. Either can precede the range. */
  latestDay?: DailyBest;
  previousDay?: DailyBest;
}

export function createScoreFilter(
  sportId: SportId,
  range: ProgressRange,
  todayIndex: number,
): ScoreFilter {
  return range === 'all'
    ? { sportId, firstDayIndex: -Infinity, lastDayIndex: Infinity }
    : { sportId, ...getTrailingDays(todayIndex, RANGE_DAY_COUNTS[range]) };
}

/** Accepts days in any order, because a later swing can have an earlier day after a flight west. */
function updateLastDays(accumulator: ScoreAccumulator, dayIndex: number, speedKmh: number): void {
  const { latestDay, previousDay } = accumulator;
  if (dayIndex === latestDay?.dayIndex) {
    latestDay.bestKmh = Math.max(latestDay.bestKmh, speedKmh);
  } else if (dayIndex === previousDay?.dayIndex) {
    previousDay.bestKmh = Math.max(previousDay.bestKmh, speedKmh);
  } else if (!latestDay || dayIndex > latestDay.dayIndex) {
    accumulator.previousDay = latestDay;
    accumulator.latestDay = { dayIndex, bestKmh: speedKmh };
  } else if (!previousDay || dayIndex > previousDay.dayIndex) {
    accumulator.previousDay = { dayIndex, bestKmh: speedKmh };
  }
}

function accumulateScores(
  summaries: readonly SwingSummary[],
  { sportId, firstDayIndex, lastDayIndex }: ScoreFilter,
): Map<string, ScoreAccumulator> {
  const accumulatorsByPlayerId = new Map<string, ScoreAccumulator>();
  for (const swing of summaries) {
    if (swing.sportId !== sportId) continue;
    const dayIndex = getSwingDayIndex(swing);
    if (dayIndex > lastDayIndex) continue;

    const accumulator = accumulatorsByPlayerId.get(swing.playerId) ?? {};
    accumulatorsByPlayerId.set(swing.playerId, accumulator);
    if (dayIndex >= firstDayIndex) {
      accumulator.bestKmh = Math.max(accumulator.bestKmh ?? 0, swing.maxSpeedKmh);
    }
    if (isRegularSwing(swing)) updateLastDays(accumulator, dayIndex, swing.maxSpeedKmh);
  }
  return accumulatorsByPlayerId;
}

function compareLastDays(
  { latestDay, previousDay }: ScoreAccumulator,
  { firstDayIndex }: ScoreFilter,
): Pick<Score, 'change' | 'hasNoRegularSwing'> {
  if (!latestDay || latestDay.dayIndex < firstDayIndex) {
    return { change: null, hasNoRegularSwing: true };
  }
  if (!previousDay) return { change: null };
  return {
    change: {
      speedKmh: latestDay.bestKmh,
      baselineKmh: previousDay.bestKmh,
      baselineTime: getDayStart(previousDay.dayIndex),
    },
  };
}

/**
 * Ranks `playerIds` by their best swing that matches `filter`, in one pass over `summaries`. A
 * change compares the best of a player's latest day in the range with that of their day before it.
 */
export function rankPlayers(
  summaries: readonly SwingSummary[],
  playerIds: readonly string[],
  filter: ScoreFilter,
): PlayerRanking {
  const accumulatorsByPlayerId = accumulateScores(summaries, filter);
  const scores: Score[] = [];
  const unrankedPlayerIds: string[] = [];
  for (const playerId of playerIds) {
    const accumulator = accumulatorsByPlayerId.get(playerId);
    if (accumulator?.bestKmh === undefined) {
      unrankedPlayerIds.push(playerId);
    } else {
      scores.push({
        playerId,
        speedKmh: accumulator.bestKmh,
        ...compareLastDays(accumulator, filter),
      });
    }
  }
  return { scores: rankScores(scores), unrankedPlayerIds };
}
