import { range } from 'd3-array';

import { FIRST_PLAYER_ID, type Player } from '@/logic/models/player';
import type { Session } from '@/logic/models/session';
import type { SportId } from '@/logic/models/sport';
import type { SetKind, Swing } from '@/logic/models/swing';
import {
  createProgrammePlans,
  PROGRAMME_WORKOUT_COUNT,
  WORKOUTS_PER_WEEK,
} from '@/logic/programme/programmePlans';
import { DAYS_PER_WEEK, MS_PER_DAY, MS_PER_MINUTE } from '@/logic/timeUnits';
import { createId } from '@/services/createId';
import { buildWorkoutSeed } from '@dev/fixtures/workoutBuilders';
import { createRandom } from '@dev/simulator/random';

import { createMeasurementFactory } from './demoMeasurements';
import { convertLevelToKmh } from './speedLevels';
import { drawStrokeType } from './strokeTypes';

const RANDOM_SEED = 1;
/** A fraction of the sport's speed range. */
const INITIAL_LEVEL = 0.5;
const SPEED_RATIOS: Record<SetKind, number> = { regular: 1, warmUp: 0.8, nonDominant: 0.8 };
const NOISE_RATIO = 0.02;

/** Longer than every workout, so that no swing is dated in the future. */
const MAX_WORKOUT_DURATION_MS = 15 * MS_PER_MINUTE;

interface DemoProgrammeOptions {
  sportId: SportId;
  playerId?: string;
  doneCount: number;
  daysSinceLastWorkout?: number;
  /** The change of the mean speed over the whole programme. */
  gainRatio?: number;
}

interface DemoProgramme {
  player: Pick<Player, 'programmeIds'>;
  sessions: Session[];
  swings: Swing[];
}

/** Returns a new Speed builder whose first `doneCount` workouts were done three times a week. */
export function createDemoProgramme(
  {
    sportId,
    playerId = FIRST_PLAYER_ID,
    doneCount,
    daysSinceLastWorkout = 2,
    gainRatio = 0.08,
  }: DemoProgrammeOptions,
  nowMs: number,
): DemoProgramme {
  const random = createRandom(RANDOM_SEED);
  const getMeasurement = createMeasurementFactory();
  const strokeType = drawStrokeType(sportId, random);
  const initialKmh = convertLevelToKmh(INITIAL_LEVEL, sportId);
  const programmeId = createId();

  const plans = createProgrammePlans(sportId).slice(0, doneCount);
  const workouts = plans.map((plan, workoutIndex) => {
    const laterWeekCount = (doneCount - 1 - workoutIndex) / WORKOUTS_PER_WEEK;
    const daysAgo = daysSinceLastWorkout + Math.round(laterWeekCount * DAYS_PER_WEEK);
    const meanKmh = initialKmh * (1 + (gainRatio * workoutIndex) / PROGRAMME_WORKOUT_COUNT);
    return buildWorkoutSeed({
      id: createId(),
      playerId,
      sportId,
      startedAt: new Date(nowMs - daysAgo * MS_PER_DAY - MAX_WORKOUT_DURATION_MS).toISOString(),
      endedAt: new Date(nowMs - daysAgo * MS_PER_DAY).toISOString(),
      plan: { ...plan, programme: { id: programmeId, workoutIndex } },
      setSpeedsKmh: plan.sets.map(({ kind, swingCount }) =>
        range(swingCount).map(
          () => meanKmh * SPEED_RATIOS[kind] * (1 + random.drawNormal(NOISE_RATIO)),
        ),
      ),
    });
  });

  return {
    player: { programmeIds: { [sportId]: programmeId } },
    sessions: workouts.flatMap(({ sessions }) => sessions),
    swings: workouts
      .flatMap(({ swings }) => swings)
      .map((swing) => ({
        ...swing,
        ...getMeasurement(sportId, strokeType, swing.maxSpeedKmh),
        id: createId(),
      })),
  };
}
