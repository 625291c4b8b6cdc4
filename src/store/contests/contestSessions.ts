import type { Contest } from '@/logic/models/contest';
import { createSession, type Session } from '@/logic/models/session';
import { createId } from '@/services/createId';
import type { Repositories } from '@/storage/repositories';

import { deleteEmptySessions } from '../sessions/emptySessions';

function selectSessions({ sessionRepository }: Repositories, contestId: string): Session[] {
  return sessionRepository.listItems().filter((session) => session.contestId === contestId);
}

/**
 * Returns the session of the current turn's player. A new one is stored before its first swing,
 * because only the session links that swing to `contest` after a restart.
 */
export function getOrCreateTurnSession(repositories: Repositories, contest: Contest): Session {
  const { id: contestId, sportId } = contest;
  const [{ playerId }] = contest.pendingTurns;
  const storedSession = selectSessions(repositories, contestId).find(
    (session) => session.playerId === playerId,
  );
  if (storedSession) return storedSession;

  const startedAt = new Date().toISOString();
  const session = {
    ...createSession({ id: createId(), playerId, sportId, source: 'phone', startedAt }),
    contestId,
  };
  void repositories.sessionRepository.saveItems([session]);
  return session;
}

/** Deletes the sessions that never had a swing. After a restart, `swingCount` can be too low. */
export function deleteUnusedSessions(repositories: Repositories, contestId: string): void {
  const sessions = selectSessions(repositories, contestId).filter(
    ({ swingCount }) => swingCount === 0,
  );
  void deleteEmptySessions(repositories, sessions);
}
