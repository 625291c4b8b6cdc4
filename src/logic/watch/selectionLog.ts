import { LINK_TIMEOUT_MS } from './linkState';
import type { SportSelection } from './sportSelection';
import type { Session } from '../models/session';

/** One round of the largest squad, made while the watch is out of range. */
const MAX_PLAYER_SELECTION_COUNT = 200;

interface PlayerSelection {
  playerId: string;
  selectedAtMs: number;
  /** Equals `playerId` until that player is deleted. Null if their swings were deleted too. */
  ownerId: string | null;
}

/** The phone's selections with their times, which a watch out of range has not seen. */
export interface SelectionLog {
  /** Null until a sport is selected with a paired watch. */
  sport: SportSelection | null;
  /** Oldest first. */
  players: PlayerSelection[];
}

export function appendPlayerSelection(log: SelectionLog, selection: PlayerSelection): SelectionLog {
  return { ...log, players: [...log.players, selection].slice(-MAX_PLAYER_SELECTION_COUNT) };
}

export function replaceOwner(
  log: SelectionLog,
  ownerId: string,
  newOwnerId: string | null,
): SelectionLog {
  const players = log.players.map((selection) =>
    selection.ownerId === ownerId ? { ...selection, ownerId: newOwnerId } : selection,
  );
  return { ...log, players };
}

/** Returns the `ownerId` of the phone's selection at the time that the watch started `session`. */
export function getSessionOwnerId({ players }: SelectionLog, session: Session): string | null {
  const startedAtMs = Date.parse(session.startedAt);
  const selection = players.findLast(({ playerId, selectedAtMs }) => {
    // The clocks differ slightly, so a session can seem to precede the selection that started it.
    const toleranceMs = playerId === session.playerId ? LINK_TIMEOUT_MS : 0;
    return selectedAtMs <= startedAtMs + toleranceMs;
  });
  return selection ? selection.ownerId : session.playerId;
}
