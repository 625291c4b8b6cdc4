import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SensorSource } from '@/logic/models/fields';
import { getPlayer } from '@/logic/models/player';
import type { Session } from '@/logic/models/session';
import type { Handedness } from '@/logic/models/settings';
import type { SportId } from '@/logic/models/sport';
import { isWorkoutError, LINK_TIMEOUT_MS } from '@/logic/watch/linkState';
import type { Services } from '@/services/types';
import type { Repositories } from '@/storage/repositories';

import {
  isInterruption,
  type EndReason,
  type Interruption,
  type SessionController,
} from './sessionController';
import type { CalibrationStore } from '../calibration/calibrationStore';
import type { ModeStore } from '../modes/modeStore';
import type { PlayerStore } from '../players/playerStore';
import type { SettingsStore } from '../settings/settingsStore';
import type { ToastStore } from '../toasts/toastStore';
import type { WatchState, WatchStore } from '../watch/watchStore';

interface MeasurementState {
  source: SensorSource;
  sensorAvailability: 'checking' | 'available' | 'unavailable';
  /** The phone's running session, or its latest one since launch. */
  session: Session | null;
  /** The reason that the session of `source` was interrupted. */
  interruption: Interruption | null;
  /** True if the idle timeout stopped the session of `source`. */
  hasTimedOut: boolean;
  checkSensors: () => Promise<void>;
  /** Starts a session of the selected sport and player on `source`, or continues an interrupted one. */
  startMeasuring: () => void;
  /** Starts or continues a workout's or contest's `session`. Returns false if the phone cannot measure. */
  startPhoneSession: (session: Session) => boolean;
  /** Pauses a workout or a contest, without ending it. */
  stopMeasuring: () => void;
  /**
   * Like `selectPlayer` and `selectHandedness`, it replaces a running session with a new one. Each
   * `select` action passes through `guardChange`, and so asks first during a workout or a contest.
   */
  selectSport: (sportId: SportId) => void;
  selectPlayer: (playerId: string) => void;
  /** Sets the selected player's handedness. */
  selectHandedness: (handed: Handedness) => void;
  /** Stops a session that is running on the other source. */
  selectSource: (source: SensorSource) => void;
  /** Returns to the state at launch, and blocks every start until the returned function is called. */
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
  modeStore: ModeStore;
  toastStore: ToastStore;
}

export function createMeasurementStore({
  services,
  repositories: { profileRepository },
  sessionController,
  settingsStore,
  playerStore,
  calibrationStore,
  watchStore,
  modeStore,
  toastStore,
}: MeasurementStoreDependencies): MeasurementStore {
  const { guardChange } = modeStore.getState();
  let isBlocked = false;

  return createStore<MeasurementState>((set, get) => {
    function isPhoneMeasuring(): boolean {
      return get().session?.state === 'measuring';
    }

    function startSession(continuedSession?: Session): void {
      const { players, selectedPlayer } = playerStore.getState();
      const playerId = continuedSession?.playerId ?? selectedPlayer.id;
      sessionController.startSession({
        sportId: continuedSession?.sportId ?? settingsStore.getState().settings.defaultSport,
        playerId,
        handedness: getPlayer(players, playerId).handed,
        offsets: calibrationStore.getState().calibration ?? undefined,
        session: continuedSession,
      });
    }

    function startOnPhone(): void {
      const { session, sensorAvailability } = get();
      if (session?.state === 'measuring' || sensorAvailability === 'unavailable') return;
      startSession(session?.state === 'interrupted' ? session : undefined);
    }

    function changeSelection(storeSelection: () => Promise<boolean>): void {
      guardChange(() => {
        void storeSelection();
        if (isPhoneMeasuring()) startSession();
        else sessionController.endSession('stop');
        watchStore.getState().sendSelection();
      });
    }

    function setEndReason(endReason: EndReason | null): void {
      set({
        interruption: isInterruption(endReason) ? endReason : null,
        hasTimedOut: endReason === 'idleTimeout',
      });
    }

    function switchSource(source: SensorSource): void {
      if (source === get().source) return;
      get().stopMeasuring();
      set({ source });
      setEndReason(null);
    }

    /** Only one source measures at a time. An old session on the watch does not replace the phone's. */
    function handleWatchStart(watchSession: Session): void {
      const isRecent = Date.now() - Date.parse(watchSession.startedAt) <= LINK_TIMEOUT_MS;
      const isPhoneKept = modeStore.getState().activeMode || (isPhoneMeasuring() && !isRecent);
      if (isPhoneKept) watchStore.getState().requestStop();
      else switchSource('watch');
    }

    function handleWatchChange(watch: WatchState, previous: WatchState): void {
      if (watch.status !== previous.status) {
        if (watch.status === 'notPaired') switchSource('phone');
        if (watch.status === 'connected' && isPhoneMeasuring()) watch.confirmSport();
      }
      if (watch.session?.state === 'measuring' && previous.session?.state !== 'measuring') {
        handleWatchStart(watch.session);
      }
      if (watch.endReason !== previous.endReason && get().source === 'watch') {
        setEndReason(watch.endReason);
      }
      // While the phone measures, the live chart takes the place of the error card.
      if (watch.error !== previous.error && isWorkoutError(watch.error) && isPhoneMeasuring()) {
        toastStore
          .getState()
          .showMessage({ messageKey: `watch.errors.${watch.error}.message`, tone: 'error' });
      }
    }

    sessionController.state.subscribe(({ session, endReason }) => {
      set({ session });
      if (get().source === 'phone') setEndReason(endReason);
    });
    watchStore.subscribe(handleWatchChange);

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
        if (isBlocked || modeStore.getState().activeMode) return;
        if (get().source === 'phone') startOnPhone();
        else watchStore.getState().requestStart();
      },
      startPhoneSession(session) {
        if (isBlocked || get().sensorAvailability === 'unavailable') return false;
        switchSource('phone');
        startSession(session);
        return true;
      },
      stopMeasuring() {
        if (get().source === 'phone') sessionController.endSession('stop');
        else watchStore.getState().requestStop();
      },
      selectSport(sportId) {
        if (sportId === settingsStore.getState().settings.defaultSport) return;
        changeSelection(() => settingsStore.getState().updateSettings({ defaultSport: sportId }));
      },
      selectPlayer(selectedPlayerId) {
        if (selectedPlayerId === playerStore.getState().selectedPlayer.id) return;
        changeSelection(() =>
          profileRepository.updateValue((profile) => ({ ...profile, selectedPlayerId })),
        );
      },
      selectHandedness(handed) {
        const { selectedPlayer, updatePlayer } = playerStore.getState();
        if (handed === selectedPlayer.handed) return;
        changeSelection(() => updatePlayer(selectedPlayer.id, () => ({ handed })));
      },
      selectSource(source) {
        if (source !== get().source) guardChange(() => switchSource(source));
      },
      resetMeasurement() {
        isBlocked = true;
        modeStore.getState().activeMode?.endMode();
        switchSource('phone');
        sessionController.clearSession();
        return () => {
          isBlocked = false;
        };
      },
    };
  });
}
