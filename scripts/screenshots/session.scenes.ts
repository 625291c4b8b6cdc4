import { buildId, buildSwing } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import { pressButton } from '../../e2e/support/steps';

const HISTORY_WITH_GOAL = {
  ...REGULAR_PLAYER,
  url: '/history',
  settings: { goalsKmh: { tennis: 110 } },
};

defineScene('session', async ({ app, page }) => {
  await app.openApp(HISTORY_WITH_GOAL);
  await pressButton(page, /^Tennis session/);
});

defineScene('session-share', async ({ app, page }) => {
  await app.openApp(HISTORY_WITH_GOAL);
  await pressButton(page, /^Tennis session/);
  await pressButton(page, 'Share session');
});

defineScene('session-one-swing', async ({ app }) => {
  const swing = buildSwing({ sportId: 'golf', maxSpeedKmh: 112 });
  await app.openApp({
    swings: [swing],
    url: `/session/${swing.sessionId}`,
    settings: { goalsKmh: { golf: 100 } },
  });
});

defineScene('session-missing', ({ app }) => app.openApp({ url: `/session/${buildId('missing')}` }));
