import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';

import { getPlayer, type Player } from '@/logic/models/player';
import type { Session } from '@/logic/models/session';
import type { Swing, SwingEdit, SwingSummary } from '@/logic/models/swing';
import { correctStrokeSide, getTargetSession } from '@/logic/players/moves';
import { createId } from '@/services/createId';
import type { Repositories } from '@/storage/repositories';
import { EDIT_BATCH_SWING_COUNT } from '@/storage/swings/swingRepository';

interface SwingMove {
  swings: readonly SwingSummary[];
  /** The sessions of `swings`, as far as they are stored. */
  sessions: readonly Session[];
  newOwner: Player;
  /** True if the swings leave their workout's set. */
  isSetCleared?: boolean;
}

/**
 * Stores the new owner's sessions, then moves the swings into them in batches. Wherever the app
 * stops, each swing is in a session of its own player. Resolves to the new session ids by the
 * old ones. Rejects on a read error.
 */
export async function moveSwings(
  { profileRepository, sessionRepository, swingRepository }: Repositories,
  { swings, sessions, newOwner, isSetCleared }: SwingMove,
): Promise<Map<string, string>> {
  const { players } = profileRepository.state.getState().value;
  const playerSessions = sessionRepository
    .listItems()
    .filter(({ playerId }) => playerId === newOwner.id);
  const targetsBySessionId = new Map(
    sessions.map((session) => [
      session.id,
      getTargetSession(session, playerSessions, { id: createId(), playerId: newOwner.id }),
    ]),
  );
  const targetIdsBySessionId = new Map(
    uniq(swings.map((swing) => swing.sessionId)).map((sessionId) => [
      sessionId,
      targetsBySessionId.get(sessionId)?.id ?? createId(),
    ]),
  );

  function getEdit(swing: Swing): SwingEdit {
    return {
      ...correctStrokeSide(swing, getPlayer(players, swing.playerId), newOwner),
      playerId: newOwner.id,
      sessionId: targetIdsBySessionId.get(swing.sessionId),
      set: isSetCleared ? null : swing.set,
    };
  }

  await sessionRepository.saveItems([...targetsBySessionId.values()]);
  for (const batch of chunk(swings, EDIT_BATCH_SWING_COUNT)) {
    await swingRepository.editSwings(
      batch.map((swing) => swing.id),
      getEdit,
    );
  }
  return targetIdsBySessionId;
}
