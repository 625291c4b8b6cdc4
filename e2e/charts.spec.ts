import type { Locator, Page } from '@playwright/test';

import { buildSwing } from '@dev/fixtures/builders';

import { dragElement, getPoint, tapWhileHolding } from './support/gestures';
import { pressButton } from './support/steps';
import { expect, test } from './support/test';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

test.use({ hasTouch: true });

async function tapChart(chart: Locator, widthRatio: number) {
  await chart.locator('svg').waitFor();
  const { x, y } = await getPoint(chart, widthRatio);
  await chart.page().touchscreen.tap(x, y);
}

test.describe('the acceleration curve', () => {
  const swing = buildSwing({
    durationMs: 400,
    samples: [
      { tMs: 0, accelMs2: 21, speedKmh: 0 },
      { tMs: 200, accelMs2: 73, speedKmh: 80 },
      { tMs: 400, accelMs2: 4, speedKmh: 20 },
    ],
  });

  test.beforeEach(({ app }) => app.openApp({ url: `/swing/${swing.id}`, swings: [swing] }));

  test('shows the value under a touch', async ({ page }) => {
    const chart = page.getByRole('img', { name: 'Acceleration curve' });

    await tapChart(chart, 0.5);

    await expect(chart.getByText('73 m/s²', { exact: true })).toBeVisible();
  });

  test('follows a finger that moves along it', async ({ page }) => {
    const chart = page.getByRole('img', { name: 'Acceleration curve' });

    await dragElement(chart, { offsetX: 150 });

    await expect(chart.getByText('4 m/s²', { exact: true })).toBeVisible();
  });

  test('hides the value after the finger lifts', async ({ page }) => {
    const chart = page.getByRole('img', { name: 'Acceleration curve' });

    await tapChart(chart, 0.5);
    await chart.getByText('73 m/s²').waitFor();

    await expect(chart.getByText('73 m/s²')).toBeHidden();
  });
});

test('the daily chart shows the best and the average of the touched day', async ({ app, page }) => {
  const startedAt = new Date().toISOString();
  const swings = [70, 90].map((maxSpeedKmh) => buildSwing({ maxSpeedKmh, startedAt }));
  await app.openApp({ url: '/progress', swings });
  const chart = page.getByRole('img', { name: 'Speed chart' });

  await tapChart(chart, 0.9);

  await expect(chart).toContainText(/90\.0\skm\/h.*average 80\.0\skm\/h/);
});

test.describe('the points of a session', () => {
  const swings = [70, 90, 80].map((maxSpeedKmh, swingIndex) =>
    buildSwing({ maxSpeedKmh, startedAt: `2026-03-14T10:0${swingIndex}:00.000Z` }),
  );
  const url = `/session/${swings[0].sessionId}`;

  test.beforeEach(({ app }) => app.openApp({ url, swings }));

  test('open the swing of the tapped point', async ({ page }) => {
    await tapChart(page.getByRole('img', { name: 'Chart of each swing' }), 0.85);

    await expect(page).toHaveURL(`/swing/${swings[2].id}`);
  });

  test('open nothing for a tap with a second finger down while measuring', async ({
    app,
    page,
  }) => {
    await pressButton(page, 'Back');
    await pressButton(page, 'Start');
    await app.openRoute(url);
    const chart = page.getByRole('img', { name: 'Chart of each swing' });

    await tapWhileHolding(chart, page.getByRole('heading', { name: 'Tennis session' }));

    await app.waitForTransition();
    await expect(page).toHaveURL(url);
  });

  test('show the speed and open nothing under a moving finger', async ({ page }) => {
    const chart = page.getByRole('img', { name: 'Chart of each swing' });

    await dragElement(chart, { offsetX: -100 });

    await expect(chart).toContainText(/70\.0\skm\/h.*Swing 1/);
    await expect(page).toHaveURL(url);
  });
});

test.describe('the x labels on a 360 pt screen', () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  /** Returns the smallest distance between adjacent labels, or undefined for fewer than two. */
  async function getMinLabelGap(page: Page) {
    const labels = await page
      .getByTestId('x-axis-label')
      .evaluateAll((elements) =>
        elements
          .map((element) => element.getBoundingClientRect())
          .map(({ left, right }) => ({ left, right })),
      );
    const gaps = labels.slice(1).map(({ left }, labelIndex) => left - labels[labelIndex].right);
    return gaps.length > 0 ? Math.min(...gaps) : undefined;
  }

  for (const durationMs of [400, 424]) {
    test(`are separate for a swing of ${durationMs} ms in Arabic`, async ({ app, page }) => {
      const swing = buildSwing({ durationMs });

      await app.openApp({
        url: `/swing/${swing.id}`,
        swings: [swing],
        settings: { language: 'ar' },
      });

      await expect.poll(() => getMinLabelGap(page)).toBeGreaterThan(4);
    });
  }

  test('are separate for a session of 3,000 swings', async ({ app, page }) => {
    const swings = Array.from({ length: 3000 }, () => buildSwing());

    await app.openApp({ url: `/session/${swings[0].sessionId}`, swings, isStorageInMemory: true });

    await expect.poll(() => getMinLabelGap(page)).toBeGreaterThan(4);
  });
});
