import type { Page } from '@playwright/test';

import { createDemoPlayers } from '@dev/demo/demoPlayers';
import { buildId, buildPlayer, buildSession, buildSwing } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER, SQUAD } from './seeds';
import { pressButton, scrollToEnd, selectOption } from '../../e2e/support/steps';

const [maya, ...laterPlayers] = createDemoPlayers(SQUAD.demoPlayerCount);
const MAYA_SELECTED = { ...SQUAD, selectedPlayerId: maya.id };
const EDITOR = { ...SQUAD, url: `/player/${maya.id}` };

const longNamedPlayer = buildPlayer({ name: 'Wilhelmina Montgomery-Whitlock', color: 'violet' });
const startedAt = new Date().toISOString();
const session = buildSession({ playerId: longNamedPlayer.id, title: 'New grip', startedAt });
const swings = [88.2, 93.5, 91].map((maxSpeedKmh) =>
  buildSwing({ playerId: session.playerId, sessionId: session.id, startedAt, maxSpeedKmh }),
);
const FAMILY = {
  calibration: REGULAR_PLAYER.calibration,
  otherPlayers: [
    longNamedPlayer,
    buildPlayer({ name: 'نور حداد', color: 'green', handed: 'left' }),
    buildPlayer({ name: '佐藤 優希', color: 'orange' }),
  ],
  selectedPlayerId: longNamedPlayer.id,
  sessions: [session],
  swings,
};

async function openAddSheet(page: Page, text?: string): Promise<void> {
  await pressButton(page, /^Switch player/);
  await pressButton(page, 'Add players');
  await page.getByRole('heading', { name: 'Add players' }).waitFor();
  if (text) await page.getByRole('textbox', { name: 'Names' }).fill(text);
}

defineScene('roster-measure', ({ app }) => app.openApp(MAYA_SELECTED));

defineScene('roster-measure-long-name', ({ app }) => app.openApp(FAMILY));

for (const [name, speedKmh] of Object.entries({ swing: 80, record: 112 })) {
  defineScene(`roster-measure-${name}`, async ({ app, page }) => {
    await app.openApp(FAMILY);
    await pressButton(page, 'Start');
    await app.playSwing({ speedKmh });
  });
}

defineScene('roster-history', ({ app }) => app.openApp({ ...FAMILY, url: '/history' }));

defineScene('roster-history-arabic', ({ app }) =>
  app.openApp({ ...FAMILY, url: '/history', settings: { language: 'ar' } }),
);

defineScene('roster-progress', ({ app }) => app.openApp({ ...MAYA_SELECTED, url: '/progress' }));

for (const [name, seed] of Object.entries({
  alone: REGULAR_PLAYER,
  family: FAMILY,
  squad: { ...SQUAD, selectedPlayerId: laterPlayers[7].id },
})) {
  defineScene(`roster-switch-${name}`, async ({ app, page }) => {
    await app.openApp(seed);
    await pressButton(page, /^Switch player/);
  });
}

defineScene('roster-add', async ({ app, page }) => {
  await app.openApp(REGULAR_PLAYER);
  await openAddSheet(page);
});

defineScene('roster-add-list', async ({ app, page }) => {
  await app.openApp(SQUAD);
  await openAddSheet(page, '1. Zoë Adams\n2. maya\n3. Jean-Luc\n4. ZOË ADAMS\n5. Ольга\n6. Ravi');
});

defineScene('roster-add-over-limit', async ({ app, page }) => {
  await app.openApp({ otherPlayers: createDemoPlayers(198) });
  await openAddSheet(page, 'Zoë, Jean-Luc, Ravi');
});

defineScene('roster-add-full', async ({ app, page }) => {
  await app.openApp({ otherPlayers: createDemoPlayers(199) });
  await openAddSheet(page);
});

defineScene('roster-edit', ({ app }) => app.openApp(EDITOR));

defineScene('roster-edit-duplicate', async ({ app, page }) => {
  await app.openApp(EDITOR);
  await page.getByRole('textbox', { name: 'Name' }).fill('Leo');
});

defineScene('roster-edit-missing', ({ app }) =>
  app.openApp({ url: `/player/${buildId('missing')}` }),
);

defineScene('roster-delete', async ({ app, page }) => {
  await app.openApp(EDITOR);
  await pressButton(page, 'Delete');
});

defineScene('roster-delete-move', async ({ app, page }) => {
  await app.openApp(EDITOR);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Move swings to another player');
  await selectOption(page, /^Leo/);
});

defineScene('roster-session-menu', async ({ app, page }) => {
  await app.openApp({ ...FAMILY, url: `/session/${session.id}` });
  await pressButton(page, 'More actions');
});

defineScene('roster-session-title', async ({ app, page }) => {
  await app.openApp({ ...FAMILY, url: `/session/${session.id}` });
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit title');
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
});

defineScene('roster-swing-move', async ({ app, page }) => {
  await app.openApp({ ...FAMILY, url: `/swing/${swings[0].id}` });
  await pressButton(page, 'More actions');
  await pressButton(page, 'Move to another player');
  await page.getByText('Choose who gets').waitFor();
});

defineScene('roster-csv', async ({ app, page }) => {
  await app.openApp({ ...SQUAD, url: '/data' });
  await scrollToEnd(page);
});
