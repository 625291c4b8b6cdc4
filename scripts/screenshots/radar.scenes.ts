import { buildSwing } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import { pressButton } from '../../e2e/support/steps';

const RADAR_ROW_NAME = /^Match my radar/;

const startedAt = new Date().toISOString();
const swings = [114.3, 108.1, 103.5, 105.2, 110.7].map((maxSpeedKmh) =>
  buildSwing({ sportId: 'golf', maxSpeedKmh, startedAt }),
);
const GOLFER = {
  swings,
  calibration: REGULAR_PLAYER.calibration,
  settings: { defaultSport: 'golf', unit: 'mph' },
} as const;
const MATCHED_GOLFER = {
  ...GOLFER,
  player: { radarMatches: { golf: { radarKmh: 144.84, measuredKmh: 108.4 } } },
};

defineScene('radar-swing', ({ app }) =>
  app.openApp({ ...MATCHED_GOLFER, url: `/swing/${swings[0].id}` }),
);

defineScene('radar-measure', async ({ app, page }) => {
  await app.openApp(MATCHED_GOLFER);
  await pressButton(page, 'Start');
  await app.playSwing({ speedKmh: 112 });
});

defineScene('radar-matched', async ({ app, page }) => {
  await app.openApp({ ...MATCHED_GOLFER, url: '/settings' });
  await pressButton(page, RADAR_ROW_NAME);
});

defineScene('radar-rejected', async ({ app, page }) => {
  await app.openApp({ ...GOLFER, url: `/swing/${swings[0].id}` });
  await pressButton(page, RADAR_ROW_NAME);
  await page.getByRole('textbox', { name: 'on a radar' }).fill('150');
  await pressButton(page, 'Save');
});

defineScene('radar-too-few-swings', async ({ app, page }) => {
  await app.openApp({ ...GOLFER, swings: swings.slice(0, 2), url: '/settings' });
  await pressButton(page, RADAR_ROW_NAME);
});
