import type { WatchLink, WatchTransportStatus } from '@/services/types';

/** `staleUnreachable` reports `unreachable` while it still delivers. */
export type TransportState = WatchTransportStatus | 'staleUnreachable';

type Endpoint = 'phone' | 'watch';

/** Returns the delay in ms of each copy of `message`: none loses it, and two duplicate it. */
type DeliveryPolicy = (message: string, sender: Endpoint) => number[];

interface FakeWatchTransport {
  phoneLink: WatchLink;
  watchLink: WatchLink;
  setState: (state: TransportState) => void;
  setDeliveryPolicy: (policy: DeliveryPolicy) => void;
}

export const DEFAULT_LATENCY_MS = 20;

type MessageListeners = Set<(message: string) => void>;

/** Starts as not paired. A message that arrives while the transport is down is lost. */
export function createFakeWatchTransport(): FakeWatchTransport {
  const listeners: Record<Endpoint, MessageListeners> = { phone: new Set(), watch: new Set() };
  let state: TransportState = 'notPaired';
  let getDelaysMs: DeliveryPolicy = () => [DEFAULT_LATENCY_MS];

  function isDelivering(): boolean {
    return state === 'reachable' || state === 'staleUnreachable';
  }

  function deliverMessage(message: string, receiver: Endpoint): void {
    if (isDelivering()) listeners[receiver].forEach((listener) => listener(message));
  }

  function createLink(sender: Endpoint, receiver: Endpoint): WatchLink {
    return {
      sendMessage(message) {
        if (!isDelivering()) return;
        for (const delayMs of getDelaysMs(message, sender)) {
          setTimeout(() => deliverMessage(message, receiver), delayMs);
        }
      },
      onMessage(listener) {
        listeners[sender].add(listener);
        return () => listeners[sender].delete(listener);
      },
      getStatus: () => (state === 'staleUnreachable' ? 'unreachable' : state),
    };
  }

  return {
    phoneLink: createLink('phone', 'watch'),
    watchLink: createLink('watch', 'phone'),
    setState(nextState) {
      state = nextState;
    },
    setDeliveryPolicy(policy) {
      getDelaysMs = policy;
    },
  };
}
