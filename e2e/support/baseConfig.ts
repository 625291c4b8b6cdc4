import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const HOST = '127.0.0.1';
const PORT = 4173;
const EXPORT_TIMEOUT_MS = 10 * 60_000;

const CHROMIUM_FILE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Chromium reads only the last `--disable-features`, so this list replaces Playwright's. */
const DISABLED_CHROMIUM_FEATURES = [
  // Each browser context otherwise preloads these, which takes a third of a short test's CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The entries of Playwright's list that apply without internet access.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'PaintHolding',
];

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_FILE_NAMES.flatMap((fileName) =>
      directories.map((directory) => path.join(directory, fileName)),
    ).find((filePath) => existsSync(filePath));
  if (!chromiumPath) {
    throw new Error(`PATH has none of ${CHROMIUM_FILE_NAMES.join(', ')}; set CHROMIUM_PATH`);
  }
  return chromiumPath;
}

const exportServer: PlaywrightTestConfig['webServer'] = {
  command: [
    'npx expo export --platform web --output-dir dist dev',
    // A cached bundle keeps its compiled code when a page reloads.
    `npx sirv dev/dist --single --quiet --maxage 3600 --immutable --host ${HOST} --port ${PORT}`,
  ].join(' && '),
  cwd: path.resolve(__dirname, '../..'),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  url: `http://${HOST}:${PORT}`,
  timeout: EXPORT_TIMEOUT_MS,
};

/** Exports and serves the dev entry, unless `E2E_BASE_URL` names a server that is running. */
export const baseConfig: PlaywrightTestConfig = {
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: process.env.E2E_BASE_URL ? undefined : exportServer,
  use: {
    baseURL: process.env.E2E_BASE_URL ?? `http://${HOST}:${PORT}`,
    // Without a region, the default speed unit is km/h.
    locale: 'en',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        // A request to any other host fails, and its console error fails the test.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
      ],
    },
  },
};
