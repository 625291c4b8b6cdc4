import type { Session } from '@/logic/models/session';
import type { Repositories } from '@/storage/repositories';

/** Deletes the members of `sessions` that have no swing. Resolves to false if the first write fails. */
export function deleteEmptySessions(
  { sessionRepository, swingRepository }: Repositories,
  sessions: readonly Session[],
): Promise<boolean> {
  const usedIds = new Set(
    swingRepository.state.getState().summaries.map((swing) => swing.sessionId),
  );
  return sessionRepository.deleteItems(
    sessions.map(({ id }) => id).filter((id) => !usedIds.has(id)),
  );
}
