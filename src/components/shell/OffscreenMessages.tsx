import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useDataStore, useStores } from '@/hooks/useStores';
import type { TranslationKey } from '@/i18n/translator';
import type { TransferResult } from '@/logic/backup/transferResults';
import { IDLE_TIMEOUT_MINUTES } from '@/store/measurement/sessionController';

/** Twice the default, because the user is not waiting for these messages. */
const MESSAGE_DURATION_MS = 8000;

const SESSION_END_MESSAGE_KEYS = {
  idleTimeout: 'measure.idleTimeout',
  interruption: 'measure.interruption.title',
} as const;

function getRestoreMessageKey(result: TransferResult): TranslationKey {
  if (result.outcome !== 'restored') return 'data.restoreIncomplete';
  if (result.isTruncated) return 'data.truncated';
  return result.unreadableCount > 0 ? 'data.restoreIncomplete' : 'data.restored';
}

/** Shows a toast when measuring ends by itself while Measure, which has a notice, is not open. */
function useSessionEndMessage(): void {
  const isMeasureOpen = usePathname() === '/';
  const { appLifecycle } = useServices();
  const { measurementStore, toastStore } = useStores();

  useEffect(() => {
    if (isMeasureOpen) {
      Object.values(SESSION_END_MESSAGE_KEYS).forEach(toastStore.getState().dismissToast);
      return;
    }
    let isAwaitingForeground = false;

    function showEndMessage(): void {
      isAwaitingForeground = false;
      toastStore.getState().showMessage({
        messageKey: measurementStore.getState().hasTimedOut
          ? SESSION_END_MESSAGE_KEYS.idleTimeout
          : SESSION_END_MESSAGE_KEYS.interruption,
        count: IDLE_TIMEOUT_MINUTES,
        durationMs: MESSAGE_DURATION_MS,
      });
    }

    const subscriptions = [
      measurementStore.subscribe(({ interruption, hasTimedOut }, previous) => {
        if (interruption === previous.interruption && hasTimedOut === previous.hasTimedOut) return;
        isAwaitingForeground = interruption === 'background';
        if (!isAwaitingForeground && (interruption !== null || hasTimedOut)) showEndMessage();
      }),
      appLifecycle.onForeground(() => {
        if (isAwaitingForeground) showEndMessage();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isMeasureOpen, appLifecycle, measurementStore, toastStore]);
}

/** After the user has left the backup screen, shows a restore's result and cancels its question. */
function useRestoreMessage(): void {
  const isDataOpen = usePathname() === '/data';
  const { dataStore, toastStore } = useStores();
  const identityQuestion = useDataStore((state) => state.identityQuestion);

  useEffect(() => {
    if (!isDataOpen) identityQuestion?.submitAnswer('cancel');
  }, [isDataOpen, identityQuestion]);

  useEffect(() => {
    if (isDataOpen) return;
    return dataStore.subscribe(({ lastTransfer }, previous) => {
      if (lastTransfer === previous.lastTransfer || lastTransfer?.kind !== 'restore') return;
      if (lastTransfer.result.outcome === 'cancelled') return;
      const messageKey = getRestoreMessageKey(lastTransfer.result);
      const tone = messageKey === 'data.restored' ? 'info' : 'error';
      toastStore.getState().showMessage({ messageKey, tone, durationMs: MESSAGE_DURATION_MS });
    });
  }, [isDataOpen, dataStore, toastStore]);
}

/** Its own component, so that a change of route does not render the root layout again. */
export function OffscreenMessages(): null {
  useSessionEndMessage();
  useRestoreMessage();
  return null;
}
