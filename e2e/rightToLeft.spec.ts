import arabic from '@/i18n/locales/ar.json';

import { getPoint } from './support/gestures';
import { MAIN_SCREEN_GOALS_KMH, MAIN_SCREEN_SWINGS, MAIN_SCREEN_URLS } from './support/mainScreens';
import { expect, test } from './support/test';

// Egypt uses Arabic-Indic digits.
test.use({ locale: 'ar-EG' });

test('the main screens show no Latin digit and no dot that reads as a zero', async ({
  app,
  page,
}) => {
  await app.openApp({ swings: MAIN_SCREEN_SWINGS, player: { goalsKmh: MAIN_SCREEN_GOALS_KMH } });

  for (const url of Object.values(MAIN_SCREEN_URLS)) {
    await app.openRoute(url);

    expect.soft(await page.getByText(/[0-9·]/).allTextContents(), url).toEqual([]);
  }
});

test('the handedness control has Left on the left', async ({ app, page }) => {
  await app.openApp({ url: '/settings' });

  const leftPoint = await getPoint(page.getByRole('radio', { name: arabic.settings.hands.left }));
  const rightPoint = await getPoint(page.getByRole('radio', { name: arabic.settings.hands.right }));

  expect(leftPoint.x).toBeLessThan(rightPoint.x);
});
