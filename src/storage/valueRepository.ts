import { createStore } from 'zustand/vanilla';

import type { Format } from './formats/format';
import { type LoadStatus, type Repository, type StorageContext } from './repository';
import { StorageReadError } from './storageErrors';
import { isReadFailure } from './versionedStorage';

/** Must be pure: an update made before the value has been read runs again on the stored value. */
type Update<Value> = (value: Value) => Value;

/** One value under one key. */
export interface ValueRepository<Value> extends Repository<{ value: Value }> {
  /** Applies `update` synchronously. Resolves to false if the first write fails. */
  updateValue: (update: Update<Value>) => Promise<boolean>;
}

interface ValueDefinition<Stored, Value> {
  key: string;
  format: Format<Stored>;
  /** `stored` is null if the value is missing or corrupt. */
  applyDefaults: (stored: Stored | null) => Value;
}

export function createValueRepository<Stored, Value extends Stored | null>(
  { storage, writeQueue }: StorageContext,
  { key, format, applyDefaults }: ValueDefinition<Stored, Value>,
): ValueRepository<Value> {
  const state = createStore(createInitialState);
  let unwrittenUpdates: Update<Value>[] = [];

  function createInitialState(): { loadStatus: LoadStatus; value: Value } {
    return { loadStatus: 'loading', value: applyDefaults(null) };
  }

  function isLoaded(): boolean {
    return state.getState().loadStatus === 'ready';
  }

  async function readValue(): Promise<void> {
    if (isLoaded()) return;
    const result = await storage.readValue(key, format);
    if (isReadFailure(result) || result.status === 'newerVersion') {
      state.setState({ loadStatus: 'failed' });
      return;
    }

    let value = applyDefaults(result.value ?? null);
    for (const update of unwrittenUpdates) value = update(value);
    state.setState({ loadStatus: 'ready', value });
    if (result.status === 'valid' && result.isUpgraded) writeQueue.deferRepair(writeValue);
  }

  async function writeValue(): Promise<void> {
    const { value } = state.getState();
    if (value !== null) await storage.writeValues([[key, value]], format);
  }

  async function writeUpdates(): Promise<void> {
    if (unwrittenUpdates.length === 0) return;
    await readValue();
    if (!isLoaded()) {
      throw new StorageReadError(
        `Cannot overwrite ${key}, which is unreadable or has a newer version`,
      );
    }
    const updateCount = unwrittenUpdates.length;
    await writeValue();
    unwrittenUpdates = unwrittenUpdates.slice(updateCount);
  }

  return {
    state,
    loadData: () => writeQueue.enqueueTask(readValue),
    updateValue(update) {
      unwrittenUpdates.push(update);
      state.setState(({ value }) => ({ value: update(value) }));
      return writeQueue.enqueueWrite(writeUpdates);
    },
    resetState() {
      unwrittenUpdates = [];
      state.setState(createInitialState());
    },
  };
}
