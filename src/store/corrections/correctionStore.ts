import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import type { LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { FIRST_PLAYER_ID, type Player } from '@/logic/models/player';
import type { Session } from '@/logic/models/session';
import type { SwingSummary } from '@/logic/models/swing';
import { narrowSession } from '@/logic/players/moves';
import type { Services } from '@/services/types';
import { assertHistoryComplete } from '@/storage/loadChecks';
import type { Repositories } from '@/storage/repositories';
import { StorageReadError } from '@/storage/storageErrors';
import { EDIT_BATCH_SWING_COUNT } from '@/storage/swings/swingRepository';
import { runWhenSaved } from '@/storage/writeQueue';

import { moveSwings } from './swingMover';
import type { MeasurementStore } from '../measurement/measurementStore';
import type { ModeStore } from '../modes/modeStore';
import type { PlayerStore } from '../players/playerStore';
import { deleteEmptySessions } from '../sessions/emptySessions';
import type { ToastStore } from '../toasts/toastStore';
import type { UndoStore } from '../undo/undoStore';
import type { WatchStore } from '../watch/watchStore';

/**
 * The changes that span swings, sessions and players. Each needs the complete history. One that
 * cannot be applied shows a toast and resolves to null, and a failed write stays pending.
 */
interface CorrectionState {
  isWorking: boolean;
  /** The swing leaves its workout, and stays in its contest. Resolves to its new session's id. */
  moveSwing: (swingId: string, playerId: string) => Promise<string | null>;
  /** Ends the session if it is running. Resolves to the id that it has under `playerId`. */
  moveSession: (sessionId: string, playerId: string) => Promise<string | null>;
  /** Ends the session if it is running, and offers Undo. */
  deleteSession: (sessionId: string) => Promise<true | null>;
  /** Moves the player's sessions to `newOwnerId`, or deletes them if it is null. */
  deletePlayer: (playerId: string, newOwnerId: string | null) => Promise<true | null>;
}

export type CorrectionStore = StoreApi<CorrectionState>;

interface CorrectionStoreDependencies {
  services: Pick<Services, 'files' | 'reportError'>;
  repositories: Repositories;
  runExclusively: LimitFunction;
  playerStore: PlayerStore;
  measurementStore: MeasurementStore;
  modeStore: ModeStore;
  watchStore: WatchStore;
  undoStore: UndoStore;
  toastStore: ToastStore;
}

export function createCorrectionStore({
  services: { files, reportError },
  repositories,
  runExclusively,
  playerStore,
  measurementStore,
  modeStore,
  watchStore,
  undoStore,
  toastStore,
}: CorrectionStoreDependencies): CorrectionStore {
  const { profileRepository, sessionRepository, swingRepository, writeQueue } = repositories;
  const { showMessage } = toastStore.getState();

  function selectSwings(isSelected: (swing: SwingSummary) => boolean): SwingSummary[] {
    return swingRepository.state.getState().summaries.filter(isSelected);
  }

  function selectSessions(isSelected: (session: Session) => boolean): Session[] {
    return sessionRepository.listItems().filter(isSelected);
  }

  function getListedPlayer(playerId: string): Player {
    const player = playerStore.getState().players.find(({ id }) => id === playerId);
    if (!player) throw new RangeError(`playerId must be in the roster, received ${playerId}`);
    return player;
  }

  /** Stopping can save one last swing, so it precedes the selection of the swings. */
  function endRunningSession(isAffected: (session: Session) => boolean): void {
    if (selectSessions(isAffected).some(({ workout }) => workout?.status === 'active')) {
      modeStore.getState().activeMode?.endMode();
    }
    const { source, session: phoneSession, stopMeasuring } = measurementStore.getState();
    const session = source === 'phone' ? phoneSession : watchStore.getState().session;
    if (session && session.state !== 'stopped' && isAffected(session)) stopMeasuring();
  }

  /** While the move of their swings is unsaved, a restart would still need `sessions`. */
  function deleteSessionsWhenSaved(sessions: readonly Session[]): Promise<void> {
    return runWhenSaved(writeQueue, () => deleteEmptySessions(repositories, sessions));
  }

  async function moveSwing(swingId: string, playerId: string): Promise<string | null> {
    const [swing] = selectSwings(
      (summary) => summary.id === swingId && summary.playerId !== playerId,
    );
    if (!swing) return null;

    const [session] = selectSessions(({ id }) => id === swing.sessionId);
    const targetIds = await moveSwings(repositories, {
      swings: [swing],
      sessions: compact([session && narrowSession(session, swing)]),
      newOwner: getListedPlayer(playerId),
      isSetCleared: session?.contestId === undefined,
    });
    showMessage({ messageKey: 'player.move.moved', count: 1 });
    return targetIds.get(swing.sessionId) ?? null;
  }

  async function moveSession(sessionId: string, playerId: string): Promise<string | null> {
    const newOwner = getListedPlayer(playerId);
    endRunningSession(({ id }) => id === sessionId);
    const swings = selectSwings((swing) => swing.sessionId === sessionId);
    if (swings.length === 0) return null;

    const sessions = selectSessions(({ id }) => id === sessionId);
    const targetIds = await moveSwings(repositories, { swings, sessions, newOwner });
    await deleteSessionsWhenSaved(sessions);
    showMessage({ messageKey: 'player.move.moved', count: swings.length });
    return targetIds.get(sessionId) ?? null;
  }

  async function deleteSession(sessionId: string): Promise<true> {
    endRunningSession(({ id }) => id === sessionId);
    await undoStore.getState().deleteSessionWithUndo(sessionId);
    return true;
  }

  async function deleteSwings(swings: readonly SwingSummary[]): Promise<void> {
    for (const batch of chunk(swings, EDIT_BATCH_SWING_COUNT)) {
      await swingRepository.deleteSwings(batch.map(({ id }) => id));
    }
  }

  /** Unlike `selectPlayer`, it does not end a contest, which is independent of the selection. */
  function replaceSelectedPlayer(selectedPlayerId: string): void {
    void profileRepository.updateValue((profile) => ({ ...profile, selectedPlayerId }));
    watchStore.getState().sendSelection();
  }

  /** The profile changes last, so that an interrupted deletion leaves the rest under its name. */
  async function deletePlayer(playerId: string, newOwnerId: string | null): Promise<true> {
    if (playerId === FIRST_PLAYER_ID) throw new RangeError(`playerId must not be ${playerId}`);

    function isOwned(item: { playerId: string }): boolean {
      return item.playerId === playerId;
    }

    const newOwner = newOwnerId === null ? null : getListedPlayer(newOwnerId);
    endRunningSession(isOwned);
    if (playerStore.getState().selectedPlayer.id === playerId) {
      replaceSelectedPlayer(newOwnerId ?? FIRST_PLAYER_ID);
    }
    undoStore.getState().cancelUndo();

    const swings = selectSwings(isOwned);
    const sessions = selectSessions(isOwned);
    await (newOwner
      ? moveSwings(repositories, { swings, sessions, newOwner })
      : deleteSwings(swings));
    // An overlapping deletion of a swing can have offered Undo again.
    undoStore.getState().cancelUndo();
    const unreadableCount = selectSwings(isOwned).length;
    if (unreadableCount > 0) {
      throw new StorageReadError(`${unreadableCount} swings of ${playerId} are unreadable`);
    }

    watchStore.getState().reassignQueuedSwings(playerId, newOwnerId);
    await deleteSessionsWhenSaved(sessions);
    // The latest export or share card can contain the name.
    await files.deleteCachedFiles().catch(reportError);
    await profileRepository.updateValue((profile) => ({
      ...profile,
      players: profile.players.filter(({ id }) => id !== playerId),
    }));
    return true;
  }

  return createStore<CorrectionState>((set) => {
    function runCorrection<Result>(correction: () => Promise<Result>): Promise<Result | null> {
      return runExclusively(async () => {
        set({ isWorking: true });
        try {
          await assertHistoryComplete(repositories);
          return await correction();
        } catch (error) {
          reportError(error);
          showMessage({ messageKey: 'storage.editFailed', tone: 'error' });
          return null;
        } finally {
          set({ isWorking: false });
        }
      });
    }

    return {
      isWorking: false,
      moveSwing: (swingId, playerId) => runCorrection(() => moveSwing(swingId, playerId)),
      moveSession: (sessionId, playerId) => runCorrection(() => moveSession(sessionId, playerId)),
      deleteSession: (sessionId) => runCorrection(() => deleteSession(sessionId)),
      deletePlayer: (playerId, newOwnerId) =>
        runCorrection(() => deletePlayer(playerId, newOwnerId)),
    };
  });
}
