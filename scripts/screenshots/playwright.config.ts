import { defineConfig } from '@playwright/test';

import { baseConfig } from '../../e2e/support/baseConfig';
import type { AppOptions } from '../../e2e/support/test';
import { LARGE_PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../../e2e/support/viewports';

const APPEARANCES = ['dark', 'light'] as const;

export default defineConfig<AppOptions>(baseConfig, {
  testMatch: '*.scenes.ts',
  use: { deviceScaleFactor: 2 },
  projects: APPEARANCES.flatMap((appearance) =>
    [SMALL_PHONE_VIEWPORT, LARGE_PHONE_VIEWPORT].map((viewport) => ({
      name: `${appearance}-${viewport.width}`,
      use: { viewport, colorScheme: appearance, defaultSettings: { appearance } },
    })),
  ),
});
