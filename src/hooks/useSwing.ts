import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Swing } from '@/logic/models/swing';

import { useSwingStore } from './useStores';

type SwingReadResult =
  { status: 'ready'; swing: Swing } | { status: 'loading' | 'missing' | 'failed'; swing: null };

/**
 * Reads a swing with its samples each time the screen gains focus, because a screen above it can
 * edit or delete the same swing. A null `swingId` stays in the loading state.
 */
export function useSwing(swingId: string | null): SwingReadResult & { retryRead: () => void } {
  const readSwing = useSwingStore((state) => state.readSwing);
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);
  const [lastRead, setLastRead] = useState<{ swingId: string; result: SwingReadResult }>();

  useEffect(() => {
    if (swingId === null || !isFocused) return;
    let isCancelled = false;

    void readSwing(swingId)
      .then<SwingReadResult, SwingReadResult>(
        (swing) => (swing ? { status: 'ready', swing } : { status: 'missing', swing }),
        () => ({ status: 'failed', swing: null }),
      )
      .then((result) => {
        if (!isCancelled) setLastRead({ swingId, result });
      });

    return () => {
      isCancelled = true;
    };
  }, [readSwing, swingId, isFocused, attemptCount]);

  const result: SwingReadResult =
    lastRead?.swingId === swingId ? lastRead.result : { status: 'loading', swing: null };
  return { ...result, retryRead: () => setAttemptCount(attemptCount + 1) };
}
