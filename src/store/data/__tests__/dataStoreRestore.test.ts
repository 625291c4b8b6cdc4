import { getSwingKey } from '@/storage/storageKeys';
import { createFakeFiles } from '@dev/fakes/fakeFiles';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { buildCalibration, buildSession, buildSwing } from '@dev/fixtures/builders';
import { CORRUPT_VALUE, NEWER_VALUE } from '@dev/fixtures/unreadableValues';

import {
  createBackupText,
  getRecordIds,
  getSelectedPlayer,
  getSessions,
  launchApp,
  launchSeededApp,
  readListedSwings,
  relaunchApp,
  restoreBackup,
  type TestApp,
} from '../../__tests__/testApp';

const session = buildSession();
const goalsKmh = { tennis: 96.56064, golf: 150 };
const radarMatches = {
  tennis: { radarKmh: 110, measuredKmh: 90 },
  golf: { radarKmh: 185, measuredKmh: 138 },
};
const swings = [
  buildSwing({ startedAt: '2026-03-14T10:00:00.000Z', note: '新しいラケット 🎾\nمضرب' }),
  buildSwing({ startedAt: '2026-03-14T10:01:00.000Z', maxSpeedKmh: 95, strokeSide: 'backhand' }),
  buildSwing({ startedAt: '2026-03-14T10:02:00.000Z', sportId: 'golf', source: 'watch' }),
];
const COMPLETE_RESULT = {
  outcome: 'restored',
  addedCount: 3,
  existingCount: 0,
  unreadableCount: 0,
  isTruncated: false,
};

let backupText: string;

function replaceSecondSwingLine(replacement: string) {
  return backupText.replace(new RegExp(`.*${swings[1].id}.*`), replacement);
}

beforeAll(async () => {
  jest.useFakeTimers();
  backupText = await createBackupText({
    swings,
    sessions: [session],
    settings: { unit: 'mph', language: 'de', appearance: 'light' },
    player: { goalsKmh, radarMatches, handed: 'left' },
    calibration: buildCalibration(),
  });
});

describe('a backup restored byte by byte into an empty install', () => {
  let app: TestApp;

  beforeAll(async () => {
    const emptyApp = await launchApp({ files: createFakeFiles({ chunkSizeBytes: 1 }) });
    await restoreBackup(emptyApp, backupText);
    app = await relaunchApp(emptyApp);
  });

  it('reproduces every swing and note', async () => {
    expect(await readListedSwings(app)).toEqual(swings);
  });

  it('reproduces the sessions', () => {
    expect(getSessions(app)).toEqual([session]);
  });

  it('reproduces the goals', () => {
    expect(getSelectedPlayer(app).goalsKmh).toEqual(goalsKmh);
  });

  it('reproduces the radar matches', () => {
    expect(getSelectedPlayer(app).radarMatches).toEqual(radarMatches);
  });

  it('reproduces the records', () => {
    expect(getRecordIds(app)).toEqual([swings[1].id, swings[2].id]);
  });

  it('reproduces the handedness', () => {
    expect(getSelectedPlayer(app).handed).toBe('left');
  });

  it('reproduces the preferences', () => {
    expect(app.settingsStore.getState().settings).toMatchObject({
      unit: 'mph',
      language: 'de',
      appearance: 'light',
    });
  });

  it('has no calibration', () => {
    expect(app.calibrationStore.getState().calibration).toBeNull();
  });
});

describe('merging', () => {
  it('adds nothing when it is repeated', async () => {
    const app = await launchApp();
    await restoreBackup(app, backupText);

    expect(await restoreBackup(app, backupText)).toEqual({
      ...COMPLETE_RESULT,
      addedCount: 0,
      existingCount: 3,
    });
  });

  it("keeps the phone's version of a swing", async () => {
    const editedSwing = { ...swings[0], note: 'Edited on the phone' };
    const app = await launchSeededApp({ swings: [editedSwing] });

    await restoreBackup(app, backupText);

    expect(await readListedSwings(app)).toEqual([editedSwing, swings[1], swings[2]]);
  });

  it("keeps the phone's version of a session", async () => {
    const app = await launchSeededApp({ sessions: [{ ...session, swingCount: 40 }] });

    await restoreBackup(app, backupText);

    expect(app.sessionStore.getState().sessionsById.get(session.id)?.swingCount).toBe(40);
  });

  it("keeps the phone's goal for a sport", async () => {
    const app = await launchSeededApp({ player: { goalsKmh: { tennis: 120 } } });

    await restoreBackup(app, backupText);

    expect(getSelectedPlayer(app).goalsKmh).toEqual({ tennis: 120, golf: 150 });
  });

  it('adds only the radar matches that the phone lacks', async () => {
    const tennis = { radarKmh: 100, measuredKmh: 95 };
    const app = await launchSeededApp({
      swings: [swings[0]],
      player: { radarMatches: { tennis } },
    });

    await restoreBackup(app, backupText);

    expect(getSelectedPlayer(app).radarMatches).toEqual({ tennis, golf: radarMatches.golf });
  });

  it('keeps the preferences of a phone that has swings', async () => {
    const app = await launchSeededApp({ swings: [swings[0]] });

    await restoreBackup(app, backupText);

    expect(app.settingsStore.getState().settings.unit).toBe('kmh');
  });

  it('repairs a swing that is corrupt on the phone', async () => {
    const app = await launchSeededApp({ swings });
    app.storage.values.set(getSwingKey(swings[0].id), CORRUPT_VALUE);

    await restoreBackup(app, backupText);

    expect(await readListedSwings(app)).toEqual(swings);
  });

  it('leaves a swing of a newer format version intact', async () => {
    const app = await launchApp({
      storage: createFakeStorage([[getSwingKey(swings[0].id), NEWER_VALUE]]),
    });

    await restoreBackup(app, backupText);

    expect(app.storage.values.get(getSwingKey(swings[0].id))).toBe(NEWER_VALUE);
  });

  it('interrupts a session that was running during the backup', async () => {
    const app = await launchApp();

    await restoreBackup(app, backupText.replace('"stopped"', '"measuring"'));

    expect(app.sessionStore.getState().sessionsById.get(session.id)?.state).toBe('interrupted');
  });
});

