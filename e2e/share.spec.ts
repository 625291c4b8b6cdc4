import type { Page } from '@playwright/test';
import mean from 'lodash/mean';

import { buildArcPath } from '@dev/fixtures/arcPath';
import { buildSwing } from '@dev/fixtures/builders';

import type { AppFixtures } from './support/appDriver';
import { readBrightnessGrid, WHOLE_IMAGE } from './support/images';
import { getButton, pressButton } from './support/steps';
import { expect, test } from './support/test';
import { LARGE_PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './support/viewports';

test.use({
  // The narrowest phone scales the preview down the most.
  viewport: SMALL_PHONE_VIEWPORT,
  deviceScaleFactor: 2,
  // The browser captures a clone of the page, in which the sheet's animation would start again.
  contextOptions: { reducedMotion: 'reduce' },
  defaultSettings: { appearance: 'light' },
});

function computeMeanDifference(grid: number[], otherGrid: number[]) {
  return mean(grid.map((value, cellIndex) => Math.abs(value - otherGrid[cellIndex])));
}

async function openPreview({ app, page }: AppFixtures, maxSpeedKmh = 96.4) {
  const swing = buildSwing({ maxSpeedKmh });
  await app.openApp({ url: `/swing/${swing.id}`, swings: [swing] });
  await pressButton(page, 'Share');
}

/** Returns the region of the card that holds `text`, and its pixels on the screen. */
async function readPreviewText(page: Page, text: string) {
  const card = page.getByTestId('share-card');
  const screenshot = await card.screenshot({ animations: 'disabled' });
  const cardBox = (await card.boundingBox())!;
  const textBox = (await card.getByText(text, { exact: true }).boundingBox())!;
  const region = {
    x: (textBox.x - cardBox.x) / cardBox.width,
    y: (textBox.y - cardBox.y) / cardBox.height,
    width: textBox.width / cardBox.width,
    height: textBox.height / cardBox.height,
  };
  const dataUri = `data:image/png;base64,${screenshot.toString('base64')}`;
  return { region, grid: await readBrightnessGrid(page, dataUri, region) };
}

/** Resolves to the data URI that the share sheet receives. */
async function shareImage(page: Page) {
  await pressButton(page, 'Share image');
  return (await page.getByRole('img', { name: 'Shared image' }).getAttribute('src'))!;
}

test('the shared image is a PNG of 1080 × 1350 px', async ({ app, page }) => {
  await openPreview({ app, page });

  const dataUri = await shareImage(page);

  const image = page.getByRole('img', { name: 'Shared image' });
  expect(dataUri).toMatch(/^data:image\/png/);
  await expect(image).toHaveJSProperty('naturalWidth', 1080);
  await expect(image).toHaveJSProperty('naturalHeight', 1350);
});

test('the shared image is dark in the light theme', async ({ app, page }) => {
  await openPreview({ app, page });

  const grid = await readBrightnessGrid(page, await shareImage(page), WHOLE_IMAGE);

  expect(mean(grid)).toBeLessThan(0.25);
});

test('the shared image has no bright line at its bottom edge', async ({ app, page }) => {
  const bottomEdge = { x: 0, y: 0.999, width: 1, height: 0.001 };
  await page.setViewportSize(LARGE_PHONE_VIEWPORT);
  await openPreview({ app, page });

  const grid = await readBrightnessGrid(page, await shareImage(page), bottomEdge);

  expect(mean(grid)).toBeLessThan(0.1);
});

test('the shared image shows the digits of its own speed', async ({ app, page }) => {
  await openPreview({ app, page }, 51.7);
  const otherDigits = await readPreviewText(page, '51.7');
  await openPreview({ app, page }, 96.4);
  const expectedDigits = await readPreviewText(page, '96.4');

  const grid = await readBrightnessGrid(page, await shareImage(page), expectedDigits.region);

  const difference = computeMeanDifference(grid, expectedDigits.grid);
  expect(difference).toBeLessThan(computeMeanDifference(grid, otherDigits.grid) / 3);
});

test('Share image stays in view under an error', async ({ app, page }) => {
  const swing = buildSwing({ path: buildArcPath() });
  const devOptions = { isSharingAvailable: false };
  await app.openApp({ url: `/swing/${swing.id}`, swings: [swing], devOptions });
  await pressButton(page, 'Share');

  await pressButton(page, 'Share image');
  await page.getByRole('alert').waitFor();

  // The timeout is shorter than the 4 s for which the error is shown.
  await expect(getButton(page, 'Share image')).toBeInViewport({ ratio: 1, timeout: 1000 });
});
