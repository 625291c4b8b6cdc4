import { quat } from 'gl-matrix';

import { createRest } from '@dev/simulator/motion';
import { recordMotion } from '@dev/simulator/sensorModel';

import { defineScene } from './defineScene';
import { pressButton } from '../../e2e/support/steps';

const url = '/calibration';

defineScene('calibration-ready', ({ app }) => app.openApp({ url }));

defineScene('calibration-sampling', async ({ app, page }) => {
  await app.openApp({ url });
  await pressButton(page, 'Calibrate');
  await page.waitForTimeout(700);
});

defineScene('calibration-saved', async ({ app, page }) => {
  await app.openApp({ url });
  await pressButton(page, 'Calibrate');
  await page.getByText('Calibration saved').waitFor();
});

defineScene('calibration-moved', async ({ app, page }) => {
  await app.openApp({ url });
  await pressButton(page, 'Calibrate');
  await app.playShake();
});

defineScene('calibration-not-flat', async ({ app, page }) => {
  const gripOrientation = quat.fromEuler(quat.create(), 35, 20, 0);
  await app.openApp({ url });
  await app.queueSamples(recordMotion(createRest(10_000), { gripOrientation }));
  await pressButton(page, 'Calibrate');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScene('calibration-stalled', async ({ app, page }) => {
  await app.openApp({ url, devOptions: { isSensorStalled: true } });
  await pressButton(page, 'Calibrate');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScene('calibration-save-failed', async ({ app, page }) => {
  await app.openApp({ url });
  await app.setDevOptions({ isWriteFailing: true });
  await pressButton(page, 'Calibrate');
  await page.getByText('Calibration not saved').waitFor();
});

defineScene('calibration-no-sensors', ({ app }) =>
  app.openApp({ url, devOptions: { isSensorAvailable: false } }),
);
