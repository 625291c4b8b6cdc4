import type { SensorSource } from './fields';
import type { SportId } from './sport';
import type { Workout } from './workout';

/** In graphemes. */
export const MAX_TITLE_LENGTH = 30;

export interface Session {
  id: string;
  playerId: string;
  /** Absent until the user enters one. */
  title?: string;
  /** The id of the other player's session that the swings were moved from. */
  movedFromId?: string;
  sportId: SportId;
  source: SensorSource;
  /** ISO 8601, in UTC. */
  startedAt: string;
  endedAt: string | null;
  /** The number of swings detected. Deleting a swing does not change it. */
  swingCount: number;
  state: 'idle' | 'measuring' | 'stopped' | 'interrupted';
  /** Absent for free swings. */
  workout?: Workout;
  /** The contest that the swings count in. It can have been deleted. */
  contestId?: string;
  /** True once a drop in speed has led to the suggestion of a rest. */
  isRestSuggested?: boolean;
}

export function createSession(
  fields: Pick<Session, 'id' | 'playerId' | 'sportId' | 'source' | 'startedAt'>,
): Session {
  return { ...fields, endedAt: null, swingCount: 0, state: 'idle' };
}

export function interruptIfMeasuring(session: Session): Session {
  return session.state === 'measuring' ? { ...session, state: 'interrupted' } : session;
}
