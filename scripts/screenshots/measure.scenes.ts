import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import { pressButton } from '../../e2e/support/steps';

defineScene('measure-idle', ({ app }) => app.openApp({ settings: { defaultSport: 'golf' } }));

defineScene('measure-record', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, settings: { goalsKmh: { tennis: 120 } } });
  await pressButton(page, 'Start');
  await app.playSwing({ speedKmh: 108.4 });
});

defineScene('measure-stopped-left-handed', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, settings: { handed: 'left', unit: 'mph' } });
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
  await app.interruptApp();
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
