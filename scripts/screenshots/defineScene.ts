import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppDriver } from '../../e2e/support/appDriver';
import { test } from '../../e2e/support/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

interface SceneFixtures {
  app: AppDriver;
  page: Page;
}

/** Saves the state that `arrangeScene` leaves as `screenshots/<theme>-<width>/<name>.png`. */
export function defineScene(
  name: string,
  arrangeScene: (fixtures: SceneFixtures) => Promise<void>,
): void {
  test(name, async ({ app, page }, { project }) => {
    await arrangeScene({ app, page });
    await app.waitForTransition();
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
  });
}
