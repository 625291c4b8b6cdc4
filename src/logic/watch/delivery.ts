import difference from 'lodash/difference';
import union from 'lodash/union';

import type { Session } from '../models/session';
import type { Swing } from '../models/swing';

/** 24 KB of ids. The watch retransmits only its oldest batch, which has under 100 entries. */
const MAX_DELIVERED_ID_COUNT = 1000;

/** A swing with its session as of that swing, or, if `swing` is null, the end of a session. */
export interface OutboxEntry {
  /** Equals `swing.id` if the entry has a swing. */
  id: string;
  session: Session;
  swing: Swing | null;
}

export interface OutboxRecord {
  /** Ascending in the order in which the entries were queued. */
  index: number;
  entry: OutboxEntry;
}

/** The entries that the phone has saved, so that a retransmission cannot restore a deleted swing. */
export interface DeliveryRecord {
  /** The latest outbox entries that the phone has saved, oldest first. */
  deliveredIds: string[];
  /** The swings whose write has started and is not known to have succeeded. */
  pendingSwingIds: string[];
  /** The Unix time at which the user last deleted all data, or 0 if it is unknown. */
  discardBeforeMs: number;
}

export function markPending(record: DeliveryRecord, swingIds: readonly string[]): DeliveryRecord {
  return { ...record, pendingSwingIds: union(record.pendingSwingIds, swingIds) };
}

export function markDelivered(record: DeliveryRecord, entryIds: readonly string[]): DeliveryRecord {
  return {
    ...record,
    deliveredIds: union(record.deliveredIds, entryIds).slice(-MAX_DELIVERED_ID_COUNT),
    pendingSwingIds: difference(record.pendingSwingIds, entryIds),
  };
}

/** True if `swing` started before all data was deleted. */
export function isDiscarded({ startedAt }: Swing, { discardBeforeMs }: DeliveryRecord): boolean {
  return Date.parse(startedAt) < discardBeforeMs;
}
