import type { AppLifecycle, MotionSource, ShareService, Unsubscribe } from '@/services/types';

import type { DevOptionsStore } from './devOptions';

/** A listener stays on the source that `isSimulated` selected when it subscribed. */
export function createSwitchedMotionSource(
  deviceSource: MotionSource,
  fakeSource: MotionSource,
  optionsStore: DevOptionsStore,
): MotionSource {
  function getSource(): MotionSource {
    return optionsStore.getState().isSimulated ? fakeSource : deviceSource;
  }

  return {
    isAvailable: () => getSource().isAvailable(),
    onSample: (listener) => getSource().onSample(listener),
  };
}

/**
 * Selects by the initial `isSimulated`, so a phone keeps its share sheet. The preview is a second
 * modal, which iOS does not present while the app's own share modal is open.
 */
export function createSwitchedShare(
  deviceShare: ShareService,
  previewShare: ShareService,
  optionsStore: DevOptionsStore,
): ShareService {
  const share = optionsStore.getInitialState().isSimulated ? previewShare : deviceShare;

  return {
    ...share,
    isAvailable: async () => optionsStore.getState().isSharingAvailable && share.isAvailable(),
  };
}

/** Fires the events of every member of `lifecycles`. */
export function mergeAppLifecycles(lifecycles: readonly AppLifecycle[]): AppLifecycle {
  function subscribeToAll(eventName: keyof AppLifecycle, listener: () => void): Unsubscribe {
    const unsubscribes = lifecycles.map((lifecycle) => lifecycle[eventName](listener));
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  return {
    onBackground: (listener) => subscribeToAll('onBackground', listener),
    onForeground: (listener) => subscribeToAll('onForeground', listener),
  };
}
