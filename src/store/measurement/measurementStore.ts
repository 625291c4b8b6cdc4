import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SensorSource } from '@/logic/models/fields';
import type { Session } from '@/logic/models/session';
import type { Handedness } from '@/logic/models/settings';
import type { SportId } from '@/logic/models/sport';

import {
  startPhoneSession,
  type Interruption,
  type PhoneSession,
  type PhoneSessionDependencies,
} from './phoneSession';
import type { WatchStore } from '../watch/watchStore';

export interface MeasurementState {
  source: SensorSource;
  sensorAvailability: 'checking' | 'available' | 'unavailable';
  /** The phone's running session, or its latest one since launch. */
  session: Session | null;
  /** The reason that `session` was interrupted. */
  interruption: Interruption | null;
  checkSensors: () => Promise<void>;
  /** Starts a session of the selected sport on `source`. */
  startMeasuring: () => void;
  stopMeasuring: () => void;
  /** Stops measuring, and ignores `startMeasuring` until the returned function is called. */
  blockMeasuring: () => () => void;
  selectSport: (sportId: SportId) => void;
  /** Sets the selected player's handedness. */
  selectHandedness: (handed: Handedness) => void;
  /** Stops a session that is running on the other source. */
  selectSource: (source: SensorSource) => void;
  /** True if the phone is measuring and was swinging at or after the Unix time `timeMs`. */
  hasSwungSince: (timeMs: number) => boolean;
}

export type MeasurementStore = StoreApi<MeasurementState>;

interface MeasurementStoreDependencies extends PhoneSessionDependencies {
  watchStore: WatchStore;
}

export function createMeasurementStore(
  dependencies: MeasurementStoreDependencies,
): MeasurementStore {
  const { services, settingsStore, watchStore } = dependencies;
  let phoneSession: PhoneSession | null = null;
  let isBlocked = false;

  function startSession(): void {
    if (phoneSession !== null || store.getState().sensorAvailability === 'unavailable') return;
    phoneSession = startPhoneSession(dependencies, {
      onSessionChange: (session) => store.setState({ session, interruption: null }),
      onInterruption: endSession,
    });
  }

  function endSession(interruption: Interruption | null): void {
    const endingSession = phoneSession;
    phoneSession = null;
    endingSession?.endSession(interruption === null ? 'stopped' : 'interrupted');
    store.setState({ interruption });
  }

  const store = createStore<MeasurementState>((set, get) => ({
    source: 'phone',
    sensorAvailability: 'checking',
    session: null,
    interruption: null,
    async checkSensors() {
      const isAvailable = await services.motionSource.isAvailable();
      set({ sensorAvailability: isAvailable ? 'available' : 'unavailable' });
    },
    startMeasuring() {
      if (isBlocked) return;
      if (get().source === 'phone') startSession();
      else watchStore.getState().requestStart();
    },
    stopMeasuring() {
      if (get().source === 'phone') endSession(null);
      else watchStore.getState().requestStop();
    },
    blockMeasuring() {
      isBlocked = true;
      get().stopMeasuring();
      return () => {
        isBlocked = false;
      };
    },
    selectSport: (defaultSport) => void settingsStore.getState().updateSettings({ defaultSport }),
    selectHandedness: (handed) => void settingsStore.getState().updateSettings({ handed }),
    selectSource(source) {
      if (source === get().source) return;
      get().stopMeasuring();
      set({ source });
    },
    hasSwungSince: (timeMs) => phoneSession?.hasSwungSince(timeMs) ?? false,
  }));

  settingsStore.subscribe(({ settings }, { settings: previousSettings }) => {
    const isSessionOutdated =
      settings.defaultSport !== previousSettings.defaultSport ||
      settings.handed !== previousSettings.handed;
    const isDataDeleted = previousSettings.onboardingDone && !settings.onboardingDone;
    if (isDataDeleted) {
      store.setState({ source: 'phone', session: null, interruption: null });
    } else if (phoneSession !== null && isSessionOutdated) {
      endSession(null);
      startSession();
    }
  });

  watchStore.subscribe(({ session }, { session: previousSession }) => {
    const hasWatchStarted = session?.state === 'measuring' && session.id !== previousSession?.id;
    if (hasWatchStarted) store.getState().selectSource('watch');
  });

  return store;
}
