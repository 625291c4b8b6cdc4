import { createDemoPlayers } from '@dev/demo/demoPlayers';
import { buildSwing } from '@dev/fixtures/builders';

import { expect, test } from './support/test';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

const KEYBOARD_HEIGHT = 280;

test.use({ viewport: SMALL_PHONE_VIEWPORT });

test('a ranking of 200 players mounts only the rows near the screen', async ({ app, page }) => {
  await app.openApp({ url: '/players', otherPlayers: createDemoPlayers(199) });

  const rows = page.getByTestId('ranking-list').getByRole('button');

  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});

test('a report’s comment stays in view when the keyboard shortens the screen', async ({
  app,
  page,
}) => {
  const { width, height } = SMALL_PHONE_VIEWPORT;
  await app.openApp({ url: '/reports', swings: [buildSwing()] });
  const field = page.getByRole('textbox', { name: 'Comment' });
  await field.fill('Keep turning early.');

  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });

  await expect(field).toBeInViewport({ ratio: 1 });
});
