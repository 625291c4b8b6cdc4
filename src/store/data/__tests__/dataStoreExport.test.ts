import { range } from 'd3-array';
import Papa from 'papaparse';

import { getSwingKey } from '@/storage/storageKeys';
import type { FakeStorage } from '@dev/fakes/fakeStorage';
import { buildId, buildPlayer, buildSession, buildSwing } from '@dev/fixtures/builders';

import {
  createBackupText,
  createSeededStorage,
  startApp,
  launchApp,
  launchSeededApp,
  readSharedFile,
  saveSwingOnFullDisk,
} from '../../__tests__/testApp';

const swing = buildSwing({ startedAt: '2026-03-14T10:00:00.000Z' });
const laterSwing = buildSwing({ startedAt: '2026-03-14T10:01:00.000Z' });

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 4, 1, 23, 59) }));

describe.each([
  { action: 'exportCsv', kind: 'csv', fileName: 'velarc-swings-2026-05-01.csv' },
  { action: 'exportBackup', kind: 'backup', fileName: 'velarc-backup-2026-05-01.jsonl' },
] as const)('$action', ({ action, kind, fileName }) => {
  it('shares a file named after the local date', async () => {
    const { dataStore, share } = await launchSeededApp({ swings: [swing] });

    await dataStore.getState()[action]();

    expect(share.sharedFiles).toMatchObject([{ uri: expect.stringContaining(fileName) }]);
  });

  it('reports progress after each batch and clears it at the end', async () => {
    const { dataStore } = await launchSeededApp({ swings: range(200).map(() => buildSwing()) });
    const transfers: unknown[] = [];
    dataStore.subscribe(
      ({ transfer }, previous) => transfer !== previous.transfer && transfers.push(transfer),
    );

    await dataStore.getState()[action]();

    expect(transfers).toEqual([
      ...[0, 0.5, 1].map((progressRatio) => ({ kind, progressRatio })),
      null,
    ]);
  });

  it('includes an unsaved swing', async () => {
    const app = await launchApp();
    await saveSwingOnFullDisk(app, swing);

    await app.dataStore.getState()[action]();

    expect(readSharedFile(app)).toContain(swing.id);
  });

  it('includes the whole history when it starts before the load', async () => {
    const app = startApp({ storage: await createSeededStorage({ swings: [swing] }) });

    await app.dataStore.getState()[action]();

    expect(readSharedFile(app)).toContain(swing.id);
  });

  it('counts a read error and a corrupt swing outside the index as unreadable', async () => {
    const storage = await createSeededStorage({ swings: [swing, laterSwing] });
    storage.values.set(getSwingKey(buildId('corrupt')), '{');
    const { dataStore } = await launchApp({ storage });
    storage.failReads(new RegExp(swing.id));

    expect(await dataStore.getState()[action]()).toEqual({
      outcome: 'shared',
      swingCount: 1,
      unreadableCount: 2,
    });
  });

  it('writes no file when sharing is unavailable', async () => {
    const { dataStore, files, share } = await launchApp();
    share.setAvailable(false);

    expect(await dataStore.getState()[action]()).toEqual({ outcome: 'sharingUnavailable' });
    expect(files.getCacheFileUris()).toEqual([]);
  });

  it('does not share a file whose write failed', async () => {
    const { dataStore, files, share } = await launchApp();
    files.setWritesFailing(true);

    expect(await dataStore.getState()[action]()).toEqual({ outcome: 'exportFailed' });
    expect(share.sharedFiles).toEqual([]);
  });

  it('closes a file whose write failed', async () => {
    const { dataStore, files } = await launchApp();
    files.setWritesFailing(true);

    await dataStore.getState()[action]();

    expect(files.getOpenFileCount()).toBe(0);
  });

  it('fails when the share sheet cannot open', async () => {
    const { dataStore, share } = await launchApp();
    share.setFailing(true);

    expect(await dataStore.getState()[action]()).toEqual({ outcome: 'exportFailed' });
  });

  it('fails when the history cannot be loaded', async () => {
    const storage = await createSeededStorage({ swings: [swing] });
    storage.failKeyListing();
    const { dataStore } = await launchApp({ storage });

    expect(await dataStore.getState()[action]()).toEqual({ outcome: 'storageReadFailed' });
  });
});

it('orders CSV rows from oldest to newest', async () => {
  const app = await launchSeededApp({ swings: [laterSwing, swing] });

  await app.dataStore.getState().exportCsv();

  const { data } = Papa.parse(readSharedFile(app), { header: true, skipEmptyLines: true });
  expect(data).toMatchObject([{ swing_id: swing.id }, { swing_id: laterSwing.id }]);
});

it('writes a backup as a header, one entry for each line, and the counts', async () => {
  const session = buildSession();
  const goalsKmh = { tennis: 100 };

  const text = await createBackupText({
    swings: [swing],
    sessions: [session],
    player: { goalsKmh },
  });

  const lines = text.trimEnd().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { type: 'velarcBackup', version: 2 },
    { type: 'profile', profile: { players: [{ goalsKmh }] } },
    { type: 'session', session },
    { type: 'swing', swing: { id: swing.id } },
    { type: 'counts', sessionCount: 1, swingCount: 1, unreadableCount: 0 },
  ]);
});

it('fails a backup whose goals cannot be read', async () => {
  const storage = await createSeededStorage({ player: { goalsKmh: { tennis: 100 } } });
  storage.failReads(/settings/);
  const { dataStore } = await launchApp({ storage });

  expect(await dataStore.getState().exportBackup()).toEqual({ outcome: 'storageReadFailed' });
});

it("names one player's CSV file after that player", async () => {
  const maya = buildPlayer({ name: 'Maya' });
  const { dataStore, share } = await launchSeededApp({ otherPlayers: [maya] });

  await dataStore.getState().exportCsv({ playerId: maya.id });

  expect(share.sharedFiles[0].uri).toContain('velarc-swings-Maya-2026-05-01.csv');
});

describe('a backup with unreadable sessions', () => {
  const sessions = range(252).map(() => buildSession());
  const swings = sessions.slice(-2).map(({ id }) => buildSwing({ sessionId: id }));

  async function exportCounts(damageStorage: (storage: FakeStorage) => unknown) {
    const storage = await createSeededStorage({ sessions, swings });
    damageStorage(storage);
    const app = await launchApp({ storage });
    await app.dataStore.getState().exportBackup();
    return JSON.parse(readSharedFile(app).trimEnd().split('\n').at(-1)!);
  }

  it('has the other sessions of a page with an invalid one, and counts it', async () => {
    const counts = await exportCounts(({ values }) =>
      values.set('sessions:0', values.get('sessions:0')!.replace('"tennis"', '"chess"')),
    );

    expect(counts).toMatchObject({ sessionCount: 251, unreadableCount: 1 });
  });

  it('has the other pages, and counts the sessions of an unreadable one', async () => {
    const counts = await exportCounts((storage) => storage.failReads(/sessions:1/));

    expect(counts).toMatchObject({ sessionCount: 250, unreadableCount: 2 });
  });
});
