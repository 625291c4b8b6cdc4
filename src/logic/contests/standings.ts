import { groups } from 'd3-array';

import type { ScoringMethod } from '../models/contest';
import type { SwingSummary } from '../models/swing';
import { compareSpeeds } from '../speedUnits';
import { rankScores } from '../stats/ranking';
import { computeGroupStats } from '../stats/speedStats';

export interface Standing {
  playerId: string;
  /** Counts from 1. Equal speeds share a rank. */
  rank: number;
  speedKmh: number;
  /** Never empty, and oldest first. */
  swings: SwingSummary[];
}

export function computeScoreKmh(swings: readonly SwingSummary[], scoring: ScoringMethod): number {
  const { bestKmh, averageKmh } = computeGroupStats(swings);
  return scoring === 'best' ? bestKmh : averageKmh;
}

/** Ranks the owners of `contestSwings`, fastest first. */
export function computeStandings(
  contestSwings: readonly SwingSummary[],
  scoring: ScoringMethod,
): Standing[] {
  return rankScores(
    groups(contestSwings, (swing) => swing.playerId).map(([playerId, swings]) => ({
      playerId,
      swings,
      speedKmh: computeScoreKmh(swings, scoring),
    })),
  );
}

/**
 * Returns the rank that `swing` earns against the other players of `standings`: by its own speed,
 * or with average scoring by its player's average up to and including it.
 */
export function computeSwingRank(
  swing: SwingSummary,
  standings: readonly Standing[],
  scoring: ScoringMethod,
): number {
  const playerSwings = standings.find(({ playerId }) => playerId === swing.playerId)?.swings ?? [];
  const scoredSwings =
    scoring === 'best' ? [swing] : playerSwings.slice(0, playerSwings.indexOf(swing) + 1);
  const scoreKmh = computeScoreKmh(scoredSwings, scoring);
  const fasterStandings = standings.filter(
    ({ playerId, speedKmh }) =>
      playerId !== swing.playerId && compareSpeeds(speedKmh, scoreKmh) > 0,
  );
  return fasterStandings.length + 1;
}
