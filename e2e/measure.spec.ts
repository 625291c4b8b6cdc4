import type { Page } from '@playwright/test';

import { buildProgrammeSeed } from '@dev/fixtures/programmeBuilders';

import type { AppFixtures } from './support/appDriver';
import { tapControl } from './support/gestures';
import { openAppOffline } from './support/offline';
import { getButton, getSwingRows, pressButton, selectTab } from './support/steps';
import { expect, test } from './support/test';
import { LARGE_PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './support/viewports';

/** Returns the longest distance by which the page or any of its views can scroll vertically. */
function getScrollRange(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('*')].filter((element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
    );
    const elements = [document.documentElement, ...scrollViews];
    return Math.max(...elements.map((element) => element.scrollHeight - element.clientHeight));
  });
}

/** Measures one swing with a three-digit speed, and stops. */
async function measureSession({ app, page }: AppFixtures): Promise<void> {
  await pressButton(page, 'Start');
  await app.playSwing({ speedKmh: 108 });
  await pressButton(page, 'Stop');
}

test('keeps a measured swing after a restart in the middle of the session', async ({
  app,
  page,
}) => {
  await app.openApp();
  await pressButton(page, 'Start');
  await app.playSwing({ speedKmh: 90 });

  await app.reloadApp();

  await selectTab(page, 'History');
  await expect(getSwingRows(page)).toHaveCount(1);
});

test('measures, reviews and shares a swing offline without a request', async ({ app, page }) => {
  const requestedUrls = await openAppOffline({ app, page });

  await measureSession({ app, page });
  await selectTab(page, 'History');
  await tapControl(getSwingRows(page));
  await pressButton(page, 'Share');
  await pressButton(page, 'Share image');

  await expect(page.getByRole('img', { name: 'Shared image' })).toBeAttached();
  expect(requestedUrls).toEqual([]);
});

const RADAR_SEED = { player: { radarMatches: { tennis: { radarKmh: 120, measuredKmh: 100 } } } };

for (const viewport of [SMALL_PHONE_VIEWPORT, LARGE_PHONE_VIEWPORT, { width: 430, height: 932 }]) {
  test.describe(`at ${viewport.width} × ${viewport.height}, with the calibration banner and a radar match`, () => {
    test.use({ viewport });

    test('fits without scrolling before Start', async ({ app, page }) => {
      await app.openApp(RADAR_SEED);

      await expect(page.getByRole('img', { name: /^Live speed/ })).toBeInViewport({ ratio: 1 });
      await expect.poll(() => getScrollRange(page)).toBe(0);
    });

    test('fits without scrolling after a session with a three-digit speed', async ({
      app,
      page,
    }) => {
      await app.openApp(RADAR_SEED);

      await measureSession({ app, page });

      await expect(getButton(page, /^Session summary/)).toBeVisible();
      await expect.poll(() => getScrollRange(page)).toBe(0);
    });

    test('fits without scrolling with a programme', async ({ app, page }) => {
      await app.openApp(buildProgrammeSeed(1));

      await expect(getButton(page, /^Speed builder/)).toBeInViewport({ ratio: 1 });
      await expect.poll(() => getScrollRange(page)).toBe(0);
    });

    test('fits without scrolling with a programme after a session', async ({ app, page }) => {
      await app.openApp(buildProgrammeSeed(1));

      await measureSession({ app, page });

      await expect(getButton(page, /^Session summary/)).toBeVisible();
      await expect.poll(() => getScrollRange(page)).toBe(0);
    });

    test('fits without scrolling after an interruption', async ({ app, page }) => {
      await app.openApp(RADAR_SEED);
      await pressButton(page, 'Start');
      await app.playSwing({ speedKmh: 108 });

      await app.interruptApp();

      await expect(getButton(page, 'Summary')).toBeVisible();
      await expect.poll(() => getScrollRange(page)).toBe(0);
    });

    test('fits without scrolling when the sensors are unavailable', async ({ app, page }) => {
      await app.openApp({ devOptions: { isSensorAvailable: false } });

      await expect(page.getByRole('alert')).toBeVisible();
      await expect.poll(() => getScrollRange(page)).toBe(0);
    });
  });
}
