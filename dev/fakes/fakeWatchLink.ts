import type { WatchLink } from '@/services/types';

export interface FakeWatchLink extends WatchLink {
  sentMessages: readonly string[];
}

/** The link of a phone without a watch. `createFakeWatch` provides a paired one. */
export function createFakeWatchLink(): FakeWatchLink {
  const sentMessages: string[] = [];
  return {
    sentMessages,
    sendMessage(message) {
      sentMessages.push(message);
    },
    onMessage: () => () => {},
    getStatus: () => 'notPaired',
  };
}
