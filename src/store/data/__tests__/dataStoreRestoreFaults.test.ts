import type { PickedFile } from '@/services/types';
import { buildSession, buildSwing } from '@dev/fixtures/builders';

import {
  createBackupText,
  getListedIds,
  launchApp,
  launchSeededApp,
  relaunchApp,
  restoreBackup,
} from '../../__tests__/testApp';

const swings = [buildSwing(), buildSwing()];

let backupText: string;

async function restorePickedFile(overrides: Partial<PickedFile>) {
  const { dataStore, files } = await launchApp();
  const file = {
    sizeBytes: 100,
    readChunk: jest.fn().mockResolvedValue(null),
    closeFile: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
  jest.spyOn(files, 'pickFile').mockResolvedValue(file);
  return { file, result: await dataStore.getState().restoreBackup() };
}

beforeAll(async () => {
  jest.useFakeTimers();
  backupText = await createBackupText({
    swings,
    sessions: [buildSession()],
    player: { goalsKmh: { golf: 150 } },
  });
});

describe('restoreBackup', () => {
  it('reports a cancelled picker', async () => {
    const { dataStore } = await launchApp();

    expect(await dataStore.getState().restoreBackup()).toEqual({ outcome: 'cancelled' });
  });

  it('rejects a file above 1 GB without reading it', async () => {
    const { file, result } = await restorePickedFile({ sizeBytes: 1_000_000_001 });

    expect(result).toEqual({ outcome: 'fileTooLarge' });
    expect(file.readChunk).not.toHaveBeenCalled();
  });

  it('closes a rejected file', async () => {
    const { file } = await restorePickedFile({ sizeBytes: 1_000_000_001 });

    expect(file.closeFile).toHaveBeenCalledTimes(1);
  });

  it('reports a read error in the middle of the file', async () => {
    const readChunk = jest
      .fn()
      .mockResolvedValueOnce(new TextEncoder().encode(backupText.slice(0, 100)))
      .mockRejectedValue(new Error('Injected read fault'));

    const { result } = await restorePickedFile({ readChunk });

    expect(result).toEqual({ outcome: 'readFailed' });
  });

  it.each([/^settings/, /^sessions:/, /^swing:/])(
    'reports a failed write of %s',
    async (keyPattern) => {
      const app = await launchApp();
      app.storage.failWrites(keyPattern);

      expect(await restoreBackup(app, backupText)).toEqual({ outcome: 'writeFailed' });
    },
  );

  it('reports a failed read of the stored swings as such', async () => {
    const app = await launchSeededApp({ swings });
    app.storage.failReadsTransiently();

    expect(await restoreBackup(app, backupText)).toEqual({ outcome: 'storageReadFailed' });
  });

  it('completes when it is repeated after a failed write', async () => {
    const app = await launchApp();
    app.storage.failWrites(new RegExp(swings[1].id));
    await restoreBackup(app, backupText);
    app.storage.clearFaults();

    await restoreBackup(app, backupText);

    expect(getListedIds(await relaunchApp(app))).toEqual([swings[0].id, swings[1].id]);
  });

  it('reports progress and clears it after a failure', async () => {
    const app = await launchApp();
    app.storage.failWrites();
    const transfers: unknown[] = [];
    app.dataStore.subscribe(
      ({ transfer }, previous) => transfer !== previous.transfer && transfers.push(transfer),
    );

    await restoreBackup(app, backupText);

    expect(transfers).toEqual([
      { kind: 'restore', progressRatio: 0 },
      { kind: 'restore', progressRatio: 1 },
      null,
    ]);
  });
});
