import type { z } from 'zod';

import { splitIntoBatches } from '@/logic/splitIntoBatches';
import type { KeyValueStorage } from '@/services/types';

import { decodeValue, type DecodedValue } from './versionedValue';

// AsyncStorage's multiGet deduplicates keys in quadratic time and merges calls made in one tick,
// so batches are bounded and awaited in sequence.
const MAX_BATCH_KEY_COUNT = 500;

export type ReadResult<Value> = DecodedValue<Value> | { status: 'readFailed' };

async function readBatch<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>[]> {
  try {
    const textsByKey = new Map(await storage.multiGet(keys));
    return keys.map((key) => decodeValue(textsByKey.get(key) ?? null, schema));
  } catch {
    // One read error rejects the whole multiGet.
    return readKeyByKey(storage, keys, schema);
  }
}

async function readKeyByKey<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>[]> {
  const results: ReadResult<Value>[] = [];
  for (const key of keys) {
    try {
      results.push(decodeValue(await storage.getItem(key), schema));
    } catch {
      results.push({ status: 'readFailed' });
    }
  }
  return results;
}

/** Resolves to one result for each of `keys`, in the same order. Never rejects. */
export async function readValues<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>[]> {
  const results: ReadResult<Value>[] = [];
  for (const batch of splitIntoBatches(keys, MAX_BATCH_KEY_COUNT)) {
    results.push(...(await readBatch(storage, batch, schema)));
  }
  return results;
}

export function getValidValues<Value>(results: readonly ReadResult<Value>[]): Value[] {
  return results.filter((result) => result.status === 'valid').map((result) => result.value);
}

/** False for a read error, which can be transient. */
export function isMissingOrInvalid({ status }: ReadResult<unknown>): boolean {
  return status !== 'valid' && status !== 'readFailed';
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys, MAX_BATCH_KEY_COUNT)) {
    await storage.multiRemove(batch);
  }
}

export async function removeKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  const matchingKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await removeKeys(storage, matchingKeys);
}
