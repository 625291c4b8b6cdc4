import { cumsum, mean, range } from 'd3-array';

import { FIRST_PLAYER_ID, type Player } from '@/logic/models/player';
import type { Session } from '@/logic/models/session';
import type { Swing } from '@/logic/models/swing';
import { getUtcOffsetMinutes } from '@/logic/time/timeZones';
import { buildId } from '@dev/fixtures/builders';
import { createRandom, type Random } from '@dev/simulator/random';

import { createMeasurementFactory, type MeasurementFactory } from './demoMeasurements';
import { MAX_SWING_INTERVAL_MS, scheduleSessions, type ScheduledSession } from './demoSchedule';
import { convertLevelToKmh } from './speedLevels';
import { drawStrokeType } from './strokeTypes';

const RANDOM_SEED = 1;
const MIN_SWING_INTERVAL_MS = 4000;

/** Fractions of the sport's speed range. Their sum is under 1, so a new swing can be a record. */
const IMPROVEMENT_WEIGHT = 0.55;
const SESSION_VARIATION_WEIGHT = 0.1;
const SWING_VARIATION_WEIGHT = 0.25;

const NOTE_PROBABILITY = 0.04;
const NOTES = [
  'Relaxed grip, much cleaner.',
  'Started the turn from the hips.',
  'Late on this one. Prepare earlier.',
  'Longer follow-through, as the coach suggested.',
  'Felt effortless. Remember this rhythm.',
  'Shoulder getting tired.',
];

const RADAR_SPEED_RATIO = 1.2;

interface DemoHistory {
  player: Pick<Player, 'radarMatches'>;
  sessions: Session[];
  swings: Swing[];
}

function createSessionSwings(
  { sportId, startedAtMs, swingCount, historyFraction }: ScheduledSession,
  sessionIndex: number,
  random: Random,
  getMeasurement: MeasurementFactory,
): Swing[] {
  const sessionLevel =
    IMPROVEMENT_WEIGHT * historyFraction + random.drawUniform(0, SESSION_VARIATION_WEIGHT);
  const offsetsMs = cumsum(range(swingCount), () =>
    random.drawUniform(MIN_SWING_INTERVAL_MS, MAX_SWING_INTERVAL_MS),
  );

  return Array.from(offsetsMs, (offsetMs, swingIndex) => {
    const swingLevel = sessionLevel + random.drawUniform(0, SWING_VARIATION_WEIGHT);
    const speedKmh = convertLevelToKmh(swingLevel, sportId);
    return {
      id: buildId(`demoSwing${sessionIndex}-${swingIndex}`),
      sessionId: buildId(`demoSession${sessionIndex}`),
      sportId,
      source: 'phone',
      startedAt: new Date(startedAtMs + offsetMs).toISOString(),
      utcOffsetMinutes: getUtcOffsetMinutes(startedAtMs, null),
      playerId: FIRST_PLAYER_ID,
      set: null,
      note: random.drawUniform(0, 1) < NOTE_PROBABILITY ? random.drawItem(NOTES) : null,
      ...getMeasurement(sportId, drawStrokeType(sportId, random), speedKmh),
    };
  });
}

function createSession(scheduledSession: ScheduledSession, swings: readonly Swing[]): Session {
  const lastSwing = swings[swings.length - 1];
  return {
    id: lastSwing.sessionId,
    playerId: lastSwing.playerId,
    sportId: scheduledSession.sportId,
    source: 'phone',
    startedAt: new Date(scheduledSession.startedAtMs).toISOString(),
    endedAt: new Date(Date.parse(lastSwing.startedAt) + MIN_SWING_INTERVAL_MS).toISOString(),
    swingCount: swings.length,
    state: 'stopped',
  };
}

/** Matches the golf swings, if there are any. */
function createRadarMatches(swings: readonly Swing[]): Player['radarMatches'] {
  const golfSwings = swings.filter(({ sportId }) => sportId === 'golf');
  const measuredKmh = mean(golfSwings, ({ maxSpeedKmh }) => maxSpeedKmh);
  if (measuredKmh === undefined) return {};
  return { golf: { measuredKmh, radarKmh: Math.round(measuredKmh * RADAR_SPEED_RATIO) } };
}

/**
 * Returns the history of an improving player up to `nowMs`, latest session first. Ids and speeds
 * depend only on `swingCount`, so importing the history twice adds nothing.
 */
export function createDemoHistory(swingCount: number, nowMs: number): DemoHistory {
  const random = createRandom(RANDOM_SEED);
  const getMeasurement = createMeasurementFactory();
  const schedule = scheduleSessions(swingCount, nowMs, random);
  const swingsBySession = schedule.map((scheduledSession, index) =>
    createSessionSwings(scheduledSession, index, random, getMeasurement),
  );
  const swings = swingsBySession.flat();
  return {
    player: { radarMatches: createRadarMatches(swings) },
    sessions: swingsBySession.map((sessionSwings, index) =>
      createSession(schedule[index], sessionSwings),
    ),
    swings,
  };
}
