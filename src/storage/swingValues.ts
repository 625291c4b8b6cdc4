import { z } from 'zod';

import { swingSchema, type Swing } from '@/logic/models/swing';
import type { KeyValueStorage } from '@/services/types';

import { readValues, type ReadResult } from './batchOperations';
import { getSwingKey } from './storageKeys';
import { encodeValue } from './versionedValue';

// iOS keeps every value of up to 1024 characters in one manifest file, which it rewrites for each
// new key. Trailing spaces, which JSON ignores, keep a short swing out of that file.
const MIN_SWING_VALUE_LENGTH = 1025;

// On Hermes, validating the samples with an uncompiled schema takes most of a read's time.
const compiledSwingSchema = z.compile(swingSchema);

export function writeSwingValue(storage: KeyValueStorage, swing: Swing): Promise<void> {
  return storage.setItem(getSwingKey(swing.id), encodeValue(swing).padEnd(MIN_SWING_VALUE_LENGTH));
}

/** Resolves to one result for each of `ids`, in the same order. Never rejects. */
export function readSwingValues(
  storage: KeyValueStorage,
  ids: readonly string[],
): Promise<ReadResult<Swing>[]> {
  return readValues(storage, ids.map(getSwingKey), compiledSwingSchema);
}
