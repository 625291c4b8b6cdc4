import type { SportId } from '@/logic/models/sport';

import { useSettingsStore } from './useStores';

export function useSelectedSport(): SportId {
  return useSettingsStore((state) => state.settings.defaultSport);
}
