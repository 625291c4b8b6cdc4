import type { WorkoutPlan } from '@/logic/models/workout';
import { getRemainingRestMs } from '@/logic/workouts/workoutMachine';
import { concatenateMotions, createRest } from '@dev/simulator/motion';
import { recordMotion } from '@dev/simulator/sensorModel';
import type { StorageSeed } from '@dev/testing/seedStorage';

import { advanceTime, launchSeededApp, type TestApp } from '../../__tests__/testApp';
import { TENNIS_SWING } from '../../measurement/__tests__/measuringApp';

export const REST_MS = 10_000;

export const TEST_PLAN: WorkoutPlan = {
  kind: 'custom',
  sets: [
    { kind: 'warmUp', swingCount: 2, restMs: REST_MS },
    { kind: 'regular', swingCount: 2, restMs: REST_MS },
    { kind: 'nonDominant', swingCount: 1, restMs: REST_MS },
  ],
};

/** The rest lets the orientation filter find gravity. */
const SWING_MOTION = concatenateMotions([createRest(300), TENNIS_SWING]);
const SWING_SAMPLES = recordMotion(SWING_MOTION);
export const SWING_DURATION_MS = Math.ceil(SWING_MOTION.durationMs);

export async function playSwing({ motionSource }: TestApp, durationMs = SWING_DURATION_MS) {
  // The fake would keep the samples until the sensors start.
  if (motionSource.getListenerCount() > 0) motionSource.playSamples(SWING_SAMPLES);
  await advanceTime(durationMs);
}

/** Plays `swingCount` swings, and skips the rest before any of them. */
export async function playCountedSwings(app: TestApp, swingCount: number) {
  for (let swingIndex = 0; swingIndex < swingCount; swingIndex += 1) {
    app.workoutStore.getState().skipRest();
    await playSwing(app);
  }
}

export async function launchWorkout(swingCount = 0, seed: StorageSeed = {}, plan = TEST_PLAN) {
  const app = await launchSeededApp(seed);
  app.workoutStore.getState().startWorkout(plan);
  await advanceTime(0);
  await playCountedSwings(app, swingCount);
  return app;
}

export function getActiveWorkout({ workoutStore }: TestApp) {
  return workoutStore.getState().activeWorkout?.workout;
}

export function getRestMs(app: TestApp) {
  const rest = getActiveWorkout(app)?.rest;
  return rest ? getRemainingRestMs(rest, Date.now()) : 0;
}

export function getSetIndexes({ swingStore }: TestApp) {
  return swingStore.getState().summaries.map(({ set }) => set?.index);
}
