import { createStore, type StoreApi } from 'zustand/vanilla';

/** The switches that the dev panel and the browser tests set. */
export interface DevOptions {
  /** Selects the fake sensors and, at launch, the share preview. A browser has no alternative. */
  isSimulated: boolean;
  isAutoplayEnabled: boolean;
  isPanelVisible: boolean;
  isSensorAvailable: boolean;
  isSensorStalled: boolean;
  isSharingAvailable: boolean;
  isWriteFailing: boolean;
  /** These two affect swings and sessions. Settings still load, so the app launches. */
  isHistoryReadPaused: boolean;
  isHistoryReadFailing: boolean;
}

export type DevOptionsStore = StoreApi<DevOptions>;

export function createDevOptionsStore(overrides: Partial<DevOptions> = {}): DevOptionsStore {
  return createStore<DevOptions>(() => ({
    isSimulated: false,
    isAutoplayEnabled: true,
    isPanelVisible: true,
    isSensorAvailable: true,
    isSensorStalled: false,
    isSharingAvailable: true,
    isWriteFailing: false,
    isHistoryReadPaused: false,
    isHistoryReadFailing: false,
    ...overrides,
  }));
}
