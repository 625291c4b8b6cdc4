import type { Page } from '@playwright/test';

import { buildSession, buildSwing } from '@dev/fixtures/builders';

import type { AppFixtures } from './support/appDriver';
import { chooseBackupFile, createBackupFile } from './support/steps';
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
const seed = { swings, sessions: [session], player: { goalsKmh: { tennis: 110 } } };

/** Returns the screen's accessibility tree, once it has a button that contains `buttonName`. */
async function readScreen(page: Page, buttonName: string): Promise<string> {
  await page.getByRole('button', { name: buttonName }).waitFor();
  return page.locator('body').ariaSnapshot();
}

async function restoreBackupIntoEmptyInstall({ app, page }: AppFixtures): Promise<void> {
  await app.openRoute('/data');
  const backup = await createBackupFile(page);
  await page.evaluate(() => localStorage.clear());
  await app.openApp({ url: '/data' });
  await chooseBackupFile(page, backup);
  await page.getByText('Added: 2').waitFor();
}

for (const { screenName, url, buttonName } of [
  { screenName: 'Progress', url: '/progress', buttonName: 'Record, Tennis' },
  { screenName: 'Swing Detail', url: `/swing/${swings[0].id}`, buttonName: 'Session summary' },
  { screenName: 'the session summary', url: `/session/${session.id}`, buttonName: 'Tennis, 80.0' },
]) {
  test(`${screenName} is the same after a restore into an empty install`, async ({ app, page }) => {
    await app.openApp({ ...seed, url });
    const expectedScreen = await readScreen(page, buttonName);

    await restoreBackupIntoEmptyInstall({ app, page });

    await page.goto(url);
    await expect.poll(() => readScreen(page, buttonName)).toBe(expectedScreen);
  });
}

test('a file that is not a backup is rejected', async ({ app, page }) => {
  await app.openApp({ url: '/data' });

  await chooseBackupFile(page, 'notes');

  await expect(page.getByText('That isn’t a Velarc backup file')).toBeVisible();
});
