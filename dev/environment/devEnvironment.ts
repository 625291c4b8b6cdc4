import type { Services } from '@/services/types';
import { createFakeAppLifecycle } from '@dev/fakes/fakeAppLifecycle';
import { createFakeMotionSource, type FakeMotionSource } from '@dev/fakes/fakeMotionSource';
import { createFakeWatch, type FakeWatch } from '@dev/watch/fakeWatch';

import { createDevOptionsStore, type DevOptions, type DevOptionsStore } from './devOptions';
import { createMotionPlayer, type MotionPlayer } from './motionPlayer';
import { createPreviewShare, type PreviewShare } from './previewShare';
import { createSampleRecorder, type SampleRecorder } from './sampleRecorder';
import { addStorageFaults } from './storageFaults';
import {
  createSwitchedMotionSource,
  createSwitchedShare,
  mergeAppLifecycles,
} from './switchedServices';

/** The services that the dev entry passes to the app, and the handles that control them. */
export interface DevEnvironment {
  services: Services;
  optionsStore: DevOptionsStore;
  fakeMotionSource: FakeMotionSource;
  motionPlayer: MotionPlayer;
  fakeWatch: FakeWatch;
  previewShare: PreviewShare;
  sampleRecorder: SampleRecorder;
  /** Sends the app to the background and back. */
  interruptApp: () => void;
}

export interface DevEnvironmentProps {
  environment: DevEnvironment;
}

/** Adds the fakes and the faults of `DevOptions` to the services of a phone or a browser. */
export function createDevEnvironment(
  hostServices: Services,
  initialOptions?: Partial<DevOptions>,
): DevEnvironment {
  const optionsStore = createDevOptionsStore(initialOptions);
  const fakeMotionSource = createFakeMotionSource();
  const fakeAppLifecycle = createFakeAppLifecycle();
  const fakeWatch = createFakeWatch();
  const { motionSource, storage, appLifecycle, share } = hostServices;
  const previewShare = createPreviewShare(share.shareFile);

  function applyOptions(options: DevOptions): void {
    fakeMotionSource.setAvailable(options.isSensorAvailable);
    fakeMotionSource.setStalled(options.isSensorStalled);
    fakeWatch.setAutoplayEnabled(options.isAutoplayEnabled);
  }
  applyOptions(optionsStore.getState());
  optionsStore.subscribe(applyOptions);

  const services: Services = {
    ...hostServices,
    motionSource: createSwitchedMotionSource(motionSource, fakeMotionSource, optionsStore),
    storage: addStorageFaults(storage, optionsStore),
    watchLink: fakeWatch.phoneLink,
    appLifecycle: mergeAppLifecycles([appLifecycle, fakeAppLifecycle]),
    share: createSwitchedShare(share, previewShare, optionsStore),
  };

  return {
    services,
    sampleRecorder: createSampleRecorder(services),
    optionsStore,
    fakeMotionSource,
    motionPlayer: createMotionPlayer(fakeMotionSource),
    fakeWatch,
    previewShare,
    interruptApp() {
      fakeAppLifecycle.enterBackground();
      fakeAppLifecycle.enterForeground();
    },
  };
}
