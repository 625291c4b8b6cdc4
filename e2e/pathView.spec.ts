import type { Locator, Page } from '@playwright/test';

import { buildArcPath } from '@dev/fixtures/arcPath';
import { buildSwing } from '@dev/fixtures/builders';

import { dragElement } from './support/gestures';
import { getButton, pressButton, selectOption } from './support/steps';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

const swing = buildSwing({ path: buildArcPath() });

function getFigure(page: Page): Locator {
  return page.getByRole('img', { name: 'Swing path' });
}

/** Returns the number of times that the figure's SVG changes during `runSteps`. */
async function countRedraws(page: Page, runSteps: () => Promise<void>): Promise<number> {
  const counter = await getFigure(page)
    .locator('svg')
    .evaluateHandle((svg) => {
      const state = { redrawCount: 0 };
      new MutationObserver(() => state.redrawCount++).observe(svg, {
        attributes: true,
        subtree: true,
      });
      return state;
    });
  await runSteps();
  return counter.evaluate(({ redrawCount }) => redrawCount);
}

test.beforeEach(async ({ app, page }) => {
  await app.openApp({ url: `/swing/${swing.id}`, swings: [swing] });
  await selectOption(page, 'Path');
});

test('a horizontal drag orbits the path', async ({ page }) => {
  const redrawCount = await countRedraws(page, async () => {
    await dragElement(getFigure(page), { offsetX: 80 });
    await getButton(page, 'View, Free view').waitFor();
  });

  expect(redrawCount).toBeGreaterThan(0);
});

test('a vertical drag on the path scrolls the screen instead', async ({ page }) => {
  await dragElement(getFigure(page), { offsetX: 0, offsetY: -200 });

  await expect(page.getByText('Max speed')).not.toBeInViewport();
  await expect(getButton(page, 'View, Face on')).toBeVisible();
});

test('a drag on the slider moves the hand back along the path', async ({ page }) => {
  const getHandX = async () => (await page.getByTestId('path-hand').boundingBox())?.x ?? NaN;
  const peakX = await getHandX();

  await dragElement(page.getByRole('slider'), { offsetX: -60 });

  await expect.poll(getHandX).toBeLessThan(peakX - 50);
});

test('a replay of 700 ms lasts four times as long', async ({ page }) => {
  const startMs = Date.now();

  await pressButton(page, 'Replay in slow motion');

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '700');
  expect(Date.now() - startMs).toBeGreaterThan(4 * 700);
});

test('a replay can be paused before its end', async ({ page }) => {
  await pressButton(page, 'Replay in slow motion');

  await getButton(page, 'Pause the replay').press('Enter');

  await expect(getButton(page, 'Replay in slow motion')).toBeVisible();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuetext', /Follow-through/);
});

test('a replay does not redraw the SVG', async ({ page }) => {
  const redrawCount = await countRedraws(page, async () => {
    await pressButton(page, 'Replay in slow motion');
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '700');
  });

  expect(redrawCount).toBe(0);
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the viewpoint changes in one step', async ({ app, page }) => {
    const redrawCount = await countRedraws(page, async () => {
      await pressButton(page, 'View, Face on');
      await app.waitForTransition();
    });

    expect(redrawCount).toBe(1);
  });
});
