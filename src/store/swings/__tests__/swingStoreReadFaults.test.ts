import { getSwingKey } from '@/storage/storageKeys';
import { buildSwing } from '@dev/fixtures/builders';
import { CORRUPT_VALUE, NEWER_VALUE } from '@dev/fixtures/unreadableValues';

import {
  createSeededStorage,
  getListedIds,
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

    expect(swingStore.getState().records).toEqual({});
  });

  it('does not prevent saving', async () => {
    const app = await launchWithFailedLoad();

    await app.swingStore.getState().saveSwing(swing);

    expect(getListedIds(await relaunchApp(app))).toEqual([swing.id, recordSwing.id]);
  });

  it('can be retried', async () => {
    const { storage, swingStore } = await launchWithFailedLoad();
    storage.clearFaults();

    await swingStore.getState().loadSwings();

    expect(swingStore.getState().records.tennis?.id).toBe(recordSwing.id);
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

    expect(swingStore.getState().records.tennis?.id).toBe(swing.id);
  });

  it('does not inherit a deleted record', async () => {
    const { swingStore } = await launchWithUnreadableSwing(swing.id);

    await swingStore.getState().deleteSwing(recordSwing.id);

    expect(swingStore.getState().records).toEqual({});
  });

  it('leaves the list and the stored index when it is read', async () => {
    const app = await launchWithUnreadableSwing(swing.id);

    await app.swingStore.getState().readSwing(swing.id);
    await jest.advanceTimersByTimeAsync(0);

    expect(getListedIds(app)).toEqual([recordSwing.id]);
    expect(getListedIds(await relaunchApp(app))).toEqual([recordSwing.id]);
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
