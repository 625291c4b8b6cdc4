import chunk from 'lodash/chunk';
import { z } from 'zod';

import { parseJson } from '@/logic/parseJson';
import type { TimeZone } from '@/logic/time/timeZones';
import type { Services } from '@/services/types';

import { FORMAT_VERSION, type Format } from './formats/format';
import { formatKeys, StorageReadError, StorageWriteError } from './storageErrors';
import { isCollectionKey, isRequiredKey, MANIFEST_FLUSH_KEY } from './storageKeys';

// AsyncStorage's multiGet deduplicates keys in quadratic time and merges calls made in one tick,
// so batches are bounded and awaited in sequence.
export const MAX_BATCH_KEY_COUNT = 500;

// iOS keeps every value of up to 1024 characters in one manifest file, which it rewrites for each
// new key. Trailing spaces, which JSON ignores, keep a collection's values out of that file.
const MIN_COLLECTION_VALUE_LENGTH = 1025;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

/** `dropped` is a key that reads as null after a read error, as it does on iOS until a restart. */
export type ReadResult<Value> =
  | { status: 'valid'; value: Value; isUpgraded: boolean }
  | {
      status: 'missing' | 'readFailed' | 'dropped' | 'corrupt' | 'newerVersion';
      value?: undefined;
    };

/** Stores values with their format version, and works around the limits of AsyncStorage. */
export interface VersionedStorage {
  listKeys: () => Promise<readonly string[]>;
  /** Never rejects. */
  readValue: <Value>(key: string, format: Format<Value>) => Promise<ReadResult<Value>>;
  /** Resolves to one result for each key. Never rejects. */
  readValues: <Value>(
    keys: readonly string[],
    format: Format<Value>,
  ) => Promise<ReadResult<Value>[]>;
  /** Not atomic: a failure can leave some of `entries` written. */
  writeValues: <Value>(entries: readonly [string, Value][], format: Format<Value>) => Promise<void>;
  removeKeys: (keys: readonly string[]) => Promise<void>;
  /** Removes the groups of stored keys that `selectGroups` returns, each after the one before. */
  removeStoredKeys: (selectGroups: (storedKeys: readonly string[]) => string[][]) => Promise<void>;
  /** Makes whatever a failed operation has changed permanent. Each write and removal ends with it. */
  flushStaleManifest: () => Promise<void>;
}

export function isReadFailure({ status }: Pick<ReadResult<unknown>, 'status'>): boolean {
  return status === 'readFailed' || status === 'dropped';
}

function encodeText<Value>(key: string, value: Value, format: Format<Value>): string {
  const text = JSON.stringify({ version: FORMAT_VERSION, data: format.encodeValue(value) });
  return isCollectionKey(key) ? text.padEnd(MIN_COLLECTION_VALUE_LENGTH) : text;
}

/** `getTimeZone` returns the zone of stored data that has no UTC offset. */
export function createVersionedStorage(
  { storage, reportError }: Pick<Services, 'storage' | 'reportError'>,
  getTimeZone: () => TimeZone,
): VersionedStorage {
  // If iOS fails to write its manifest, it keeps the change in memory. A retry then resolves
  // without writing the manifest, and the change would be gone at the next launch.
  let isManifestStale = false;
  /** The keys whose latest read was rejected. */
  const rejectedKeys = new Set<string>();

  function decodeText<Value>(
    key: string,
    text: string | null,
    format: Format<Value>,
  ): ReadResult<Value> {
    if (text === null) return { status: rejectedKeys.has(key) ? 'dropped' : 'missing' };
    rejectedKeys.delete(key);

    const envelope = envelopeSchema.safeParse(parseJson(text)).data;
    if (!envelope) return { status: 'corrupt' };
    const { version, data } = envelope;
    if (version > FORMAT_VERSION) return { status: 'newerVersion' };

    const value = format.decodeData(data, { version, timeZone: getTimeZone() });
    if (value === undefined) return { status: 'corrupt' };
    return { status: 'valid', value, isUpgraded: version < FORMAT_VERSION };
  }

  function recordRejection(keys: readonly string[], cause: unknown): void {
    for (const key of keys.filter(isRequiredKey)) rejectedKeys.add(key);
    reportError(new StorageReadError(`Reading ${formatKeys(keys)} failed`, { cause }));
  }

  function listKeys(): Promise<readonly string[]> {
    return storage.getAllKeys().catch((cause: unknown) => {
      throw new StorageReadError('Listing the keys failed', { cause });
    });
  }

  async function readValue<Value>(key: string, format: Format<Value>): Promise<ReadResult<Value>> {
    try {
      return decodeText(key, await storage.getItem(key), format);
    } catch (cause) {
      recordRejection([key], cause);
      return { status: 'readFailed' };
    }
  }

  async function readValues<Value>(
    keys: readonly string[],
    format: Format<Value>,
  ): Promise<ReadResult<Value>[]> {
    const results: ReadResult<Value>[] = [];
    for (const batch of chunk(keys, MAX_BATCH_KEY_COUNT)) {
      try {
        const textsByKey = new Map(await storage.multiGet(batch));
        results.push(...batch.map((key) => decodeText(key, textsByKey.get(key) ?? null, format)));
      } catch (cause) {
        recordRejection(batch, cause);
        // One read error rejects the whole multiGet.
        for (const key of batch) results.push(await readValue(key, format));
      }
    }
    return results;
  }

  async function trackWrite(keys: readonly string[], write: Promise<void>): Promise<void> {
    try {
      await write;
      for (const key of keys) rejectedKeys.delete(key);
    } catch (cause) {
      isManifestStale = true;
      throw new StorageWriteError(`Writing ${formatKeys(keys)} failed`, { cause });
    }
  }

  async function flushStaleManifest(): Promise<void> {
    if (!isManifestStale) return;
    await trackWrite([MANIFEST_FLUSH_KEY], storage.setItem(MANIFEST_FLUSH_KEY, '1'));
    await trackWrite([MANIFEST_FLUSH_KEY], storage.removeItem(MANIFEST_FLUSH_KEY));
    isManifestStale = false;
  }

  async function removeBatches(keys: readonly string[]): Promise<void> {
    for (const batch of chunk(keys, MAX_BATCH_KEY_COUNT)) {
      await trackWrite(batch, storage.multiRemove(batch));
    }
  }

  return {
    listKeys,
    readValue,
    readValues,
    flushStaleManifest,
    async writeValues(entries, format) {
      for (const batch of chunk(entries, MAX_BATCH_KEY_COUNT)) {
        await trackWrite(
          batch.map(([key]) => key),
          storage.multiSet(batch.map(([key, value]) => [key, encodeText(key, value, format)])),
        );
        await flushStaleManifest();
      }
    },
    async removeKeys(keys) {
      if (keys.length === 0) return;
      // A dropped key is still in the manifest file, but its removal changes nothing in memory.
      isManifestStale ||= keys.some((key) => rejectedKeys.has(key));
      await removeBatches(keys);
      await flushStaleManifest();
    },
    async removeStoredKeys(selectGroups) {
      const groups = selectGroups(await listKeys());
      for (const keys of groups) await removeBatches(keys);
      rejectedKeys.clear();
      // Removing a stored key writes the manifest, so a full disk needs no further write.
      if (groups.some((keys) => keys.length > 0)) isManifestStale = false;
      await flushStaleManifest();
    },
  };
}
