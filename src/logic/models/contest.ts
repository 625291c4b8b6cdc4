import type { SportId } from './sport';

export const MIN_CONTESTANT_COUNT = 2;
export const MAX_CONTESTANT_COUNT = 40;

export const SCORING_METHODS = ['best', 'average'] as const;
export type ScoringMethod = (typeof SCORING_METHODS)[number];

export interface ContestSetup {
  /** In the order of their turns. An ended contest keeps the id of a player deleted later. */
  playerIds: string[];
  sportId: SportId;
  roundCount: number;
  turnSwingCount: number;
  scoring: ScoringMethod;
}

export interface Turn {
  playerId: string;
  /** The `set.index` of the turn's swings. */
  roundIndex: number;
  /** True once a skip has moved the turn to the end of its round. */
  isDeferred?: boolean;
}

/** It holds no score. Its swings are those of the sessions whose `contestId` is `id`. */
export interface Contest extends ContestSetup {
  id: string;
  /** ISO 8601, in UTC. */
  startedAt: string;
  utcOffsetMinutes: number;
  status: 'active' | 'completed' | 'endedEarly';
  /** A queue that starts with the current turn. It is empty unless `status` is `active`. */
  pendingTurns: Turn[];
  /** The swings that a redo has replaced. They never count, even if they are still stored. */
  discardedSwingIds: string[];
}
