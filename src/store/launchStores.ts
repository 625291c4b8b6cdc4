import type { Services } from '@/services/types';

import type { Stores } from './createStores';

export interface Launch {
  /** Resolves once the first frame can be drawn. */
  preferencesLoad: Promise<void>;
  /** Follows `preferencesLoad`, so the size of the history never delays Start. */
  historyLoad: Promise<void>;
  /** Closes the watch link and removes the life-cycle listeners. */
  closeStores: () => void;
}

/** The app's launch sequence. */
export function launchStores(
  { storageStore, measurementStore, watchStore }: Stores,
  { appLifecycle }: Pick<Services, 'appLifecycle'>,
): Launch {
  const { loadPreferences, loadAllData, retryWrites } = storageStore.getState();
  const subscriptions = [
    appLifecycle.onBackground(retryWrites),
    appLifecycle.onForeground(retryWrites),
  ];
  let isClosed = false;

  void measurementStore.getState().checkSensors();
  const preferencesLoad = loadPreferences();
  const historyLoad = preferencesLoad.then(() => {
    if (!isClosed) subscriptions.push(watchStore.getState().openLink());
    return loadAllData();
  });

  return {
    preferencesLoad,
    historyLoad,
    closeStores() {
      isClosed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
