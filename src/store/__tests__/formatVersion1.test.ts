import { readFileSync } from 'node:fs';

import { summarizeSwing, type Swing } from '@/logic/models/swing';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import expected from '@dev/fixtures/formatVersion1/expected.json';
import storedValues from '@dev/fixtures/formatVersion1/storage.json';

import { getSessions, launchApp, readListedSwings, restoreBackup, type TestApp } from './testApp';

// storage.json and backup.jsonl are what released versions wrote, so they must never change.

function launchFromStorage() {
  return launchApp({ storage: createFakeStorage(Object.entries(storedValues)) });
}

async function launchFromBackup() {
  const app = await launchApp();
  await restoreBackup(
    app,
    readFileSync(require.resolve('@dev/fixtures/formatVersion1/backup.jsonl')),
  );
  return app;
}

describe.each([
  ['storage', launchFromStorage],
  ['a backup', launchFromBackup],
])('%s of format version 1', (_, launchFromFixture) => {
  let app: TestApp;

  beforeAll(async () => {
    app = await launchFromFixture();
  });

  it('yields the swings', async () => {
    expect(await readListedSwings(app)).toMatchObject(expected.swings);
  });

  it('yields the summaries', () => {
    expect(app.swingStore.getState().summaries).toEqual(
      (expected.swings as Swing[]).map(summarizeSwing),
    );
  });

  it('yields the sessions', () => {
    expect(getSessions(app)).toMatchObject(expected.sessions);
  });

  it('yields the goals', () => {
    expect(app.settingsStore.getState().settings.goalsKmh).toEqual(expected.settings.goalsKmh);
  });
});

it('loads the settings of format version 1', async () => {
  const { settingsStore } = await launchFromStorage();

  expect(settingsStore.getState().settings).toMatchObject(expected.settings);
});

it('loads the calibration of format version 1', async () => {
  const { calibrationStore } = await launchFromStorage();

  expect(calibrationStore.getState().calibration).toMatchObject(expected.calibration);
});
