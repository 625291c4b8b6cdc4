import type { Page } from '@playwright/test';

import { MS_PER_DAY, MS_PER_MINUTE } from '@/logic/timeUnits';
import {
  createConsistencyPlan,
  createSpeedSetsPlan,
  createSpeedTestPlan,
  createWorkoutPlan,
} from '@/logic/workouts/workoutPlans';
import { buildCalibration } from '@dev/fixtures/builders';
import {
  buildWorkoutSeed,
  type WorkoutSeed,
  type WorkoutSeedOptions,
} from '@dev/fixtures/workoutBuilders';

import { defineScene } from './defineScene';
import type { AppDriver } from '../../e2e/support/appDriver';
import { pressButton, selectOption } from '../../e2e/support/steps';
import { test } from '../../e2e/support/test';

const GOLFER = {
  settings: { defaultSport: 'golf' },
  player: { name: 'Maya' },
  calibration: buildCalibration(),
} as const;

const SET_SPEEDS_KMH = [
  [101, 104, 106.2],
  [82.1, 84.9, 83.4],
  [107, 110.7, 109.1],
  [84, 85.6, 83],
  [106.4, 107.9, 105.2],
];

const TEMPO = { backswingMs: 810, downswingMs: 280 };

function buildGolfWorkout(overrides: Partial<WorkoutSeedOptions>): WorkoutSeed {
  const { sessions, swings } = buildWorkoutSeed({
    sportId: 'golf',
    plan: createSpeedSetsPlan('golf'),
    setSpeedsKmh: SET_SPEEDS_KMH,
    startedAt: new Date(Date.now() - 20 * MS_PER_MINUTE).toISOString(),
    ...overrides,
  });
  return { sessions, swings: swings.map((swing) => ({ ...swing, tempo: TEMPO })) };
}

const RESTING_WORKOUT = buildGolfWorkout({
  setSpeedsKmh: SET_SPEEDS_KMH.slice(0, 3),
  isActive: true,
});
const LATEST_WORKOUT = buildGolfWorkout({});
const EARLIER_WORKOUT = buildGolfWorkout({
  setSpeedsKmh: SET_SPEEDS_KMH.map((speedsKmh) => speedsKmh.map((speedKmh) => speedKmh * 0.97)),
  startedAt: new Date(Date.now() - 2 * MS_PER_DAY).toISOString(),
});

function openSummary(app: AppDriver): Promise<void> {
  return app.openApp({
    ...GOLFER,
    sessions: [...EARLIER_WORKOUT.sessions, ...LATEST_WORKOUT.sessions],
    swings: [...EARLIER_WORKOUT.swings, ...LATEST_WORKOUT.swings],
    url: `/session/${LATEST_WORKOUT.sessions[0].id}`,
  });
}

async function openModeSheet(app: AppDriver, page: Page): Promise<void> {
  await app.openApp(GOLFER);
  await pressButton(page, 'Free swings');
}

defineScene('workout-modes', ({ app, page }) => openModeSheet(app, page));

defineScene('workout-preview', async ({ app, page }) => {
  await openModeSheet(app, page);
  await pressButton(page, /^Speed sets/);
});

defineScene('workout-custom', async ({ app, page }) => {
  await openModeSheet(app, page);
  await pressButton(page, /^Your own/);
});

defineScene('workout-warm-up', async ({ app, page }) => {
  await openModeSheet(app, page);
  await pressButton(page, /^Speed test/);
  await pressButton(page, 'Start workout');
  await app.waitForTransition();
});

defineScene('workout-consistency', async ({ app, page }) => {
  const plan = createConsistencyPlan();
  await app.openApp({
    ...GOLFER,
    ...buildGolfWorkout({ plan, setSpeedsKmh: [[98, 101, 99]], isActive: true }),
  });
  await pressButton(page, 'Resume');
  await app.playSwing({ speedKmh: 97 });
});

defineScene('workout-rest', async ({ app, page }) => {
  const rest = { durationMs: 60_000, remainingMs: 42_000, runningSinceMs: null };
  const [session] = RESTING_WORKOUT.sessions;
  const sessions = [{ ...session, workout: { ...session.workout!, rest } }];
  await app.openApp({ ...GOLFER, ...RESTING_WORKOUT, sessions });
  await pressButton(page, 'Resume');
});

defineScene('workout-interrupted', async ({ app, page }) => {
  const plan = createWorkoutPlan('custom', 'golf', { setCount: 10, swingCount: 4, restMs: 30_000 });
  const setSpeedsKmh = [
    [98, 101, 99, 102],
    [103, 100],
  ];
  await app.openApp({ ...GOLFER, ...buildGolfWorkout({ plan, setSpeedsKmh, isActive: true }) });
  await pressButton(page, 'Resume');
  await app.interruptApp();
});

defineScene('workout-guard', async ({ app, page }) => {
  await app.openApp({ ...GOLFER, ...RESTING_WORKOUT, url: '/settings' });
  await selectOption(page, 'Left');
});

defineScene('workout-summary', ({ app }) => openSummary(app));

defineScene('workout-summary-sets', async ({ app, page }) => {
  await openSummary(app);
  await page.getByTestId('session-list').hover();
  await page.mouse.wheel(0, 560);
});

defineScene('workout-summary-warm-up-only', async ({ app }) => {
  const seed = buildGolfWorkout({ plan: createSpeedTestPlan(), setSpeedsKmh: [[78, 84, 88]] });
  await app.openApp({ ...GOLFER, ...seed, url: `/session/${seed.sessions[0].id}` });
});

defineScene('workout-history', async ({ app }) => {
  await openSummary(app);
  await app.openRoute('/history');
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-EG' });

  defineScene('workout-paused-arabic', ({ app }) => app.openApp({ ...GOLFER, ...RESTING_WORKOUT }));
});
