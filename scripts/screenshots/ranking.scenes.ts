import type { Page } from '@playwright/test';

import { PLAYER_COLORS } from '@/logic/models/player';
import { MS_PER_DAY } from '@/logic/timeUnits';
import { buildId, buildPlayer, buildSwing } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER, SQUAD } from './seeds';
import { pressButton, scrollToEnd, selectOption } from '../../e2e/support/steps';

const url = '/players';

const LONG_NAME_PLAYERS = [
  'Maximiliana Wolfeschlegelstein',
  'عبد الرحمن بن محمد بن عبد الله',
  '寿限無寿限無五劫の擦り切れ海砂利水魚の水行末雲来末風来末食寝',
  'Александра Константинопольская',
  'वेंकटनरसिंहराजुवारिपेटा सुब्रमण्यम',
].map((name, index) => buildPlayer({ name, color: PLAYER_COLORS[index + 1] }));

/** The first two players tie, and the first player of the phone has no swings. */
const LONG_NAMES = {
  otherPlayers: LONG_NAME_PLAYERS,
  swings: LONG_NAME_PLAYERS.flatMap(({ id }, index) =>
    [0, 400].map((ageDays) =>
      buildSwing({
        playerId: id,
        startedAt: new Date(Date.now() - ageDays * MS_PER_DAY).toISOString(),
        maxSpeedKmh: ageDays === 0 ? 128.4 - 9 * Math.floor(index / 2) : 112 + index,
      }),
    ),
  ),
};

async function typeComment(page: Page, comment: string): Promise<void> {
  await page.getByRole('textbox').fill(comment);
  await page.getByRole('textbox').blur();
}

defineScene('ranking', ({ app }) => app.openApp({ ...SQUAD, url, demoPlayerCount: 5 }));

defineScene('ranking-one-player', ({ app }) => app.openApp({ url }));

defineScene('ranking-long-names', ({ app }) => app.openApp({ ...LONG_NAMES, url }));

defineScene('ranking-arabic', ({ app }) =>
  app.openApp({ ...LONG_NAMES, url, settings: { language: 'ar' } }),
);

defineScene('ranking-unranked', async ({ app, page }) => {
  await app.openApp({ ...SQUAD, url });
  await selectOption(page, '7 days');
  await scrollToEnd(page);
});

defineScene('ranking-no-swings', async ({ app, page }) => {
  await app.openApp({ ...SQUAD, url });
  await selectOption(page, 'Baseball');
});

defineScene('ranking-search', async ({ app, page }) => {
  await app.openApp({ ...SQUAD, url, demoPlayerCount: 199, isStorageInMemory: true });
  await page.getByRole('textbox').fill('tomas');
});

defineScene('ranking-player-links', async ({ app, page }) => {
  await app.openApp({ ...SQUAD, url });
  await pressButton(page, /^Place 2,/);
});

for (const playerCount of [1, 2, 6, 12, 40, 200]) {
  defineScene(`ranking-share-${playerCount}`, async ({ app, page }) => {
    await app.openApp({
      ...SQUAD,
      url,
      player: { name: 'Alex' },
      demoPlayerCount: playerCount - 1,
      isStorageInMemory: true,
    });
    await pressButton(page, 'Share ranking');
  });
}

defineScene('ranking-share-long-names', async ({ app, page }) => {
  await app.openApp({ ...LONG_NAMES, url });
  await pressButton(page, 'Share ranking');
});

defineScene('report', async ({ app, page }) => {
  await app.openApp({ ...SQUAD, url: '/reports?range=month' });
  await typeComment(page, 'Much looser arm this month. Keep turning early.');
});

defineScene('report-first-day', ({ app }) =>
  app.openApp({ url: '/reports', player: { name: 'Kai' }, swings: [buildSwing()] }),
);

defineScene('report-unnamed', ({ app }) => app.openApp({ ...REGULAR_PLAYER, url: '/reports' }));

defineScene('report-long-text', async ({ app, page }) => {
  await app.openApp({ ...LONG_NAMES, url: `/reports?playerId=${LONG_NAME_PLAYERS[2].id}` });
  await typeComment(page, '今月は腕の力が抜けた'.repeat(10));
});

defineScene('report-arabic', async ({ app, page }) => {
  await app.openApp({ ...SQUAD, url: '/reports', settings: { language: 'ar' } });
  await typeComment(page, 'ذراعك أكثر استرخاءً هذا الشهر. واصل الدوران مبكرًا.');
});

defineScene('report-empty', ({ app }) => app.openApp({ url: '/reports' }));

for (const [name, screenUrl] of Object.entries({ ranking: url, report: '/reports' })) {
  defineScene(`${name}-loading`, ({ app }) =>
    app.openApp({ ...SQUAD, url: screenUrl, devOptions: { isHistoryReadPaused: true } }),
  );

  defineScene(`${name}-failed`, ({ app }) =>
    app.openApp({ ...SQUAD, url: screenUrl, devOptions: { isHistoryReadFailing: true } }),
  );
}

defineScene('named-swing-share', async ({ app, page }) => {
  await app.openApp({
    ...SQUAD,
    url: `/swing/${buildId('demoSwing0-0')}`,
    player: { name: LONG_NAME_PLAYERS[0].name },
  });
  await pressButton(page, 'Share');
});

defineScene('report-image', async ({ app, page }) => {
  await app.openApp({ ...SQUAD, url: '/reports?range=month' });
  await typeComment(page, 'Much looser arm this month. Keep turning early.');
  await pressButton(page, 'Share image');
  await page.getByRole('img', { name: 'Shared image' }).waitFor();
});

defineScene('report-discard', async ({ app, page }) => {
  await app.openApp({ ...SQUAD, url });
  await pressButton(page, 'Player reports');
  await typeComment(page, 'Keep turning early.');
  await pressButton(page, 'Back');
});

defineScene('named-session-share', async ({ app, page }) => {
  await app.openApp({
    ...SQUAD,
    url: `/session/${buildId('demoSession0')}`,
    player: { name: 'Alex' },
  });
  await pressButton(page, 'Share session');
});
