import type { Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/logic/doubleTap';
import { createDemoPlayers } from '@dev/demo/demoPlayers';
import { buildSquadContestSeed } from '@dev/fixtures/contestBuilders';

import { doubleTapControl, LONG_PRESS_DURATION_MS } from './support/gestures';
import { getButton, pressButton } from './support/steps';
import { expect, test } from './support/test';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

/** Longer than the celebration and its delay. */
const CELEBRATION_TIMEOUT_MS = 1500;

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test.use({ viewport: SMALL_PHONE_VIEWPORT, hasTouch: true });

test('the simulated player swings in a turn, in the sport of the contest', async ({
  app,
  page,
}) => {
  const seed = buildSquadContestSeed([[], []], {
    isActive: true,
    sportId: 'badminton',
    turnSwingCount: 1,
  });
  await app.openApp({ ...seed, devOptions: { isAutoplayEnabled: true } });

  await pressButton(page, 'I’m ready');

  await expect(page.getByText('Turn complete')).toBeVisible();
});

test('a long press does not pause a turn', async ({ app, page }) => {
  await app.openApp(buildSquadContestSeed([[], []], { isActive: true }));
  await pressButton(page, 'I’m ready');
  // Otherwise the press would be ignored as the second half of a double tap.
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);

  await getButton(page, 'Pause').click({ delay: LONG_PRESS_DURATION_MS });

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a double tap on Start contest starts one contest', async ({ app, page }) => {
  await app.openApp({ otherPlayers: createDemoPlayers(1) });
  await app.openRoute('/contest/new');

  await doubleTapControl(getButton(page, 'Start contest'), 60);

  await expect(getHeading(page, 'You')).toBeVisible();
  await expect(getHeading(page, 'End the contest?')).toBeHidden();
});

test('a double tap on Skip skips one player', async ({ app, page }) => {
  await app.openApp(buildSquadContestSeed([[], [], []], { isActive: true }));

  await doubleTapControl(getButton(page, 'Skip for now'), 150);

  await expect(getHeading(page, 'Leo')).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  const isExpected = reducedMotion !== 'reduce';

  test(`the celebration is ${isExpected ? 'shown' : 'omitted'} with the motion setting ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.openApp(buildSquadContestSeed([[80, 81, 82], []], { isActive: true }));

    await pressButton(page, 'Skip and finish');

    const wasVisible = await page
      .getByTestId('particle-burst')
      .evaluate(async (burst, timeoutMs) => {
        const deadlineMs = performance.now() + timeoutMs;
        while (performance.now() < deadlineMs) {
          if (Number(getComputedStyle(burst).opacity) > 0) return true;
          await new Promise(requestAnimationFrame);
        }
        return false;
      }, CELEBRATION_TIMEOUT_MS);
    expect(wasVisible).toBe(isExpected);
  });
}
