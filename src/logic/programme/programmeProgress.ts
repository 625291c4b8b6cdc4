import { groups, max } from 'd3-array';

import {
  createProgrammePlans,
  TEST_NAMES,
  TEST_WORKOUT_INDEXES,
  type TestName,
} from './programmePlans';
import type { Session } from '../models/session';
import type { SportId } from '../models/sport';
import type { SwingSummary } from '../models/swing';
import type { WorkoutPlan } from '../models/workout';
import { summarizeSession, type SessionStats } from '../stats/sessionStats';
import { getDayIndex, type LocalTime } from '../time/localTime';

export interface ProgrammeWorkout {
  workoutIndex: number;
  plan: WorkoutPlan;
  /** Undefined until the workout is completed, and after its session is deleted or moved. */
  result: SessionStats | undefined;
}

export interface TestResult {
  name: TestName;
  sessionId: string;
  startTime: LocalTime;
  /** The mean of the full-effort swings, which is less noisy than the best of them. */
  speedKmh: number;
}

/** A suggestion only: the next workout can start in every state. */
type Readiness = 'doneToday' | 'restDay' | 'due';

export interface ProgrammeProgress {
  sportId: SportId;
  workouts: ProgrammeWorkout[];
  /** Every workout up to the latest completed one counts, so a deletion reopens none before it. */
  doneCount: number;
  /** Undefined when the programme is complete. */
  nextWorkout: ProgrammeWorkout | undefined;
  readiness: Readiness;
  tests: TestResult[];
  /** The latest of `tests` against the earliest. Null for fewer than two. */
  change: { speedKmh: number; baselineKmh: number } | null;
}

interface ProgressInput {
  programmeId: string;
  sportId: SportId;
  /** The swings of the programme's player and sport, in ascending `startedAtMs`. */
  sportSwings: readonly SwingSummary[];
  sessionsById: ReadonlyMap<string, Session>;
  todayIndex: number;
}

/** Returns the completed sessions by workout index. A workout that ended early is not among them. */
function findResults({
  programmeId,
  sportSwings,
  sessionsById,
}: ProgressInput): Map<number, SessionStats> {
  const results = new Map<number, SessionStats>();
  for (const [sessionId, swings] of groups(sportSwings, (swing) => swing.sessionId)) {
    const workout = sessionsById.get(sessionId)?.workout;
    if (workout?.status === 'completed' && workout.plan.programme?.id === programmeId) {
      results.set(workout.plan.programme.workoutIndex, summarizeSession(swings));
    }
  }
  return results;
}

function getReadiness(latestResult: SessionStats | undefined, todayIndex: number): Readiness {
  const elapsedDayCount = latestResult && todayIndex - getDayIndex(latestResult.startTime);
  if (elapsedDayCount === 0) return 'doneToday';
  return elapsedDayCount === 1 ? 'restDay' : 'due';
}

/** Progress follows the completed workouts and not the calendar, so a break resets nothing. */
export function computeProgrammeProgress(input: ProgressInput): ProgrammeProgress {
  const { programmeId, sportId, todayIndex } = input;
  const results = findResults(input);
  const doneCount = (max(results.keys()) ?? -1) + 1;
  const workouts = createProgrammePlans(sportId).map((plan, workoutIndex) => ({
    workoutIndex,
    plan: { ...plan, programme: { id: programmeId, workoutIndex } },
    result: results.get(workoutIndex),
  }));
  const tests = TEST_NAMES.flatMap((name) => {
    const result = results.get(TEST_WORKOUT_INDEXES[name]);
    if (result?.averageKmh === undefined) return [];
    const { sessionId, startTime, averageKmh } = result;
    return { name, sessionId, startTime, speedKmh: averageKmh };
  });

  return {
    sportId,
    workouts,
    doneCount,
    nextWorkout: workouts.at(doneCount),
    readiness: getReadiness(results.get(doneCount - 1), todayIndex),
    tests,
    change:
      tests.length > 1
        ? { speedKmh: tests[tests.length - 1].speedKmh, baselineKmh: tests[0].speedKmh }
        : null,
  };
}
