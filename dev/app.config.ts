// Expo transpiles only this file; the hook transpiles the TypeScript that it imports.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';

import createAppConfig, { APP_ID } from '../app.config';

// A separate app id has separate storage, so seeded swings never mix with real ones.
const DEV_APP_ID = `${APP_ID}.dev`;

export default function createDevAppConfig(context: ConfigContext): ExpoConfig {
  const productionConfig = createAppConfig(context);
  return {
    ...productionConfig,
    name: 'Velarc Dev',
    slug: 'velarc-dev',
    scheme: 'velarc-dev',
    platforms: ['ios', 'android', 'web'],
    ios: { ...productionConfig.ios, bundleIdentifier: DEV_APP_ID },
    android: { ...productionConfig.android, package: DEV_APP_ID },
    web: { output: 'single' },
  };
}
