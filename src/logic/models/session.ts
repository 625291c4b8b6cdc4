import type { SensorSource } from './fields';
import type { SportId } from './sport';

export interface Session {
  id: string;
  playerId: string;
  sportId: SportId;
  source: SensorSource;
  /** ISO 8601, in UTC. */
  startedAt: string;
  endedAt: string | null;
  /** The number of swings detected. Deleting a swing does not change it. */
  swingCount: number;
  state: 'idle' | 'measuring' | 'stopped' | 'interrupted';
}

export function createSession(
  fields: Pick<Session, 'id' | 'playerId' | 'sportId' | 'source' | 'startedAt'>,
): Session {
  return { ...fields, endedAt: null, swingCount: 0, state: 'idle' };
}

export function interruptIfMeasuring(session: Session): Session {
  return session.state === 'measuring' ? { ...session, state: 'interrupted' } : session;
}