describe('file variations', () => {
  it.each<[string, (text: string) => string]>([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['CRLF line breaks', (text) => text.replaceAll('\n', '\r\n')],
    ['blank lines', (text) => `\n${text.replaceAll('\n', '\n \n')}`],
    ['no final line break', (text) => text.trimEnd()],
  ])('restores a file with %s', async (_, changeText) => {
    expect(await restoreBackup(await launchApp(), changeText(backupText))).toEqual(COMPLETE_RESULT);
  });

  it('skips and counts an invalid line', async () => {
    const result = await restoreBackup(
      await launchApp(),
      replaceSecondSwingLine('{"type":"swing"}'),
    );

    expect(result).toEqual({ ...COMPLETE_RESULT, addedCount: 2, unreadableCount: 1 });
  });

  it.each([
    ['10,000 km/h', '"maxSpeedKmh":95', '"maxSpeedKmh":10000'],
    ['phases that do not add up', '"prepMs":120', '"prepMs":121'],
    ['the year 9999', '2026-03-14T10:01', '9999-03-14T10:01'],
  ])('counts a swing with %s as unreadable', async (_, validText, implausibleText) => {
    const result = await restoreBackup(
      await launchApp(),
      backupText.replace(validText, implausibleText),
    );

    expect(result).toEqual({ ...COMPLETE_RESULT, addedCount: 2, unreadableCount: 1 });
  });

  it('reports a file that ends inside a character as truncated', async () => {
    const bytes = Buffer.from(backupText);

    const result = await restoreBackup(
      await launchApp(),
      bytes.subarray(0, bytes.indexOf('新') + 1),
    );

    expect(result).toMatchObject({ outcome: 'restored', isTruncated: true });
  });

  it('restores the complete lines of a truncated file', async () => {
    const truncatedText = backupText.slice(0, backupText.indexOf(swings[2].id));

    const result = await restoreBackup(await launchApp(), truncatedText);

    expect(result).toMatchObject({ addedCount: 2, isTruncated: true });
  });

  it('reports a file with fewer lines than its counts as truncated', async () => {
    const result = await restoreBackup(await launchApp(), replaceSecondSwingLine(''));

    expect(result).toMatchObject({ addedCount: 2, isTruncated: true });
  });

  it.each<[string, string, () => string | Uint8Array]>([
    ['an empty file', 'wrongFile', () => ''],
    ['a CSV file', 'wrongFile', () => 'date,time\r\n2026-03-14,10:00:00\r\n'],
    ['UTF-16 text', 'wrongEncoding', () => Buffer.from(`\uFEFF${backupText}`, 'utf16le')],
    [
      'Windows-1252 text',
      'wrongEncoding',
      () => Buffer.from(backupText.replace(/"note":"[^"]*"/, '"note":"Très bien"'), 'latin1'),
    ],
    ['two joined backups', 'joinedFiles', () => backupText + backupText],
    [
      'a backup joined to a truncated one',
      'joinedFiles',
      () => backupText.slice(0, -200) + backupText,
    ],
    ['an image', 'wrongEncoding', () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0xff)],
    ['a backup without its header', 'wrongFile', () => backupText.replace(/.*\n/, '')],
    ['a version 3 backup', 'newerVersion', () => backupText.replace('"version":2', '"version":3')],
  ])('rejects %s as %s and writes nothing', async (_, outcome, getContents) => {
    const app = await launchApp();

    expect(await restoreBackup(app, getContents())).toEqual({ outcome });
    expect(app.storage.values.size).toBe(0);
  });
});
