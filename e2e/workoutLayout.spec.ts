import escapeRegExp from 'lodash/escapeRegExp';

import { LANGUAGE_TAGS } from '@/i18n/languages';
import { createTranslator } from '@/i18n/translator';
import { createSpeedTestPlan } from '@/logic/workouts/workoutPlans';
import { buildWorkoutSeed } from '@dev/fixtures/workoutBuilders';

import { getButton, pressButton } from './support/steps';
import { expect, test } from './support/test';
import { findOverflowingTexts } from './support/textOverflow';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

/** Measure opens with this workout, which is paused in its rest. */
const PAUSED_WORKOUT = buildWorkoutSeed({
  plan: createSpeedTestPlan(),
  setSpeedsKmh: [[100, 102, 104, 106, 108.8]],
  isActive: true,
});

/** They lead through the rest, a set and the summary to the mode sheet and a plan. */
const BUTTON_KEYS = [
  'measure.resume',
  'workout.skipRest',
  'workout.end',
  'modes.endNow',
  'common.back',
  'modes.free',
  'workout.kinds.custom',
] as const;

test.use({ viewport: SMALL_PHONE_VIEWPORT });

test('a workout fits without scrolling when paused, resting and in a set', async ({
  app,
  page,
}) => {
  await app.openApp(PAUSED_WORKOUT);
  const lastRow = getButton(page, /^Discard last swing/);

  for (const buttonName of ['Resume', 'Skip rest', 'End workout']) {
    await app.waitForTransition();
    await expect(lastRow).toBeInViewport({ ratio: 1 });

    await pressButton(page, buttonName);
  }
});

for (const language of LANGUAGE_TAGS) {
  test(`a workout has no overflowing text in ${language}`, async ({ app, page }) => {
    const translate = createTranslator(language, String);
    await app.openApp({ ...PAUSED_WORKOUT, settings: { language } });
    expect.soft(await findOverflowingTexts(page), 'paused').toEqual([]);

    for (const buttonKey of BUTTON_KEYS) {
      await pressButton(page, new RegExp(`^${escapeRegExp(translate(buttonKey))}(,|$)`));
      await app.waitForTransition();

      expect.soft(await findOverflowingTexts(page), buttonKey).toEqual([]);
    }
  });
}
