import type { Locator } from '@playwright/test';

import { buildSwing } from '@dev/fixtures/builders';

import {
  deleteSwingRow,
  getButton,
  getOption,
  getSwingRows,
  pressButton,
  scrollToEnd,
  selectTab,
} from './support/steps';
import { expect, test } from './support/test';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

/** One session, longer than the screen. The oldest swing, in the last row, has 50 km/h. */
const SWINGS = Array.from({ length: 20 }, (_, swingIndex) =>
  buildSwing({
    maxSpeedKmh: 50 + swingIndex,
    startedAt: new Date(2026, 2, 14, 12, swingIndex).toISOString(),
  }),
);

/** Returns the distance from the bottom of `upper` to the top of `lower`; negative if they overlap. */
async function getVerticalGap(upper: Locator, lower: Locator): Promise<number> {
  const upperBottom = await upper.evaluate((element) => element.getBoundingClientRect().bottom);
  const lowerTop = await lower.evaluate((element) => element.getBoundingClientRect().top);
  return lowerTop - upperBottom;
}

test.use({ viewport: SMALL_PHONE_VIEWPORT, hasTouch: true });

test('Undo does not cover the last row of History', async ({ app, page }) => {
  await app.openApp({ url: '/history', swings: SWINGS });
  const lastRow = getSwingRows(page).filter({ hasText: '50.0' });
  await getSwingRows(page).first().waitFor();
  await scrollToEnd(page);
  await expect(lastRow).toBeInViewport({ ratio: 1 });
  await app.waitForLayout();

  await deleteSwingRow(getSwingRows(page).filter({ hasText: '52.0' }));

  const toast = page.getByRole('alert').filter({ hasText: 'Undo' });
  expect(await getVerticalGap(lastRow, toast)).toBeGreaterThanOrEqual(0);
});

test('two toasts at once do not cover the sport chips', async ({ app, page }) => {
  await app.openApp({ url: '/history', swings: SWINGS });
  await deleteSwingRow(getSwingRows(page).first());
  await selectTab(page, 'Measure');
  await pressButton(page, 'Start');

  await app.playSwing({ speedKmh: 108 });

  const toast = page.getByRole('alert').filter({ hasText: 'New record' });
  const chip = getOption(page, 'Tennis');
  expect(await getVerticalGap(toast, chip)).toBeGreaterThanOrEqual(0);
});

test('a toast does not cover a pinned button', async ({ app, page }) => {
  await app.openApp();
  await pressButton(page, 'Start');
  await app.openRoute('/programme');

  await app.interruptApp();

  const toast = page.getByRole('alert').filter({ hasText: /^Measuring was interrupted$/ });
  const button = getButton(page, 'Start the programme');
  await expect.poll(() => getVerticalGap(toast, button)).toBeGreaterThanOrEqual(0);
});
