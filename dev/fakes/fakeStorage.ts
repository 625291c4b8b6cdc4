import type { KeyValueStorage } from '@/services/types';

const EVERY_KEY = /^/;

/** iOS keeps a value of up to this length in its manifest, and a longer one in its own file. */
const MAX_INLINE_VALUE_LENGTH = 1024;

/** The length of `"":null,`, which is what the manifest adds to the key of a file. */
const MANIFEST_ENTRY_OVERHEAD_LENGTH = 8;

/** In-memory storage with the behaviour of AsyncStorage on iOS. A fault lasts until `clearFaults`. */
export interface FakeStorage extends KeyValueStorage {
  /** The values that this process can read. Direct access bypasses every fault. */
  values: Map<string, string>;
  /** Returns the storage that a new process would find, without faults. */
  reopenStorage: () => FakeStorage;
  /** Returns the length of everything written so far, including each rewrite of the manifest. */
  getWrittenLength: () => number;
  /** Rejects each read of a matching key. The key of a file is dropped, and then reads as null. */
  failReads: (keyPattern?: RegExp) => void;
  /** Like `failReads`, but keeps the keys, as Android does. */
  failReadsTransiently: (keyPattern?: RegExp) => void;
  /** Rejects `getAllKeys`, which makes loading the history fail. */
  failKeyListing: () => void;
  /** Rejects each write of a matching key, as a full disk does. A batch writes its other keys. */
  failWrites: (keyPattern?: RegExp) => void;
  /** Rejects each operation that changes the manifest. The change stays in this process only. */
  failManifestWrites: () => void;
  failRemovals: (keyPattern?: RegExp) => void;
  /** Delays `getAllKeys`, and so the history, until the returned function is called. */
  pauseKeyListing: () => () => void;
  /** Applies `writeCount` more changes of a key or the manifest, then stops as a killed app does. */
  haltAfterWrites: (writeCount: number) => void;
  clearFaults: () => void;
}

interface Faults {
  readPattern?: RegExp;
  isReadFaultTransient?: boolean;
  writePattern?: RegExp;
  removalPattern?: RegExp;
  isManifestFailing?: boolean;
  isKeyListingFailing?: boolean;
  keyListingDelay?: Promise<void>;
  remainingWriteCount?: number;
}

/** A null `value` removes the key. */
type Change = readonly [key: string, value: string | null];

function isFileValue(value: string | null | undefined): boolean {
  return (value?.length ?? 0) > MAX_INLINE_VALUE_LENGTH;
}

