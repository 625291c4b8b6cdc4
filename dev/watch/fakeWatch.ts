import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WatchError } from '@/logic/watch/linkState';
import { logError } from '@/services/errorLog';
import type { WatchLink } from '@/services/types';
import { launchWatchController, type WatchController } from '@/watch/watchController';
import type { WatchServices } from '@/watch/watchServices';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { createFakeWatchTransport, type TransportState } from '@dev/fakes/fakeWatchTransport';

import { createFakeWatchSensors, type FakeWatchSensors } from './fakeWatchSensors';

interface FakeWatchState {
  transportState: TransportState;
  /** What the watch's host reports when Start is tapped. */
  workoutError: WatchError;
  isAutoplayEnabled: boolean;
  /** Null until the watch is paired for the first time. */
  controller: WatchController | null;
}

/** The real watch app on a fake transport, storage, workout state and sensors. */
export interface FakeWatch extends Pick<FakeWatchSensors, 'playSwing'> {
  phoneLink: WatchLink;
  stateStore: StoreApi<FakeWatchState>;
  setTransportState: (transportState: TransportState) => void;
  setWorkoutError: (workoutError: WatchError) => void;
  setAutoplayEnabled: (isAutoplayEnabled: boolean) => void;
}

export interface FakeWatchProps {
  fakeWatch: FakeWatch;
}

/** Starts as not paired, and runs no timer until it is paired. */
export function createFakeWatch(): FakeWatch {
  const transport = createFakeWatchTransport();
  const stateStore = createStore<FakeWatchState>(() => ({
    transportState: 'notPaired',
    workoutError: 'none',
    isAutoplayEnabled: true,
    controller: null,
  }));
  const sensors = createFakeWatchSensors({
    getSettings: () => stateStore.getState().controller?.faceStore.getState().settings,
    isAutoplayEnabled: () => stateStore.getState().isAutoplayEnabled,
  });
  const services: WatchServices = {
    link: transport.watchLink,
    storage: createFakeStorage(),
    motionSource: sensors.motionSource,
    getWorkoutError: () => stateStore.getState().workoutError,
    getTimeMs: () => Date.now(),
    reportError: logError,
  };
  let isLaunched = false;

  return {
    phoneLink: transport.phoneLink,
    stateStore,
    setTransportState(transportState) {
      transport.setState(transportState);
      stateStore.setState({ transportState });
      if (isLaunched || transportState === 'notPaired') return;
      isLaunched = true;
      void launchWatchController(services).then((controller) =>
        stateStore.setState({ controller }),
      );
    },
    setWorkoutError: (workoutError) => stateStore.setState({ workoutError }),
    setAutoplayEnabled: (isAutoplayEnabled) => stateStore.setState({ isAutoplayEnabled }),
    playSwing: sensors.playSwing,
  };
}
