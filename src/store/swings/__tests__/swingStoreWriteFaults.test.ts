import { buildSwing } from '@dev/fixtures/builders';

import {
  getListedIds,
  getToastKeys,
  launchApp,
  launchSeededApp,
  pressToastAction,
  readListedSwings,
  relaunchApp,
  saveSwingOnFullDisk,
} from '../../__tests__/testApp';
import { SAVE_RETRY_DELAY_MS } from '../swingSaver';

const swing = buildSwing({ maxSpeedKmh: 80, startedAt: '2026-03-14T10:00:00.000Z' });
const recordSwing = buildSwing({ maxSpeedKmh: 95, startedAt: '2026-03-14T10:01:00.000Z' });

beforeEach(() => jest.useFakeTimers());

describe('saving on a full disk', () => {
  it('shows a toast after the first failure', async () => {
    const app = await launchApp();
    app.storage.failWrites();

    await app.swingStore.getState().saveSwing(swing);

    expect(getToastKeys(app)).toEqual(['storage.swingSaveRetrying']);
  });

  it('stores the swing if the retry succeeds', async () => {
    const app = await launchApp();
    app.storage.failWrites();
    await app.swingStore.getState().saveSwing(swing);
    app.storage.clearFaults();

    await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

    expect(getListedIds(await relaunchApp(app))).toEqual([swing.id]);
  });

  it('retries only once', async () => {
    const app = await launchApp();
    const setItem = jest.spyOn(app.storage, 'setItem');

    await saveSwingOnFullDisk(app, swing);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(setItem).toHaveBeenCalledTimes(2);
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

  it("is stored by the toast's Retry action", async () => {
    const app = await launchWithUnsavedSwing();
    app.storage.clearFaults();

    await pressToastAction(app);

    expect(getListedIds(await relaunchApp(app))).toEqual([swing.id]);
  });

  it('loses its mark and its toast once it is stored', async () => {
    const app = await launchWithUnsavedSwing();
    app.storage.clearFaults();

    await app.swingStore.getState().retryUnsavedSwings();

    expect(app.swingStore.getState().unsavedSwingIds.size).toBe(0);
    expect(getToastKeys(app)).toEqual([]);
  });

  it('is stored with an edit made meanwhile', async () => {
    const app = await launchWithUnsavedSwing();
    await app.swingStore.getState().editSwing(swing.id, { note: 'Wind' });
    app.storage.clearFaults();

    await app.swingStore.getState().retryUnsavedSwings();

    expect(await readListedSwings(await relaunchApp(app))).toEqual([{ ...swing, note: 'Wind' }]);
  });

  it('is stored unchanged after an edit whose note is too long', async () => {
    const app = await launchWithUnsavedSwing();
    await app.swingStore.getState().editSwing(swing.id, { note: 'x'.repeat(201) });
    app.storage.clearFaults();

    await app.swingStore.getState().retryUnsavedSwings();

    expect(await readListedSwings(await relaunchApp(app))).toEqual([swing]);
  });

  it('is not stored after it is deleted', async () => {
    const app = await launchWithUnsavedSwing();
    await app.swingStore.getState().deleteSwing(swing.id);
    app.storage.clearFaults();

    await app.swingStore.getState().retryUnsavedSwings();

    expect(getListedIds(await relaunchApp(app))).toEqual([]);
  });
});

describe('other failed writes', () => {
  it('reports a failed edit', async () => {
    const app = await launchSeededApp({ swings: [swing] });
    app.storage.failWrites();

    expect(await app.swingStore.getState().editSwing(swing.id, { note: 'Wind' })).toBe(false);
    expect(getToastKeys(app)).toEqual(['storage.saveFailed']);
  });

  it.each([/^swing:/, /^swingIndex:/])(
    'changes nothing if an edit fails at %s',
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
    const { deleteSwing, importSwings } = app.swingStore.getState();
    app.storage.failWrites(/^swingIndex:/);
    await deleteSwing(swing.id);

    await expect(importSwings([{ ...swing, note: 'Imported' }])).rejects.toThrow();

    expect(getListedIds(await relaunchApp(app))).toEqual([recordSwing.id]);
  });

  it('lists the swings that an import wrote before it failed', async () => {
    const app = await launchApp();
    app.storage.failWrites(new RegExp(recordSwing.id));

    await expect(app.swingStore.getState().importSwings([swing, recordSwing])).rejects.toThrow();

    expect(getListedIds(app)).toEqual([swing.id]);
  });
});
