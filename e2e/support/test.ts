import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Settings } from '@/logic/models/settings';

import { createAppDriver, type AppDriver, type AppFixtures } from './appDriver';
import { SMALL_PHONE_VIEWPORT } from './viewports';

export { expect };

export interface AppOptions {
  /** Settings that `openApp` seeds unless its own `settings` override them. */
  defaultSettings: Partial<Settings>;
}

interface MonitoredApp extends AppFixtures {
  /** Fails if the page has had a page error or a console error. */
  assertNoErrors: () => void;
}

async function createMonitoredApp(
  page: Page,
  defaultSettings: Partial<Settings> = {},
): Promise<MonitoredApp> {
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

  const app = await createAppDriver({ page, defaultSettings, assertNoErrors });
  return { app, page, assertNoErrors };
}

/** Adds the `app` fixture, which fails the test on any page error or console error. */
export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  defaultSettings: [{}, { option: true }],
  async app({ page, defaultSettings }, runTest) {
    const { app, assertNoErrors } = await createMonitoredApp(page, defaultSettings);
    await runTest(app);
    assertNoErrors();
  },
});

interface WorkerFixtures {
  deviceLocale: string;
  workerApp: MonitoredApp;
}

/**
 * Like `test`, for the checks that run on every screen state: a small phone with reduced motion.
 * The tests of a worker share one page, whose compiled bundle halves the cost of a launch. They
 * stay independent, because `openApp` reloads the page on a new in-memory storage.
 */
export const screenStateTest = baseTest.extend<{ app: AppDriver }, WorkerFixtures>({
  deviceLocale: ['en', { option: true, scope: 'worker' }],
  workerApp: [
    async ({ browser, deviceLocale }, runTests, { project }) => {
      const page = await browser.newPage({
        baseURL: project.use.baseURL,
        locale: deviceLocale,
        viewport: SMALL_PHONE_VIEWPORT,
        reducedMotion: 'reduce',
      });
      await runTests(await createMonitoredApp(page));
      await page.close();
    },
    { scope: 'worker' },
  ],
  page: ({ workerApp }, runTest) => runTest(workerApp.page),
  app: [
    async ({ workerApp }, runTest) => {
      const { app, assertNoErrors } = workerApp;
      await runTest({
        ...app,
        openApp: (options) => app.openApp({ ...options, isStorageInMemory: true }),
      });
      assertNoErrors();
    },
    // Also fails a test on a state that `beforeAll` has opened.
    { auto: true },
  ],
});
