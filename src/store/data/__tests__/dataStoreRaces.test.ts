import { range } from 'd3-array';
import Papa from 'papaparse';

import { buildPlayer, buildSession, buildSwing } from '@dev/fixtures/builders';

import {
  getSessions,
  getStoredKeys,
  launchApp,
  launchSeededApp,
  readSharedFile,
  restoreBackup,
  type TestApp,
} from '../../__tests__/testApp';

const swing = buildSwing({ maxSpeedKmh: 80 });

function launchWithSwing() {
  return launchSeededApp({ swings: [swing], settings: { onboardingDone: true } });
}

beforeEach(() => jest.useFakeTimers());

describe('while all data is being deleted', () => {
  async function startPausedDeletion(app: TestApp) {
    const resumeKeyListing = app.storage.pauseKeyListing();
    const deletion = app.dataStore.getState().deleteAllData();
    await jest.advanceTimersByTimeAsync(0);
    return function finishDeletion() {
      resumeKeyListing();
      return deletion;
    };
  }

  it('Start is ignored', async () => {
    const app = await launchWithSwing();
    const finishDeletion = await startPausedDeletion(app);

    app.measurementStore.getState().startMeasuring();
    await finishDeletion();

    expect(app.motionSource.getListenerCount()).toBe(0);
  });

  it('the deletion of a swing that started earlier cannot be undone', async () => {
    const app = await launchWithSwing();
    void app.undoStore.getState().deleteSwingWithUndo(swing.id);
    await app.dataStore.getState().deleteAllData();

    await app.undoStore.getState().undoDeletions();

    expect(getStoredKeys(app)).toEqual([]);
  });

  it('the deletion of a swing that starts later cannot be undone', async () => {
    const app = await launchWithSwing();
    const finishDeletion = await startPausedDeletion(app);
    await Promise.all([app.undoStore.getState().deleteSwingWithUndo(swing.id), finishDeletion()]);

    await app.undoStore.getState().undoDeletions();

    expect(getStoredKeys(app)).toEqual([]);
  });
});

it('allows Start again after deleting all data has failed', async () => {
  const app = await launchWithSwing();
  app.storage.failRemovals();
  await app.dataStore.getState().deleteAllData();

  app.measurementStore.getState().startMeasuring();

  expect(app.measurementStore.getState().session?.state).toBe('measuring');
});

it('keeps a backup file until its share sheet closes when all data is deleted meanwhile', async () => {
  const app = await launchWithSwing();
  jest.spyOn(app.share, 'shareFile').mockReturnValue(new Promise(() => {}));
  const transferStart = new Promise((resolve) => app.dataStore.subscribe(resolve));
  void app.dataStore.getState().exportBackup();
  await transferStart;

  void app.dataStore.getState().deleteAllData();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.files.getCacheFileUris()).toHaveLength(1);
});

describe('an export during measuring', () => {
  it('backs up the session of every swing in the file', async () => {
    const app = await launchSeededApp({
      swings: [swing],
      sessions: [buildSession({ id: swing.sessionId })],
    });
    const newSession = buildSession();
    const unsubscribe = app.dataStore.subscribe(({ transfer }) => {
      if (!transfer) return;
      unsubscribe();
      void app.swingStore.getState().saveSwing(buildSwing({ sessionId: newSession.id }));
      void app.sessionStore.getState().saveMeasuredSessions([newSession]);
    });

    await app.dataStore.getState().exportBackup();

    const restoredApp = await launchApp();
    await restoreBackup(restoredApp, readSharedFile(app));
    expect(getSessions(restoredApp).map(({ id }) => id)).toEqual(
      restoredApp.swingStore.getState().summaries.map(({ sessionId }) => sessionId),
    );
  });

  it('marks the record among the exported swings when a faster one follows', async () => {
    const app = await launchWithSwing();
    const { multiGet } = app.storage;
    jest.spyOn(app.storage, 'multiGet').mockImplementationOnce(async (keys) => {
      void app.swingStore.getState().saveSwing(buildSwing({ maxSpeedKmh: 95 }));
      return multiGet(keys);
    });

    await app.dataStore.getState().exportCsv();

    const { data } = Papa.parse(readSharedFile(app), { header: true, skipEmptyLines: true });
    expect(data).toMatchObject([{ swing_id: swing.id, is_record: 'true' }]);
  });
});

it('backs up a session whole if it is moved during the backup', async () => {
  const guest = buildPlayer();
  const session = buildSession();
  // More than one export batch.
  const swings = range(101).map(() => buildSwing({ sessionId: session.id }));
  const app = await launchSeededApp({ otherPlayers: [guest], sessions: [session], swings });
  const { createCacheFile } = app.files;
  jest.spyOn(app.files, 'createCacheFile').mockImplementation(async (fileName) => {
    const writer = await createCacheFile(fileName);
    async function appendText(text: string) {
      if (text.includes(swings[0].id)) {
        void app.correctionStore.getState().moveSession(session.id, guest.id);
        await jest.advanceTimersByTimeAsync(0);
      }
      await writer.appendText(text);
    }
    return { ...writer, appendText };
  });

  await app.dataStore.getState().exportBackup();

  expect(readSharedFile(app).match(new RegExp(`"sessionId":"${session.id}"`, 'g'))).toHaveLength(
    101,
  );
});
