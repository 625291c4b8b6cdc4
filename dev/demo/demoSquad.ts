import { range } from 'd3-array';

import type { Player } from '@/logic/models/player';
import type { Session } from '@/logic/models/session';
import type { SportId } from '@/logic/models/sport';
import type { Swing } from '@/logic/models/swing';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/logic/timeUnits';
import { buildId, buildSession, buildSwing } from '@dev/fixtures/builders';
import { createRandom } from '@dev/simulator/random';

import { createMeasurementFactory, type MeasurementFactory } from './demoMeasurements';
import { createDemoPlayers } from './demoPlayers';
import { MAX_SWING_INTERVAL_MS } from './demoSchedule';
import { convertLevelToKmh } from './speedLevels';
import { drawStrokeType } from './strokeTypes';

/** The days on which a coach measured the squad, latest first. */
const TRAINING_DAYS: readonly { ageDays: number; sportId: SportId }[] = [
  { ageDays: 1, sportId: 'tennis' },
  { ageDays: 8, sportId: 'badminton' },
  { ageDays: 15, sportId: 'tennis' },
  { ageDays: 43, sportId: 'tennis' },
  { ageDays: 71, sportId: 'tennis' },
  { ageDays: 106, sportId: 'tennis' },
];

const SESSION_SWING_COUNT = 3;

/** One player in this many missed the latest day, and is unranked over 7 days. */
const ABSENCE_INTERVAL = 5;

/** Fractions of the sport's speed range. */
const MIN_CURRENT_LEVEL = 0.25;
const MAX_CURRENT_LEVEL = 0.8;
const MAX_DAILY_IMPROVEMENT = 0.003;
const SWING_VARIATION = 0.12;

/** A `StorageSeed`. */
interface DemoSquad {
  otherPlayers: Player[];
  sessions: Session[];
  swings: Swing[];
}

function createPlayerSessions(
  playerId: string,
  playerIndex: number,
  nowMs: number,
  getMeasurement: MeasurementFactory,
): { session: Session; swings: Swing[] }[] {
  const random = createRandom(playerIndex + 1);
  const currentLevel = random.drawUniform(MIN_CURRENT_LEVEL, MAX_CURRENT_LEVEL);
  const dailyImprovement = random.drawUniform(MAX_DAILY_IMPROVEMENT / 3, MAX_DAILY_IMPROVEMENT);
  const isAbsent = (playerIndex + 1) % ABSENCE_INTERVAL === 0;

  return TRAINING_DAYS.slice(isAbsent ? 1 : 0).map(({ ageDays, sportId }) => {
    const sessionId = buildId(`squadSession${playerIndex}-${ageDays}`);
    const startedAtMs = nowMs - ageDays * MS_PER_DAY - playerIndex * MS_PER_MINUTE;
    const swings = range(1, SESSION_SWING_COUNT + 1).map((swingNumber) => {
      const level =
        currentLevel - ageDays * dailyImprovement + random.drawUniform(0, SWING_VARIATION);
      const speedKmh = convertLevelToKmh(level, sportId);
      return buildSwing({
        id: buildId(`squadSwing${playerIndex}-${ageDays}-${swingNumber}`),
        sessionId,
        playerId,
        sportId,
        startedAt: new Date(startedAtMs + swingNumber * MAX_SWING_INTERVAL_MS).toISOString(),
        ...getMeasurement(sportId, drawStrokeType(sportId, random), speedKmh),
      });
    });
    const session = buildSession({
      id: sessionId,
      playerId,
      sportId,
      startedAt: new Date(startedAtMs).toISOString(),
      endedAt: swings[swings.length - 1].startedAt,
      swingCount: swings.length,
    });
    return { session, swings };
  });
}

/**
 * Returns `playerCount` improving players and their swings of the months before `nowMs`. The ids
 * are the same on every call, so importing the squad twice adds nothing.
 */
export function createDemoSquad(playerCount: number, nowMs: number): DemoSquad {
  const getMeasurement = createMeasurementFactory();
  const otherPlayers = createDemoPlayers(playerCount);
  const playerSessions = otherPlayers.flatMap(({ id }, playerIndex) =>
    createPlayerSessions(id, playerIndex, nowMs, getMeasurement),
  );
  return {
    otherPlayers,
    sessions: playerSessions.map(({ session }) => session),
    swings: playerSessions.flatMap(({ swings }) => swings),
  };
}
