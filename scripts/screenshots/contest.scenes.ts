import { range } from 'd3-array';

import type { Player } from '@/logic/models/player';
import { MS_PER_MINUTE } from '@/logic/timeUnits';
import { createDemoContests } from '@dev/demo/demoContests';
import { buildSquadContestSeed, type ContestSeedOptions } from '@dev/fixtures/contestBuilders';
import type { StorageSeed } from '@dev/testing/seedStorage';

import { defineScene } from './defineScene';
import { SQUAD } from './seeds';
import { getButton, pressButton, scrollToEnd } from '../../e2e/support/steps';

const DEMO = createDemoContests(Date.now());
const DEMO_RESULT = { ...DEMO, url: `/contest/${DEMO.contests[0].id}` };
const LONG_NAME = 'Maximiliane Schwarzenberg-Wald';

/** Builds a contest of demo players, with the URL of its handover or of its result. */
function buildScene(
  speedsKmh: number[][],
  options: ContestSeedOptions = {},
  playerOverrides: Partial<Player> = {},
): StorageSeed & { url: string } {
  const startedAt = new Date(Date.now() - 30 * MS_PER_MINUTE).toISOString();
  const seed = buildSquadContestSeed(speedsKmh, { startedAt, ...options });
  const otherPlayers = seed.otherPlayers.map((player) => ({ ...player, ...playerOverrides }));
  return { ...seed, otherPlayers, url: options.isActive ? '/' : `/contest/${seed.contests[0].id}` };
}

const SECOND_ROUND = buildScene(
  [
    [91, 94.2, 92, 96.4, 93, 90],
    [88, 90.2, 86],
    [85, 88.7, 83],
    [84, 80, 81],
    [79.5, 75, 78],
    [71.2, 68, 70],
  ],
  { roundCount: 3, isActive: true },
);
const FORTY_SPEEDS_KMH = range(40).map((index) => [128.4 - 1.7 * index]);

defineScene('contest-setup', ({ app }) => app.openApp({ ...SQUAD, url: '/contest/new' }));

defineScene('contest-setup-alone', ({ app }) => app.openApp({ url: '/contest/new' }));

defineScene('contest-setup-rematch', async ({ app, page }) => {
  await app.openApp({ ...DEMO, url: `/contest/${DEMO.contests[1].id}` });
  await pressButton(page, 'Rematch');
});

defineScene('contest-handover', ({ app }) => app.openApp(SECOND_ROUND));

defineScene('contest-handover-first', ({ app }) =>
  app.openApp(
    buildScene(
      range(40).map(() => []),
      { isActive: true },
      { name: LONG_NAME },
    ),
  ),
);

defineScene('contest-handover-arabic', ({ app }) =>
  app.openApp({ ...SECOND_ROUND, settings: { language: 'ar' } }),
);

for (const [name, buttonName] of Object.entries({
  order: /^Change who/,
  redo: 'Redo last turn',
  end: 'End contest',
  standings: 'Standings',
})) {
  defineScene(`contest-${name}`, async ({ app, page }) => {
    await app.openApp(SECOND_ROUND);
    await pressButton(page, buttonName);
  });
}

defineScene('contest-turn', async ({ app, page }) => {
  await app.openApp(SECOND_ROUND);
  await pressButton(page, 'I’m ready');
  await app.playSwing({ speedKmh: 87 });
});

defineScene('contest-turn-record', async ({ app, page }) => {
  const speedsKmh = [range(101, 111), range(104.5, 113)];
  await app.openApp(
    buildScene(speedsKmh, { turnSwingCount: 10, isActive: true }, { name: LONG_NAME }),
  );
  await pressButton(page, 'I’m ready');
  await app.playSwing({ speedKmh: 118 });
});

defineScene('contest-result', ({ app }) => app.openApp(DEMO_RESULT));

defineScene('contest-result-arabic', ({ app }) =>
  app.openApp({ ...DEMO_RESULT, settings: { language: 'ar' } }),
);

defineScene('contest-result-two', ({ app }) =>
  app.openApp(buildScene([[96.4], [93.1]], { turnSwingCount: 1 }, { name: LONG_NAME })),
);

for (const [name, speedsKmh] of Object.entries({
  'two-winners': [[96.4], [96.4], [88.7], [88.7], [88.7]],
  'three-winners': [[96.4], [96.4], [96.4], [84]],
  'five-winners': range(5).map(() => [96.4]),
  'ended-early': [[96.4], [], []],
  empty: [[], []],
})) {
  defineScene(`contest-result-${name}`, ({ app }) =>
    app.openApp(buildScene(speedsKmh, { turnSwingCount: 1 })),
  );
}

defineScene('contest-result-forty', async ({ app, page }) => {
  await app.openApp(buildScene(FORTY_SPEEDS_KMH, { turnSwingCount: 1 }));
  await app.waitForTransition();
  await scrollToEnd(page);
});

for (const [name, buttonName] of Object.entries({
  share: 'Share ranking',
  reports: 'Player reports',
})) {
  defineScene(`contest-${name}`, async ({ app, page }) => {
    await app.openApp(DEMO_RESULT);
    await pressButton(page, buttonName);
  });
}

for (const [name, url] of Object.entries({
  past: '/contest/past',
  players: '/players',
  history: '/history',
})) {
  defineScene(`contest-${name}`, ({ app }) => app.openApp({ ...DEMO, url }));
}

defineScene('contest-delete', async ({ app, page }) => {
  await app.openApp(DEMO_RESULT);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete contest');
  await getButton(page, 'Cancel').waitFor();
});

defineScene('contest-past-empty', ({ app }) => app.openApp({ url: '/contest/past' }));

defineScene('contest-missing', ({ app }) => app.openApp({ url: '/contest/unknown' }));
