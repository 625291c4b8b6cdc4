import { range } from 'd3-array';
import fc from 'fast-check';

import type { Swing } from '@/logic/models/swing';
import { buildSwing } from '@dev/fixtures/builders';

import { expectListToMatchStorage } from './storedSwings';
import { createSeededStorage, createTestApp, relaunchApp, type TestApp } from './testApp';

const SCHEDULE_COUNT = 500;

const storedSwings = range(2).map((index) => buildSwing({ maxSpeedKmh: 80 + index }));

const OPERATIONS: Record<string, (app: TestApp, swing: Swing) => Promise<unknown>> = {
  loadSwings: (app) => app.swingStore.getState().loadSwings(),
  saveSwing: (app) => app.swingStore.getState().saveSwing(buildSwing()),
  readSwing: (app, { id }) => app.swingStore.getState().readSwing(id),
  editSwing: (app, { id }) => app.swingStore.getState().editSwing(id, { note: 'Wind' }),
  importSwings: (app, swing) => app.swingStore.getState().importSwings([swing]),
  deleteSwingWithUndo: (app, { id }) => app.undoStore.getState().deleteSwingWithUndo(id),
  undoDeletions: (app) => app.undoStore.getState().undoDeletions(),
  exportBackup: (app) => app.dataStore.getState().exportBackup(),
  deleteAllData: (app) => app.dataStore.getState().deleteAllData(),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  swingIndex: fc.nat(storedSwings.length - 1),
  // The fake storage settles in microtasks, so this decides how far earlier operations have run.
  microtaskCount: fc.oneof(fc.nat(10), fc.nat(100)),
});

async function waitForMicrotasks(microtaskCount: number) {
  for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
}

it('lists exactly the stored swings after any overlap of operations and the launch load', async () => {
  jest.useFakeTimers();
  const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 15, size: 'max' });

  const property = fc.asyncProperty(scheduleArbitrary, async (steps) => {
    const app = createTestApp({ storage: await createSeededStorage({ swings: storedSwings }) });
    const operations: Promise<unknown>[] = [app.swingStore.getState().loadSwings()];

    for (const { operation, swingIndex, microtaskCount } of steps) {
      operations.push(OPERATIONS[operation](app, storedSwings[swingIndex]));
      await waitForMicrotasks(microtaskCount);
    }
    await Promise.all(operations);

    expectListToMatchStorage(app);
    expectListToMatchStorage(await relaunchApp(app));
  });

  await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: 1 });
});
