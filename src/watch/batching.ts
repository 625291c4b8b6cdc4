import type { OutboxEntry } from '@/logic/watch/delivery';
import { packOutboxEntry } from '@/storage/formats/packing';
import type { BatchMessage } from '@/storage/formats/watchMessages';

/** Half of the 64 KB that Apple's transport accepts. */
const MAX_MESSAGE_BYTES = 32_000;

/** An upper bound for the envelope and the batch's fields other than `entries`. */
const BATCH_OVERHEAD_BYTES = 200;

/** Returns the longest prefix of `queuedEntries` that fits in one message. */
export function buildBatch(queuedEntries: readonly OutboxEntry[]): BatchMessage {
  const entries: BatchMessage['entries'] = [];
  let sizeBytes = BATCH_OVERHEAD_BYTES;
  for (const queuedEntry of queuedEntries) {
    const entry = packOutboxEntry(queuedEntry);
    // An entry has no free text, so each character is one byte. A comma follows it.
    sizeBytes += JSON.stringify(entry).length + 1;
    if (sizeBytes > MAX_MESSAGE_BYTES) break;
    entries.push(entry);
  }
  return { type: 'batch', entries, hasMoreEntries: entries.length < queuedEntries.length };
}
