import type { Swing } from '@/logic/models/swing';

import type { AnnounceSwing } from '../measurement/swingAnnouncer';
import type { SwingStore } from '../swings/swingStore';
import type { ToastStore } from '../toasts/toastStore';

/** Covers the longest swing and one retransmission. Feedback for an older swing would mislead. */
const MAX_LIVE_SWING_AGE_MS = 6000;

export interface ArrivalNotifierDependencies {
  swingStore: SwingStore;
  toastStore: ToastStore;
  announceSwing: AnnounceSwing;
}

/** Announces a single live swing like a phone swing, and a backlog with one toast at its end. */
type ReportArrival = (savedSwings: readonly Swing[], hasMoreEntries: boolean) => void;

function isLiveSwing(swing: Swing): boolean {
  return Date.now() - Date.parse(swing.startedAt) <= MAX_LIVE_SWING_AGE_MS;
}

export function createArrivalNotifier({
  swingStore,
  toastStore,
  announceSwing,
}: ArrivalNotifierDependencies): ReportArrival {
  const backlogIds = new Set<string>();

  function announceBacklog(): void {
    const hasRecord = swingStore.getState().records.some(({ id }) => backlogIds.has(id));
    toastStore.getState().showMessage({
      messageKey: hasRecord ? 'watch.recordReceived' : 'watch.swingsReceived',
      count: backlogIds.size,
    });
  }

  return (savedSwings, hasMoreEntries) => {
    for (const { id } of savedSwings) backlogIds.add(id);
    if (hasMoreEntries || backlogIds.size === 0) return;

    if (backlogIds.size === 1 && savedSwings.some(isLiveSwing)) announceSwing(savedSwings[0]);
    else announceBacklog();
    backlogIds.clear();
  };
}
