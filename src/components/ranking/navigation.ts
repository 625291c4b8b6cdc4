import { router } from 'expo-router';

import type { SportAndRange } from '@/hooks/useSportAndRangeParams';

/** Starts at the report of `playerId`, or at that of the fastest player. */
export function openReports(selection: SportAndRange, playerId?: string): void {
  router.navigate({ pathname: '/reports', params: { ...selection, playerId } });
}

/** Closes the screens above the tabs. */
export function openProgress(selection: SportAndRange): void {
  router.dismissTo({ pathname: '/progress', params: { ...selection } });
}
