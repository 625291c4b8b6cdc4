import { readFileSync } from 'node:fs';

import { range } from 'd3-array';

import { createFakeLocale } from '@dev/fakes/fakeLocale';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { buildSwing } from '@dev/fixtures/builders';
import expected from '@dev/fixtures/formatVersion1/expected.json';
import storedValues from '@dev/fixtures/formatVersion1/storage.json';

import {
  getSelectedPlayer,
  getSessions,
  launchApp,
  launchSeededApp,
  readListedSwings,
  restoreBackup,
  startApp,
  type TestApp,
} from './testApp';

// storage.json and backup.jsonl are what released versions wrote, so they must never change.
const BACKUP_BYTES = readFileSync(require.resolve('@dev/fixtures/formatVersion1/backup.jsonl'));

const { handed, goalsKmh, ...expectedSettings } = expected.settings;

const ADDED_FIELDS = {
  playerId: 'first',
  utcOffsetMinutes: -420,
};
const EXPECTED_SUMMARIES = [
  {
    id: '7nVb2KxcSe-4TqLm0YdRa',
    sessionId: 'q3Zr8VbTQk2mX7LwA0cNe',
    sportId: 'tennis',
    startedAtMs: 1773482400000,
    durationMs: 400,
    maxSpeedKmh: 80,
    strokeSide: 'forehand',
    hasNote: true,
  },
  {
    id: 'Zp1uE9wHTf6oC3iJ_s8Mk',
    sessionId: 'q3Zr8VbTQk2mX7LwA0cNe',
    sportId: 'tennis',
    startedAtMs: 1773482404250,
    durationMs: 400,
    maxSpeedKmh: 95.2,
    strokeSide: 'backhand',
    hasNote: false,
  },
  {
    id: '-aG4yN0rQLWe5hXt2vUbD',
    sessionId: 'Hs5-dPy1RuKf9Jt_B6gWo',
    sportId: 'golf',
    startedAtMs: 1773592200000,
    durationMs: 900,
    maxSpeedKmh: 132.4,
    strokeSide: null,
    hasNote: false,
  },
].map((summary) => ({ ...summary, ...ADDED_FIELDS }));

function createLocale(timeZone = 'America/Los_Angeles') {
  const locale = createFakeLocale();
  locale.setTimeZone(timeZone);
  return locale;
}

function createVersion1Storage() {
  return createFakeStorage(Object.entries(storedValues));
}

function launchFromStorage(storage = createVersion1Storage()) {
  return launchApp({ storage, locale: createLocale() });
}

async function launchFromBackup() {
  const app = await launchFromStorage(createFakeStorage());
  await restoreBackup(app, BACKUP_BYTES);
  return app;
}

async function relaunchInBerlin() {
  const { storage } = await launchFromStorage();
  return launchApp({ storage: storage.reopenStorage(), locale: createLocale('Europe/Berlin') });
}

beforeAll(() => jest.useFakeTimers());

describe.each([
  ['storage', () => launchFromStorage()],
  ['upgraded storage in another time zone', relaunchInBerlin],
  ['a backup', launchFromBackup],
])('%s of format version 1', (_, launchFromFixture) => {
  let app: TestApp;

  beforeAll(async () => {
    app = await launchFromFixture();
  });

  it('yields the swings', async () => {
    expect(await readListedSwings(app)).toMatchObject(
      expected.swings.map((swing) => ({
        ...swing,
        playerId: 'first',
        utcOffsetMinutes: -420,
        path: null,
      })),
    );
  });

  it('yields the summaries', () => {
    expect(app.swingStore.getState().summaries).toEqual(EXPECTED_SUMMARIES);
  });

  it('yields the sessions', () => {
    expect(getSessions(app)).toMatchObject(
      expected.sessions.map((session) => ({ ...session, playerId: 'first' })),
    );
  });

  it("yields the first player's goals", () => {
    expect(getSelectedPlayer(app).goalsKmh).toEqual(goalsKmh);
  });
});

describe('storage of format version 1', () => {
  it('yields the settings', async () => {
    const { settingsStore } = await launchFromStorage();

    expect(settingsStore.getState().settings).toMatchObject(expectedSettings);
  });

  it("yields the first player's handedness", async () => {
    expect(getSelectedPlayer(await launchFromStorage()).handed).toBe('left');
  });

  it('yields the calibration', async () => {
    const { calibrationStore } = await launchFromStorage();

    expect(calibrationStore.getState().calibration).toMatchObject(expected.calibration);
  });

  it.each(range(16))(
    'opens whole after a kill at write %i of the first launch',
    async (writeCount) => {
      const storage = createVersion1Storage();
      storage.haltAfterWrites(writeCount);
      const killedApp = startApp({ storage, locale: createLocale() });
      await jest.advanceTimersByTimeAsync(0);
      void killedApp.swingStore.getState().editSwing(expected.swings[1].id, { note: null });
      void killedApp.sessionStore.getState().saveMeasuredSessions(getSessions(killedApp));
      await jest.advanceTimersByTimeAsync(0);

      const app = await launchFromStorage(storage.reopenStorage());

      expect({
        settings: { ...app.settingsStore.getState().settings, ...getSelectedPlayer(app) },
        calibration: app.calibrationStore.getState().calibration,
        sessions: getSessions(app),
        swings: await readListedSwings(app),
      }).toMatchObject(expected);
    },
  );
});

describe('a backup of format version 1', () => {
  it('leaves the handedness of an empty install as it is', async () => {
    const app = await launchSeededApp({ player: { handed: 'left' } });

    await restoreBackup(app, BACKUP_BYTES);

    expect(getSelectedPlayer(app).handed).toBe(handed);
  });

  it('joins the history of a first player who has swings', async () => {
    const app = await launchSeededApp({ swings: [buildSwing()] });

    await restoreBackup(app, BACKUP_BYTES);

    expect(app.swingStore.getState().summaries.map(({ playerId }) => playerId)).toEqual(
      Array(4).fill('first'),
    );
  });
});
