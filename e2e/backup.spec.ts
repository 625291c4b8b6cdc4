import type { Page } from '@playwright/test';

import { buildSession, buildSwing } from '@dev/fixtures/builders';

import { pressButton, selectTab } from './support/steps';
import { expect, test } from './support/test';

const session = buildSession({ swingCount: 2 });
const swings = [
  buildSwing({ sessionId: session.id, maxSpeedKmh: 95, note: 'Looser wrist 手首 🎾' }),
  buildSwing({
    sessionId: session.id,
    maxSpeedKmh: 80,
    strokeSide: 'backhand',
    startedAt: '2026-03-14T10:05:00.000Z',
  }),
];

async function readScreen(page: Page, loadedControlName: string) {
  await page.getByRole('button', { name: loadedControlName }).waitFor();
  return page.locator('body').ariaSnapshot();
}

/** Returns the accessibility trees of Progress, the record swing and its session. */
async function readScreens(page: Page) {
  await selectTab(page, 'Progress');
  const progressScreen = await readScreen(page, 'Record, Tennis');
  await pressButton(page, /^Record, Tennis/);
  const swingScreen = await readScreen(page, 'Session summary');
  await pressButton(page, /^Session summary/);
  return [progressScreen, swingScreen, await readScreen(page, 'Tennis, 80.0')];
}

test('a backup restored into an empty install shows the same swing, session and progress', async ({
  app,
  page,
}) => {
  await app.openApp({ swings, sessions: [session], player: { goalsKmh: { tennis: 110 } } });
  const expectedScreens = await readScreens(page);
  await page.goto('/data');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Create backup file');
  const backupPath = await (await downloadPromise).path();
  await page.evaluate(() => localStorage.clear());
  await app.openApp({ url: '/data' });

  page.once('filechooser', (fileChooser) => fileChooser.setFiles(backupPath));
  await pressButton(page, 'Choose backup file');

  await expect(page.getByText('Added: 2')).toBeVisible();
  await pressButton(page, 'Back');
  expect(await readScreens(page)).toEqual(expectedScreens);
});
