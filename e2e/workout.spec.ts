import { createSpeedTestPlan } from '@/logic/workouts/workoutPlans';
import { buildWorkoutSeed } from '@dev/fixtures/workoutBuilders';

import { getButton, pressButton } from './support/steps';
import { expect, test } from './support/test';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

/** Measure opens with this workout, which is paused in its rest. */
const PAUSED_WORKOUT = buildWorkoutSeed({
  plan: createSpeedTestPlan(),
  setSpeedsKmh: [[100, 102, 104, 106, 108.8]],
  isActive: true,
});

/** The lowest control of the workout's scroll view. */
const DISCARD_BUTTON_NAME = /^Discard last swing/;

test.use({ viewport: SMALL_PHONE_VIEWPORT });

test.beforeEach(({ app }) => app.openApp(PAUSED_WORKOUT));

test('a paused workout fits without scrolling', async ({ page }) => {
  await expect(getButton(page, DISCARD_BUTTON_NAME)).toBeInViewport({ ratio: 1 });
});

test('a rest fits without scrolling', async ({ page }) => {
  await pressButton(page, 'Resume');

  await expect(getButton(page, 'Skip rest')).toBeVisible();
  await expect(getButton(page, DISCARD_BUTTON_NAME)).toBeInViewport({ ratio: 1 });
});

test('a set fits without scrolling', async ({ page }) => {
  await pressButton(page, 'Resume');

  await pressButton(page, 'Skip rest');

  await expect(getButton(page, 'Skip rest')).toBeHidden();
  await expect(getButton(page, DISCARD_BUTTON_NAME)).toBeInViewport({ ratio: 1 });
});
