import { measureSimulatedSwing } from '@dev/demo/demoMeasurements';
import { buildId, buildSwing } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { pressButton, scrollToEnd, selectOption } from '../../e2e/support/steps';

const startedAt = new Date().toISOString();
const recordSwing = buildSwing({
  ...measureSimulatedSwing({ sportId: 'tennis', speedKmh: 96.4 }),
  startedAt,
  note: 'Looser wrist, turned the hips earlier.',
});
const saturatedSwing = buildSwing({
  ...measureSimulatedSwing({ sportId: 'tennis', speedKmh: 84, seed: 2 }),
  startedAt,
  isSaturated: true,
});
const swings = [recordSwing, saturatedSwing];
const RECORD_SWING = { swings, url: `/swing/${recordSwing.id}` };

defineScene('swing', ({ app }) => app.openApp(RECORD_SWING));

defineScene('swing-comparison', async ({ app, page }) => {
  await app.openApp({ swings, url: `/swing/${saturatedSwing.id}` });
  await selectOption(page, 'Speed');
  await page.getByRole('img', { name: 'Speed curve' }).click({ position: { x: 220, y: 90 } });
});

defineScene('swing-note', async ({ app, page }) => {
  await app.openApp(RECORD_SWING);
  await page.getByRole('textbox').waitFor();
  await scrollToEnd(page);
});

defineScene('swing-delete', async ({ app, page }) => {
  await app.openApp(RECORD_SWING);
  await pressButton(page, 'Delete');
});

defineScene('swing-share', async ({ app, page }) => {
  await app.openApp(RECORD_SWING);
  await pressButton(page, 'Share');
  await selectOption(page, 'Speed curve');
});

defineScene('swing-share-unavailable', async ({ app, page }) => {
  await app.openApp({ ...RECORD_SWING, devOptions: { isSharingAvailable: false } });
  await pressButton(page, 'Share');
  await pressButton(page, 'Share image');
});

defineScene('swing-missing', ({ app }) => app.openApp({ url: `/swing/${buildId('missing')}` }));

defineScene('swing-failed', ({ app }) =>
  app.openApp({ ...RECORD_SWING, devOptions: { isHistoryReadFailing: true } }),
);
