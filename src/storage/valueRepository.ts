import type { z } from 'zod';

import type { KeyValueStorage } from '@/services/types';

import { createTaskQueue } from './taskQueue';
import { decodeValue, encodeValue } from './versionedValue';

/** One versioned value under one key. Operations run in call order. */
export interface ValueRepository<Value> {
  /** Resolves to null if the value is missing or unreadable. Rejects on a read error. */
  readValue: () => Promise<Value | null>;
  /** Rejects if the write fails, or if the stored value has a newer format version. */
  writeValue: (value: Value) => Promise<void>;
  removeValue: () => Promise<void>;
}

interface ValueRepositoryOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<Value>;
}

export function createValueRepository<Value>({
  storage,
  key,
  schema,
}: ValueRepositoryOptions<Value>): ValueRepository<Value> {
  const enqueueTask = createTaskQueue();
  let isKnownWritable = false;

  async function readValue(): Promise<Value | null> {
    const decoded = decodeValue(await storage.getItem(key), schema);
    isKnownWritable = decoded.status !== 'newerVersion';
    return decoded.status === 'valid' ? decoded.value : null;
  }

  async function writeValue(value: Value): Promise<void> {
    if (!isKnownWritable) await readValue();
    if (!isKnownWritable) throw new Error(`The value of key ${key} has a newer format version`);
    await storage.setItem(key, encodeValue(value));
  }

  return {
    readValue: () => enqueueTask(readValue),
    writeValue: (value) => enqueueTask(() => writeValue(value)),
    removeValue: () => enqueueTask(() => storage.removeItem(key)),
  };
}
