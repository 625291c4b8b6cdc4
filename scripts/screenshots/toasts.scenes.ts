import { buildSwing } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import { pressButton, selectOption } from '../../e2e/support/steps';

const SEED = { calibration: REGULAR_PLAYER.calibration, swings: [buildSwing({ maxSpeedKmh: 98 })] };
const SWING_SPEEDS_KMH = { swing: 84, record: 112 };

for (const [name, speedKmh] of Object.entries(SWING_SPEEDS_KMH)) {
  defineScene(`toast-${name}`, async ({ app, page }) => {
    await app.openApp(SEED);
    await pressButton(page, 'Start');
    await app.playSwing({ speedKmh });
  });

  defineScene(`toast-watch-${name}`, async ({ app, page }) => {
    await app.openApp(SEED);
    await app.setWatchTransportState('reachable');
    await selectOption(page, /^Watch/);
    await pressButton(page, 'Start');
    await page.getByRole('button', { name: 'Stop' }).waitFor();
    await app.queueWatchSwing(speedKmh);
    await page.getByRole('alert').waitFor();
  });
}

defineScene('toast-in-sheet', async ({ app, page }) => {
  await app.openApp({ url: '/settings' });
  await pressButton(page, /^Appearance/);
  await app.setDevOptions({ isWriteFailing: true });
  await selectOption(page, 'Follow device');
});
