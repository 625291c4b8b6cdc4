import { getSwingKey } from '@/storage/storageKeys';
import { buildSwing } from '@dev/fixtures/builders';
import { CORRUPT_VALUE, NEWER_VALUE } from '@dev/fixtures/unreadableValues';

import {
  createSeededStorage,
  getListedIds,
  getRecordIds,
  launchApp,
  launchSeededApp,
  relaunchApp,
} from '../../__tests__/testApp';

const swing = buildSwing({ maxSpeedKmh: 80, startedAt: '2026-03-14T10:00:00.000Z' });
const recordSwing = buildSwing({ maxSpeedKmh: 95, startedAt: '2026-03-14T10:01:00.000Z' });

beforeEach(() => jest.useFakeTimers());

describe('a failed load', () => {
  async function launchWithFailedLoad() {
    const storage = await createSeededStorage({ swings: [recordSwing] });
    storage.failKeyListing();
    return launchApp({ storage });
  }

  it('has the status failed', async () => {
    const { swingStore } = await launchWithFailedLoad();

    expect(swingStore.getState().loadStatus).toBe('failed');
  });

  it('does not make a new swing the record', async () => {
    const { swingStore } = await launchWithFailedLoad();

    await swingStore.getState().saveSwing(swing);

    expect(swingStore.getState().records).toEqual([]);
  });

  it('does not prevent saving', async () => {
    const app = await launchWithFailedLoad();

    await app.swingStore.getState().saveSwing(swing);

    expect(getListedIds(await relaunchApp(app))).toEqual([swing.id, recordSwing.id]);
  });

  it('can be retried', async () => {
    const { storage, storageStore, swingStore } = await launchWithFailedLoad();
    storage.clearFaults();

    await storageStore.getState().retryStorage();

    expect(swingStore.getState().records[0].id).toBe(recordSwing.id);
  });
});

describe.each([
  ['corrupt', CORRUPT_VALUE],
  ['newer', NEWER_VALUE],
])('an indexed swing whose value is %s', (_, storedText) => {
  async function launchWithUnreadableSwing(id: string) {
    const storage = await createSeededStorage({ swings: [swing, recordSwing] });
    storage.values.set(getSwingKey(id), storedText);
    return launchApp({ storage });
  }

  it('does not hold the record after launch', async () => {
    const { swingStore } = await launchWithUnreadableSwing(recordSwing.id);

    expect(swingStore.getState().records[0].id).toBe(swing.id);
  });

  it('does not inherit a deleted record', async () => {
    const { swingStore, undoStore } = await launchWithUnreadableSwing(swing.id);

    await undoStore.getState().deleteSwingWithUndo(recordSwing.id);

    expect(swingStore.getState().records).toEqual([]);
  });

  it('leaves the list when it is read, and the stored index with the next write', async () => {
    const app = await launchWithUnreadableSwing(swing.id);

    await app.swingStore.getState().readSwing(swing.id);
    await app.settingsStore.getState().updateSettings({ unit: 'mph' });

    expect(getListedIds(app)).toEqual([recordSwing.id]);
    expect(getListedIds(await relaunchApp(app))).toEqual([recordSwing.id]);
  });

  it('causes no write when it is read', async () => {
    const { storage, swingStore } = await launchWithUnreadableSwing(swing.id);
    const writtenLength = storage.getWrittenLength();

    await swingStore.getState().readSwing(swing.id);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(storage.getWrittenLength()).toBe(writtenLength);
  });

  it('stays intact when it is read and edited', async () => {
    const { storage, swingStore } = await launchWithUnreadableSwing(swing.id);

    await swingStore.getState().readSwing(swing.id);
    await swingStore.getState().editSwing(swing.id, { note: 'Wind' });

    expect(storage.values.get(getSwingKey(swing.id))).toBe(storedText);
  });
});

it('rejects and keeps the swing listed after a read error', async () => {
  const app = await launchSeededApp({ swings: [swing] });
  app.storage.failReads();

  await expect(app.swingStore.getState().readSwing(swing.id)).rejects.toThrow(swing.id);

  expect(getListedIds(app)).toEqual([swing.id]);
});

describe('a swing whose key iOS has dropped after one failed read', () => {
  async function launchWithDroppedRecord() {
    const app = await launchSeededApp({ swings: [swing, recordSwing] });
    app.storage.failReads(new RegExp(recordSwing.id));
    await app.swingStore.getState().readSwings([recordSwing.id]);
    app.storage.clearFaults();
    return app;
  }

  it('fails to read instead of being missing', async () => {
    const { swingStore } = await launchWithDroppedRecord();

    await expect(swingStore.getState().readSwing(recordSwing.id)).rejects.toThrow(recordSwing.id);
  });

  it('keeps its record after a manifest write and a relaunch', async () => {
    const app = await launchWithDroppedRecord();

    await app.settingsStore.getState().updateSettings({ unit: 'mph' });

    expect(getRecordIds(await relaunchApp(app))).toEqual([recordSwing.id]);
  });

  it('is readable after a relaunch without a manifest write', async () => {
    const { swingStore } = await relaunchApp(await launchWithDroppedRecord());

    expect(await swingStore.getState().readSwing(recordSwing.id)).toEqual(recordSwing);
  });

  it('counts as unreadable in a backup', async () => {
    const { dataStore } = await launchWithDroppedRecord();

    expect(await dataStore.getState().exportBackup()).toMatchObject({
      swingCount: 1,
      unreadableCount: 1,
    });
  });

  it('is repaired by an import', async () => {
    const { swingStore } = await launchWithDroppedRecord();

    await swingStore.getState().importSwings([recordSwing]);

    expect(await swingStore.getState().readSwing(recordSwing.id)).toEqual(recordSwing);
  });

  it('can be deleted', async () => {
    const app = await launchWithDroppedRecord();

    await app.undoStore.getState().deleteSwingWithUndo(recordSwing.id);

    expect(getListedIds(await relaunchApp(app))).toEqual([swing.id]);
  });
});

describe('an index page whose swings also fail to read at launch', () => {
  async function launchWithPartialHistory() {
    const storage = await createSeededStorage({ swings: [swing, recordSwing] });
    storage.failReadsTransiently(new RegExp(`swingIndex|${recordSwing.id}`));
    return launchApp({ storage });
  }

  it('raises the notice', async () => {
    const { storageStore } = await launchWithPartialHistory();

    expect(storageStore.getState().hasUnloadedData).toBe(true);
  });

  it('gives no lower record', async () => {
    expect(getRecordIds(await launchWithPartialHistory())).toEqual([]);
  });

  it('is loaded by Retry', async () => {
    const app = await launchWithPartialHistory();
    app.storage.clearFaults();

    await app.storageStore.getState().retryStorage();

    expect(getRecordIds(app)).toEqual([recordSwing.id]);
  });

  it('is loaded by a restart on iOS', async () => {
    const storage = await createSeededStorage({ swings: [swing, recordSwing] });
    storage.failReads(new RegExp(`swingIndex|${recordSwing.id}`));

    const app = await relaunchApp(await launchApp({ storage }));

    expect(getListedIds(app)).toEqual([swing.id, recordSwing.id]);
  });
});
