import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Swing } from '@/logic/models/swing';

import { useSwingStore } from './useStores';

type SwingReadResult =
  { status: 'ready'; swing: Swing } | { status: 'loading' | 'missing' | 'failed'; swing: null };

/**
 * Reads a swing with its samples each time the screen gains focus, because a screen above it can
 * edit or delete the same swing, and when Undo restores it. A null `swingId` stays in the loading
 * state.
 */
export function useSwing(swingId: string | null): SwingReadResult & { retryRead: () => void } {
  const readSwing = useSwingStore((state) => state.readSwing);
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);
  const [lastRead, setLastRead] = useState<{ swingId: string; result: SwingReadResult }>();
  const result: SwingReadResult =
    lastRead?.swingId === swingId ? lastRead.result : { status: 'loading', swing: null };
  const isRestored = useSwingStore(
    ({ summaries }) => result.status === 'missing' && summaries.some(({ id }) => id === swingId),
  );

  useEffect(() => {
    if (swingId === null || !isFocused) return;
    let isCancelled = false;

    void readSwing(swingId)
      .then<SwingReadResult, SwingReadResult>(
        (swing) => (swing ? { status: 'ready', swing } : { status: 'missing', swing }),
        () => ({ status: 'failed', swing: null }),
      )
      .then((readResult) => {
        if (!isCancelled) setLastRead({ swingId, result: readResult });
      });

    return () => {
      isCancelled = true;
    };
  }, [readSwing, swingId, isFocused, isRestored, attemptCount]);

  return { ...result, retryRead: () => setAttemptCount(attemptCount + 1) };
}
