import { z } from 'zod';

import { parseJson } from '@/logic/parseJson';

import { FORMAT_VERSION } from './format';
import { idSchema } from './version1';

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** New at each launch, when `sequence` restarts. */
  senderId: idSchema,
  sequence: z.int().positive(),
  body: z.unknown(),
});
type Envelope = z.infer<typeof envelopeSchema>;

interface MessageCodec<Outgoing, Incoming> {
  encodeMessage: (message: Outgoing) => string;
  /**
   * Returns null if `text` is malformed, has another protocol version, or is not newer than the
   * last message of its type from its sender.
   */
  decodeMessage: (text: string) => Incoming | null;
}

/** Turns duplication and reordering into loss, from which both ends recover by repetition. */
export function createMessageCodec<Outgoing, Incoming extends { type: string }>(
  senderId: string,
  incomingSchema: z.ZodType<Incoming>,
): MessageCodec<Outgoing, Incoming> {
  const latestSequenceByStream = new Map<string, number>();
  let sequence = 0;

  function encodeMessage(body: Outgoing): string {
    sequence += 1;
    const envelope: Envelope = { version: FORMAT_VERSION, senderId, sequence, body };
    return JSON.stringify(envelope);
  }

  function decodeMessage(text: string): Incoming | null {
    const envelope = envelopeSchema.safeParse(parseJson(text)).data;
    const message = incomingSchema.safeParse(envelope?.body).data;
    if (envelope === undefined || message === undefined) return null;

    const stream = `${envelope.senderId}:${message.type}`;
    if (envelope.sequence <= (latestSequenceByStream.get(stream) ?? 0)) return null;
    latestSequenceByStream.set(stream, envelope.sequence);
    return message;
  }

  return { encodeMessage, decodeMessage };
}
