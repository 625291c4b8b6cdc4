import { min } from 'd3-array';

import type { SwingSummary } from '@/logic/models/swing';
import { findRecords, type RecordsBySport } from '@/logic/stats/records';
import { startTimeBisector } from '@/logic/stats/startTimeBisector';

import { sortSummaries } from './sortSummaries';

export interface SwingList {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** In ascending `startedAtMs`. Until `ready`, only the swings added since launch. */
  summaries: readonly SwingSummary[];
  /** Empty until `ready`, because an incomplete history would give false records. */
  records: RecordsBySport;
}

function findListRecords(list: SwingList, candidates: readonly SwingSummary[]): RecordsBySport {
  return list.loadStatus === 'ready' ? findRecords(candidates) : {};
}

function omitIds(summaries: readonly SwingSummary[], ids: readonly string[]): SwingSummary[] {
  const omittedIds = new Set(ids);
  return summaries.filter((summary) => !omittedIds.has(summary.id));
}

/**
 * Adds `changed` to `list`, replacing the summaries that have the same ids. A swing's start time
 * and speed never change, so only later summaries and the current records need comparing.
 */
export function upsertSummaries(list: SwingList, changed: readonly SwingSummary[]): SwingList {
  const earliestStartMs = min(changed, (summary) => summary.startedAtMs);
  if (earliestStartMs === undefined) return list;

  const changedIds = changed.map((summary) => summary.id);
  const splitIndex = startTimeBisector.left(list.summaries, earliestStartMs);
  const laterSummaries = omitIds(list.summaries.slice(splitIndex), changedIds);
  const unchangedRecords = omitIds(Object.values(list.records), changedIds);
  return {
    loadStatus: list.loadStatus,
    summaries: list.summaries
      .slice(0, splitIndex)
      .concat(sortSummaries(laterSummaries.concat(changed))),
    records: findListRecords(list, unchangedRecords.concat(changed)),
  };
}

export function removeSummaries(list: SwingList, ids: readonly string[]): SwingList {
  const summaries = omitIds(list.summaries, ids);
  if (summaries.length === list.summaries.length) return list;
  return { loadStatus: list.loadStatus, summaries, records: findListRecords(list, summaries) };
}

/** Returns the `ready` list of the `loaded` summaries and those added to `list` meanwhile. */
export function completeLoad(list: SwingList, loaded: readonly SwingSummary[]): SwingList {
  const summaries = sortSummaries(loaded);
  const records = findRecords(summaries);
  return upsertSummaries({ loadStatus: 'ready', summaries, records }, list.summaries);
}
