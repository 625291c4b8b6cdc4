import type { z } from 'zod';

import { LINK_TIMEOUT_MS } from '@/logic/watch/linkState';
import { createId } from '@/services/createId';
import type { Unsubscribe, WatchLink } from '@/services/types';
import { createMessageCodec } from '@/storage/formats/watchMessageCodec';

interface LinkListeners<Incoming> {
  onMessage: (message: Incoming) => void;
  /** Called when `LINK_TIMEOUT_MS` has passed since the latest valid message. */
  onTimeout: () => void;
}

/** The typed end of a `WatchLink`, on the phone or on the watch. */
interface LinkEndpoint<Outgoing, Incoming> {
  sendMessage: (message: Outgoing) => void;
  startListening: (listeners: LinkListeners<Incoming>) => Unsubscribe;
}

export function createLinkEndpoint<Outgoing, Incoming extends { type: string }>(
  link: WatchLink,
  incomingSchema: z.ZodType<Incoming>,
): LinkEndpoint<Outgoing, Incoming> {
  const codec = createMessageCodec<Outgoing, Incoming>(createId(), incomingSchema);

  return {
    sendMessage: (message) => link.sendMessage(codec.encodeMessage(message)),
    startListening({ onMessage, onTimeout }) {
      let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = link.onMessage((text) => {
        const message = codec.decodeMessage(text);
        if (message === null) return;
        clearTimeout(timeoutTimer);
        timeoutTimer = setTimeout(onTimeout, LINK_TIMEOUT_MS);
        onMessage(message);
      });
      return () => {
        unsubscribe();
        clearTimeout(timeoutTimer);
      };
    },
  };
}
