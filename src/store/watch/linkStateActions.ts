import type { LinkState, LinkStatus } from '@/logic/watch/linkState';
import type { WatchLink } from '@/services/types';

import type { WatchContext } from './watchContext';

/** Applies `patch`, and stores the link state if its status or error changed. */
export function updateLinkState(context: WatchContext, patch: Partial<LinkState>): void {
  const previous = context.getSnapshot();
  const { status, lastMessageAt, error } = { ...previous, ...patch };
  context.updateSnapshot(patch);

  if (status === previous.status && error === previous.error) return;
  // The stored value is informational, so a failed write needs no retry.
  context.linkStateRepository.writeValue({ status, lastMessageAt, error }).catch(() => undefined);
}

/** Restores `lastMessageAt`. The stored status and error can be stale, so they await a message. */
export async function restoreLinkState(context: WatchContext): Promise<void> {
  const stored = await context.linkStateRepository.readValue().catch(() => null);
  const { status, lastMessageAt } = context.getSnapshot();
  if (stored === null || status === 'notPaired' || lastMessageAt !== null) return;
  context.updateSnapshot({ lastMessageAt: stored.lastMessageAt });
}

/** Ends the session on the phone only. The watch is stopped when it reports the session again. */
export function interruptSession({ getSnapshot, updateSnapshot }: WatchContext): void {
  const { session } = getSnapshot();
  if (session?.state === 'measuring') {
    updateSnapshot({ session: { ...session, state: 'interrupted' } });
  }
}

/** Returns the status of a link without recent messages. Its reachability flag is ignored. */
export function getDisconnectedStatus(watchLink: WatchLink): LinkStatus {
  return watchLink.getStatus() === 'notPaired' ? 'notPaired' : 'notConnected';
}

export function markDisconnected(context: WatchContext): void {
  const status = getDisconnectedStatus(context.watchLink);
  const previous = context.getSnapshot();
  if (status === previous.status) return;

  if (previous.session?.state === 'measuring') context.liveSpeedStore.getState().clearSpeeds();
  if (status === 'notPaired') {
    updateLinkState(context, { status, lastMessageAt: null, error: null });
    interruptSession(context);
  } else {
    updateLinkState(context, { status });
  }
}
