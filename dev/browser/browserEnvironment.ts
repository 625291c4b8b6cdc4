import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppLifecycle } from '@/services/appLifecycle';
import { logError } from '@/services/errorLog';
import { createLocaleService } from '@/services/localeService';
import type { KeyValueStorage } from '@/services/types';
import { createDemoHistory } from '@dev/demo/demoHistory';
import { createDemoSquad } from '@dev/demo/demoSquad';
import { createDevEnvironment, type DevEnvironment } from '@dev/environment/devEnvironment';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { createFakeShare } from '@dev/fakes/fakeShare';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { seedStorage } from '@dev/testing/seedStorage';

import { createBrowserFiles } from './browserFiles';
import { emulateFontScale } from './fontScale';
import { inlineStyleSheets } from './inlineStyleSheets';
import type { LaunchConfig, LaunchSeed } from './testBridge';

/** `?demoSwingCount=10000` launches the app on an in-memory demo history of that size. */
function parseLaunchConfig(queryString: string): LaunchConfig {
  const demoSwingCount = Number(new URLSearchParams(queryString).get('demoSwingCount'));
  if (!Number.isInteger(demoSwingCount) || demoSwingCount <= 0) return {};
  return { isStorageInMemory: true, seed: { demoSwingCount, settings: { onboardingDone: true } } };
}

async function applySeed(storage: KeyValueStorage, seed: LaunchSeed): Promise<void> {
  const locale = createLocaleService();
  await seedStorage(storage, seed, locale);
  if (seed.demoSwingCount) {
    const history = createDemoHistory(seed.demoSwingCount, Date.now());
    const player = { ...history.player, ...seed.player };
    await seedStorage(storage, { ...history, player }, locale);
  }
  if (seed.demoPlayerCount) {
    await seedStorage(storage, createDemoSquad(seed.demoPlayerCount, Date.now()), locale);
  }
}

/** Resolves after storage is seeded, so the app launches on the seeded data. */
export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  inlineStyleSheets();

  const { seed, isStorageInMemory, devOptions, fontScale } =
    (await window.readLaunchConfig?.()) ?? parseLaunchConfig(window.location.search);
  if (fontScale) emulateFontScale(fontScale);
  const storage = isStorageInMemory ? createFakeStorage() : AsyncStorage;
  if (seed) await applySeed(storage, seed);

  const files = createBrowserFiles();
  const browserServices = createFakeServices({
    storage,
    files,
    reportError: logError,
    appLifecycle: createAppLifecycle(),
    locale: createLocaleService(),
    share: { ...createFakeShare(), shareFile: files.downloadFile },
  });
  return createDevEnvironment(browserServices, { ...devOptions, isSimulated: true });
}
