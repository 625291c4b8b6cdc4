import { deviation, maxIndex } from 'd3-array';

import { computeSpeedStats, type SpeedStats } from './speedStats';
import type { Session } from '../models/session';
import type { SportId } from '../models/sport';
import type { SwingSummary } from '../models/swing';
import { convertToLocalTime, type LocalTime } from '../time/localTime';
import { MS_PER_MINUTE } from '../timeUnits';

export interface SessionStats extends SpeedStats {
  sessionId: string;
  sportId: SportId;
  /** Never empty, and in the order of the input. */
  swings: SwingSummary[];
  /** The index in `swings` of the first swing with `bestKmh`. */
  bestSwingIndex: number;
  /** The sample standard deviation of `maxSpeedKmh`. Undefined for a single swing. */
  spreadKmh: number | undefined;
}

/** Returns null if none of `summaries` belongs to `sessionId`. */
export function computeSessionStats(
  summaries: readonly SwingSummary[],
  sessionId: string,
): SessionStats | null {
  const swings = summaries.filter((swing) => swing.sessionId === sessionId);
  if (swings.length === 0) return null;

  return {
    ...computeSpeedStats(swings),
    sessionId,
    sportId: swings[0].sportId,
    swings,
    bestSwingIndex: maxIndex(swings, (swing) => swing.maxSpeedKmh),
    spreadKmh: deviation(swings, (swing) => swing.maxSpeedKmh),
  };
}

/**
 * Returns the session's average minus that of the previous session of the same sport, or null if
 * there is none. `summaries` must be in ascending `startedAtMs`.
 */
export function computeSessionChangeKmh(
  summaries: readonly SwingSummary[],
  { sportId, swings, averageKmh }: SessionStats,
): number | null {
  const previousSwing = summaries.findLast(
    (swing) => swing.sportId === sportId && swing.startedAtMs < swings[0].startedAtMs,
  );
  const previousStats = previousSwing && computeSessionStats(summaries, previousSwing.sessionId);
  return previousStats ? averageKmh - previousStats.averageKmh : null;
}

/** A session lasts from Start, or from its first swing if `session` is missing, to its last swing. */
export function getSessionTiming(
  { swings }: SessionStats,
  session: Session | undefined,
): { startTime: LocalTime; durationMinutes: number } {
  const startedAtMs = session ? Date.parse(session.startedAt) : swings[0].startedAtMs;
  const endedAtMs = swings[swings.length - 1].startedAtMs;
  return {
    startTime: convertToLocalTime(startedAtMs, swings[0].utcOffsetMinutes),
    durationMinutes: Math.max(Math.round((endedAtMs - startedAtMs) / MS_PER_MINUTE), 1),
  };
}
