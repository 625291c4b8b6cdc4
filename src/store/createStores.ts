import pLimit from 'p-limit';

import type { Services } from '@/services/types';
import { createRepositories } from '@/storage/repositories';

import { createCalibrationStore, type CalibrationStore } from './calibration/calibrationStore';
import { createContestStore, type ContestStore } from './contests/contestStore';
import { createCorrectionStore, type CorrectionStore } from './corrections/correctionStore';
import { createDataStore, type DataStore } from './data/dataStore';
import { createLiveSpeedStore, type LiveSpeedStore } from './liveSpeed/liveSpeedStore';
import { createMeasurementStore, type MeasurementStore } from './measurement/measurementStore';
import { createPhoneSessionController } from './measurement/phoneSessions';
import { createSpeaker, type Speaker } from './measurement/speaker';
import { createSwingAnnouncer } from './measurement/swingAnnouncer';
import { createCuePlayer } from './modes/cuePlayer';
import { createModeStore, type ModeStore } from './modes/modeStore';
import { createPlayerStore, type PlayerStore } from './players/playerStore';
import { createSessionStore, type SessionStore } from './sessions/sessionStore';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { createStorageStore, type StorageStore } from './storage/storageStore';
import { createSwingStore, type SwingStore } from './swings/swingStore';
import { createToastStore, type ToastStore } from './toasts/toastStore';
import { createUndoStore, type UndoStore } from './undo/undoStore';
import { createWatchStore, type WatchStore } from './watch/watchStore';
import { createWorkoutStore, type WorkoutStore } from './workouts/workoutStore';

export interface Stores {
  toastStore: ToastStore;
  liveSpeedStore: LiveSpeedStore;
  storageStore: StorageStore;
  settingsStore: SettingsStore;
  playerStore: PlayerStore;
  calibrationStore: CalibrationStore;
  sessionStore: SessionStore;
  swingStore: SwingStore;
  undoStore: UndoStore;
  watchStore: WatchStore;
  speaker: Speaker;
  modeStore: ModeStore;
  measurementStore: MeasurementStore;
  workoutStore: WorkoutStore;
  contestStore: ContestStore;
  dataStore: DataStore;
  correctionStore: CorrectionStore;
}

/** Wires the stores to `services` and to each other. It reads nothing and starts no timer. */
export function createStores(services: Services): Stores {
  const repositories = createRepositories(services);
  const toastStore = createToastStore();
  const sessionStore = createSessionStore(repositories);
  const baseStores = {
    toastStore,
    sessionStore,
    liveSpeedStore: createLiveSpeedStore(),
    modeStore: createModeStore(),
    storageStore: createStorageStore(repositories, toastStore),
    settingsStore: createSettingsStore(repositories),
    playerStore: createPlayerStore(repositories),
    calibrationStore: createCalibrationStore(repositories),
    swingStore: createSwingStore(repositories, toastStore, services.reportError),
    undoStore: createUndoStore({ services, repositories, sessionStore, toastStore }),
  };

  const speaker = createSpeaker({ ...baseStores, services });
  const { speakText } = speaker;
  const playCue = createCuePlayer(services.haptics, speakText);
  const announceSwing = createSwingAnnouncer({ ...baseStores, services, speakText });
  const dependencies = { ...baseStores, services, repositories, speakText, playCue, announceSwing };
  const sessionController = createPhoneSessionController(dependencies);
  const watchStore = createWatchStore({
    ...dependencies,
    // During a workout or a contest the phone keeps its sport, and the watch returns to it.
    selectSport(sportId) {
      if (!baseStores.modeStore.getState().activeMode) {
        measurementStore.getState().selectSport(sportId);
      }
    },
  });
  const measurementStore: MeasurementStore = createMeasurementStore({
    ...dependencies,
    sessionController,
    watchStore,
  });
  const workoutStore = createWorkoutStore({ ...dependencies, sessionController, measurementStore });
  const contestStore = createContestStore({ ...dependencies, sessionController, measurementStore });

  // Exports, restores, moves and bulk deletions each take many storage operations, so one lock
  // keeps them from interleaving. An export holds it until its share sheet closes.
  const runExclusively = pLimit(1);
  const bulkDependencies = { ...dependencies, runExclusively, watchStore, measurementStore };
  const dataStore = createDataStore({ ...bulkDependencies, contestStore });
  const correctionStore = createCorrectionStore(bulkDependencies);

  return {
    ...baseStores,
    speaker,
    watchStore,
    measurementStore,
    workoutStore,
    contestStore,
    dataStore,
    correctionStore,
  };
}
