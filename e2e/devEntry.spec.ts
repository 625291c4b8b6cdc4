import type { Page } from '@playwright/test';

import { createSpeedSetsPlan } from '@/logic/workouts/workoutPlans';
import { SWING_KEY_PREFIX } from '@/storage/storageKeys';
import { buildWorkoutSeed } from '@dev/fixtures/workoutBuilders';
import { DEMO_SWING_COUNT } from '@dev/panel/importDemoHistory';

import { tapControl } from './support/gestures';
import { getButton, getOption, pressButton, selectOption } from './support/steps';
import { expect, test } from './support/test';
import { DESKTOP_VIEWPORT, LARGE_PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './support/viewports';

const VISIBLE_PANEL = { devOptions: { isPanelVisible: true } };

async function countStoredSwings(page: Page) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter((key) => key.startsWith(SWING_KEY_PREFIX)).length;
}

test.describe('autoplay', () => {
  const devOptions = { isAutoplayEnabled: true };

  test('plays one swing after another while measuring', async ({ app, page }) => {
    await app.openApp({ devOptions });

    await pressButton(page, 'Start');

    await expect.poll(() => countStoredSwings(page)).toBeGreaterThanOrEqual(2);
  });

  test('follows a workout through both sides to its summary', async ({ app, page }) => {
    const plan = createSpeedSetsPlan('golf', { setCount: 2, swingCount: 1, restMs: 2000 });
    const seed = buildWorkoutSeed({ sportId: 'golf', plan, setSpeedsKmh: [], isActive: true });
    await app.openApp({ ...seed, settings: { defaultSport: 'golf' }, devOptions });

    await pressButton(page, 'Resume');
    await page.getByText('Swing on your other side').waitFor();

    await expect(page.getByText('By side')).toBeAttached();
  });

  test('leaves the phone flat and still for calibration', async ({ app, page }) => {
    await app.openApp({ url: '/calibration', devOptions });

    await pressButton(page, 'Calibrate');

    await expect(page.getByText('Calibration saved')).toBeVisible();
  });
});

test.describe('seeding', () => {
  test('does not repeat on a reload', async ({ app, page }) => {
    await app.openApp({ settings: { defaultSport: 'badminton' } });
    await selectOption(page, 'Golf');

    await app.reloadApp();

    await expect(getOption(page, 'Golf')).toBeChecked();
  });

  test('keeps an in-memory history out of localStorage', async ({ app, page }) => {
    await app.openApp({ demoSwingCount: 10_000, isStorageInMemory: true });

    expect(await countStoredSwings(page)).toBe(0);
  });
});

test.describe('the dev panel', () => {
  test('plays a swing', async ({ app, page }) => {
    await app.openApp(VISIBLE_PANEL);
    await pressButton(page, 'Start');

    await pressButton(page, 'Dev tools');
    await pressButton(page, 'Swing');

    await expect(getButton(page, /New record/)).toBeVisible();
  });

  test('turns the sensors off', async ({ app, page }) => {
    await app.openApp(VISIBLE_PANEL);

    await pressButton(page, 'Dev tools');
    await tapControl(page.getByRole('switch', { name: 'Sensors' }));

    await expect(page.getByText('Motion sensors not available on this device')).toBeVisible();
  });

  test('interrupts a session', async ({ app, page }) => {
    await app.openApp(VISIBLE_PANEL);
    await pressButton(page, 'Start');

    await pressButton(page, 'Dev tools');
    await pressButton(page, 'Interrupt');

    await expect(getButton(page, 'Resume')).toBeVisible();
  });

  test('seeds a demo history that fits in localStorage', async ({ app, page }) => {
    await app.openApp(VISIBLE_PANEL);

    await pressButton(page, 'Dev tools');
    await pressButton(page, 'Seed history');

    await expect.poll(() => countStoredSwings(page)).toBe(DEMO_SWING_COUNT);
  });
});

for (const { viewport, bottomInset } of [
  { viewport: LARGE_PHONE_VIEWPORT, bottomInset: 34 },
  { viewport: SMALL_PHONE_VIEWPORT, bottomInset: 0 },
]) {
  test(`the tab bar has a bottom inset of ${bottomInset} at a height of ${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.openApp();

    const tab = page.getByRole('tab', { name: 'Measure' });

    await expect
      .poll(() => tab.evaluate((element) => element.getBoundingClientRect().bottom))
      .toBe(viewport.height - bottomInset);
  });
}

test.describe('in a wide window', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('a sheet is confined to a centred phone frame', async ({ app, page }) => {
    await app.openApp();

    await selectOption(page, 'Watch: Not paired');

    expect(await page.getByRole('dialog').boundingBox()).toEqual({
      ...LARGE_PHONE_VIEWPORT,
      x: (DESKTOP_VIEWPORT.width - LARGE_PHONE_VIEWPORT.width) / 2,
      y: (DESKTOP_VIEWPORT.height - LARGE_PHONE_VIEWPORT.height) / 2,
    });
  });

  test('the app is usable while the dev panel is expanded', async ({ app, page }) => {
    await app.openApp(VISIBLE_PANEL);
    await pressButton(page, 'Dev tools');

    await pressButton(page, 'Start');

    await expect(getButton(page, 'Stop')).toBeVisible();
  });
});
