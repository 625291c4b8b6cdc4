import { createDemoProgramme } from '@dev/demo/demoProgramme';
import { buildPlayer } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import type { AppDriver } from '../../e2e/support/appDriver';
import { pressButton, scrollToEnd } from '../../e2e/support/steps';
import { test } from '../../e2e/support/test';

interface SceneOptions extends Partial<Parameters<typeof createDemoProgramme>[0]> {
  url?: string;
  playerName?: string;
}

function openProgramme(
  app: AppDriver,
  { url = '/programme', playerName = 'Maya', ...options }: SceneOptions = {},
): Promise<void> {
  const seed = createDemoProgramme({ sportId: 'golf', doneCount: 10, ...options }, Date.now());
  return app.openApp({
    ...seed,
    url,
    player: { ...seed.player, name: playerName },
    otherPlayers: [buildPlayer()],
    settings: { defaultSport: 'golf' },
    calibration: REGULAR_PLAYER.calibration,
  });
}

defineScene('programme-intro', ({ app }) => app.openApp({ url: '/programme' }));

defineScene('programme-first-day', ({ app }) => openProgramme(app, { doneCount: 0 }));

defineScene('programme-rest-day', ({ app }) =>
  openProgramme(app, { doneCount: 2, daysSinceLastWorkout: 1 }),
);

defineScene('programme-midway', ({ app }) => openProgramme(app));

defineScene('programme-weeks', async ({ app, page }) => {
  await openProgramme(app);
  await scrollToEnd(page);
});

defineScene('programme-slower', ({ app }) =>
  openProgramme(app, {
    gainRatio: -0.08,
    daysSinceLastWorkout: 0,
    playerName: 'Maximiliane Wolkenstein-Rodene',
  }),
);

defineScene('programme-completed', ({ app }) => openProgramme(app, { doneCount: 18 }));

defineScene('programme-share', async ({ app, page }) => {
  await openProgramme(app, { doneCount: 18 });
  await pressButton(page, 'Share your result');
});

defineScene('programme-leave', async ({ app, page }) => {
  await openProgramme(app);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Leave programme');
  await app.waitForTransition();
});

defineScene('programme-measure', ({ app }) => openProgramme(app, { url: '/' }));

defineScene('programme-modes', async ({ app, page }) => {
  await openProgramme(app, { url: '/' });
  await pressButton(page, 'Free swings');
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-EG' });

  defineScene('programme-arabic', ({ app }) => openProgramme(app));
});
