import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppFixtures } from '../../e2e/support/appDriver';
import { test } from '../../e2e/support/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Saves the page as `screenshots/<theme>-<width>/<name>.png`. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const projectName = test.info().project.name;
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, projectName, `${name}.png`) });
}

/** Saves a screenshot of the state that `arrangeScene` leaves. */
export function defineScene(
  name: string,
  arrangeScene: (fixtures: AppFixtures) => Promise<void>,
): void {
  test(name, async ({ app, page }) => {
    await arrangeScene({ app, page });
    await app.waitForTransition();
    await saveScreenshot(page, name);
  });
}
