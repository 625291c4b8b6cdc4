import union from 'lodash/union';

import { findUnfinishedTurn } from './turns';
import { MAX_CONTESTANT_COUNT, type Contest } from '../models/contest';
import type { SwingSummary } from '../models/swing';

/** Returns who can take the next turn: the queue, the skipped players, then those who can join. */
export function selectCandidateIds(
  contest: Contest,
  swings: readonly SwingSummary[],
  rosterIds: readonly string[],
): string[] {
  const { playerIds, pendingTurns } = contest;
  const queuedIds = pendingTurns.map(({ playerId }) => playerId);
  const joinableIds = playerIds.length < MAX_CONTESTANT_COUNT ? rosterIds : [];
  return union(queuedIds, playerIds, joinableIds).filter((playerId) =>
    findUnfinishedTurn(contest, swings, playerId),
  );
}

export function getCandidateStatus(
  contest: Contest,
  swings: readonly SwingSummary[],
  playerId: string,
): 'waiting' | 'skipped' | 'notJoined' {
  if (!contest.playerIds.includes(playerId)) return 'notJoined';

  const roundIndex = findUnfinishedTurn(contest, swings, playerId)?.roundIndex;
  const isWaiting = contest.pendingTurns.some(
    (turn) => turn.playerId === playerId && turn.roundIndex === roundIndex && !turn.isDeferred,
  );
  return isWaiting ? 'waiting' : 'skipped';
}
