import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import { createStore } from 'zustand/vanilla';

import { mergeSwing } from '@/logic/backup/itemMerge';
import { applySwingEdit, summarizeSwing, type Swing, type SwingEdit } from '@/logic/models/swing';

import { openSwingIndex, writeSwingValues, type SwingIndex } from './swingIndex';
import {
  createSwingList,
  EMPTY_SWING_LIST,
  removeSummaries,
  upsertSummaries,
  type SwingList,
} from './swingList';
import type { LoadStatus, Repository, StorageContext } from '../repository';
import { formatKeys, StorageReadError } from '../storageErrors';
import { getSwingKey } from '../storageKeys';
import { isReadFailure, type ReadResult } from '../versionedStorage';

// Bounds the samples held in memory, and the time that a new swing waits, during a rebuild.
const REBUILD_BATCH_SWING_COUNT = 100;

/** Callers edit or delete this many swings at a time, which bounds the samples held in memory. */
export const EDIT_BATCH_SWING_COUNT = 250;

export interface SwingRepositoryState extends SwingList {
  /** The swings whose latest change exists only in memory, because its retry has failed. */
  unsavedSwingIds: ReadonlySet<string>;
}

interface SwingBatch {
  swings: Swing[];
  /** The requested swings that are stored and could not be read. */
  unreadableCount: number;
}

/**
 * Every method except `saveSwings` waits for the index, and rejects with a `StorageReadError` if it
 * cannot be opened. A change whose write fails stays pending, and is included in every read.
 */
export interface SwingRepository extends Repository<SwingRepositoryState> {
  /** Resolves to the ids in `summaries`, then those of the other stored swings. */
  listSwingIds: () => Promise<string[]>;
  /** Resolves to null if the swing is deleted or invalid. Rejects on a read error. */
  readSwing: (id: string) => Promise<Swing | null>;
  readSwings: (ids: readonly string[]) => Promise<SwingBatch>;
  /** Adds new or deleted swings synchronously. Resolves to false if the first write fails. */
  saveSwings: (swings: readonly Swing[]) => Promise<boolean>;
  /** Skips the swings that are deleted, invalid or dropped. Resolves to false if the first write fails. */
  editSwings: (ids: readonly string[], getEdit: (swing: Swing) => SwingEdit) => Promise<boolean>;
  /** Resolves to the deleted swings that were readable. Rejects, and deletes none, on a read error. */
  deleteSwings: (ids: readonly string[]) => Promise<Swing[]>;
  /**
   * Saves the result of `mergeSwing` for each of `swings` and its readable copy. Resolves to the
   * number of swings added. Rejects if a write fails, and then keeps nothing pending.
   */
  importSwings: (swings: readonly Swing[]) => Promise<number>;
}

type ReadResults = Map<string, ReadResult<Swing>>;

function getSwings(results: ReadResults): Swing[] {
  return compact([...results.values()].map((result) => result.value));
}

function selectIds(
  results: ReadResults,
  isSelected: (result: ReadResult<Swing>) => boolean,
): string[] {
  return [...results].filter(([, result]) => isSelected(result)).map(([id]) => id);
}

function assertNoneMatches(
  results: ReadResults,
  isFailure: (result: ReadResult<Swing>) => boolean,
): void {
  const keys = selectIds(results, isFailure).map(getSwingKey);
  if (keys.length > 0) throw new StorageReadError(`Reading ${formatKeys(keys)} failed`);
}

/** Unlike a value that iOS has dropped, such a value can be readable later. */
function isTransientFailure({ status }: ReadResult<Swing>): boolean {
  return status === 'readFailed';
}

function getLoadStatus(index: SwingIndex, summaryCount: number): LoadStatus {
  if (index.unverifiedIds.size === 0) return 'ready';
  return summaryCount > 0 ? 'partial' : 'failed';
}

