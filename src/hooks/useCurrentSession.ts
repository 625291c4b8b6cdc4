import type { Session } from '@/logic/models/session';

import { useMeasurementStore, useWatchStore } from './useStores';

/** Returns the running or latest session of the selected source. */
export function useCurrentSession(): Session | null {
  const source = useMeasurementStore((state) => state.source);
  const phoneSession = useMeasurementStore((state) => state.session);
  const watchSession = useWatchStore((state) => state.session);
  return source === 'phone' ? phoneSession : watchSession;
}
