import type { Swing } from '@/logic/models/swing';
import { MS_PER_DAY } from '@/logic/timeUnits';
import { buildId, buildSwing } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import { pressButton } from '../../e2e/support/steps';

const SWING_INTERVAL_MS = 15_000;
const STEADY_KMH = [104, 106, 105, 103, 105, 104, 106, 104];

function buildSessionSwings(
  daysAgo: number,
  speedsKmh: number[],
  fields: Partial<Swing> = {},
): Swing[] {
  const startMs = Date.now() - daysAgo * MS_PER_DAY;
  return speedsKmh.map((maxSpeedKmh, swingIndex) =>
    buildSwing({
      sportId: 'golf',
      sessionId: buildId(`session${daysAgo}`),
      startedAt: new Date(startMs + swingIndex * SWING_INTERVAL_MS).toISOString(),
      maxSpeedKmh,
      ...fields,
    }),
  );
}

/** Shows the insights of the session of the last of `swings`. */
function defineInsightScene(name: string, swings: Swing[]): void {
  defineScene(name, async ({ app, page }) => {
    await app.openApp({ swings, url: `/session/${swings[swings.length - 1].sessionId}` });
    await page.getByTestId('insight').nth(1).scrollIntoViewIfNeeded();
  });
}

defineInsightScene(
  'insights-fade-and-slow-start',
  buildSessionSwings(1, [88, 90, 92, 110, 111, 108, 109, 106, 106, 103, 101, 99]),
);

defineInsightScene('insights-tempo-and-consistency', [
  ...[4, 3, 2].flatMap((daysAgo) =>
    buildSessionSwings(daysAgo, STEADY_KMH, { tempo: { backswingMs: 840, downswingMs: 280 } }),
  ),
  ...buildSessionSwings(1, [101, 111, 98, 108, 96, 112, 100, 107], {
    tempo: { backswingMs: 670, downswingMs: 280 },
  }),
]);

defineInsightScene(
  'insights-gap-and-wrist',
  buildSessionSwings(1, [92, 99, 90, 97, 91, 98, 100, 93, 76, 79, 75, 78], {
    sportId: 'tennis',
    handSpeedAtPeakKmh: 28,
  }).map((swing) => ({ ...swing, strokeSide: swing.maxSpeedKmh > 80 ? 'forehand' : 'backhand' })),
);

defineScene('insights-rest-suggestion', async ({ app, page }) => {
  await app.openApp(REGULAR_PLAYER);
  await pressButton(page, 'Start');
  for (const speedKmh of [96, 98, 95, 97, 96, 85, 82, 83, 80]) await app.playSwing({ speedKmh });
});
