import { deviation, min } from 'd3-array';

import { findFastestSwing } from './records';
import { computeSpeedStats, selectRegularSwings, type SpeedStats } from './speedStats';
import type { Session } from '../models/session';
import { isRegularSwing, type SwingSummary } from '../models/swing';
import { getLocalStartTime, type LocalTime } from '../time/localTime';
import { MS_PER_MINUTE } from '../timeUnits';

export interface SessionStats
  extends SpeedStats, Pick<SwingSummary, 'sessionId' | 'playerId' | 'sportId'> {
  /** Never empty, and in the order of the input. */
  swings: SwingSummary[];
  /** The time of the first swing, which dates the session on every screen. */
  startTime: LocalTime;
  /** The index in `swings` of the fastest swing. The earlier swing wins a tie. */
  bestSwingIndex: number;
  /** Of the regular swings. Undefined if there is none. */
  slowestKmh: number | undefined;
  /** The sample standard deviation of the regular swings' speeds. Undefined for fewer than two. */
  spreadKmh: number | undefined;
}

/** `swings` must be non-empty, belong to one session, and be in ascending `startedAtMs`. */
export function summarizeSession(swings: SwingSummary[]): SessionStats {
  const [firstSwing] = swings;
  const regularSpeedsKmh = selectRegularSwings(swings).map((swing) => swing.maxSpeedKmh);

  return {
    ...computeSpeedStats(swings),
    sessionId: firstSwing.sessionId,
    playerId: firstSwing.playerId,
    sportId: firstSwing.sportId,
    swings,
    startTime: getLocalStartTime(firstSwing),
    bestSwingIndex: swings.indexOf(findFastestSwing(swings) ?? firstSwing),
    slowestKmh: min(regularSpeedsKmh),
    spreadKmh: deviation(regularSpeedsKmh),
  };
}

export function selectSessionSwings(
  summaries: readonly SwingSummary[],
  sessionId: string,
): SwingSummary[] {
  return summaries.filter((swing) => swing.sessionId === sessionId);
}

/** Returns null if none of `summaries` belongs to `sessionId`. */
export function computeSessionStats(
  summaries: readonly SwingSummary[],
  sessionId: string,
): SessionStats | null {
  const swings = selectSessionSwings(summaries, sessionId);
  return swings.length === 0 ? null : summarizeSession(swings);
}

/**
 * Returns the same player's previous session of the same sport, or null if there is none. For a
 * workout, that is the previous workout of the same kind. A session without regular swings is
 * skipped. `summaries` must be in ascending `startedAtMs`.
 */
export function findPreviousSession(
  summaries: readonly SwingSummary[],
  { sessionId, playerId, sportId, swings }: SessionStats,
  sessionsById: ReadonlyMap<string, Session> = new Map(),
): SessionStats | null {
  const workoutKind = sessionsById.get(sessionId)?.workout?.plan.kind;
  const previousSwing = summaries.findLast(
    (swing) =>
      swing.playerId === playerId &&
      swing.sportId === sportId &&
      swing.startedAtMs < swings[0].startedAtMs &&
      isRegularSwing(swing) &&
      (!workoutKind || sessionsById.get(swing.sessionId)?.workout?.plan.kind === workoutKind),
  );
  return previousSwing ? computeSessionStats(summaries, previousSwing.sessionId) : null;
}

/** A session lasts from Start, or from its first swing if `session` is missing, to its last swing. */
export function computeSessionMinutes(
  { swings }: SessionStats,
  session: Session | undefined,
): number {
  const startedAtMs = session ? Date.parse(session.startedAt) : swings[0].startedAtMs;
  const endedAtMs = swings[swings.length - 1].startedAtMs;
  return Math.max(Math.round((endedAtMs - startedAtMs) / MS_PER_MINUTE), 1);
}
