import { group } from 'd3-array';

import type { Contest } from '../models/contest';
import type { Session } from '../models/session';
import type { SwingSummary } from '../models/swing';

/** The swings and sessions of every player. */
export interface SwingHistory {
  /** Oldest first. */
  summaries: readonly SwingSummary[];
  sessionsById: ReadonlyMap<string, Session>;
}

type SwingsByContestId = ReadonlyMap<string | undefined, readonly SwingSummary[]>;

/** The stores replace both collections on every change, so their identities are a cache key. */
const groupCache = new WeakMap<
  SwingHistory['summaries'],
  { sessionsById: SwingHistory['sessionsById']; groups: SwingsByContestId }
>();

function groupByContest({ summaries, sessionsById }: SwingHistory): SwingsByContestId {
  const cacheEntry = groupCache.get(summaries);
  if (cacheEntry?.sessionsById === sessionsById) return cacheEntry.groups;

  const groups = group(
    summaries.filter((swing) => swing.set),
    (swing) => sessionsById.get(swing.sessionId)?.contestId,
  );
  groupCache.set(summaries, { sessionsById, groups });
  return groups;
}

export function omitDiscardedSwings(
  { discardedSwingIds }: Contest,
  swings: readonly SwingSummary[],
): SwingSummary[] {
  return swings.filter(({ id }) => !discardedSwingIds.includes(id));
}

/** Returns the swings that count in `contest`, oldest first. All contests share one pass. */
export function selectContestSwings(contest: Contest, history: SwingHistory): SwingSummary[] {
  return omitDiscardedSwings(contest, groupByContest(history).get(contest.id) ?? []);
}
