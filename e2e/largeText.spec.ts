import { SCREEN_STATES } from './states/allStates';
import { getExpectedButton, openScreenState } from './states/screenState';
import { getButton, pressButton } from './support/steps';
import { expect, screenStateTest as test } from './support/test';
import { findOverflowingTexts } from './support/textOverflow';

const fontScale = 2;

/** Allows for a fractional scroll offset. */
const MIN_VISIBLE_RATIO = 0.98;

test.describe('the emulation of 200 % text', () => {
  test('doubles the 14/20 pt size and line height of body text', async ({ app, page }) => {
    await app.openApp({ url: '/settings', fontScale });

    await expect(page.getByText('Language')).toHaveCSS('font-size', '28px');
    await expect(page.getByText('Language')).toHaveCSS('line-height', '40px');
  });

  test('limits a 16 pt button label to its maxFontSizeMultiplier of 1.6', async ({ app, page }) => {
    await app.openApp({ fontScale });

    await expect(getButton(page, 'Start').getByText('Start')).toHaveCSS('font-size', '25.6px');
  });

  test('keeps the 11 pt of a tab label, which disallows font scaling', async ({ app, page }) => {
    await app.openApp({ fontScale });

    await expect(page.getByRole('tab').getByText('History')).toHaveCSS('font-size', '11px');
  });

  test('doubles the 90 pt basis that a tile derives from fontScale', async ({ app, page }) => {
    await app.openApp({ fontScale });

    await expect(page.getByRole('group', { name: /^This week/ })).toHaveCSS('flex-basis', '180px');
  });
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

for (const state of SCREEN_STATES) {
  test(`200 % text fits in ${state.name}`, async ({ app, page }) => {
    await openScreenState({ app, page }, state, { fontScale });
    const button = getExpectedButton(page, state);

    await button.scrollIntoViewIfNeeded();

    expect(await findOverflowingTexts(page)).toEqual([]);
    await expect(button).toBeInViewport({ ratio: MIN_VISIBLE_RATIO });
  });
}
