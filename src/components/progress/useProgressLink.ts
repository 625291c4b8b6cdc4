import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useSportAndRangeParams, type SportAndRange } from '@/hooks/useSportAndRangeParams';

/** Calls `onOpen` each time that a link opens Progress with a sport and a range. */
export function useProgressLink(onOpen: (selection: SportAndRange) => void): void {
  const { sportId, range } = useSportAndRangeParams();
  const handleOpen = useEffectEvent(onOpen);

  useEffect(() => {
    if (!sportId || !range) return;
    handleOpen({ sportId, range });
    // A tab keeps its parameters, so the same link would otherwise work only once.
    router.setParams({ sportId: undefined, range: undefined });
  }, [sportId, range]);
}
