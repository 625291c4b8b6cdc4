import { buildSession } from '@dev/fixtures/builders';

import {
  createSeededStorage,
  startApp,
  getSessions,
  getStoredKeys,
  launchApp,
  launchSeededApp,
  relaunchApp,
} from '../../__tests__/testApp';

const stoppedSession = buildSession();
const runningSession = buildSession({ state: 'measuring', endedAt: null });

beforeEach(() => jest.useFakeTimers());

describe('sessions', () => {
  it('keeps the latest version of a session after a relaunch', async () => {
    const app = await launchSeededApp({ sessions: [stoppedSession] });
    const updatedSession = { ...stoppedSession, swingCount: 12 };

    await app.sessionStore.getState().saveMeasuredSessions([updatedSession]);

    expect(getSessions(await relaunchApp(app))).toEqual([updatedSession]);
  });

  it('interrupts a phone session that is measuring at launch', async () => {
    const app = await launchSeededApp({ sessions: [runningSession] });

    expect(getSessions(app)).toEqual([{ ...runningSession, state: 'interrupted' }]);
  });

  it('does not interrupt a watch session that is measuring at launch', async () => {
    const app = await launchSeededApp({ sessions: [{ ...runningSession, source: 'watch' }] });

    expect(getSessions(app)).toMatchObject([{ state: 'measuring' }]);
  });

  it('does not interrupt a session that starts before the load', async () => {
    const app = startApp();
    await app.sessionStore.getState().saveMeasuredSessions([runningSession]);

    await app.historyLoad;

    expect(getSessions(app)).toEqual([runningSession]);
  });

  it('reports a failed write', async () => {
    const app = await launchApp();
    app.storage.failWrites();

    expect(await app.sessionStore.getState().saveMeasuredSessions([stoppedSession])).toBe(false);
  });

  it('keeps a session in memory after a failed write', async () => {
    const app = await launchApp();
    app.storage.failWrites();

    await app.sessionStore.getState().saveMeasuredSessions([stoppedSession]);

    expect(getSessions(app)).toEqual([stoppedSession]);
  });

  it('does not write an interrupted session back after a deletion during the load', async () => {
    const app = startApp({
      storage: await createSeededStorage({ sessions: [runningSession] }),
    });

    await Promise.all([app.historyLoad, app.dataStore.getState().deleteAllData()]);

    expect(getStoredKeys(app)).toEqual([]);
  });

  it('keeps the sessions in memory after a failed deletion', async () => {
    const app = await launchSeededApp({ sessions: [stoppedSession] });
    app.storage.failRemovals();

    await app.dataStore.getState().deleteAllData();

    expect(getSessions(app)).toEqual([stoppedSession]);
  });

  it('reads a page again at the next load after a read error', async () => {
    const storage = await createSeededStorage({ sessions: [stoppedSession] });
    storage.failReadsTransiently();
    const app = await launchApp({ storage });
    storage.clearFaults();

    await app.storageStore.getState().retryStorage();

    expect(getSessions(app)).toEqual([stoppedSession]);
  });

  it('does not overwrite the stored sessions after a failed load', async () => {
    const storage = await createSeededStorage({ sessions: [stoppedSession] });
    storage.failKeyListing();
    const app = await launchApp({ storage });
    storage.clearFaults();
    const newSession = buildSession();

    await app.sessionStore.getState().saveMeasuredSessions([newSession]);

    expect(getSessions(await relaunchApp(app))).toEqual([stoppedSession, newSession]);
  });
});
