import type { Contest } from '../models/contest';
import type { Session } from '../models/session';
import type { Swing } from '../models/swing';
import { SPORT_PROFILES } from '../motion/sportProfiles';

// A phone with a wrong clock makes real swings, so only a date that no clock shows is implausible.
const MAX_TIME_MS = Date.UTC(2100, 0);

function isPlausibleTimestamp(timestamp: string): boolean {
  const timeMs = Date.parse(timestamp);
  return timeMs >= 0 && timeMs < MAX_TIME_MS;
}

export function isPlausibleContest({ startedAt }: Contest): boolean {
  return isPlausibleTimestamp(startedAt);
}

export function isPlausibleSession({ startedAt, endedAt }: Session): boolean {
  return isPlausibleTimestamp(startedAt) && (endedAt === null || isPlausibleTimestamp(endedAt));
}

/**
 * True if the motion pipeline could have measured `swing`. Lowering a limit in `SPORT_PROFILES`
 * therefore rejects swings of earlier backups.
 */
export function isPlausibleSwing(swing: Swing): boolean {
  const { maxPlausibleSpeedKmh, maxDurationMs } = SPORT_PROFILES[swing.sportId];
  const { maxSpeedKmh, durationMs, phases } = swing;
  return (
    isPlausibleTimestamp(swing.startedAt) &&
    maxSpeedKmh <= maxPlausibleSpeedKmh &&
    swing.avgSpeedKmh <= maxSpeedKmh &&
    swing.handSpeedAtPeakKmh <= maxSpeedKmh &&
    durationMs <= maxDurationMs &&
    phases.prepMs + phases.accelMs + phases.followMs === durationMs
  );
}
