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

/** Returns `session` as if it had only `swing`, and no title or workout. */
export function narrowSession(session: Session, swing: SwingSummary): Session {
  const { id, playerId, sportId, source, movedFromId, contestId } = session;
  const startedAt = new Date(swing.startedAtMs).toISOString();
  return {
    ...createSession({ id, playerId, sportId, source, startedAt }),
    endedAt: startedAt,
    swingCount: 1,
    movedFromId,
    contestId,
  };
}

function isFreeSession(session: Session): boolean {
  return session.workout === undefined;
}

function canMerge(first: Session, second: Session): boolean {
  if (first.contestId || second.contestId) return first.contestId === second.contestId;
  const isRelated = first.movedFromId === second.id || second.movedFromId === first.id;
  return isRelated && isFreeSession(first) === isFreeSession(second);
}

/**
 * Returns the session that receives the swings of `session`. That is the one of `playerSessions`
 * that is in the same contest or related to it by an earlier move, or else a copy with `newIdentity`.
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
