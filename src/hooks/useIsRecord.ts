import { useSwingStore } from './useStores';

export function useIsRecord(swingId: string | undefined): boolean {
  return useSwingStore((state) => state.records.some(({ id }) => id === swingId));
}
