import type { FakeStorage } from '@dev/fakes/fakeStorage';

import { launchApp, relaunchApp, type TestApp } from './testApp';

export interface InterruptedOperation {
  /** Completes before the operation starts. */
  prepareApp?: (app: TestApp) => Promise<unknown>;
  runOperation: (app: TestApp) => Promise<unknown>;
}

/** Stops the operation after 0, 1, 2, … writes. Only in the last relaunched app did it complete. */
export async function relaunchAfterEachWrite(
  seededStorage: FakeStorage,
  operation: InterruptedOperation,
) {
  const relaunchedApps: TestApp[] = [];
  let isCompleted = false;
  while (!isCompleted) {
    const app = await launchApp({ storage: seededStorage.reopenStorage() });
    await operation.prepareApp?.(app);
    app.storage.haltAfterWrites(relaunchedApps.length);
    void operation.runOperation(app).then(() => (isCompleted = true));
    await jest.advanceTimersByTimeAsync(0);
    relaunchedApps.push(await relaunchApp(app));
  }
  return relaunchedApps;
}
