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

export function createSwitchedShare(
  deviceShare: ShareService,
  previewShare: ShareService,
  optionsStore: DevOptionsStore,
): ShareService {
  function getShare(): ShareService {
    return optionsStore.getState().isSimulated ? previewShare : deviceShare;
  }

  return {
    isAvailable: async () => optionsStore.getState().isSharingAvailable && getShare().isAvailable(),
    shareViewImage: (view, size) => getShare().shareViewImage(view, size),
    shareFile: (uri, mimeType) => getShare().shareFile(uri, mimeType),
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
