import type { SportId } from '@/logic/models/sport';
import type { Random } from '@dev/simulator/random';

export const MAX_SWING_INTERVAL_MS = 9000;

/** A tennis player who also tries the other sports. The latest session is first. */
const SPORT_ROTATION: readonly SportId[] = [
  'tennis',
  'badminton',
  'tennis',
  'golf',
  'tennis',
  'tableTennis',
  'tennis',
  'baseball',
];

const MIN_MEAN_SESSION_SWING_COUNT = 10;
/** Larger histories get longer sessions instead of more of them. */
const MAX_MEAN_SESSION_COUNT = 1000;

const MEAN_SESSION_INTERVAL_DAYS = 3.5;
const MAX_HISTORY_DAYS = 3 * 365;
/** Recent sessions are closer together, so that the 7-day and 30-day ranges have several. */
const SESSION_AGE_EXPONENT = 1.6;

const LATEST_START_HOUR = 19;
const START_HOUR_COUNT = 12;

export interface ScheduledSession {
  sportId: SportId;
  startedAtMs: number;
  swingCount: number;
  /** Rises from 0 at the start of the history to 1 at its end. */
  historyFraction: number;
}

function drawSessionSwingCounts(totalSwingCount: number, random: Random): number[] {
  const meanCount = Math.max(
    MIN_MEAN_SESSION_SWING_COUNT,
    totalSwingCount / MAX_MEAN_SESSION_COUNT,
  );
  const swingCounts: number[] = [];
  let remainingCount = totalSwingCount;
  while (remainingCount > 0) {
    const swingCount = Math.round(meanCount * random.drawUniform(0.5, 1.5));
    swingCounts.push(Math.min(swingCount, remainingCount));
    remainingCount -= swingCount;
  }
  return swingCounts;
}

/** Returns sessions with `totalSwingCount` swings, latest first. The latest ends before `nowMs`. */
export function scheduleSessions(
  totalSwingCount: number,
  nowMs: number,
  random: Random,
): ScheduledSession[] {
  const swingCounts = drawSessionSwingCounts(totalSwingCount, random);
  const historyDays = Math.min(MAX_HISTORY_DAYS, swingCounts.length * MEAN_SESSION_INTERVAL_DAYS);

  return swingCounts.map((swingCount, index) => {
    const ageFraction = index / swingCounts.length;
    const ageDays = Math.ceil(historyDays * ageFraction ** SESSION_AGE_EXPONENT);
    const startDate = new Date(nowMs);
    startDate.setDate(startDate.getDate() - ageDays);
    startDate.setHours(LATEST_START_HOUR - (index % START_HOUR_COUNT), random.drawUniform(0, 30));
    const latestStartMs = nowMs - (swingCount + 1) * MAX_SWING_INTERVAL_MS;
    return {
      sportId: SPORT_ROTATION[index % SPORT_ROTATION.length],
      startedAtMs: index === 0 ? latestStartMs : startDate.getTime(),
      swingCount,
      historyFraction: 1 - ageFraction,
    };
  });
}
