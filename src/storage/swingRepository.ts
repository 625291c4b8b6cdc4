import {
  applySwingEdit,
  summarizeSwing,
  type Swing,
  type SwingEdit,
  type SwingSummary,
} from '@/logic/models/swing';
import type { KeyValueStorage } from '@/services/types';

import { isMissingOrInvalid, removeKeysWithPrefix, type ReadResult } from './batchOperations';
import { listItems, putItem, removeItem, writeDirtyPages } from './pagedCollection';
import {
  getKeySuffixes,
  getSwingKey,
  SWING_INDEX_KEY_PREFIX,
  SWING_KEY_PREFIX,
} from './storageKeys';
import { loadSwingIndex, tryWriteIndex, type SwingIndex } from './swingIndex';
import { readSwingValues, writeSwingValue } from './swingValues';
import { createTaskQueue } from './taskQueue';

type SwingListener = (swing: Swing) => void;

/** Loads and writes run one at a time, in call order, and reject on a storage error. */
export interface SwingRepository {
  /** Resolves to the summary of every readable swing, in no particular order. */
  loadSummaries: () => Promise<SwingSummary[]>;
  /** Includes the ids of unreadable swings. */
  listStoredIds: () => Promise<string[]>;
  /** Waits for earlier edits and deletions, but not for a load alone. Never rejects. */
  readSwings: (ids: readonly string[]) => Promise<ReadResult<Swing>[]>;
  writeSwing: (swing: Swing) => Promise<void>;
  /** Writes the swings whose stored value is missing or corrupt. A failure leaves some written. */
  importSwings: (swings: readonly Swing[], onWritten?: SwingListener) => Promise<void>;
  /** Resolves to the edited swing, or to null if the swing has been deleted. */
  editSwing: (id: string, edit: SwingEdit) => Promise<Swing | null>;
  deleteSwing: (id: string) => Promise<void>;
  /**
   * Reads `ids` again, because a write may have repaired them, and removes the summary of each one
   * that is missing or invalid. Resolves to those ids. Never rejects.
   */
  unindexInvalidSwings: (ids: readonly string[]) => Promise<string[]>;
  deleteAllSwings: () => Promise<void>;
}

interface RepositoryState {
  storage: KeyValueStorage;
  /** Null until a load succeeds. */
  index: SwingIndex | null;
}

async function loadSummaries(state: RepositoryState): Promise<SwingSummary[]> {
  state.index = await loadSwingIndex(state.storage);
  return listItems(state.index);
}

/**
 * Writes each swing only while the stored index has no summary for it. If the app stops at any
 * step, the next launch finds either a matching summary or a key without one, which it indexes.
 */
async function writeSwings(
  state: RepositoryState,
  swings: readonly Swing[],
  onWritten?: SwingListener,
): Promise<void> {
  state.index ??= await loadSwingIndex(state.storage);
  const { storage, index } = state;

  for (const swing of swings) removeItem(index, swing.id);
  if (swings.some((swing) => index.unwrittenRemovalIds.has(swing.id))) await writeDirtyPages(index);
  for (const swing of swings) {
    await writeSwingValue(storage, swing);
    putItem(index, summarizeSwing(swing));
    onWritten?.(swing);
  }
  await tryWriteIndex(index);
}

async function importSwings(
  state: RepositoryState,
  swings: readonly Swing[],
  onWritten?: SwingListener,
): Promise<void> {
  const swingsById = new Map(swings.map((swing) => [swing.id, swing]));
  const results = await readSwingValues(state.storage, [...swingsById.keys()]);
  if (results.some((result) => result.status === 'readFailed')) {
    throw new Error('Cannot import swings, because reading their keys failed');
  }
  const newSwings = [...swingsById.values()].filter((_, index) =>
    ['missing', 'corrupt'].includes(results[index].status),
  );
  await writeSwings(state, newSwings, onWritten);
}

async function editSwing(
  state: RepositoryState,
  id: string,
  edit: SwingEdit,
): Promise<Swing | null> {
  const [result] = await readSwingValues(state.storage, [id]);
  if (result.status === 'missing') return null;
  if (result.status !== 'valid') {
    throw new Error(`Cannot edit swing ${id}, whose read status is ${result.status}`);
  }
  const editedSwing = applySwingEdit(result.value, edit);
  await writeSwings(state, [editedSwing]);
  return editedSwing;
}

async function unindexSwings({ index }: RepositoryState, ids: readonly string[]): Promise<void> {
  if (!index) return;
  for (const id of ids) removeItem(index, id);
  await tryWriteIndex(index);
}

async function unindexInvalidSwings(
  state: RepositoryState,
  ids: readonly string[],
): Promise<string[]> {
  const results = await readSwingValues(state.storage, ids);
  const invalidIds = ids.filter((_, index) => isMissingOrInvalid(results[index]));
  await unindexSwings(state, invalidIds);
  return invalidIds;
}

async function deleteSwing(state: RepositoryState, id: string): Promise<void> {
  await state.storage.removeItem(getSwingKey(id));
  await unindexSwings(state, [id]);
}

async function deleteAllSwings(state: RepositoryState): Promise<void> {
  state.index = null;
  await removeKeysWithPrefix(state.storage, SWING_KEY_PREFIX);
  await removeKeysWithPrefix(state.storage, SWING_INDEX_KEY_PREFIX);
}

export function createSwingRepository(storage: KeyValueStorage): SwingRepository {
  const enqueueTask = createTaskQueue();
  const state: RepositoryState = { storage, index: null };
  let lastModification: Promise<unknown> = Promise.resolve();

  /** Enqueues an edit or a deletion, whose result every later read must see. */
  function enqueueModification<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = enqueueTask(task);
    lastModification = result.catch(() => undefined);
    return result;
  }

  return {
    loadSummaries: () => enqueueTask(() => loadSummaries(state)),
    listStoredIds: async () => getKeySuffixes(await storage.getAllKeys(), SWING_KEY_PREFIX),
    readSwings: (ids) => lastModification.then(() => readSwingValues(storage, ids)),
    writeSwing(swing) {
      // A new swing must not wait for a slow or failing load. The next load indexes its key.
      if (!state.index) return writeSwingValue(storage, swing);
      return enqueueTask(() => writeSwings(state, [swing]));
    },
    importSwings: (swings, onWritten) => enqueueTask(() => importSwings(state, swings, onWritten)),
    editSwing: (id, edit) => enqueueModification(() => editSwing(state, id, edit)),
    deleteSwing: (id) => enqueueModification(() => deleteSwing(state, id)),
    unindexInvalidSwings: (ids) => enqueueTask(() => unindexInvalidSwings(state, ids)),
    deleteAllSwings: () => enqueueModification(() => deleteAllSwings(state)),
  };
}
