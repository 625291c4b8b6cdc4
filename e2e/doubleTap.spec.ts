import type { Page } from '@playwright/test';

import { buildSwing } from '@dev/fixtures/builders';

import { doubleTapControl } from './support/gestures';
import {
  deleteSwingRow,
  getButton,
  getOption,
  getSwingRows,
  pressButton,
  selectOption,
  selectTab,
} from './support/steps';
import { expect, test } from './support/test';

/** Progress suggests a goal of 85 km/h for this record. */
const PROGRESS_SEED = { url: '/progress', swings: [buildSwing({ maxSpeedKmh: 82 })] };
const SET_GOAL_NAME = /Set a goal/;
const GOAL_NAME = /Goal.+85\skm\/h/;

test.use({ hasTouch: true });

for (const pauseMs of [60, 250]) {
  function doubleTapButton(page: Page, name: string | RegExp) {
    return doubleTapControl(getButton(page, name).first(), pauseMs);
  }

  test.describe(`two taps ${pauseMs} ms apart`, () => {
    test('on Start keep measuring', async ({ app, page }) => {
      await app.openApp();

      await doubleTapButton(page, 'Start');

      await expect(getButton(page, 'Stop')).toBeVisible();
    });

    test('on Stop start no new session', async ({ app, page }) => {
      await app.openApp();
      await pressButton(page, 'Start');

      await doubleTapButton(page, 'Stop');

      await expect(getButton(page, 'Start')).toBeVisible();
    });

    test('on Calibrate do not cancel', async ({ app, page }) => {
      await app.openApp({ url: '/calibration' });

      await doubleTapButton(page, 'Calibrate');

      await expect(page).toHaveURL('/calibration');
      await expect(getButton(page, 'Calibrate')).toBeHidden();
    });

    test('on Retry do not cancel the calibration', async ({ app, page }) => {
      await app.openApp({ url: '/calibration' });
      await pressButton(page, 'Calibrate');
      await app.playShake();

      await doubleTapButton(page, 'Retry');

      await expect(page).toHaveURL('/calibration');
      await expect(getButton(page, 'Retry')).toBeHidden();
    });

    test('on Retry do not reach the filter that replaces the notice', async ({ app, page }) => {
      await app.openApp({ url: '/settings', swings: [buildSwing()] });
      await app.setDevOptions({ isWriteFailing: true });
      await selectOption(page, 'mph');
      await getButton(page, 'Retry').waitFor();
      await selectTab(page, 'History');
      await app.setDevOptions({ isWriteFailing: false });

      await doubleTapButton(page, 'Retry');

      await expect(getButton(page, 'Retry')).toBeHidden();
      await expect(getOption(page, 'All')).toBeChecked();
    });

    test('on the last Next stop at the choice of sport', async ({ app, page }) => {
      await app.openApp({ settings: { onboardingDone: false } });
      await pressButton(page, 'Next');
      await pressButton(page, 'Next');

      await doubleTapButton(page, 'Next');

      await expect(page.getByText('What do you play?')).toBeVisible();
    });

    test('on Skip stop at the choice of sport', async ({ app, page }) => {
      await app.openApp({ settings: { onboardingDone: false } });

      await doubleTapButton(page, 'Skip');

      await expect(page.getByText('What do you play?')).toBeVisible();
    });

    test('on a row leave its sheet open', async ({ app, page }) => {
      await app.openApp({ url: '/settings' });

      await doubleTapButton(page, /^Language/);

      await expect(getButton(page, 'Done')).toBeVisible();
    });

    test('on Save keep the new goal', async ({ app, page }) => {
      await app.openApp(PROGRESS_SEED);
      await pressButton(page, SET_GOAL_NAME);

      await doubleTapButton(page, 'Save');

      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(getButton(page, GOAL_NAME)).toBeVisible();
    });

    test('on Clear goal leave no goal', async ({ app, page }) => {
      await app.openApp({ ...PROGRESS_SEED, player: { goalsKmh: { tennis: 85 } } });
      await pressButton(page, GOAL_NAME);

      await doubleTapButton(page, 'Clear goal');

      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(getButton(page, SET_GOAL_NAME)).toBeVisible();
    });

    test('on a stepper both count', async ({ app, page }) => {
      await app.openApp(PROGRESS_SEED);
      await pressButton(page, SET_GOAL_NAME);

      await doubleTapButton(page, '+1');

      await expect(page.getByRole('dialog').getByText('87', { exact: true })).toBeVisible();
    });

    test('on Undo do not open the row under the toast', async ({ app, page }) => {
      await app.openApp({
        url: '/history',
        swings: Array.from({ length: 30 }, () => buildSwing()),
      });
      await deleteSwingRow(getSwingRows(page).first());

      await doubleTapButton(page, 'Undo');

      await expect(page).toHaveURL('/history');
      await expect(page.getByText(/30 swings/).first()).toBeVisible();
    });
  });
}

test('a screen reader activates Stop right after Start', async ({ app, page }) => {
  await app.openApp();
  await getButton(page, 'Start').dispatchEvent('click');

  await getButton(page, 'Stop').dispatchEvent('click');

  await expect(getButton(page, 'Start')).toBeVisible();
});
