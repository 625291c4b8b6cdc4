import { LANGUAGE_TAGS } from '@/i18n/languages';
import { buildArcPath } from '@dev/fixtures/arcPath';
import { buildSwing } from '@dev/fixtures/builders';
import { buildProgrammeSeed } from '@dev/fixtures/programmeBuilders';

import { tapControl } from './support/gestures';
import { MAIN_SCREEN_GOALS_KMH, MAIN_SCREEN_SWINGS, MAIN_SCREEN_URLS } from './support/mainScreens';
import { expect, test } from './support/test';
import { findOverflowingTexts } from './support/textOverflow';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

const radarMatches = { tennis: { radarKmh: 160, measuredKmh: 130 } };
const golfSwing = buildSwing({
  sportId: 'golf',
  path: buildArcPath(),
  tempo: { backswingMs: 900, downswingMs: 300 },
});

for (const language of LANGUAGE_TAGS) {
  test(`the main screens have no overflowing text in ${language}`, async ({ app, page }) => {
    await app.openApp({
      swings: [...MAIN_SCREEN_SWINGS, golfSwing],
      settings: { language },
      player: { goalsKmh: MAIN_SCREEN_GOALS_KMH, radarMatches },
    });

    for (const url of Object.values(MAIN_SCREEN_URLS)) {
      await app.openRoute(url);

      expect.soft(await findOverflowingTexts(page), url).toEqual([]);
    }

    await app.openRoute(`/swing/${golfSwing.id}`);
    await tapControl(page.getByRole('radio').last());
    await page.getByRole('slider').waitFor();
    expect.soft(await findOverflowingTexts(page), 'path').toEqual([]);
  });

  test(`a started programme has no overflowing text in ${language}`, async ({ app, page }) => {
    await app.openApp({ ...buildProgrammeSeed(9), settings: { language } });
    expect.soft(await findOverflowingTexts(page), 'Measure').toEqual([]);

    await app.openRoute(MAIN_SCREEN_URLS.programme);
    expect.soft(await findOverflowingTexts(page), 'programme').toEqual([]);
  });

  test(`onboarding has no overflowing text in ${language}`, async ({ app, page }) => {
    await app.openApp({ settings: { language, onboardingDone: false } });

    for (const stepName of ['grip', 'start', 'calibrate', 'sport']) {
      await app.waitForTransition();
      expect.soft(await findOverflowingTexts(page), stepName).toEqual([]);

      await tapControl(page.getByRole('button').last());
    }
  });
}
