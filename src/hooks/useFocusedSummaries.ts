import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { SwingSummary } from '@/logic/models/swing';

import { useStores, useSwingStore } from './useStores';

/** Follows the swing summaries only while the screen is focused, so a hidden screen does no work. */
export function useFocusedSummaries(): readonly SwingSummary[] {
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState(useStores().swingStore.getState().summaries);
  const summaries = useSwingStore((state) => (isFocused ? state.summaries : snapshot));
  if (summaries !== snapshot) setSnapshot(summaries);
  return summaries;
}
