import type { Page } from '@playwright/test';

import type { Swing } from '@/logic/models/swing';
import { measureSimulatedSwing } from '@dev/demo/demoMeasurements';
import { buildSwing } from '@dev/fixtures/builders';
import type { StrokeOptions } from '@dev/simulator/stroke';

import { defineScene } from './defineScene';
import { dragElement, tapControl } from '../../e2e/support/gestures';
import { pressButton, selectOption } from '../../e2e/support/steps';

const PATH_SEGMENT_INDEX = 2;

function buildSimulatedSwing(options: StrokeOptions): Swing {
  const startedAt = new Date().toISOString();
  return buildSwing({ ...measureSimulatedSwing(options), sportId: options.sportId, startedAt });
}

const golfSwings = [114.3, 108.1, 103.5, 105.2].map((speedKmh, seed) =>
  buildSimulatedSwing({ sportId: 'golf', speedKmh, seed }),
);
const [recordSwing, slowerSwing] = golfSwings;

/** Opens the path of the first of `swings`. */
function definePathScene(
  name: string,
  swings: Swing[],
  arrangeView?: (page: Page) => Promise<void>,
): void {
  defineScene(name, async ({ app, page }) => {
    await app.openApp({ swings, url: `/swing/${swings[0].id}` });
    await selectOption(page, 'Path');
    await arrangeView?.(page);
  });
}

definePathScene('path', golfSwings);

definePathScene('path-down-the-line', [slowerSwing, recordSwing], async (page) => {
  await tapControl(page.getByRole('switch'));
  await pressButton(page, 'View, Face on');
});

definePathScene(
  'path-above',
  [buildSimulatedSwing({ sportId: 'tennis', speedKmh: 96 })],
  async (page) => {
    await pressButton(page, 'View, Face on');
    await pressButton(page, 'View, Down the line');
  },
);

definePathScene('path-orbit', [slowerSwing, recordSwing], (page) =>
  dragElement(page.getByRole('img', { name: 'Swing path' }), { offsetX: 80, pointerType: 'mouse' }),
);

definePathScene('path-backhand', [
  buildSimulatedSwing({ sportId: 'tennis', speedKmh: 84, strokeType: 'backhand' }),
]);

definePathScene('path-omitted', [
  { ...recordSwing, path: null, pathOmissionReason: 'poorFit', tempo: null },
]);

defineScene('path-arabic', async ({ app, page }) => {
  await app.openApp({
    swings: golfSwings,
    url: `/swing/${slowerSwing.id}`,
    settings: { language: 'ar' },
  });
  await tapControl(page.getByRole('radio').nth(PATH_SEGMENT_INDEX));
});

defineScene('path-share', async ({ app, page }) => {
  await app.openApp({ swings: golfSwings, url: `/swing/${recordSwing.id}` });
  await pressButton(page, 'Share');
});

defineScene('tempo-session', ({ app }) =>
  app.openApp({ swings: golfSwings, url: `/session/${recordSwing.sessionId}` }),
);

defineScene('help-tempo-and-path', async ({ app, page }) => {
  await app.openApp({ url: '/help' });
  await page
    .getByRole('heading', { name: 'Golf tempo' })
    .evaluate((heading) => heading.scrollIntoView());
});
