import { getSwingKey } from '@/storage/storageKeys';
import { RETRY_DELAY_MS } from '@/storage/writeQueue';
import { buildCalibration, buildId, buildSession, buildSwing } from '@dev/fixtures/builders';

import {
  createBackupText,
  getListedIds,
  getStoredKeys,
  launchSeededApp,
  relaunchApp,
  restoreBackup,
  saveSwingOnFullDisk,
  type TestApp,
} from '../../__tests__/testApp';

const swing = buildSwing();

function launchWithData() {
  return launchSeededApp({
    swings: [swing, buildSwing()],
    sessions: [buildSession()],
    calibration: buildCalibration(),
    settings: { onboardingDone: true },
    player: { goalsKmh: { tennis: 100 } },
  });
}

function deleteAllData({ dataStore }: TestApp) {
  return dataStore.getState().deleteAllData();
}

beforeEach(() => jest.useFakeTimers());

describe('deleteAllData', () => {
  it('empties storage, unreadable values included', async () => {
    const app = await launchWithData();
    app.storage.values.set(getSwingKey(buildId('corrupt')), '{');

    expect(await deleteAllData(app)).toBe(true);
    expect(getStoredKeys(app)).toEqual([]);
  });

  it('returns the stores to the state of a fresh install', async () => {
    const app = await launchWithData();

    await deleteAllData(app);

    expect(app.swingStore.getState()).toMatchObject({ loadStatus: 'ready', summaries: [] });
    expect(app.sessionStore.getState().sessionsById.size).toBe(0);
    expect(app.calibrationStore.getState().calibration).toBeNull();
    expect(app.settingsStore.getState().settings.onboardingDone).toBe(false);
  });

  it('succeeds on a full disk', async () => {
    const app = await launchWithData();
    app.storage.failWrites();

    expect(await deleteAllData(app)).toBe(true);
  });

  it('keeps the record of what the watch has delivered', async () => {
    const app = await launchWithData();
    app.storage.values.set('watchDeliveries', '{}');

    await deleteAllData(app);

    expect(getStoredKeys(app)).toEqual(['watchDeliveries']);
  });

  it('removes exports from the cache', async () => {
    const app = await launchWithData();
    await app.dataStore.getState().exportCsv();

    await deleteAllData(app);

    expect(app.files.getCacheFileUris()).toEqual([]);
  });

  it('stops a running session', async () => {
    const app = await launchWithData();
    app.measurementStore.getState().startMeasuring();

    await deleteAllData(app);

    expect(app.motionSource.getListenerCount()).toBe(0);
  });

  it('does not store the session that it stops', async () => {
    const app = await launchWithData();
    app.measurementStore.getState().startMeasuring();

    await deleteAllData(app);

    expect(getStoredKeys(app)).toEqual([]);
  });

  it('deletes a swing that is saved as the session stops', async () => {
    const app = await launchWithData();
    app.measurementStore.getState().startMeasuring();
    const unsubscribe = app.measurementStore.subscribe(() => {
      unsubscribe();
      void app.swingStore.getState().saveSwing(buildSwing());
    });

    await deleteAllData(app);

    expect(getStoredKeys(app)).toEqual([]);
  });

  it('cancels a pending Undo', async () => {
    const app = await launchWithData();
    await app.undoStore.getState().deleteSwingWithUndo(swing.id);

    await deleteAllData(app);
    await app.undoStore.getState().undoDeletions();

    expect(getListedIds(app)).toEqual([]);
  });

  it('cancels a pending retry', async () => {
    const app = await launchWithData();
    app.storage.failWrites();
    await app.swingStore.getState().saveSwing(buildSwing());
    app.storage.clearFaults();

    await deleteAllData(app);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(getStoredKeys(app)).toEqual([]);
  });

  it('discards an unsaved swing and its notice', async () => {
    const app = await launchWithData();
    await saveSwingOnFullDisk(app, buildSwing());

    await deleteAllData(app);

    expect(app.swingStore.getState().unsavedSwingIds.size).toBe(0);
    expect(app.storageStore.getState().hasUnsavedChanges).toBe(false);
  });

  it('deletes the swings of a restore that is in progress', async () => {
    const app = await launchWithData();
    const restore = restoreBackup(app, await createBackupText({ swings: [buildSwing()] }));
    await new Promise((resolve) => app.dataStore.subscribe(resolve));

    await Promise.all([deleteAllData(app), restore]);

    expect(getStoredKeys(app)).toEqual([]);
  });

  it('allows new swings to be saved afterwards', async () => {
    const app = await launchWithData();
    const newSwing = buildSwing();
    await deleteAllData(app);

    await app.swingStore.getState().saveSwing(newSwing);

    expect(getListedIds(await relaunchApp(app))).toEqual([newSwing.id]);
  });
});

describe('deleteAllData with a failed removal', () => {
  async function failDeletion() {
    const app = await launchWithData();
    app.storage.failRemovals(new RegExp(swing.id));
    return { app, isDeleted: await deleteAllData(app) };
  }

  it('resolves to false', async () => {
    const { isDeleted } = await failDeletion();

    expect(isDeleted).toBe(false);
  });

  it('lists the swings that remain', async () => {
    const { app } = await failDeletion();

    expect(getListedIds(app)).toContain(swing.id);
  });

  it('does not return to onboarding', async () => {
    const { app } = await failDeletion();

    expect(app.settingsStore.getState().settings.onboardingDone).toBe(true);
  });
});
