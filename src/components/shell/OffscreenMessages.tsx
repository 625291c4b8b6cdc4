import { useRestoreMessage, useSessionEndMessage } from '@/hooks/useOffscreenMessages';

/** Its own component, so that a change of route does not render the root layout again. */
export function OffscreenMessages(): null {
  useSessionEndMessage();
  useRestoreMessage();
  return null;
}
