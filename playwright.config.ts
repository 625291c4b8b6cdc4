import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig';
import { LARGE_PHONE_VIEWPORT } from './e2e/support/viewports';

export default defineConfig(baseConfig, {
  testDir: 'e2e',
  // A worker and its browser use about one core.
  workers: availableParallelism(),
  use: { viewport: LARGE_PHONE_VIEWPORT, screenshot: 'only-on-failure' },
});
