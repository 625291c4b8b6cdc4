import type { Contest } from '@/logic/models/contest';
import { createSession, type Session } from '@/logic/models/session';
import { createId } from '@/services/createId';
import type { Repositories } from '@/storage/repositories';

function selectSessions({ sessionRepository }: Repositories, contestId: string): Session[] {
  const sessions = [...sessionRepository.state.getState().itemsById.values()];
  return sessions.filter((session) => session.contestId === contestId);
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
  const { summaries } = repositories.swingRepository.state.getState();
  const usedIds = new Set(summaries.map((swing) => swing.sessionId));
  const unusedIds = selectSessions(repositories, contestId)
    .filter(({ id, swingCount }) => swingCount === 0 && !usedIds.has(id))
    .map(({ id }) => id);
  void repositories.sessionRepository.deleteItems(unusedIds);
}
