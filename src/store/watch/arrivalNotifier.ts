import type { Swing } from '@/logic/models/swing';

import type { AnnounceSwing } from '../measurement/swingAnnouncer';
import type { ToastStore } from '../toasts/toastStore';

/** Covers the longest swing and one retransmission. Feedback for an older swing would mislead. */
const MAX_LIVE_SWING_AGE_MS = 6000;

export interface ArrivalNotifierDependencies {
  toastStore: ToastStore;
  announceSwing: AnnounceSwing;
}

interface ArrivalNotifier {
  /** Announces a single live swing like a phone swing, and a backlog with one toast at its end. */
  reportSavedSwings: (swings: readonly Swing[], hasMoreEntries: boolean) => void;
  /** Shows one toast for a series of failures, because the watch retransmits every 2 s. */
  reportFailure: () => void;
}

function isLiveSwing(swing: Swing): boolean {
  return Date.now() - Date.parse(swing.startedAt) <= MAX_LIVE_SWING_AGE_MS;
}

export function createArrivalNotifier({
  toastStore,
  announceSwing,
}: ArrivalNotifierDependencies): ArrivalNotifier {
  const { showMessage } = toastStore.getState();
  let swingCount = 0;
  let isFailing = false;

  return {
    reportSavedSwings(swings, hasMoreEntries) {
      isFailing = false;
      swingCount += swings.length;
      if (hasMoreEntries || swingCount === 0) return;

      if (swingCount === 1 && swings.some(isLiveSwing)) announceSwing(swings[0]);
      else showMessage({ messageKey: 'watch.swingsReceived', count: swingCount });
      swingCount = 0;
    },
    reportFailure() {
      if (!isFailing) showMessage({ messageKey: 'watch.saveFailed', tone: 'error' });
      isFailing = true;
    },
  };
}
