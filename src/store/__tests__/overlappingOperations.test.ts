import { range } from 'd3-array';
import fc from 'fast-check';
import omit from 'lodash/omit';

import type { Swing } from '@/logic/models/swing';
import { buildSwing } from '@dev/fixtures/builders';

import { expectListToMatchStorage, parseStoredSwings } from './storedSwings';
import { createSeededStorage, startApp, relaunchApp, type TestApp } from './testApp';

const SCHEDULE_COUNT = 500;

const storedSwings = range(2).map((index) => buildSwing({ maxSpeedKmh: 80 + index }));

const OPERATIONS: Record<string, (app: TestApp, swing: Swing) => Promise<unknown>> = {
  retryStorage: (app) => app.storageStore.getState().retryStorage(),
  saveSwing: (app) => app.swingStore.getState().saveSwing(buildSwing()),
  readSwing: (app, { id }) => app.swingStore.getState().readSwing(id),
  editSwing: (app, { id }) => app.swingStore.getState().editSwing(id, { note: 'Wind' }),
  importSwings: (app, swing) => app.swingStore.getState().importSwings([swing]),
  deleteSwingWithUndo: (app, { id }) => app.undoStore.getState().deleteSwingWithUndo(id),
  undoDeletions: (app) => app.undoStore.getState().undoDeletions(),
  exportBackup: (app) => app.dataStore.getState().exportBackup(),
  deleteAllData: (app) => app.dataStore.getState().deleteAllData(),
};

// A failed import is not retried, so it is left out of the schedules with faults.
const OPERATIONS_WITH_FAULTS: typeof OPERATIONS = {
  ...omit(OPERATIONS, 'importSwings'),
  failWrites: async (app) => app.storage.failWrites(),
  failIndexWrites: async (app) => app.storage.failWrites(/^swingIndex:/),
  failManifestWrites: async (app) => app.storage.failManifestWrites(),
  clearFaults: async (app) => app.storage.clearFaults(),
};

function createScheduleArbitrary(operationNames: string[]) {
  const stepArbitrary = fc.record({
    operation: fc.constantFrom(...operationNames),
    swingIndex: fc.nat(storedSwings.length - 1),
    // The fake storage settles in microtasks, so this decides how far earlier operations have run.
    microtaskCount: fc.oneof(fc.nat(10), fc.nat(300)),
  });
  return fc.array(stepArbitrary, { maxLength: 15, size: 'max' });
}

async function waitForMicrotasks(microtaskCount: number) {
  for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
}

it.each([
  ['without faults', OPERATIONS],
  ['with write faults', OPERATIONS_WITH_FAULTS],
])(
  'lists exactly the stored swings after any overlap of operations, %s',
  async (_, operationsByName) => {
    jest.useFakeTimers();
    const scheduleArbitrary = createScheduleArbitrary(Object.keys(operationsByName));

    const property = fc.asyncProperty(scheduleArbitrary, async (steps) => {
      const app = startApp({ storage: await createSeededStorage({ swings: storedSwings }) });
      const operations: Promise<unknown>[] = [app.historyLoad];

      for (const { operation, swingIndex, microtaskCount } of steps) {
        operations.push(operationsByName[operation](app, storedSwings[swingIndex]));
        await waitForMicrotasks(microtaskCount);
      }
      await Promise.all(operations);
      app.storage.clearFaults();
      await app.storageStore.getState().retryWrites();

      expectListToMatchStorage(app);
      const relaunchedApp = await relaunchApp(app);
      expectListToMatchStorage(relaunchedApp);
      expect(parseStoredSwings(relaunchedApp)).toEqual(parseStoredSwings(app));
    });

    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: 1 });
  },
);
