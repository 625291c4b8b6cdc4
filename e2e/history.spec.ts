import type { Page } from '@playwright/test';

import arabic from '@/i18n/locales/ar.json';
import { buildSwing } from '@dev/fixtures/builders';

import { dragElement, LONG_PRESS_DURATION_MS, POINTER_TYPES } from './support/gestures';
import {
  deleteSwingRow,
  getSwingRows,
  pressButton,
  scrollToEnd,
  selectTab,
  SWIPE_DISTANCE,
} from './support/steps';
import { expect, test } from './support/test';

const url = '/history';

/** Builds one session, newest swing first, with speeds of 50, 51, 52 km/h and so on. */
function buildSwings(swingCount: number) {
  return Array.from({ length: swingCount }, (_, swingIndex) =>
    buildSwing({
      maxSpeedKmh: 50 + (swingIndex % 50),
      startedAt: new Date(new Date(2026, 2, 14, 18).getTime() - swingIndex * 5000).toISOString(),
    }),
  );
}

function getSwingRow(page: Page, speedKmh: number) {
  return page.getByRole('button', { name: `Tennis, ${speedKmh}.0` });
}

/** Returns the distinct horizontal positions of the mounted rows. */
async function getRowPositions(page: Page) {
  const positions = await getSwingRows(page).evaluateAll((rows) =>
    rows.map((row) => Math.round(row.getBoundingClientRect().x)),
  );
  return [...new Set(positions)];
}

test.use({ hasTouch: true });

for (const pointerType of POINTER_TYPES) {
  test.describe(`a ${pointerType} swipe`, () => {
    test('deletes the swing without opening it', async ({ app, page }) => {
      await app.openApp({ url, swings: buildSwings(3) });

      await dragElement(getSwingRow(page, 51), { offsetX: -SWIPE_DISTANCE, pointerType });

      await expect(page.getByText('1 swing deleted')).toBeVisible();
      await expect(getSwingRows(page)).toHaveCount(2);
      await expect(getSwingRow(page, 51)).toBeHidden();
      await expect(page).toHaveURL(url);
    });

    test('in the reading direction neither deletes nor opens the swing', async ({ app, page }) => {
      await app.openApp({ url, swings: buildSwings(3) });

      await dragElement(getSwingRow(page, 51), { offsetX: SWIPE_DISTANCE, pointerType });

      await app.reloadApp();
      await expect(getSwingRows(page)).toHaveCount(3);
    });
  });
}

test('in Arabic, a swipe to the right deletes the swing', async ({ app, page }) => {
  await app.openApp({ url, swings: buildSwings(3), settings: { language: 'ar' } });
  const rows = page.getByRole('button', { name: new RegExp(`^${arabic.sports.tennis},`) });

  await dragElement(rows.first(), { offsetX: SWIPE_DISTANCE });

  await expect(rows).toHaveCount(2);
});

test('Undo restores every swing of a quick series of swipes', async ({ app, page }) => {
  await app.openApp({ url, swings: buildSwings(5) });
  for (const speedKmh of [50, 51, 52]) {
    await deleteSwingRow(getSwingRow(page, speedKmh));
    await expect(getSwingRow(page, speedKmh)).toBeHidden();
  }

  await pressButton(page, 'Undo');

  await expect(getSwingRows(page)).toHaveCount(5);
});

test('the last row scrolls clear of the Undo toast', async ({ app, page }) => {
  await app.openApp({ url, swings: buildSwings(20) });
  await deleteSwingRow(getSwingRow(page, 50));
  const toastTop = await page
    .getByRole('alert')
    .evaluate((toast) => toast.getBoundingClientRect().top);

  await scrollToEnd(page);

  await expect
    .poll(() => getSwingRow(page, 69).evaluate((row) => row.getBoundingClientRect().bottom))
    .toBeLessThanOrEqual(toastTop);
});

test('a row that is recycled after a deletion does not appear swiped', async ({ app, page }) => {
  await app.openApp({ url, swings: buildSwings(50) });
  await getSwingRow(page, 50).waitFor();
  const expectedPositions = await getRowPositions(page);
  await deleteSwingRow(getSwingRow(page, 50));
  await expect(getSwingRow(page, 50)).toBeHidden();

  await page.getByTestId('history-list').evaluate((list) => (list.scrollTop = 1500));

  await expect(getSwingRow(page, 80)).toBeVisible();
  await expect.poll(() => getRowPositions(page)).toEqual(expectedPositions);
});

test('a row returns to its position when the deletion fails', async ({ app, page }) => {
  await app.openApp({ url, swings: buildSwings(3) });
  await getSwingRow(page, 50).waitFor();
  const expectedPositions = await getRowPositions(page);
  await app.setDevOptions({ isHistoryReadFailing: true });

  await dragElement(getSwingRow(page, 50), { offsetX: -SWIPE_DISTANCE });

  await expect(page.getByRole('alert')).toContainText('delete the swing');
  await expect.poll(() => getRowPositions(page)).toEqual(expectedPositions);
});

test('while measuring, a swipe after a long press deletes nothing', async ({ app, page }) => {
  await app.openApp({ swings: buildSwings(3) });
  await pressButton(page, 'Start');
  await selectTab(page, 'History');

  await dragElement(getSwingRow(page, 51), {
    offsetX: -SWIPE_DISTANCE,
    holdDurationMs: LONG_PRESS_DURATION_MS,
  });

  await app.reloadApp();
  await expect(getSwingRows(page)).toHaveCount(3);
});

test('mounts no more than three screens of rows for 5,000 swings', async ({ app, page }) => {
  await app.openApp({ url, swings: buildSwings(5000), isStorageInMemory: true });
  const list = page.getByTestId('history-list');
  const listHeight = await list.evaluate((element) => element.clientHeight);
  const rowHeight = await getSwingRow(page, 50).evaluate((row) => row.clientHeight);

  await list.evaluate((element) => (element.scrollTop = element.scrollHeight));

  await expect(getSwingRow(page, 99)).toBeVisible();
  expect(await getSwingRows(page).count()).toBeLessThanOrEqual((3 * listHeight) / rowHeight);
});

test('a session of 3,000 swings mounts fewer than 1,000 elements', async ({ app, page }) => {
  const swings = buildSwings(3000);

  await app.openApp({ url: `/session/${swings[0].sessionId}`, swings, isStorageInMemory: true });

  await page.getByRole('img', { name: 'Chart of each swing' }).locator('svg').waitFor();
  expect(await page.getByTestId('session-list').locator('*').count()).toBeLessThan(1000);
});
