import type { Locator, Page } from '@playwright/test';

import type { AppFixtures, OpenAppOptions } from '../support/appDriver';
import { tapControl } from '../support/gestures';
import { getButton, getOption } from '../support/steps';

/** The English name of a button or an option to tap, or any other action. */
type Step = string | RegExp | ((fixtures: AppFixtures) => Promise<void>);

export interface ScreenState {
  /** A noun phrase, for test titles and file names. */
  name: string;
  seed?: OpenAppOptions;
  url?: string;
  steps?: Step[];
  /** Any part of the English name of a button that shows that the state is reached. */
  expectedButton: string;
  /** True if the state ends by itself before every language can be checked. */
  isTransient?: boolean;
}

export function getExpectedButton(page: Page, { expectedButton }: ScreenState): Locator {
  return page.getByRole('button', { name: expectedButton }).first();
}

/** Launches the app in English, and resolves when `state` is laid out. */
export async function openScreenState(
  { app, page }: AppFixtures,
  state: ScreenState,
  launchOptions: OpenAppOptions = {},
): Promise<void> {
  const { seed, url, steps = [] } = state;
  await app.openApp({ ...seed, ...launchOptions, url });
  for (const step of steps) {
    if (typeof step === 'function') await step({ app, page });
    // A control in a sheet comes after a control of the same name behind the sheet.
    else await tapControl(getButton(page, step).or(getOption(page, step)).last());
  }
  await getExpectedButton(page, state).waitFor();
  await app.waitForLayout();
}
