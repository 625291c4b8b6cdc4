import { greatest } from 'd3-array';

import { compareSpeeds, roundToDisplayedSpeed } from '../speedUnits';
import type { LocalTime } from '../time/localTime';

/** A player's latest result, and the result before it. */
export interface SpeedChange {
  speedKmh: number;
  baselineKmh: number;
  baselineTime: LocalTime;
}

export interface Score {
  playerId: string;
  /** The speed that decides the rank. */
  speedKmh: number;
  /** Null if the player has no earlier result, or if `hasNoRegularSwing` is true. */
  change: SpeedChange | null;
  /** True if the score comes only from warm-up and non-dominant swings. */
  hasNoRegularSwing?: boolean;
}

export interface RankedScore extends Score {
  /** Counts from 1. */
  rank: number;
}

export interface Improvement extends SpeedChange {
  playerId: string;
}

/** Sorts `scores` fastest first. Equal speeds keep their order and share a rank: 1, 2, 2, 4. */
export function rankScores<Item extends Pick<Score, 'speedKmh'>>(
  scores: readonly Item[],
): (Item & Pick<RankedScore, 'rank'>)[] {
  const sortedScores = [...scores].sort((first, second) =>
    compareSpeeds(second.speedKmh, first.speedKmh),
  );

  let rank = 1;
  return sortedScores.map((score, index) => {
    if (compareSpeeds(score.speedKmh, sortedScores[rank - 1].speedKmh) < 0) rank = index + 1;
    return { ...score, rank };
  });
}

export function isImprovement({ speedKmh, baselineKmh }: SpeedChange): boolean {
  return compareSpeeds(speedKmh, baselineKmh) > 0;
}

function getGainKmh({ speedKmh, baselineKmh }: SpeedChange): number {
  return roundToDisplayedSpeed(speedKmh, 'kmh') - roundToDisplayedSpeed(baselineKmh, 'kmh');
}

/** Of two equal gains, the one from the lower baseline is the greater in proportion. */
function compareGains(first: SpeedChange, second: SpeedChange): number {
  return (
    compareSpeeds(getGainKmh(first), getGainKmh(second)) ||
    compareSpeeds(second.baselineKmh, first.baselineKmh)
  );
}

/** Returns the greatest gain among `scores`, or undefined if no player has improved. */
export function findMostImproved(scores: readonly Score[]): Improvement | undefined {
  const improvements = scores.flatMap(({ playerId, change }) =>
    change && isImprovement(change) ? { playerId, ...change } : [],
  );
  return greatest(improvements, compareGains);
}
