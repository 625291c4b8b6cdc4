import { useSwingStore } from './useStores';

export function useIsRecord(swingId: string): boolean {
  return useSwingStore((state) => Object.values(state.records).some(({ id }) => id === swingId));
}
