import type { KeyValueStorage } from '@/services/types';

const EVERY_KEY = /^/;

export interface FakeStorage extends KeyValueStorage {
  /** The stored values. Direct access bypasses every fault. */
  values: Map<string, string>;
  /** Rejects each read of a matching key, and each `multiGet` that includes one. */
  failReads: (keyPattern?: RegExp) => void;
  /** Rejects `getAllKeys`, which makes loading the history fail. */
  failKeyListing: () => void;
  /** Rejects each `setItem` of a matching key, as a full disk does. */
  failWrites: (keyPattern?: RegExp) => void;
  failRemovals: (keyPattern?: RegExp) => void;
  /** Delays `getAllKeys`, and so the history, until the returned function is called. */
  pauseKeyListing: () => () => void;
  /** Applies `writeCount` more writes or removals. Later ones never settle, as in a killed app. */
  haltAfterWrites: (writeCount: number) => void;
  clearFaults: () => void;
}

interface Faults {
  readPattern?: RegExp;
  writePattern?: RegExp;
  removalPattern?: RegExp;
  isKeyListingFailing?: boolean;
  keyListingDelay?: Promise<void>;
  remainingWriteCount?: number;
}

function createOperations(values: Map<string, string>, getFaults: () => Faults): KeyValueStorage {
  function readValue(key: string): string | null {
    if (getFaults().readPattern?.test(key)) throw new Error(`Injected read fault for key ${key}`);
    return values.get(key) ?? null;
  }

  async function applyWrite(write: () => void): Promise<void> {
    const faults = getFaults();
    if (faults.remainingWriteCount === 0) return new Promise(() => {});
    if (faults.remainingWriteCount !== undefined) faults.remainingWriteCount -= 1;
    write();
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (getFaults().writePattern?.test(key)) throw new Error(`Injected write fault for key ${key}`);
    await applyWrite(() => values.set(key, value));
  }

  async function removeItem(key: string): Promise<void> {
    if (getFaults().removalPattern?.test(key)) {
      throw new Error(`Injected removal fault for key ${key}`);
    }
    await applyWrite(() => values.delete(key));
  }

  return {
    setItem,
    removeItem,
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
    // One removal for each key, because AsyncStorage's batch operations are not atomic on iOS.
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
    async getAllKeys() {
      const keys = [...values.keys()];
      await getFaults().keyListingDelay;
      if (getFaults().isKeyListingFailing) throw new Error('Injected fault for getAllKeys');
      return keys;
    },
  };
}

/** In-memory storage. Each fault lasts until `clearFaults`. */
export function createFakeStorage(entries: Iterable<[string, string]> = []): FakeStorage {
  const values = new Map(entries);
  let faults: Faults = {};

  function addFaults(addedFaults: Faults): void {
    faults = { ...faults, ...addedFaults };
  }

  return {
    ...createOperations(values, () => faults),
    values,
    failReads: (readPattern = EVERY_KEY) => addFaults({ readPattern }),
    failKeyListing: () => addFaults({ isKeyListingFailing: true }),
    failWrites: (writePattern = EVERY_KEY) => addFaults({ writePattern }),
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