/** `filelessKeys` are in the manifest although their file was deleted. They read as null. */
export function createFakeStorage(
  entries: Iterable<[string, string]> = [],
  filelessKeys = new Set<string>(),
): FakeStorage {
  const values = new Map(entries);
  /**
   * What a new process would read for each key whose manifest entry has changed in memory only.
   * Null is a key without its file, and undefined is no key.
   */
  const durableValues = new Map<string, string | null | undefined>();
  let writtenLength = 0;
  let faults: Faults = {};

  function addFaults(addedFaults: Faults): void {
    faults = { ...faults, ...addedFaults };
  }

  function keepDurableValue(key: string): void {
    if (!durableValues.has(key)) {
      durableValues.set(key, filelessKeys.has(key) ? null : values.get(key));
    }
    filelessKeys.delete(key);
  }

  function readValues(keys: readonly string[]): [string, string | null][] {
    const failedKeys = keys.filter((key) => faults.readPattern?.test(key));
    const droppedKeys = failedKeys.filter(
      (key) => !faults.isReadFaultTransient && isFileValue(values.get(key)),
    );
    for (const key of droppedKeys.concat(keys.filter((readKey) => filelessKeys.has(readKey)))) {
      keepDurableValue(key);
      values.delete(key);
    }
    if (failedKeys.length > 0) throw new Error(`Injected read fault for key ${failedKeys[0]}`);
    return keys.map((key) => [key, values.get(key) ?? null]);
  }

  /** Returns false if the process is halted. */
  function countWrite(): boolean {
    if (faults.remainingWriteCount === 0) return false;
    if (faults.remainingWriteCount !== undefined) faults.remainingWriteCount -= 1;
    return true;
  }

  /** Changes the file at once, and the manifest in memory. Returns true if the manifest changed. */
  function applyChange([key, value]: Change): boolean {
    const hasFileEntry = isFileValue(values.get(key)) || filelessKeys.has(key);
    const isManifestChanged =
      value === null ? hasFileEntry || values.has(key) : !(hasFileEntry && isFileValue(value));
    if (isManifestChanged) keepDurableValue(key);

    const durableValue = durableValues.get(key);
    if (durableValue === null || isFileValue(durableValue)) {
      if (isFileValue(value)) durableValues.set(key, value);
      else if (hasFileEntry) durableValues.set(key, null);
    }
    if (value === null) values.delete(key);
    else values.set(key, value);
    writtenLength += value?.length ?? 0;
    return isManifestChanged;
  }

  function writeManifest(): void {
    if (faults.isManifestFailing) throw new Error('Injected fault for the manifest write');
    durableValues.clear();
    for (const [key, value] of values) {
      writtenLength +=
        key.length + MANIFEST_ENTRY_OVERHEAD_LENGTH + (isFileValue(value) ? 0 : value.length);
    }
  }

  async function applyChanges(changes: readonly Change[], faultPattern?: RegExp): Promise<void> {
    let isManifestChanged = false;
    let failedKey: string | undefined;
    for (const change of changes) {
      if (!countWrite()) return new Promise(() => {});
      if (faultPattern?.test(change[0])) failedKey = change[0];
      else if (applyChange(change)) isManifestChanged = true;
    }
    if (isManifestChanged) {
      if (!countWrite()) return new Promise(() => {});
      writeManifest();
    }
    if (failedKey !== undefined) throw new Error(`Injected write fault for key ${failedKey}`);
  }

  return {
    values,
    getItem: async (key) => readValues([key])[0][1],
    multiGet: async (keys) => readValues(keys),
    setItem: (key, value) => applyChanges([[key, value]], faults.writePattern),
    multiSet: (changes) => applyChanges(changes, faults.writePattern),
    removeItem: (key) => applyChanges([[key, null]], faults.removalPattern),
    multiRemove: (keys) =>
      applyChanges(
        keys.map((key) => [key, null]),
        faults.removalPattern,
      ),
    async getAllKeys() {
      const keys = [...values.keys(), ...filelessKeys];
      await faults.keyListingDelay;
      if (faults.isKeyListingFailing) throw new Error('Injected fault for getAllKeys');
      return keys;
    },
    reopenStorage() {
      const reopenedValues = new Map(values);
      const reopenedFilelessKeys = new Set(filelessKeys);
      for (const [key, value] of durableValues) {
        if (typeof value === 'string') reopenedValues.set(key, value);
        else reopenedValues.delete(key);
        if (value === null) reopenedFilelessKeys.add(key);
      }
      return createFakeStorage(reopenedValues, reopenedFilelessKeys);
    },
    getWrittenLength: () => writtenLength,
    failReads: (readPattern = EVERY_KEY) => addFaults({ readPattern, isReadFaultTransient: false }),
    failReadsTransiently: (readPattern = EVERY_KEY) =>
      addFaults({ readPattern, isReadFaultTransient: true }),
    failKeyListing: () => addFaults({ isKeyListingFailing: true }),
    failWrites: (writePattern = EVERY_KEY) => addFaults({ writePattern }),
    failManifestWrites: () => addFaults({ isManifestFailing: true }),
    failRemovals: (removalPattern = EVERY_KEY) => addFaults({ removalPattern }),
    haltAfterWrites: (remainingWriteCount) => addFaults({ remainingWriteCount }),
    pauseKeyListing() {
      let resumeKeyListing: () => void;
      addFaults({ keyListingDelay: new Promise((resolve) => (resumeKeyListing = resolve)) });
      return () => resumeKeyListing();
    },
    clearFaults() {
      faults = {};
    },
  };
}
