import { greatest } from 'd3-array';
import intersection from 'lodash/intersection';

import { MAX_CONTESTANT_COUNT, type Contest, type ContestSetup } from '../models/contest';
import type { SportId } from '../models/sport';

export const ROUND_COUNT_RANGE = { min: 1, max: 10, step: 1 };
export const TURN_SWING_COUNT_RANGE = { min: 1, max: 10, step: 1 };

/** One round takes a squad of any size the least time, and three swings allow for a poor one. */
const DEFAULT_RULES = { roundCount: 1, turnSwingCount: 3, scoring: 'best' } as const;

/** Returns the set-up of `contest`, without the players that `rosterIds` lacks. */
export function getRematchSetup(contest: Contest, rosterIds: readonly string[]): ContestSetup {
  const { sportId, roundCount, turnSwingCount, scoring } = contest;
  const playerIds = intersection(contest.playerIds, rosterIds);
  return { playerIds, sportId, roundCount, turnSwingCount, scoring };
}

/** Returns the set-up of the latest of `contests`, or else the defaults for `sportId`. */
export function getInitialSetup(
  contests: Iterable<Contest>,
  rosterIds: readonly string[],
  sportId: SportId,
): ContestSetup {
  const latestContest = greatest(contests, (contest) => contest.startedAt);
  return latestContest
    ? getRematchSetup(latestContest, rosterIds)
    : { ...DEFAULT_RULES, sportId, playerIds: rosterIds.slice(0, MAX_CONTESTANT_COUNT) };
}
