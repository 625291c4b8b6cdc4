import type { Swing } from '@/logic/models/swing';

import type { AnnounceSwing } from '../measurement/swingAnnouncer';
import type { ToastStore } from '../toastStore';

/** Covers the longest swing and one retransmission. Feedback for an older swing would mislead. */
const MAX_LIVE_SWING_AGE_MS = 6000;

export interface ArrivalNotifierDependencies {
  toastStore: ToastStore;
  announceSwing: AnnounceSwing;
}

type NotifyArrival = (swings: readonly Swing[], hasMoreEntries: boolean) => void;

function isLiveSwing(swing: Swing): boolean {
  return Date.now() - Date.parse(swing.startedAt) <= MAX_LIVE_SWING_AGE_MS;
}

/** Announces a single live swing like a phone swing, and a backlog with one toast at its end. */
export function createArrivalNotifier({
  toastStore,
  announceSwing,
}: ArrivalNotifierDependencies): NotifyArrival {
  let swingCount = 0;

  return function notifyArrival(swings, hasMoreEntries) {
    swingCount += swings.length;
    if (hasMoreEntries || swingCount === 0) return;

    if (swingCount === 1 && swings.some(isLiveSwing)) {
      announceSwing(swings[0]);
    } else {
      toastStore.getState().showMessage({ messageKey: 'watch.swingsReceived', count: swingCount });
    }
    swingCount = 0;
  };
}
