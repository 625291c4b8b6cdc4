import { buildId, buildSwing } from '@dev/fixtures/builders';
import { createRandom } from '@dev/simulator/random';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import type { AppDriver } from '../../e2e/support/appDriver';
import { pressButton, scrollToEnd } from '../../e2e/support/steps';

const HISTORY_WITH_GOAL = {
  ...REGULAR_PLAYER,
  url: '/history',
  player: { goalsKmh: { tennis: 110 } },
};

/** Opens a golf session whose speed drops by 10 km/h. */
function openFadingSession(app: AppDriver, swingCount: number): Promise<void> {
  const random = createRandom(1);
  const swings = Array.from({ length: swingCount }, (_, swingIndex) =>
    buildSwing({
      sportId: 'golf',
      maxSpeedKmh: random.drawUniform(105, 112) - (10 * swingIndex) / swingCount,
      startedAt: new Date(Date.now() - (swingCount - swingIndex) * 8000).toISOString(),
    }),
  );
  return app.openApp({ swings, url: `/session/${swings[0].sessionId}`, isStorageInMemory: true });
}

defineScene('session', async ({ app, page }) => {
  await app.openApp(HISTORY_WITH_GOAL);
  await pressButton(page, /^Tennis session/);
});

defineScene('session-rows', async ({ app, page }) => {
  await app.openApp(HISTORY_WITH_GOAL);
  await pressButton(page, /^Tennis session/);
  await app.waitForTransition();
  await scrollToEnd(page);
});

defineScene('session-fading', ({ app }) => openFadingSession(app, 12));

defineScene('session-long', ({ app }) => openFadingSession(app, 3000));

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
    player: { goalsKmh: { golf: 100 } },
  });
});

defineScene('session-missing', ({ app }) => app.openApp({ url: `/session/${buildId('missing')}` }));
