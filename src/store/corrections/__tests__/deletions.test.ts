import { FIRST_PLAYER_ID } from '@/logic/models/player';
import { RETRY_DELAY_MS } from '@/storage/writeQueue';

import {
  buildFamilySeed,
  getPlayerNames,
  getPlayerSwings,
  LEO,
  MAYA,
  MAYA_SESSION,
} from './familySeed';
import {
  createSeededStorage,
  getListedIds,
  getSelectedPlayer,
  getSessions,
  launchApp,
  launchSeededApp,
  pressToastAction,
  readListedSwings,
  relaunchApp,
} from '../../__tests__/testApp';
import {
  launchMeasuringApp,
  playMotion,
  TENNIS_SWING,
} from '../../measurement/__tests__/measuringApp';

const seed = buildFamilySeed();

beforeEach(() => jest.useFakeTimers());

describe('deleteSession', () => {
  it('removes the session and its swings from storage', async () => {
    const app = await launchSeededApp(seed);

    await app.correctionStore.getState().deleteSession(MAYA_SESSION.id);

    const relaunchedApp = await relaunchApp(app);
    expect([getSessions(relaunchedApp), getListedIds(relaunchedApp)]).toEqual([[], []]);
  });

  it('restores the swings and every field of the session on Undo', async () => {
    const app = await launchSeededApp(seed);
    await app.correctionStore.getState().deleteSession(MAYA_SESSION.id);

    await pressToastAction(app);

    const relaunchedApp = await relaunchApp(app);
    expect(getSessions(relaunchedApp)).toEqual([MAYA_SESSION]);
    expect(await readListedSwings(relaunchedApp)).toEqual(seed.swings);
  });

  it('ends a running session, so that a later stroke does not store it again', async () => {
    const app = await launchMeasuringApp();
    await playMotion(app, TENNIS_SWING);

    await app.correctionStore.getState().deleteSession(getSessions(app)[0].id);
    await playMotion(app, TENNIS_SWING);

    expect([getSessions(app), getListedIds(app)]).toEqual([[], []]);
  });
});

describe('deletePlayer', () => {
  it("leaves neither the player's name, id nor titles in storage", async () => {
    const app = await launchSeededApp({ ...seed, selectedPlayerId: MAYA.id });

    await app.correctionStore.getState().deletePlayer(MAYA.id, null);

    expect([...app.storage.values.values()].join()).not.toMatch(
      new RegExp(`Maya|New grip|${MAYA.id}`),
    );
  });

  it('moves the swings and sessions to another player instead', async () => {
    const app = await launchSeededApp(seed);

    await app.correctionStore.getState().deletePlayer(MAYA.id, LEO.id);

    const relaunchedApp = await relaunchApp(app);
    expect(getPlayerNames(relaunchedApp)).toEqual([null, 'Leo']);
    expect(getPlayerSwings(relaunchedApp, LEO.id)).toHaveLength(3);
    expect(getSessions(relaunchedApp)).toMatchObject([{ playerId: LEO.id, title: 'New grip' }]);
  });

  it.each([
    [null, FIRST_PLAYER_ID],
    [LEO.id, LEO.id],
  ])('with the new owner %s, selects %s instead', async (newOwnerId, expectedId) => {
    const app = await launchSeededApp({ ...seed, selectedPlayerId: MAYA.id });

    await app.correctionStore.getState().deletePlayer(MAYA.id, newOwnerId);

    expect(getSelectedPlayer(app).id).toBe(expectedId);
  });

  it("ends the player's running session", async () => {
    const app = await launchMeasuringApp({ ...seed, selectedPlayerId: MAYA.id });

    await app.correctionStore.getState().deletePlayer(MAYA.id, null);

    expect(app.measurementStore.getState().session?.state).toBe('stopped');
  });

  it('rejects the first player', async () => {
    const app = await launchSeededApp({ player: { name: 'Coach' } });

    await app.correctionStore.getState().deletePlayer(FIRST_PLAYER_ID, null);

    expect(getPlayerNames(app)).toEqual(['Coach']);
  });

  it('keeps the player if the history has not loaded', async () => {
    const storage = await createSeededStorage(seed);
    storage.failKeyListing();
    const app = await launchApp({ storage });

    await app.correctionStore.getState().deletePlayer(MAYA.id, null);

    expect(getPlayerNames(app)).toContain('Maya');
  });

  it('keeps the player if a swing cannot be moved', async () => {
    const app = await launchSeededApp(seed);
    app.storage.failReads(new RegExp(seed.swings[1].id));

    await app.correctionStore.getState().deletePlayer(MAYA.id, LEO.id);

    expect(getPlayerNames(app)).toContain('Maya');
  });

  describe('while storage fails', () => {
    async function deleteWithStorageFault() {
      const app = await launchSeededApp(seed);
      app.storage.failWrites();
      app.storage.failRemovals();
      await app.correctionStore.getState().deletePlayer(MAYA.id, null);
      return app;
    }

    it('removes the player from the roster', async () => {
      expect(getPlayerNames(await deleteWithStorageFault())).toEqual([null, 'Leo']);
    });

    it('stores the deletion on retry', async () => {
      const { storage } = await deleteWithStorageFault();

      storage.clearFaults();
      await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

      expect([...storage.values.values()].join()).not.toContain(MAYA.id);
    });
  });

  it('is not reversed by the Undo of an earlier deletion', async () => {
    const app = await launchSeededApp(seed);
    await app.correctionStore.getState().deleteSession(MAYA_SESSION.id);
    await app.correctionStore.getState().deletePlayer(MAYA.id, null);

    await app.undoStore.getState().undoDeletions();

    expect(getPlayerNames(app)).toEqual([null, 'Leo']);
  });

  it('is not reversed by the Undo of an overlapping deletion', async () => {
    const app = await launchSeededApp(seed);
    await Promise.all([
      app.undoStore.getState().deleteSwingWithUndo(seed.swings[0].id),
      app.correctionStore.getState().deletePlayer(MAYA.id, null),
    ]);

    await app.undoStore.getState().undoDeletions();

    expect(getPlayerNames(app)).toEqual([null, 'Leo']);
  });

  it('is not reversed by a later edit', async () => {
    const app = await launchSeededApp(seed);
    await app.correctionStore.getState().deletePlayer(MAYA.id, null);

    await app.playerStore.getState().updatePlayer(MAYA.id, () => ({ name: 'Mia' }));

    expect(getPlayerNames(app)).toEqual([null, 'Leo']);
  });
});
