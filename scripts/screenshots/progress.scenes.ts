import { MS_PER_DAY } from '@/logic/timeUnits';
import { buildSwing } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import { pressButton, scrollToEnd, selectOption } from '../../e2e/support/steps';

const url = '/progress';

defineScene('progress', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, url, player: { goalsKmh: { tennis: 110 } } });
  await selectOption(page, '30 days');
});

defineScene('progress-records', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, url });
  await page.getByText('Personal records').waitFor();
  await scrollToEnd(page);
});

defineScene('progress-one-day', async ({ app }) => {
  const startedAt = new Date().toISOString();
  await app.openApp({
    url,
    swings: [74, 81, 86].map((maxSpeedKmh) => buildSwing({ startedAt, maxSpeedKmh })),
  });
});

defineScene('progress-years', async ({ app, page }) => {
  await app.openApp({ url, demoSwingCount: 50_000, isStorageInMemory: true });
  await selectOption(page, 'All time');
  await page.getByRole('img', { name: 'Speed chart' }).click();
});

defineScene('progress-goal', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, url, player: { goalsKmh: { tennis: 110 } } });
  await pressButton(page, /^Goal/);
});

defineScene('progress-empty', ({ app }) => app.openApp({ url }));

defineScene('progress-wrong-clock', async ({ app, page }) => {
  const recentSwings = Array.from({ length: 20 }, (_, dayCount) =>
    buildSwing({
      startedAt: new Date(Date.now() - dayCount * MS_PER_DAY).toISOString(),
      maxSpeedKmh: 92 - dayCount / 2 - (dayCount % 3),
    }),
  );
  await app.openApp({
    url,
    swings: [buildSwing({ startedAt: '2000-01-01T12:00:00.000Z' }), ...recentSwings],
    player: { goalsKmh: { tennis: 90 } },
  });
  await selectOption(page, 'All time');
  await page.getByText(/dated years away/).scrollIntoViewIfNeeded();
});
