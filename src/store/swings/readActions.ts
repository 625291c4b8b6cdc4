import type { Swing } from '@/logic/models/swing';
import type { RecordsBySport } from '@/logic/stats/records';
import { getValidValues, isMissingOrInvalid, type ReadResult } from '@/storage/batchOperations';

import { isSavePending, type SwingContext } from './swingContext';
import { completeLoad, removeSummaries } from './swingList';

export interface SwingBatch {
  swings: Swing[];
  /** The swings that exist in storage and could not be read. */
  unreadableCount: number;
}

export async function loadSwings(context: SwingContext): Promise<void> {
  const { repository, updateList } = context;
  updateList(() => ({ loadStatus: 'loading', records: {} }));
  const summaries = await repository.loadSummaries().catch(() => null);
  updateList((list) =>
    summaries ? completeLoad(list, summaries) : { loadStatus: 'failed', records: {} },
  );
  await verifyRecords(context);
}

export async function listSwingIds(context: SwingContext): Promise<string[]> {
  const { repository, getList } = context;
  if (getList().loadStatus !== 'ready') await loadSwings(context);
  if (getList().loadStatus === 'failed') throw new Error('Loading the swing index failed');
  const storedIds = await repository.listStoredIds();
  const listedIds = getList().summaries.map((summary) => summary.id);
  return [...new Set(listedIds.concat(storedIds))];
}

async function unlistInvalidSwings(context: SwingContext, ids: readonly string[]): Promise<void> {
  const { repository, updateList } = context;
  const unindexedIds = await repository.unindexInvalidSwings(ids);
  const invalidIds = unindexedIds.filter((id) => !isSavePending(context, id));
  updateList((list) => removeSummaries(list, invalidIds));
}

/** Reads pending swings from memory. A missing or invalid swing leaves the list and the index. */
async function readResults(
  context: SwingContext,
  ids: readonly string[],
): Promise<ReadResult<Swing>[]> {
  const pendingSwings = ids.map((id) => context.saver.pendingSwingsById.get(id));
  const storedResults = await context.repository.readSwings(ids);
  const results = pendingSwings.map((swing, index): ReadResult<Swing> =>
    swing ? { status: 'valid', value: swing } : storedResults[index],
  );

  const invalidIds = ids.filter((_, index) => isMissingOrInvalid(results[index]));
  if (invalidIds.length > 0) await unlistInvalidSwings(context, invalidIds);
  return results;
}

/** Reads the record swings until all are valid, so that a corrupt swing cannot hold a record. */
export async function verifyRecords(context: SwingContext): Promise<void> {
  let records: RecordsBySport;
  do {
    records = context.getList().records;
    const recordIds = Object.values(records).map((record) => record.id);
    await readResults(context, recordIds);
  } while (context.getList().records !== records);
}

export async function readSwing(context: SwingContext, id: string): Promise<Swing | null> {
  const [result] = await readResults(context, [id]);
  if (result.status === 'readFailed') throw new Error(`Reading swing ${id} failed`);
  return result.status === 'valid' ? result.value : null;
}

export async function readSwings(
  context: SwingContext,
  ids: readonly string[],
): Promise<SwingBatch> {
  const results = await readResults(context, ids);
  const swings = getValidValues(results);
  const existingCount = results.filter((result) => result.status !== 'missing').length;
  return { swings, unreadableCount: existingCount - swings.length };
}
