import { range } from 'd3-array';

import type { WorkoutPlan } from '@/logic/models/workout';
import { createRandom, type Random } from '@dev/simulator/random';

import {
  getActiveWorkout,
  getRestMs,
  getSetIndexes,
  launchWorkout,
  playCountedSwings,
  playSwing,
  SWING_DURATION_MS,
} from './workoutApp';
import {
  advanceTime,
  getListedIds,
  getSessions,
  isMeasuring,
  killAndRelaunch,
  type TestApp,
} from '../../__tests__/testApp';

const SEED_COUNT = 60;
const MAX_STEP_COUNT = 40;

/** Above the number of writes that a swing and the end of its set cause. */
const MAX_WRITE_COUNT = 9;

/** The app's current process, and the swings that it must list. */
interface Run {
  app: TestApp;
  expectedIds: string[];
}

type Step = (run: Run, random: Random) => Promise<void> | void;

function drawInteger(random: Random, min: number, max: number): number {
  return Math.floor(random.drawUniform(min, max + 1));
}

function drawPlan(random: Random): WorkoutPlan {
  const sets = range(drawInteger(random, 2, 5)).map(() => ({
    kind: random.drawItem(['regular', 'warmUp', 'nonDominant'] as const),
    swingCount: drawInteger(random, 1, 3),
    restMs: drawInteger(random, 2000, 8000),
  }));
  return { kind: 'custom', sets };
}

/** A swing that overlaps the end of a rest counts only if its stroke starts after that end. */
function getAllowedSwingCounts(app: TestApp): number[] {
  if (!isMeasuring(app) || getRestMs(app) > SWING_DURATION_MS) return [0];
  return getRestMs(app) === 0 ? [1] : [0, 1];
}

function acceptNewSwings(run: Run, allowedCounts: number[]): void {
  const newIds = getListedIds(run.app).slice(run.expectedIds.length);
  expect(allowedCounts).toContain(newIds.length);
  run.expectedIds = [...run.expectedIds, ...newIds];
}

const makeSwing: Step = async (run) => {
  const allowedCounts = getAllowedSwingCounts(run.app);
  await playSwing(run.app);
  acceptNewSwings(run, allowedCounts);
};

const discardLastSwing: Step = (run) => {
  const lastId = run.expectedIds.at(-1);
  if (lastId) void run.app.undoStore.getState().deleteSwingWithUndo(lastId);
  run.expectedIds = run.expectedIds.slice(0, -1);
};

const interruptSwing: Step = async (run, random) => {
  await playSwing(run.app, drawInteger(random, 0, SWING_DURATION_MS));
  run.app.appLifecycle.enterBackground();
  jest.setSystemTime(Date.now() + random.drawItem([1000, 60_000, 900_000]));
  run.app.appLifecycle.enterForeground();
  acceptNewSwings(run, [0, 1]);
};

const runTimers: Step = (_run, random) => advanceTime(drawInteger(random, 0, 6000));
const skipRest: Step = ({ app }) => app.workoutStore.getState().skipRest();
const extendRest: Step = ({ app }) => app.workoutStore.getState().extendRest();
const resumeWorkout: Step = ({ app }) => app.workoutStore.getState().resumeWorkout();

const restartApp: Step = async (run) => {
  run.app = await killAndRelaunch(run.app);
};

/** The step that the kill interrupts must apply either completely or not at all. */
const killBetweenWrites: Step = async (run, random) => {
  const previousIds = run.expectedIds;
  run.app.storage.haltAfterWrites(drawInteger(random, 0, MAX_WRITE_COUNT));
  await random.drawItem([makeSwing, makeSwing, discardLastSwing, skipRest, runTimers])(run, random);
  await advanceTime(0);
  await restartApp(run, random);

  expect([previousIds, run.expectedIds]).toContainEqual(getListedIds(run.app));
  run.expectedIds = getListedIds(run.app);
};

/** A step is listed several times to make it more likely. */
const STEPS = [
  ...Array<Step>(4).fill(makeSwing),
  ...Array<Step>(6).fill(resumeWorkout),
  ...Array<Step>(2).fill(killBetweenWrites),
  discardLastSwing,
  interruptSwing,
  runTimers,
  skipRest,
  extendRest,
  restartApp,
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(range(SEED_COUNT))('loses no swing and counts none twice with seed %i', async (seed) => {
  const random = createRandom(seed);
  const plan = drawPlan(random);
  const plannedSetIndexes = plan.sets.flatMap(({ swingCount }, setIndex) =>
    Array<number>(swingCount).fill(setIndex),
  );
  const run: Run = { app: await launchWorkout(0, {}, plan), expectedIds: [] };

  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT && getActiveWorkout(run.app); stepIndex += 1) {
    await random.drawItem(STEPS)(run, random);
    await advanceTime(0);

    const swingCount = run.expectedIds.length;
    expect(getListedIds(run.app)).toEqual(run.expectedIds);
    expect(getSetIndexes(run.app)).toEqual(plannedSetIndexes.slice(0, swingCount));
    expect(getActiveWorkout(run.app)?.setIndex).toBe(plannedSetIndexes[swingCount]);
  }

  await resumeWorkout(run, random);
  await playCountedSwings(run.app, plannedSetIndexes.length - run.expectedIds.length);
  await restartApp(run, random);

  expect(getSetIndexes(run.app)).toEqual(plannedSetIndexes);
  expect(getSessions(run.app)).toMatchObject([{ workout: { status: 'completed' } }]);
});
