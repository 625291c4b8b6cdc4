import { group, groups } from 'd3-array';

import { getSwingDayIndex } from './periods';
import { createBarScale } from './speedScales';
import type { SwingSummary } from '../models/swing';

export interface HistoryDay {
  dayIndex: number;
  /** The swings of each session, oldest first. The newest session comes first. */
  sessions: SwingSummary[][];
}

interface DayItem {
  kind: 'day';
  key: string;
  day: HistoryDay;
}

interface SessionItem {
  kind: 'session';
  key: string;
  swings: SwingSummary[];
  isExpanded: boolean;
}

interface SwingItem {
  kind: 'swing';
  key: string;
  swing: SwingSummary;
  /** The length of the speed bar, relative to that of the session's fastest swing. */
  barRatio: number;
  isLastInSession: boolean;
}

export type HistoryItem = DayItem | SessionItem | SwingItem;

/**
 * Groups `summaries`, which must be in ascending `startedAtMs`, into days, newest first. A session
 * stays whole under the day of its first swing, also if it crosses midnight.
 */
export function groupHistoryDays(summaries: readonly SwingSummary[]): HistoryDay[] {
  const allSessions = group(summaries, (swing) => swing.sessionId).values();

  return groups(allSessions, ([firstSwing]) => getSwingDayIndex(firstSwing))
    .map(([dayIndex, sessions]) => ({ dayIndex, sessions: sessions.reverse() }))
    .sort((first, second) => second.dayIndex - first.dayIndex);
}

function buildSwingItems(swings: readonly SwingSummary[]): SwingItem[] {
  const getBarRatio = createBarScale(swings);

  return swings
    .map<SwingItem>((swing, swingIndex) => ({
      kind: 'swing',
      key: swing.id,
      swing,
      barRatio: getBarRatio(swing.maxSpeedKmh),
      isLastInSession: swingIndex === 0,
    }))
    .reverse();
}

/**
 * Flattens `days` into list rows: a header for each day, a header for each of its sessions, and the
 * swings of each expanded session, newest first. A session that is absent from
 * `isExpandedBySessionId` is expanded only on the latest day.
 */
export function buildHistoryItems(
  days: readonly HistoryDay[],
  isExpandedBySessionId: ReadonlyMap<string, boolean>,
): HistoryItem[] {
  return days.flatMap<HistoryItem>((day) => [
    { kind: 'day', key: `day:${day.dayIndex}`, day },
    ...day.sessions.flatMap<HistoryItem>((swings) => {
      const [{ sessionId }] = swings;
      const isExpanded = isExpandedBySessionId.get(sessionId) ?? day === days[0];
      return [
        { kind: 'session', key: `session:${sessionId}`, swings, isExpanded },
        ...(isExpanded ? buildSwingItems(swings) : []),
      ];
    }),
  ]);
}
