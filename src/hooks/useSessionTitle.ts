import { isolateUserText } from '@/i18n/userTextScript';

import { useLocalization } from './useLocalization';
import { useSessionStore } from './useStores';

/** Returns undefined for a session that is named only by its sport. */
export function useSessionTitle(sessionId: string): string | undefined {
  const { direction } = useLocalization();
  const session = useSessionStore((state) => state.sessionsById.get(sessionId));

  return session?.title ? isolateUserText(session.title, direction) : undefined;
}
