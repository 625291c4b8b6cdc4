import { group } from 'd3-array';

import { groupByPeriod } from './periods';
import type { SwingSummary } from '../models/swing';

interface HeaderItem {
  kind: 'day' | 'session';
  key: string;
  /** The swings under the header. Never empty. */
  swings: SwingSummary[];
}

interface SwingItem {
  kind: 'swing';
  key: string;
  swing: SwingSummary;
  isLastInSession: boolean;
}

export type HistoryItem = HeaderItem | SwingItem;

/**
 * Flattens `summaries`, which must be in ascending `startedAtMs`, into list rows, newest first: a
 * header for each local day, a header for each session in it, and that session's swings.
 */
export function buildHistoryItems(summaries: readonly SwingSummary[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  for (const day of groupByPeriod(summaries, 'day').reverse()) {
    const daySwings = day.swings.reverse();
    items.push({ kind: 'day', key: `${day.firstDayIndex}`, swings: daySwings });

    for (const [sessionId, swings] of group(daySwings, (swing) => swing.sessionId)) {
      const lastSwing = swings[swings.length - 1];
      items.push({ kind: 'session', key: `${day.firstDayIndex}:${sessionId}`, swings });
      for (const swing of swings) {
        items.push({ kind: 'swing', key: swing.id, swing, isLastInSession: swing === lastSwing });
      }
    }
  }
  return items;
}
