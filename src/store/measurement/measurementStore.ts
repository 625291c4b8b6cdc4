import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SensorSource } from '@/logic/models/fields';
import type { Session } from '@/logic/models/session';
import type { Handedness } from '@/logic/models/settings';
import type { SportId } from '@/logic/models/sport';
import type { Services } from '@/services/types';
import type { Repositories } from '@/storage/repositories';

import { isInterruption, type Interruption, type SessionController } from './sessionController';
import type { CalibrationStore } from '../calibration/calibrationStore';
import type { PlayerStore } from '../players/playerStore';
import type { SettingsStore } from '../settings/settingsStore';
import type { WatchStore } from '../watch/watchStore';

export interface MeasurementState {
  source: SensorSource;
  sensorAvailability: 'checking' | 'available' | 'unavailable';
  /** The phone's running session, or its latest one since launch. */
  session: Session | null;
  /** The reason that `session` was interrupted. */
  interruption: Interruption | null;
  /** True if the idle timeout stopped `session`. */
  hasTimedOut: boolean;
  checkSensors: () => Promise<void>;
  /** Starts a session of the selected sport and player on `source`, or continues an interrupted one. */
  startMeasuring: () => void;
  stopMeasuring: () => void;
  /** Like `selectPlayer` and `selectHandedness`, it replaces a running session with a new one. */
  selectSport: (sportId: SportId) => void;
  selectPlayer: (playerId: string) => void;
  /** Sets the selected player's handedness. */
  selectHandedness: (handed: Handedness) => void;
  /** Stops a session that is running on the other source. */
  selectSource: (source: SensorSource) => void;
  /** Returns to the state at launch, and ignores `startMeasuring` until the result is called. */
  resetMeasurement: () => () => void;
  /** True if the phone is measuring and was swinging at or after the Unix time `timeMs`. */
  hasSwungSince: (timeMs: number) => boolean;
}

export type MeasurementStore = StoreApi<MeasurementState>;

interface MeasurementStoreDependencies {
  services: Pick<Services, 'motionSource'>;
  repositories: Repositories;
  sessionController: SessionController;
  settingsStore: SettingsStore;
  playerStore: PlayerStore;
  calibrationStore: CalibrationStore;
  watchStore: WatchStore;
}

export function createMeasurementStore({
  services,
  repositories: { profileRepository },
  sessionController,
  settingsStore,
  playerStore,
  calibrationStore,
  watchStore,
}: MeasurementStoreDependencies): MeasurementStore {
  let isBlocked = false;

  return createStore<MeasurementState>((set, get) => {
    function startSession(continuedSession?: Session): void {
      const { id: playerId, handed: handedness } = playerStore.getState().selectedPlayer;
      sessionController.startSession({
        sportId: settingsStore.getState().settings.defaultSport,
        playerId,
        handedness,
        offsets: calibrationStore.getState().calibration ?? undefined,
        session: continuedSession,
      });
    }

    function startOnPhone(): void {
      const { session, sensorAvailability } = get();
      if (session?.state === 'measuring' || sensorAvailability === 'unavailable') return;
      startSession(session?.state === 'interrupted' ? session : undefined);
    }

    function applySelection(): void {
      if (get().session?.state === 'measuring') startSession();
      else sessionController.endSession('stop');
      watchStore.getState().sendSelection();
    }

    sessionController.state.subscribe(({ session, endReason }) => {
      set({
        session,
        interruption: isInterruption(endReason) ? endReason : null,
        hasTimedOut: endReason === 'idleTimeout',
      });
    });

    watchStore.subscribe(({ session }, { session: previousSession }) => {
      const hasWatchStarted = session?.state === 'measuring' && session.id !== previousSession?.id;
      if (hasWatchStarted) get().selectSource('watch');
    });

    return {
      source: 'phone',
      sensorAvailability: 'checking',
      session: null,
      interruption: null,
      hasTimedOut: false,
      hasSwungSince: sessionController.hasSwungSince,
      async checkSensors() {
        const isAvailable = await services.motionSource.isAvailable();
        set({ sensorAvailability: isAvailable ? 'available' : 'unavailable' });
      },
      startMeasuring() {
        if (isBlocked) return;
        if (get().source === 'phone') startOnPhone();
        else watchStore.getState().requestStart();
      },
      stopMeasuring() {
        if (get().source === 'phone') sessionController.endSession('stop');
        else watchStore.getState().requestStop();
      },
      selectSport(sportId) {
        if (sportId === settingsStore.getState().settings.defaultSport) return;
        void settingsStore.getState().updateSettings({ defaultSport: sportId });
        applySelection();
      },
      selectPlayer(selectedPlayerId) {
        if (selectedPlayerId === playerStore.getState().selectedPlayer.id) return;
        void profileRepository.updateValue((profile) => ({ ...profile, selectedPlayerId }));
        applySelection();
      },
      selectHandedness(handed) {
        const { selectedPlayer, updatePlayer } = playerStore.getState();
        if (handed === selectedPlayer.handed) return;
        void updatePlayer(selectedPlayer.id, () => ({ handed }));
        applySelection();
      },
      selectSource(source) {
        if (source === get().source) return;
        get().stopMeasuring();
        set({ source, hasTimedOut: false });
      },
      resetMeasurement() {
        isBlocked = true;
        get().selectSource('phone');
        sessionController.clearSession();
        return () => {
          isBlocked = false;
        };
      },
    };
  });
}
