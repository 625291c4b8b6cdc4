import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Swing, SwingEdit } from '@/logic/models/swing';
import type { KeyValueStorage } from '@/services/types';
import { createSwingRepository } from '@/storage/swingRepository';

import { listSwingIds, loadSwings, readSwing, readSwings, type SwingBatch } from './readActions';
import type { SwingContext } from './swingContext';
import type { SwingList } from './swingList';
import { createSwingSaver } from './swingSaver';
import {
  beginImport,
  deleteAllSwings,
  deleteSwing,
  editSwing,
  importSwings,
  saveSwing,
  type SwingImport,
} from './writeActions';
import type { ToastStore } from '../toasts/toastStore';

export interface SwingState extends SwingList {
  /** The swings that exist only in memory, because their write and its retry failed. */
  unsavedSwingIds: ReadonlySet<string>;
  /** Also retries a failed load. */
  loadSwings: () => Promise<void>;
  /** Resolves to the ids in `summaries`, then those of unreadable swings. Rejects on an error. */
  listSwingIds: () => Promise<string[]>;
  /** Resolves to null if the swing is missing or unreadable. Rejects on a read error. */
  readSwing: (id: string) => Promise<Swing | null>;
  readSwings: (ids: readonly string[]) => Promise<SwingBatch>;
  /**
   * Lists `swing` synchronously and resolves after the first write attempt. A failed write shows a
   * toast and is retried once.
   */
  saveSwing: (swing: Swing) => Promise<void>;
  retryUnsavedSwings: () => Promise<void>;
  /** Skips known ids. Resolves to the number of swings written, and rejects if a write fails. */
  importSwings: (swings: readonly Swing[]) => Promise<number>;
  beginImport: () => SwingImport;
  /** Resolves to false if the edit is not saved, with a toast unless the swing has been deleted. */
  editSwing: (id: string, edit: SwingEdit) => Promise<boolean>;
  /** Resolves to false if the swing cannot be removed from storage. */
  deleteSwing: (id: string) => Promise<boolean>;
  /** Also cancels pending retries. Rejects on a storage error. */
  deleteAllSwings: () => Promise<void>;
}

export type SwingStore = StoreApi<SwingState>;

interface SwingStoreDependencies {
  storage: KeyValueStorage;
  toastStore: ToastStore;
}

export function createSwingStore({ storage, toastStore }: SwingStoreDependencies): SwingStore {
  return createStore<SwingState>((set, get) => {
    const repository = createSwingRepository(storage);
    const saver = createSwingSaver({
      repository,
      toastStore,
      onUnsavedIdsChange: (unsavedSwingIds) => set({ unsavedSwingIds }),
    });
    const context: SwingContext = {
      repository,
      saver,
      toastStore,
      importedSummariesById: new Map(),
      getList: get,
      updateList: set,
    };

    return {
      loadStatus: 'loading',
      summaries: [],
      records: {},
      unsavedSwingIds: new Set(),
      loadSwings: () => loadSwings(context),
      listSwingIds: () => listSwingIds(context),
      readSwing: (id) => readSwing(context, id),
      readSwings: (ids) => readSwings(context, ids),
      saveSwing: (swing) => saveSwing(context, swing),
      retryUnsavedSwings: saver.retryUnsavedSwings,
      importSwings: (swings) => importSwings(context, swings),
      beginImport: () => beginImport(context),
      editSwing: (id, edit) => editSwing(context, id, edit),
      deleteSwing: (id) => deleteSwing(context, id),
      deleteAllSwings: () => deleteAllSwings(context),
    };
  });
}