export function createSwingRepository(context: StorageContext): SwingRepository {
  const { storage, writeQueue, reportError, getLaunchKeys } = context;
  const state = createStore<SwingRepositoryState>(() => ({
    ...EMPTY_SWING_LIST,
    unsavedSwingIds: new Set(),
  }));
  /** The changes that the index does not have yet. Null is a deletion. */
  const pendingSwings = new Map<string, Swing | null>();
  let openedIndex: SwingIndex | null = null;

  async function writeIndexCorrections(): Promise<void> {
    await openedIndex?.writePages();
  }

  async function enqueueIndexTask<Result>(
    task: (index: SwingIndex) => Promise<Result> | Result,
  ): Promise<Result> {
    await getLaunchKeys();
    return writeQueue.enqueueTask(async () => {
      openedIndex ??= await openSwingIndex(context, await getLaunchKeys());
      writeQueue.deferRepair(writeIndexCorrections);
      return task(openedIndex);
    });
  }

  /** Omits deleted swings, and unlists those that turn out to be invalid. */
  async function readResults(index: SwingIndex, ids: readonly string[]): Promise<ReadResults> {
    const storedResults = await index.readSwings(ids.filter((id) => !pendingSwings.has(id)));
    const results: ReadResults = new Map();
    for (const id of ids) {
      const value = pendingSwings.get(id);
      const result = value
        ? ({ status: 'valid', value, isUpgraded: false } as const)
        : storedResults.get(id);
      if (result && result.status !== 'missing') results.set(id, result);
    }
    const invalidIds = selectIds(
      storedResults,
      (result) => !result.value && !isReadFailure(result),
    );
    state.setState((list) => removeSummaries(list, invalidIds));
    return results;
  }

  /** Reads the record swings until all are valid, so that a corrupt swing cannot hold a record. */
  async function verifyRecords(
    index: SwingIndex,
    verifiedRecords: SwingList['records'],
  ): Promise<void> {
    const { records } = state.getState();
    const newRecords = records.filter((record) => !verifiedRecords.includes(record));
    if (newRecords.length === 0) return;
    await readResults(
      index,
      newRecords.map((record) => record.id),
    );
    await verifyRecords(index, records);
  }

  function getPendingChanges(ids: readonly string[]): { swings: Swing[]; deletedIds: string[] } {
    return {
      swings: compact(ids.map((id) => pendingSwings.get(id))),
      deletedIds: ids.filter((id) => pendingSwings.get(id) === null),
    };
  }

  function applyPendingChanges(list: SwingList, ids: readonly string[]): SwingList {
    const { swings, deletedIds } = getPendingChanges(ids);
    return upsertSummaries(removeSummaries(list, deletedIds), swings.map(summarizeSwing));
  }

  /** Runs `write`, which supersedes the pending changes of `ids`. A change made meanwhile stays. */
  async function settlePendingChanges(
    ids: readonly string[],
    write: () => Promise<void>,
  ): Promise<void> {
    const settledChanges = new Map(ids.map((id) => [id, pendingSwings.get(id)]));
    await write();
    for (const [id, swing] of settledChanges) {
      if (pendingSwings.get(id) === swing) pendingSwings.delete(id);
    }
  }

  function writePendingChanges(ids: readonly string[]): Promise<void> {
    const { swings, deletedIds } = getPendingChanges(ids);
    const index = openedIndex;
    // A new swing must not wait for a slow or failing load. It stays pending until it is indexed.
    if (!index) return writeSwingValues(storage, swings);

    return settlePendingChanges(ids, async () => {
      await index.removeSwings(deletedIds);
      await index.writeSwings(swings);
    });
  }

  function commitChanges(changes: readonly [string, Swing | null][]): Promise<boolean> {
    const ids = changes.map(([id]) => id);
    for (const [id, swing] of changes) pendingSwings.set(id, swing);
    state.setState((list) => applyPendingChanges(list, ids));
    return writeQueue.enqueueWrite(() => writePendingChanges(ids));
  }

  function saveSwings(swings: readonly Swing[]): Promise<boolean> {
    return commitChanges(swings.map((swing) => [swing.id, swing]));
  }

  /** Reads the swings that lack a summary. Other operations run between the batches. */
  async function rebuildIndex(): Promise<void> {
    const ids = await enqueueIndexTask((index) => [...index.unverifiedIds]);
    for (const batch of chunk(ids, REBUILD_BATCH_SWING_COUNT)) {
      const results = await enqueueIndexTask((index) => index.readSwings(batch));
      // While storage is unreadable as a whole, iOS would drop every further key that is read.
      if ([...results.values()].filter(isReadFailure).length === batch.length) return;
    }
  }

  async function publishIndex(index: SwingIndex): Promise<void> {
    const summaries = index.listSummaries();
    const pendingIds = [...pendingSwings.keys()];
    state.setState(
      applyPendingChanges(
        createSwingList(summaries, getLoadStatus(index, summaries.length)),
        pendingIds,
      ),
    );
    writeQueue.deferRepair(() => writePendingChanges(pendingIds));
    await verifyRecords(index, []);
  }

  async function editSwings(
    ids: readonly string[],
    getEdit: (swing: Swing) => SwingEdit,
  ): Promise<boolean> {
    const { write } = await enqueueIndexTask(async (index) => {
      const results = await readResults(index, ids);
      assertNoneMatches(results, isTransientFailure);
      return {
        write: saveSwings(getSwings(results).map((swing) => applySwingEdit(swing, getEdit(swing)))),
      };
    });
    return write;
  }

  async function deleteSwings(ids: readonly string[]): Promise<Swing[]> {
    const { write, swings } = await enqueueIndexTask(async (index) => {
      const results = await readResults(index, ids);
      assertNoneMatches(results, isTransientFailure);
      const { records } = state.getState();
      const deletion = commitChanges([...results.keys()].map((id) => [id, null]));
      await verifyRecords(index, records);
      return { write: deletion, swings: getSwings(results) };
    });
    await write;
    return swings;
  }

  async function importSwings(index: SwingIndex, swings: readonly Swing[]): Promise<number> {
    const results = await readResults(
      index,
      swings.map((swing) => swing.id),
    );
    assertNoneMatches(results, isTransientFailure);

    const getCopy = ({ id }: Swing): Swing | undefined => results.get(id)?.value;
    const writtenSwings = swings
      .filter(({ id }) => results.get(id)?.status !== 'newerVersion')
      .map((swing) => mergeSwing(getCopy(swing), swing))
      .filter((swing) => swing !== getCopy(swing));
    const ids = writtenSwings.map((swing) => swing.id);
    await settlePendingChanges(ids, () => index.writeSwings(writtenSwings));
    state.setState((list) =>
      applyPendingChanges(upsertSummaries(list, writtenSwings.map(summarizeSwing)), ids),
    );
    return writtenSwings.filter((swing) => !getCopy(swing)).length;
  }

  writeQueue.state.subscribe(({ writeStatus }) => {
    state.setState({
      unsavedSwingIds: new Set(writeStatus === 'unsaved' ? pendingSwings.keys() : []),
    });
  });

  return {
    state,
    saveSwings,
    editSwings,
    deleteSwings,
    importSwings: (swings) =>
      enqueueIndexTask((index) => importSwings(index, uniqBy(swings, 'id'))),
    async loadData() {
      try {
        await rebuildIndex();
        if (state.getState().loadStatus !== 'ready') await enqueueIndexTask(publishIndex);
      } catch (error) {
        reportError(error);
        state.setState({ loadStatus: 'failed' });
      }
    },
    listSwingIds: () =>
      enqueueIndexTask(({ unverifiedIds, invalidIds }) => {
        const listedIds = state.getState().summaries.map((summary) => summary.id);
        return [...new Set([...listedIds, ...unverifiedIds, ...invalidIds])];
      }),
    async readSwing(id) {
      const pendingSwing = pendingSwings.get(id);
      if (pendingSwing) return pendingSwing;
      const results = await enqueueIndexTask((index) => readResults(index, [id]));
      assertNoneMatches(results, isReadFailure);
      return results.get(id)?.value ?? null;
    },
    async readSwings(ids) {
      const results = await enqueueIndexTask((index) => readResults(index, ids));
      const swings = getSwings(results);
      return { swings, unreadableCount: results.size - swings.length };
    },
    resetState() {
      openedIndex = null;
      pendingSwings.clear();
      state.setState(state.getInitialState());
    },
  };
}
