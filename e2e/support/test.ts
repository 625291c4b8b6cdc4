import { test as baseTest, expect } from '@playwright/test';

import type { Settings } from '@/logic/models/settings';

import { createAppDriver, type AppDriver } from './appDriver';

export { expect };

export interface AppOptions {
  /** Settings that `openApp` seeds unless its own `settings` override them. */
  defaultSettings: Partial<Settings>;
}

/** Adds the `app` fixture, which fails the test on any page error or console error. */
export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  defaultSettings: [{}, { option: true }],
  async app({ page, defaultSettings }, runTest) {
    // Disconnects Fast Refresh, so that saving a file cannot reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});

    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() !== 'error') return;
      errorMessages.push(`${message.text()} (${message.location().url})`);
    });

    function assertNoErrors(): void {
      expect(errorMessages, 'page errors and console errors').toEqual([]);
    }

    await runTest(await createAppDriver({ page, defaultSettings, assertNoErrors }));
    assertNoErrors();
  },
});
