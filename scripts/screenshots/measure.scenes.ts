import arabic from '@/i18n/locales/ar.json';
import { IDLE_TIMEOUT_MS } from '@/store/measurement/sessionController';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import { pressButton } from '../../e2e/support/steps';
import { test } from '../../e2e/support/test';

defineScene('measure-idle', ({ app }) => app.openApp({ settings: { defaultSport: 'golf' } }));

defineScene('measure-returning', ({ app }) =>
  app.openApp({ ...REGULAR_PLAYER, player: { goalsKmh: { tennis: 120 } } }),
);

defineScene('measure-record', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, player: { goalsKmh: { tennis: 120 } } });
  await pressButton(page, 'Start');
  await page.getByRole('switch', { name: 'Say my speed' }).click();
  for (const speedKmh of [92, 97, 94, 108.4]) await app.playSwing({ speedKmh });
});

defineScene('measure-ready', async ({ app, page }) => {
  await app.openApp(REGULAR_PLAYER);
  await pressButton(page, 'Start');
});

test.describe('with Arabic-Indic digits', () => {
  test.use({ locale: 'ar-EG' });

  defineScene('measure-goal-arabic', async ({ app, page }) => {
    await app.openApp({ ...REGULAR_PLAYER, player: { goalsKmh: { tennis: 105 } } });
    await pressButton(page, arabic.measure.start);
    for (const speedKmh of [92, 108.4]) await app.playSwing({ speedKmh });
  });
});

defineScene('measure-stopped-left-handed', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, settings: { unit: 'mph' }, player: { handed: 'left' } });
  await pressButton(page, 'Start');
  await app.playSwing({ speedKmh: 78 });
  await pressButton(page, 'Stop');
});

defineScene('measure-rejection', async ({ app, page }) => {
  await app.openApp({ settings: { defaultSport: 'tableTennis' } });
  await pressButton(page, 'Start');
  await app.playSwing({ speedKmh: 170 });
});

defineScene('measure-interrupted', async ({ app, page }) => {
  await app.openApp();
  await pressButton(page, 'Start');
  await app.playSwing({ speedKmh: 56 });
  await app.interruptApp();
});

defineScene('measure-timed-out', async ({ app, page }) => {
  await app.openApp(REGULAR_PLAYER);
  await pressButton(page, 'Start');
  await app.playSwing({ speedKmh: 88 });
  await app.interruptApp();
  await page.clock.setSystemTime(Date.now() + IDLE_TIMEOUT_MS);
  await app.interruptApp();
  await page.getByText('Max speed').waitFor({ state: 'hidden' });
});

defineScene('measure-unsaved', async ({ app, page }) => {
  await app.openApp(REGULAR_PLAYER);
  await app.setDevOptions({ isWriteFailing: true });
  await pressButton(page, 'Start');
  await app.playSwing({ speedKmh: 82 });
  await page.getByRole('button', { name: 'Retry' }).first().waitFor();
});

defineScene('measure-no-sensors', ({ app }) =>
  app.openApp({ devOptions: { isSensorAvailable: false } }),
);
