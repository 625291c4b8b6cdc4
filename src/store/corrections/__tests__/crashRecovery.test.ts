import {
  buildFamilySeed,
  getPlayerNames,
  getPlayerSwings,
  LEO,
  MAYA,
  MAYA_SESSION,
} from './familySeed';
import {
  relaunchAfterEachWrite,
  type InterruptedOperation,
} from '../../__tests__/relaunchAfterEachWrite';
import {
  expectIndexToMatchStorage,
  expectListToMatchStorage,
  parseStoredSwings,
} from '../../__tests__/storedSwings';
import {
  createSeededStorage,
  getListedIds,
  getSessions,
  type TestApp,
} from '../../__tests__/testApp';

const seed = buildFamilySeed(4);

function deleteSession({ correctionStore }: TestApp) {
  return correctionStore.getState().deleteSession(MAYA_SESSION.id);
}

const OPERATIONS = {
  moveSwing: {
    runOperation: (app) => app.correctionStore.getState().moveSwing(seed.swings[0].id, LEO.id),
  },
  moveSession: {
    runOperation: (app) => app.correctionStore.getState().moveSession(MAYA_SESSION.id, LEO.id),
  },
  moveAndDeletePlayer: {
    runOperation: (app) => app.correctionStore.getState().deletePlayer(MAYA.id, LEO.id),
  },
  deletePlayer: {
    runOperation: (app) => app.correctionStore.getState().deletePlayer(MAYA.id, null),
  },
  deleteSession: { runOperation: deleteSession },
  undoSessionDeletion: {
    prepareApp: deleteSession,
    runOperation: (app) => app.undoStore.getState().undoDeletions(),
  },
} satisfies Record<string, InterruptedOperation>;

async function stopAtEachWrite(operation: InterruptedOperation) {
  return relaunchAfterEachWrite(await createSeededStorage(seed), operation);
}

beforeEach(() => jest.useFakeTimers());

describe.each(Object.entries(OPERATIONS))('stopping %s at each write', (_, operation) => {
  it('leaves each swing in a stored session of its own player', async () => {
    for (const app of await stopAtEachWrite(operation)) {
      const { sessionsById } = app.sessionStore.getState();
      const swings = parseStoredSwings(app);

      expect(swings.map(({ sessionId }) => sessionsById.get(sessionId)?.playerId)).toEqual(
        swings.map(({ playerId }) => playerId),
      );
    }
  });

  it("gives each swing the side of its player's handedness", async () => {
    const swings = (await stopAtEachWrite(operation)).flatMap(parseStoredSwings);

    for (const { playerId, strokeSide } of swings) {
      expect(strokeSide).toBe(playerId === LEO.id ? 'backhand' : 'forehand');
    }
  });

  it('keeps the name of each player who has swings', async () => {
    for (const app of await stopAtEachWrite(operation)) {
      expect(getPlayerNames(app).slice(1)).not.toContain(null);
    }
  });

  it('has a list and a stored index that match the stored swings', async () => {
    const relaunchedApps = await stopAtEachWrite(operation);

    relaunchedApps.forEach(expectListToMatchStorage);
    relaunchedApps.forEach(expectIndexToMatchStorage);
  });
});

it.each(['moveSwing', 'moveSession', 'moveAndDeletePlayer'] as const)(
  'loses no swing wherever %s stops',
  async (name) => {
    for (const app of await stopAtEachWrite(OPERATIONS[name])) {
      expect(getListedIds(app)).toHaveLength(4);
    }
  },
);

it.each(['moveSession', 'moveAndDeletePlayer'] as const)(
  'ends with one titled session if %s is repeated after a stop',
  async (name) => {
    for (const app of await stopAtEachWrite(OPERATIONS[name])) {
      await OPERATIONS[name].runOperation(app);

      expect(getPlayerSwings(app, LEO.id)).toHaveLength(4);
      expect(getSessions(app).filter(({ playerId }) => playerId === LEO.id)).toMatchObject([
        { title: 'New grip' },
      ]);
    }
  },
);
