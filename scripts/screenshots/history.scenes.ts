import { buildSwing } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import { pressButton, selectOption } from '../../e2e/support/steps';

const url = '/history';

defineScene('history', ({ app }) => app.openApp({ ...REGULAR_PLAYER, url }));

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
