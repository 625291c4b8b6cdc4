import type { Page } from '@playwright/test';

import { tapControl } from './support/gestures';
import { getExpectedButton, SCREEN_GROUPS, tapControls } from './support/screenStates';
import { getButton, pressButton } from './support/steps';
import { expect, test } from './support/test';
import { findOverflowingTexts } from './support/textOverflow';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

const fontScale = 2;

/** Allows for a fractional scroll offset. */
const MIN_VISIBLE_RATIO = 0.98;

async function closeOpenSheet(page: Page): Promise<void> {
  const closeButton = page.getByRole('dialog').getByRole('button', { name: 'Close' });
  if (!(await closeButton.isVisible())) return;
  await tapControl(closeButton);
  await closeButton.waitFor({ state: 'detached' });
}

test.use({ viewport: SMALL_PHONE_VIEWPORT, contextOptions: { reducedMotion: 'reduce' } });

test('the emulation scales text as a phone does at 200 %', async ({ app, page }) => {
  const tile = page.getByRole('group', { name: /^This week/ });

  await app.openApp({ fontScale });

  // A label is 11 pt on a 16 pt line.
  await expect(tile.getByText('This week')).toHaveCSS('font-size', '22px');
  await expect(tile.getByText('This week')).toHaveCSS('line-height', '32px');
  // A button is 16 pt, with a maxFontSizeMultiplier of 1.6.
  await expect(getButton(page, 'Start').getByText('Start')).toHaveCSS('font-size', '25.6px');
  // A tab is 11 pt, without allowFontScaling.
  await expect(page.getByRole('tab').getByText('History')).toHaveCSS('font-size', '11px');
  // A tile multiplies 90 pt by the fontScale of useWindowDimensions.
  await expect(tile).toHaveCSS('flex-basis', '180px');
});

test('Start works without scrolling at 200 % text', async ({ app, page }) => {
  await app.openApp({ fontScale });
  await expect(getButton(page, 'Start')).toBeInViewport({ ratio: 1 });

  await pressButton(page, 'Start');

  await expect(getButton(page, 'Stop')).toBeInViewport({ ratio: 1 });
});

test('the gauge is in view at 200 % text, before calibration too', async ({ app, page }) => {
  await app.openApp({ fontScale });

  await expect(page.getByRole('img', { name: /^Live speed, / })).toBeInViewport({ ratio: 1 });
});

for (const [groupName, { seed, states }] of Object.entries(SCREEN_GROUPS)) {
  test(`the screens of ${groupName} fit 200 % text`, async ({ app, page }) => {
    test.slow();
    await app.openApp({ ...seed, fontScale });

    for (const [name, url, controlsToTap, expectedButton] of states) {
      const button = getExpectedButton(page, expectedButton);
      await app.openRoute(url);
      await tapControls(page, controlsToTap);
      await button.scrollIntoViewIfNeeded();
      await app.waitForTransition();

      expect.soft(await findOverflowingTexts(page), name).toEqual([]);
      await expect.soft(button, name).toBeInViewport({ ratio: MIN_VISIBLE_RATIO });

      await closeOpenSheet(page);
    }
  });
}
