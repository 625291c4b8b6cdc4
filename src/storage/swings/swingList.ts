import { min } from 'd3-array';
import groupBy from 'lodash/groupBy';

import type { SwingSummary } from '@/logic/models/swing';
import { findRecords } from '@/logic/stats/records';
import { startTimeBisector } from '@/logic/stats/startTimeBisector';

import type { LoadStatus } from '../repository';

export interface SwingList {
  loadStatus: LoadStatus;
  /** Of every player, in ascending `startedAtMs`. Before the load, only those added since launch. */
  summaries: readonly SwingSummary[];
  /** One for each player and sport. Empty unless `ready`: a partial history gives false records. */
  records: readonly SwingSummary[];
}

export const EMPTY_SWING_LIST: SwingList = { loadStatus: 'loading', summaries: [], records: [] };

function sortByStartTime(summaries: SwingSummary[]): SwingSummary[] {
  return summaries.sort((first, second) => first.startedAtMs - second.startedAtMs);
}

function findPlayerRecords(
  candidates: readonly SwingSummary[],
  loadStatus: LoadStatus,
): SwingSummary[] {
  if (loadStatus !== 'ready') return [];
  const swingsByPlayerId = groupBy(candidates, (summary) => summary.playerId);
  return Object.values(swingsByPlayerId).flatMap((swings) => Object.values(findRecords(swings)));
}

/** `summaries` must be in ascending `startedAtMs`. */
export function createSwingList(summaries: SwingSummary[], loadStatus: LoadStatus): SwingList {
  return {
    loadStatus,
    summaries,
    records: findPlayerRecords(summaries, loadStatus),
  };
}

/** Adds or replaces by id. A start time never changes, so earlier summaries need no comparison. */
export function upsertSummaries(list: SwingList, changed: readonly SwingSummary[]): SwingList {
  const earliestStartMs = min(changed, (summary) => summary.startedAtMs);
  if (earliestStartMs === undefined) return list;

  const { loadStatus, records } = list;
  const changedIds = new Set(changed.map((summary) => summary.id));
  const splitIndex = startTimeBisector.left(list.summaries, earliestStartMs);
  const laterSummaries = list.summaries.slice(splitIndex).filter(({ id }) => !changedIds.has(id));
  const summaries = list.summaries
    .slice(0, splitIndex)
    .concat(sortByStartTime(laterSummaries.concat(changed)));

  const hasRecordChanged = records.some(({ id }) => changedIds.has(id));
  const candidates = hasRecordChanged ? summaries : records.concat(changed);
  return { loadStatus, summaries, records: findPlayerRecords(candidates, loadStatus) };
}

export function removeSummaries(list: SwingList, ids: readonly string[]): SwingList {
  if (ids.length === 0) return list;

  const { loadStatus, records } = list;
  const removedIds = new Set(ids);
  const summaries = list.summaries.filter(({ id }) => !removedIds.has(id));
  const hasRecordChanged = records.some(({ id }) => removedIds.has(id));
  return {
    loadStatus,
    summaries,
    records: hasRecordChanged ? findPlayerRecords(summaries, loadStatus) : records,
  };
}
