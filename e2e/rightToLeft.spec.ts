import arabic from '@/i18n/locales/ar.json';

import { SCREEN_STATES } from './states/allStates';
import { getPoint } from './support/gestures';
import { getOption, pressButton } from './support/steps';
import { expect, screenStateTest as test } from './support/test';

/** The backup screen shows this speed as a CSV file has it, in Latin digits. */
const CSV_EXAMPLE_SPEED = '99.1';

// Egypt uses Arabic-Indic digits.
test.use({ deviceLocale: 'ar-EG' });

// Steps name their controls in English.
for (const { name, seed, url } of SCREEN_STATES.filter(({ steps }) => !steps)) {
  test(`no Latin digit and no zero-like dot appears in ${name}`, async ({ app, page }) => {
    await app.openApp({ ...seed, url });
    await page.getByRole('button').first().waitFor();
    await expect(page.getByLabel(arabic.common.loading)).toHaveCount(0);
    await app.waitForLayout();

    const texts = page.getByText(/[0-9·]/).filter({ hasNotText: CSV_EXAMPLE_SPEED });
    expect(await texts.allTextContents()).toEqual([]);
  });
}

test('the handedness control has Left on the left', async ({ app, page }) => {
  await app.openApp({ url: '/settings' });

  const leftPoint = await getPoint(getOption(page, arabic.settings.hands.left));
  const rightPoint = await getPoint(getOption(page, arabic.settings.hands.right));

  expect(leftPoint.x).toBeLessThan(rightPoint.x);
});

test('the fraction of the gauge reading runs left to right', async ({ app, page }) => {
  await app.openApp();
  await pressButton(page, arabic.measure.start);

  await app.playSwing({ speedKmh: 108 });

  const gauge = page.getByRole('img', { name: arabic.measure.lastSwing });
  await expect(gauge.getByText(/^٫/)).toHaveCSS('direction', 'ltr');
});
