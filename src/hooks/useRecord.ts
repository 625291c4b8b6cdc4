import type { SportId } from '@/logic/models/sport';
import type { SwingSummary } from '@/logic/models/swing';

import { usePlayerId } from './useSelectedPlayer';
import { useSwingStore } from './useStores';

/** `playerId` defaults to the selected player. There is no record until the history has loaded. */
export function useRecord(sportId: SportId, playerId?: string): SwingSummary | undefined {
  const ownerId = usePlayerId(playerId);
  return useSwingStore(({ records }) =>
    records.find((record) => record.playerId === ownerId && record.sportId === sportId),
  );
}
