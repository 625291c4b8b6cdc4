import { buildSwing } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import { getPoint } from '../../e2e/support/gestures';
import { getSwingRows, pressButton, selectOption } from '../../e2e/support/steps';

const url = '/history';

defineScene('history', ({ app }) => app.openApp({ ...REGULAR_PLAYER, url }));

defineScene('history-collapsed', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, url });
  await pressButton(page, /^Hide swings/);
});

defineScene('history-swipe', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, url });
  const { x, y } = await getPoint(getSwingRows(page).nth(1));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 130, y, { steps: 10 });
});

defineScene('history-undo', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, url });
  await pressButton(page, /^Tennis, /);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete swing');
});

defineScene('history-empty', ({ app }) => app.openApp({ url }));

defineScene('history-empty-filter', async ({ app, page }) => {
  await app.openApp({ url, swings: [buildSwing()] });
  await selectOption(page, 'Badminton');
});

defineScene('history-loading', ({ app }) =>
  app.openApp({ ...REGULAR_PLAYER, url, devOptions: { isHistoryReadPaused: true } }),
);

defineScene('history-failed', ({ app }) =>
  app.openApp({ ...REGULAR_PLAYER, url, devOptions: { isHistoryReadFailing: true } }),
);
