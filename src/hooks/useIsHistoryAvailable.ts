import { useSwingStore } from './useStores';

/** Returns true once the history has loaded, completely or in part. */
export function useIsHistoryAvailable(): boolean {
  return useSwingStore(({ loadStatus }) => loadStatus === 'ready' || loadStatus === 'partial');
}
