import { buildSession } from '@dev/fixtures/builders';

import {
  createSeededStorage,
  createTestApp,
  getSessions,
  getStoredKeys,
  launchApp,
  launchSeededApp,
  relaunchApp,
} from '../../__tests__/testApp';

const stoppedSession = buildSession();
const runningSession = buildSession({ state: 'measuring', endedAt: null });

describe('sessions', () => {
  it('keeps the latest version of a session after a relaunch', async () => {
    const app = await launchSeededApp({ sessions: [stoppedSession] });
    const updatedSession = { ...stoppedSession, swingCount: 12 };

    await app.sessionStore.getState().saveSession(updatedSession);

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
    const app = createTestApp();
    await app.sessionStore.getState().saveSession(runningSession);

    await app.sessionStore.getState().loadSessions();

    expect(getSessions(app)).toEqual([runningSession]);
  });

  it('reports a failed write', async () => {
    const app = await launchApp();
    app.storage.failWrites();

    expect(await app.sessionStore.getState().saveSession(stoppedSession)).toBe(false);
  });

  it('keeps a session in memory after a failed write', async () => {
    const app = await launchApp();
    app.storage.failWrites();

    await app.sessionStore.getState().saveSession(stoppedSession);

    expect(getSessions(app)).toEqual([stoppedSession]);
  });

  it('does not write an interrupted session back after a deletion during the load', async () => {
    const app = createTestApp({
      storage: await createSeededStorage({ sessions: [runningSession] }),
    });
    const { loadSessions, deleteAllSessions } = app.sessionStore.getState();

    await Promise.all([loadSessions(), deleteAllSessions()]);

    expect(getStoredKeys(app)).toEqual([]);
  });

  it('keeps the sessions in memory after a failed deletion', async () => {
    const app = await launchSeededApp({ sessions: [stoppedSession] });
    app.storage.failRemovals();

    await expect(app.sessionStore.getState().deleteAllSessions()).rejects.toThrow();

    expect(getSessions(app)).toEqual([stoppedSession]);
  });

  it('reads a page again at the next load after a read error', async () => {
    const storage = await createSeededStorage({ sessions: [stoppedSession] });
    storage.failReads();
    const app = await launchApp({ storage });
    storage.clearFaults();

    await app.sessionStore.getState().loadSessions();

    expect(getSessions(app)).toEqual([stoppedSession]);
  });

  it('does not overwrite the stored sessions after a failed load', async () => {
    const storage = await createSeededStorage({ sessions: [stoppedSession] });
    storage.failKeyListing();
    const app = await launchApp({ storage });
    storage.clearFaults();
    const newSession = buildSession();

    await app.sessionStore.getState().saveSession(newSession);

    expect(getSessions(await relaunchApp(app))).toEqual([stoppedSession, newSession]);
  });
});
