// A moved swing joins a session of its new player, so no session ever has two players' swings.
import type { Player } from '../models/player';
import { createSession, type Session } from '../models/session';
import { mirrorStrokeSide, type Swing, type SwingEdit, type SwingSummary } from '../models/swing';

/** Returns the edit that gives `swing` the detected stroke side of `newOwner`'s handedness. */
export function correctStrokeSide(swing: Swing, owner: Player, newOwner: Player): SwingEdit {
  const basis = swing.strokeSideBasis ?? (swing.sportId === 'tennis' ? owner.handed : 'manual');
  if (basis === 'manual' || basis === newOwner.handed) return {};
  return { strokeSide: mirrorStrokeSide(swing.strokeSide), strokeSideBasis: newOwner.handed };
}

/** Returns `session` as if it were an untitled free session of `swing` alone. */
export function narrowSession(session: Session, swing: SwingSummary): Session {
  const { id, playerId, sportId, source, movedFromId } = session;
  const startedAt = new Date(swing.startedAtMs).toISOString();
  return {
    ...createSession({ id, playerId, sportId, source, startedAt }),
    endedAt: startedAt,
    swingCount: 1,
    movedFromId,
  };
}

function isFreeSession(session: Session): boolean {
  return session.workout === undefined;
}

function canMerge(first: Session, second: Session): boolean {
  const isRelated = first.movedFromId === second.id || second.movedFromId === first.id;
  return isRelated && isFreeSession(first) === isFreeSession(second);
}

/**
 * Returns the session that receives the swings of `session`. That is the one of `playerSessions`
 * that an earlier move split from it or that it was split from, or else a copy with `newIdentity`.
 */
export function getTargetSession(
  session: Session,
  playerSessions: readonly Session[],
  newIdentity: Pick<Session, 'id' | 'playerId'>,
): Session {
  const related = playerSessions.find((candidate) => canMerge(candidate, session));
  if (!related) return { ...session, ...newIdentity, state: 'stopped', movedFromId: session.id };
  return {
    ...related,
    title: related.title ?? session.title,
    workout: related.workout ?? session.workout,
    startedAt: session.startedAt < related.startedAt ? session.startedAt : related.startedAt,
  };
}
