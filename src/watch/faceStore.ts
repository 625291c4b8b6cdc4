import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/logic/models/session';
import type { Swing } from '@/logic/models/swing';
import type { WatchError } from '@/logic/watch/linkState';
import type { WatchSettings } from '@/logic/watch/watchSettings';
import type { ValueRepository } from '@/storage/valueRepository';
import type { SessionController } from '@/store/measurement/sessionController';

/** What the watch face shows, apart from the live speed. */
export interface FaceState {
  settings: WatchSettings;
  /** The running session, or the latest one since launch. */
  session: Session | null;
  /** The last swing of `session`. */
  lastSwing: Swing | null;
  /** Set by a blocked Start, and cleared when its cause is gone. */
  error: WatchError;
  /** True from a discarded stroke until the next swing or the end of the session. */
  isLastStrokeRejected: boolean;
  isPhoneConnected: boolean;
  queuedSwingCount: number;
  /** True if an entry has had no acknowledgement for a whole ping interval. */
  isDeliveryStalled: boolean;
}

export type FaceStore = StoreApi<FaceState>;

/** The store follows the settings and the session. The controller sets the fields of the link. */
export function createFaceStore(
  settingsRepository: ValueRepository<WatchSettings>,
  sessionController: SessionController,
): FaceStore {
  const store = createStore<FaceState>(() => ({
    settings: settingsRepository.state.getState().value,
    session: null,
    lastSwing: null,
    error: 'none',
    isLastStrokeRejected: false,
    isPhoneConnected: false,
    queuedSwingCount: 0,
    isDeliveryStalled: false,
  }));

  settingsRepository.state.subscribe(({ value }) => store.setState({ settings: value }));
  sessionController.onEvent((event) => {
    if ('session' in event) store.setState({ session: event.session, isLastStrokeRejected: false });
    if (event.type === 'start') store.setState({ lastSwing: null });
    if (event.type === 'swing') store.setState({ lastSwing: event.swing });
    if (event.type === 'rejection') store.setState({ isLastStrokeRejected: true });
  });
  return store;
}
