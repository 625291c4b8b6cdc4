import { readFileSync } from 'node:fs';

import { createRepositories } from '@/storage/repositories';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import expected from '@dev/fixtures/formatVersion2/expected.json';
import pausedWorkoutValues from '@dev/fixtures/formatVersion2/pausedWorkoutStorage.json';
import storedValues from '@dev/fixtures/formatVersion2/storage.json';

import {
  getSelectedPlayer,
  getSessions,
  launchApp,
  launchSeededApp,
  readListedSwings,
  restoreBackup,
  type TestApp,
} from './testApp';

// The storage files and backup.jsonl are what released versions wrote, so they must never change.
const BACKUP_BYTES = readFileSync(require.resolve('@dev/fixtures/formatVersion2/backup.jsonl'));

function createVersion2Storage(values: Record<string, string> = storedValues) {
  return createFakeStorage(Object.entries(values));
}

function launchFromStorage() {
  return launchApp({ storage: createVersion2Storage() });
}

async function launchFromBackup() {
  const app = await launchSeededApp({ settings: { onboardingDone: true } });
  await restoreBackup(app, BACKUP_BYTES);
  return app;
}

function getContests({ contestStore }: TestApp) {
  return [...contestStore.getState().contestsById.values()];
}

beforeAll(() => jest.useFakeTimers());

describe.each([
  ['storage', launchFromStorage],
  ['a backup', launchFromBackup],
])('%s of format version 2', (_, launchFromFixture) => {
  let app: TestApp;

  beforeAll(async () => {
    app = await launchFromFixture();
  });

  it('yields the swings', async () => {
    expect(await readListedSwings(app)).toMatchObject(expected.swings);
  });

  it('yields the summaries', () => {
    expect(app.swingStore.getState().summaries).toMatchObject(expected.summaries);
  });

  it('yields the sessions', () => {
    expect(getSessions(app)).toMatchObject(expected.sessions);
  });

  it('yields the settings', () => {
    expect(app.settingsStore.getState().settings).toMatchObject(expected.settings);
  });

  it('yields the players', () => {
    expect(app.playerStore.getState().players).toMatchObject(expected.players);
  });

  it('yields the selected player', () => {
    expect(getSelectedPlayer(app).name).toBe('美咲');
  });
});

describe('storage of format version 2', () => {
  it('yields the running contest', async () => {
    expect(getContests(await launchFromStorage())).toMatchObject(expected.contests);
  });

  it('yields a workout that was paused 5 s into a rest', async () => {
    const { workoutStore } = await launchApp({
      storage: createVersion2Storage(pausedWorkoutValues),
    });

    expect(workoutStore.getState().activeWorkout?.workout).toMatchObject({
      setIndex: 1,
      rest: { durationMs: 45_000, remainingMs: 40_000, runningSinceMs: null },
    });
  });

  it.each([
    ['calibrationRepository', expected.calibration],
    ['linkStateRepository', expected.linkState],
    ['selectionLogRepository', expected.selectionLog],
    ['deliveryRepository', expected.deliveryRecord],
    ['profileRepository', { initialTimeZone: 'Asia/Kolkata' }],
  ] as const)('yields the value of %s', async (repositoryName, expectedValue) => {
    const services = createFakeServices({ storage: createVersion2Storage() });
    const repository = createRepositories(services)[repositoryName];

    await repository.loadData();

    expect(repository.state.getState().value).toMatchObject(expectedValue);
  });
});

describe('a backup of format version 2', () => {
  it('yields its running contest as ended early', async () => {
    expect(getContests(await launchFromBackup())).toMatchObject([
      { ...expected.contests[0], status: 'endedEarly', pendingTurns: [] },
    ]);
  });

  it('adds nothing to the phone that wrote it, and asks no question', async () => {
    const result = await restoreBackup(await launchFromStorage(), BACKUP_BYTES, 'cancel');

    expect(result).toMatchObject({
      addedCount: 0,
      existingCount: 6,
      unreadableCount: 0,
      isTruncated: false,
    });
  });
});
