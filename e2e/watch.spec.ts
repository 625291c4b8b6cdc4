import type { Page } from '@playwright/test';

import type { AppFixtures } from './support/appDriver';
import { tapControl } from './support/gestures';
import { getButton, getOption, pressButton, selectOption, selectTab } from './support/steps';
import { expect, test } from './support/test';
import { DESKTOP_VIEWPORT, SMALL_PHONE_VIEWPORT } from './support/viewports';

function getWatchFace(page: Page) {
  return page.getByTestId('watch-preview');
}

async function pressWatchButton(page: Page, name: string) {
  await tapControl(getWatchFace(page).getByRole('button', { name }));
}

/** Both faces have a Start and a Stop. */
function getPhoneButton(page: Page, name: string) {
  return getButton(page, name).and(page.locator(':not(aside *)'));
}

/** Measures two swings while the watch is unreachable, and resolves when the phone has both. */
async function deliverQueuedSwings({ app, page }: AppFixtures) {
  await pressWatchButton(page, 'Start');
  await app.setWatchTransportState('unreachable');
  await app.queueWatchSwing(80);
  await app.queueWatchSwing(95);
  await getWatchFace(page)
    .getByText(/^2 swings/)
    .waitFor();
  await app.setWatchTransportState('reachable');
  await expect(page.getByText('2 swings received from your watch')).toBeVisible();
}

test.describe('beside the phone', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test.beforeEach(async ({ app, page }) => {
    await app.openApp({ devOptions: { isPanelVisible: true } });
    await pressWatchButton(page, 'Pair');
    await expect(getOption(page, 'Watch: Connected')).toBeVisible();
  });

  test('both faces show a denied workout permission', async ({ app, page }) => {
    await app.setWatchWorkoutError('workoutPermissionDenied');

    await pressWatchButton(page, 'Start');

    await expect(getWatchFace(page).getByText('Allow Workouts')).toBeVisible();
    await expect(page.getByText('Your watch needs the Workouts permission.')).toBeVisible();
  });

  test('both faces stay connected after a denied workout permission', async ({ app, page }) => {
    await app.setWatchWorkoutError('workoutPermissionDenied');

    await pressWatchButton(page, 'Start');
    await page.getByText('Your watch needs the Workouts permission.').waitFor();

    await expect(getWatchFace(page).getByLabel('Phone, Connected')).toBeVisible();
    await expect(getOption(page, 'Watch: Connected')).toBeVisible();
  });

  test('both faces show that another workout is running', async ({ app, page }) => {
    await app.setWatchWorkoutError('otherWorkoutActive');

    await pressWatchButton(page, 'Start');

    await expect(getWatchFace(page).getByText('Workout running')).toBeVisible();
    await expect(page.getByText('Another workout is running on your watch.')).toBeVisible();
  });

  test('swings queued while unreachable are stored after a reconnection', async ({ app, page }) => {
    await deliverQueuedSwings({ app, page });

    await app.reloadApp();
    await selectTab(page, 'History');

    await expect(page.getByRole('button', { name: 'Tennis session, 2 swings' })).toBeVisible();
  });

  test('a swing arrives while a stale flag reports the watch unreachable', async ({
    app,
    page,
  }) => {
    await app.setWatchTransportState('staleUnreachable');
    await pressWatchButton(page, 'Start');

    await app.queueWatchSwing(90);

    await expect(page.getByRole('button', { name: /New record/ })).toBeVisible();
  });

  test('both faces show Not connected after the link times out', async ({ app, page }) => {
    await app.setWatchTransportState('unreachable');

    await expect(getOption(page, 'Watch: Not connected')).toBeVisible();
    await expect(getWatchFace(page).getByText('Not connected')).toBeVisible();
  });

  test('Start on the phone starts the watch', async ({ page }) => {
    await selectOption(page, 'Watch: Connected');

    await tapControl(getPhoneButton(page, 'Start'));

    await expect(getWatchFace(page).getByRole('button', { name: 'Stop' })).toBeVisible();
  });

  test('a sport picked on the watch is selected on the phone', async ({ page }) => {
    await pressWatchButton(page, 'Next sport');

    await expect(getOption(page, 'Badminton')).toBeChecked();
  });
});

test.describe('on a phone-sized window', () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test('the watch face runs in the dev panel', async ({ app, page }) => {
    await app.openApp({ devOptions: { isPanelVisible: true } });
    await pressButton(page, 'Dev tools');

    await pressWatchButton(page, 'Pair');

    await expect(getWatchFace(page).getByLabel('Phone, Connected')).toBeVisible();
  });
});
