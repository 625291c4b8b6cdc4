import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import orderBy from 'lodash/orderBy';

import { selectContestSwings, type SwingHistory } from './contestSwings';
import { computeScoreKmh, computeStandings, type Standing } from './standings';
import type { Contest } from '../models/contest';
import { compareSpeeds } from '../speedUnits';
import { selectPlayerSwings } from '../stats/playerSwings';
import type { RankedScore, SpeedChange } from '../stats/ranking';
import { findFastestSwing } from '../stats/records';
import { convertToLocalTime, type LocalTime } from '../time/localTime';

export interface ContestHistory extends SwingHistory {
  contestsById: ReadonlyMap<string, Contest>;
}

interface ContestScore extends Standing, RankedScore {
  /** True if a swing of the contest beat the record that the player had before it. */
  hasNewRecord: boolean;
}

export interface ContestResult {
  contest: Contest;
  /** Fastest first. */
  scores: ContestScore[];
  /** The contestants without a swing. */
  unrankedPlayerIds: string[];
}

type Baseline = Omit<SpeedChange, 'speedKmh'>;

export function getContestTime({ startedAt, utcOffsetMinutes }: Contest): LocalTime {
  return convertToLocalTime(Date.parse(startedAt), utcOffsetMinutes);
}

/** Returns the contests that have swings, latest first. */
export function selectPlayedContests(history: ContestHistory): Contest[] {
  const contests = [...history.contestsById.values()].filter(
    (contest) => selectContestSwings(contest, history).length > 0,
  );
  return orderBy(contests, (contest) => contest.startedAt, 'desc');
}

/**
 * Returns each player's score in their previous contest of the same sport. It is scored by the
 * method of `contest`, so that a best speed is never compared with an average.
 */
function findBaselines(contest: Contest, history: ContestHistory): Map<string, Baseline> {
  const earlierContests = selectPlayedContests(history).filter(
    ({ sportId, startedAt }) => sportId === contest.sportId && startedAt < contest.startedAt,
  );
  const baselinesByPlayerId = new Map<string, Baseline>();
  for (const earlierContest of earlierContests) {
    const swings = selectContestSwings(earlierContest, history).filter(
      ({ playerId }) => !baselinesByPlayerId.has(playerId),
    );
    const baselineTime = getContestTime(earlierContest);
    for (const { playerId, speedKmh } of computeStandings(swings, contest.scoring)) {
      baselinesByPlayerId.set(playerId, { baselineKmh: speedKmh, baselineTime });
    }
  }
  return baselinesByPlayerId;
}

function hasNewRecord({ playerId, swings }: Standing, { summaries }: SwingHistory): boolean {
  const [{ sportId, startedAtMs }] = swings;
  const earlierSwings = selectPlayerSwings(summaries, playerId, sportId).filter(
    (swing) => swing.startedAtMs < startedAtMs,
  );
  const previousRecord = findFastestSwing(earlierSwings);
  if (!previousRecord) return false;
  return compareSpeeds(computeScoreKmh(swings, 'best'), previousRecord.maxSpeedKmh) > 0;
}

/** `rosterIds` are the players on the phone. Any other contestant has been deleted. */
export function computeContestResult(
  contest: Contest,
  history: ContestHistory,
  rosterIds: readonly string[],
): ContestResult {
  const baselinesByPlayerId = findBaselines(contest, history);
  const standings = computeStandings(selectContestSwings(contest, history), contest.scoring);
  const scores = standings.map((standing) => {
    const baseline = baselinesByPlayerId.get(standing.playerId);
    return {
      ...standing,
      change: baseline ? { ...baseline, speedKmh: standing.speedKmh } : null,
      hasNewRecord: hasNewRecord(standing, history),
    };
  });
  const unrankedPlayerIds = difference(
    intersection(contest.playerIds, rosterIds),
    scores.map(({ playerId }) => playerId),
  );
  return { contest, scores, unrankedPlayerIds };
}
