import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { SwingSummary } from '@/logic/models/swing';

import { useStores, useSwingStore } from './useStores';

/** Returns every player's summaries. A hidden screen keeps its last ones, and so does no work. */
export function useFocusedSummaries(): readonly SwingSummary[] {
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState(useStores().swingStore.getState().summaries);
  const summaries = useSwingStore((state) => (isFocused ? state.summaries : snapshot));
  if (summaries !== snapshot) setSnapshot(summaries);
  return summaries;
}
