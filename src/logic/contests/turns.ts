import { range } from 'd3-array';
import findLastIndex from 'lodash/findLastIndex';

import type { Contest, ContestSetup, Turn } from '../models/contest';
import type { SwingSummary } from '../models/swing';

export function scheduleTurns({ playerIds, roundCount }: ContestSetup): Turn[] {
  return range(roundCount).flatMap((roundIndex) =>
    playerIds.map((playerId) => ({ playerId, roundIndex })),
  );
}

export function selectTurnSwings(swings: readonly SwingSummary[], turn: Turn): SwingSummary[] {
  return swings.filter(
    ({ playerId, set }) => playerId === turn.playerId && set?.index === turn.roundIndex,
  );
}

export function countRemainingSwings(
  { turnSwingCount }: Contest,
  swings: readonly SwingSummary[],
  turn: Turn,
): number {
  return Math.max(0, turnSwingCount - selectTurnSwings(swings, turn).length);
}

/** Returns the turn of the last of `swings`, which can be unfinished. */
export function findLastTurn(swings: readonly SwingSummary[]): Turn | undefined {
  const swing = swings.at(-1);
  return swing?.set && { playerId: swing.playerId, roundIndex: swing.set.index };
}

/** Returns the earliest turn of `playerId` that lacks swings, whether or not it is pending. */
export function findUnfinishedTurn(
  contest: Contest,
  swings: readonly SwingSummary[],
  playerId: string,
): Turn | undefined {
  return scheduleTurns({ ...contest, playerIds: [playerId] }).find(
    (turn) => countRemainingSwings(contest, swings, turn) > 0,
  );
}

/** Makes `turn` the first of `turns`, and removes it from any later index. */
export function prependTurn(turns: readonly Turn[], turn: Turn): Turn[] {
  const otherTurns = turns.filter(
    ({ playerId, roundIndex }) => playerId !== turn.playerId || roundIndex !== turn.roundIndex,
  );
  return [turn, ...otherTurns];
}

/** Inserts `turn` after the last of `turns` whose round is at most `roundIndex`. */
export function appendToRound(turns: readonly Turn[], turn: Turn, roundIndex: number): Turn[] {
  const index = findLastIndex(turns, (candidate) => candidate.roundIndex <= roundIndex) + 1;
  return [...turns.slice(0, index), turn, ...turns.slice(index)];
}

/** A turn is deferred at most once, so that skipping absent players always ends their round. */
export function canDeferTurn({ pendingTurns: [turn, ...laterTurns] }: Contest): boolean {
  return !turn.isDeferred && laterTurns.some(({ roundIndex }) => roundIndex <= turn.roundIndex);
}
