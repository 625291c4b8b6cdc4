import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import { pressButton, scrollToEnd } from '../../e2e/support/steps';

const SETTINGS = { ...REGULAR_PLAYER, url: '/settings' };
const SHEET_BUTTON_NAMES = {
  language: /^Language/,
  appearance: /^Appearance/,
  'delete-all': /^Delete all data/,
};

defineScene('settings', ({ app }) => app.openApp(SETTINGS));

defineScene('settings-end', async ({ app, page }) => {
  await app.openApp(SETTINGS);
  await page.getByText('Speed unit').waitFor();
  await scrollToEnd(page);
});

for (const [sheetName, buttonName] of Object.entries(SHEET_BUTTON_NAMES)) {
  defineScene(`settings-${sheetName}`, async ({ app, page }) => {
    await app.openApp(SETTINGS);
    await pressButton(page, buttonName);
  });
}

defineScene('help', ({ app }) => app.openApp({ url: '/help' }));

defineScene('not-found', ({ app }) => app.openApp({ url: '/unknown' }));
