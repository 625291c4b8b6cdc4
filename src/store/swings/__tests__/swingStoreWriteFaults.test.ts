import { RETRY_DELAY_MS } from '@/storage/writeQueue';
import { buildSwing } from '@dev/fixtures/builders';

import {
  getListedIds,
  getToastKeys,
  launchApp,
  launchSeededApp,
  readListedSwings,
  relaunchApp,
  saveSwingOnFullDisk,
  type TestApp,
} from '../../__tests__/testApp';

const swing = buildSwing({ maxSpeedKmh: 80, startedAt: '2026-03-14T10:00:00.000Z' });
const recordSwing = buildSwing({ maxSpeedKmh: 95, startedAt: '2026-03-14T10:01:00.000Z' });

beforeEach(() => jest.useFakeTimers());

describe('saving on a full disk', () => {
  it('shows a toast after the first failure', async () => {
    const app = await launchApp();
    app.storage.failWrites();

    await app.swingStore.getState().saveSwing(swing);

    expect(getToastKeys(app)).toEqual(['storage.saveRetrying']);
  });

  it('stores the swing if the retry succeeds', async () => {
    const app = await launchApp();
    app.storage.failWrites();
    await app.swingStore.getState().saveSwing(swing);
    app.storage.clearFaults();

    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(getListedIds(await relaunchApp(app))).toEqual([swing.id]);
  });

  it('retries only once', async () => {
    const app = await launchApp();
    const multiSet = jest.spyOn(app.storage, 'multiSet');

    await saveSwingOnFullDisk(app, swing);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(multiSet).toHaveBeenCalledTimes(2);
  });

  it('stores the swing if the manifest write fails and the retry resolves', async () => {
    const app = await launchSeededApp({ swings: [swing] });
    app.storage.failManifestWrites();
    await app.swingStore.getState().saveSwing(recordSwing);
    app.storage.clearFaults();

    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(getListedIds(await relaunchApp(app))).toEqual([swing.id, recordSwing.id]);
  });

  it('does not report success while the manifest cannot be written', async () => {
    const app = await launchSeededApp({ swings: [swing] });
    app.storage.failManifestWrites();

    await app.swingStore.getState().saveSwing(recordSwing);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(app.storageStore.getState().hasUnsavedChanges).toBe(true);
  });

  it('reports an error that names the key and keeps its cause', async () => {
    const app = await launchApp();
    app.storage.failWrites();

    await app.swingStore.getState().saveSwing(swing);

    const [error] = app.reportError.errors as Error[];
    expect(error.message).toBe(`Writing swing:${swing.id} failed`);
    expect(String(error.cause)).toContain('Injected write fault');
  });

  it('saves the swing when only its index page does not fit', async () => {
    const app = await launchApp();
    app.storage.failWrites(/^swingIndex:/);

    await app.swingStore.getState().saveSwing(swing);
    await app.swingStore.getState().saveSwing(recordSwing);

    expect(getListedIds(await relaunchApp(app))).toEqual([swing.id, recordSwing.id]);
  });
});

describe('an unsaved swing', () => {
  async function launchWithUnsavedSwing() {
    const app = await launchApp();
    await saveSwingOnFullDisk(app, swing);
    return app;
  }

  it('is marked as unsaved', async () => {
    const { swingStore } = await launchWithUnsavedSwing();

    expect([...swingStore.getState().unsavedSwingIds]).toEqual([swing.id]);
  });

  it('stays listed and readable', async () => {
    expect(await readListedSwings(await launchWithUnsavedSwing())).toEqual([swing]);
  });

  it.each<[string, (app: TestApp) => unknown]>([
    ['Retry', (app) => app.storageStore.getState().retryStorage()],
    ['any successful write', (app) => app.settingsStore.getState().updateSettings({ unit: 'mph' })],
    ['a move to the background', (app) => app.appLifecycle.enterBackground()],
    ['a return to the foreground', (app) => app.appLifecycle.enterForeground()],
    ['Stop', (app) => app.measurementStore.getState().stopMeasuring()],
  ])('is stored after %s', async (_, triggerRetry) => {
    const app = await launchWithUnsavedSwing();
    app.measurementStore.getState().startMeasuring();
    app.storage.clearFaults();

    triggerRetry(app);
    await jest.advanceTimersByTimeAsync(0);

    expect(getListedIds(await relaunchApp(app))).toEqual([swing.id]);
  });

  it('clears the unsaved flag after a successful retry', async () => {
    const app = await launchWithUnsavedSwing();
    app.storage.clearFaults();

    await app.storageStore.getState().retryStorage();

    expect(app.swingStore.getState().unsavedSwingIds.size).toBe(0);
  });

  it('is stored with an edit made meanwhile', async () => {
    const app = await launchWithUnsavedSwing();
    await app.swingStore.getState().editSwing(swing.id, { note: 'Wind' });
    app.storage.clearFaults();

    await app.storageStore.getState().retryStorage();

    expect(await readListedSwings(await relaunchApp(app))).toEqual([{ ...swing, note: 'Wind' }]);
  });

  it('is stored unchanged after an edit whose note is too long', async () => {
    const app = await launchWithUnsavedSwing();
    await app.swingStore.getState().editSwing(swing.id, { note: 'x'.repeat(201) });
    app.storage.clearFaults();

    await app.storageStore.getState().retryStorage();

    expect(await readListedSwings(await relaunchApp(app))).toEqual([swing]);
  });

  it('is not stored after it is deleted', async () => {
    const app = await launchWithUnsavedSwing();
    await app.undoStore.getState().deleteSwingWithUndo(swing.id);
    app.storage.clearFaults();

    await app.storageStore.getState().retryStorage();

    expect(getListedIds(await relaunchApp(app))).toEqual([]);
  });
});

describe('other failed writes', () => {
  it.each([/^swing:/, /^swingIndex:/])(
    'changes nothing in storage if an edit fails at %s',
    async (keyPattern) => {
      const app = await launchSeededApp({ swings: [swing, recordSwing] });
      app.storage.failWrites(keyPattern);

      await app.swingStore.getState().editSwing(swing.id, { note: 'Wind' });
      await app.swingStore.getState().editSwing(swing.id, { note: 'Wind' });

      expect(await readListedSwings(await relaunchApp(app))).toEqual([swing, recordSwing]);
    },
  );

  it('does not write a swing over the stale summary of its deleted version', async () => {
    const app = await launchSeededApp({ swings: [swing, recordSwing] });
    const { importSwings } = app.swingStore.getState();
    app.storage.failWrites(/^swingIndex:/);
    await app.undoStore.getState().deleteSwingWithUndo(swing.id);

    await expect(importSwings([{ ...swing, note: 'Imported' }])).rejects.toThrow();

    expect(getListedIds(await relaunchApp(app))).toEqual([recordSwing.id]);
  });

  it('keeps the swings that an import wrote before it failed', async () => {
    const app = await launchApp();
    app.storage.failWrites(new RegExp(recordSwing.id));

    await expect(app.swingStore.getState().importSwings([swing, recordSwing])).rejects.toThrow();

    expect(getListedIds(await relaunchApp(app))).toEqual([swing.id]);
  });
});
