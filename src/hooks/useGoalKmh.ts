import type { SportId } from '@/logic/models/sport';

import { useSettingsStore } from './useStores';

export function useGoalKmh(sportId: SportId): number | undefined {
  return useSettingsStore((state) => state.settings.goalsKmh[sportId]);
}
