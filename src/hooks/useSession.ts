import type { Session } from '@/logic/models/session';

import { useSessionStore } from './useStores';

export function useSession(sessionId: string): Session | undefined {
  return useSessionStore((state) => state.sessionsById.get(sessionId));
}
