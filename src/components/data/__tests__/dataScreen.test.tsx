import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getSwingKey } from '@/storage/storageKeys';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { buildSwing } from '@dev/fixtures/builders';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { getButton, pressButton } from '@dev/testing/screenSteps';

const url = '/data';
const swings = [buildSwing({ maxSpeedKmh: 80 }), buildSwing({ maxSpeedKmh: 95 })];

async function runTransfer(buttonName: string) {
  await pressButton(buttonName);
  await advanceTime(100);
}

describe('exporting', () => {
  it('is disabled without swings', async () => {
    await renderApp({ url });

    expect(getButton('Create backup file')).toBeDisabled();
    expect(getButton('Export CSV')).toBeDisabled();
  });

  it.each([
    ['Create backup file', /\.jsonl$/],
    ['Export CSV', /\.csv$/],
  ])('passes a file to the share sheet on "%s"', async (buttonName, expectedUri) => {
    const { services } = await renderApp({ url, swings });

    await runTransfer(buttonName);

    expect(services.share.sharedFiles).toMatchObject([{ uri: expect.stringMatching(expectedUri) }]);
  });

  it('reports a created file without claiming that the data is backed up', async () => {
    await renderApp({ url, swings });

    await runTransfer('Create backup file');

    expect(screen.getByText('File created with 2 swings')).toBeOnTheScreen();
    expect(screen.queryByText(/backed up/i)).not.toBeOnTheScreen();
  });

  it('reports a swing that it could not read', async () => {
    const { services } = await renderApp({ url, swings });
    services.storage.values.set(getSwingKey(swings[0].id), '{');

    await runTransfer('Create backup file');

    expect(screen.getByText('File created with 1 swing · Unreadable: 1')).toBeOnTheScreen();
  });

  it('names reading as the cause when the history cannot be read', async () => {
    const storage = createFakeStorage();
    storage.failKeyListing();
    await renderApp({ url, services: { storage } });

    await runTransfer('Create backup file');

    expect(screen.getByText(/^The data on this phone couldn’t be read/)).toBeOnTheScreen();
  });

  it('reports that sharing is unavailable', async () => {
    const { services } = await renderApp({ url, swings });
    services.share.setAvailable(false);

    await runTransfer('Export CSV');

    expect(screen.getByText('Sharing isn’t available on this device')).toBeOnTheScreen();
  });

  it('reports a failed write and can be repeated', async () => {
    const { services } = await renderApp({ url, swings });
    services.files.setWritesFailing(true);

    await runTransfer('Export CSV');

    expect(screen.getByText(/^The file couldn’t be created/)).toBeOnTheScreen();
    expect(getButton('Export CSV')).toBeEnabled();
  });
});

describe('restoring', () => {
  async function createBackup() {
    const { services } = await renderApp({ url, swings });
    await runTransfer('Create backup file');
    screen.unmount();
    return services.files.readCacheFile(services.share.sharedFiles[0].uri);
  }

  /** Restores into an install that has the first of the two swings. */
  async function restoreFile(contents: string | null) {
    const { services } = await renderApp({ url, swings: [swings[0]] });
    services.files.setPickedFile(contents);
    await runTransfer('Choose backup file');
  }

  it('is enabled without swings', async () => {
    await renderApp({ url });

    expect(getButton('Choose backup file')).toBeEnabled();
  });

  it('asks whether the backup of another phone belongs to the same person', async () => {
    await restoreFile(await createBackup());

    expect(screen.getByText('Is this the same person?')).toBeOnTheScreen();
  });

  it('hides the transfer cards until the identity question is answered', async () => {
    await restoreFile(await createBackup());

    expect(screen.queryByText('Create backup file')).not.toBeOnTheScreen();
  });

  it('reports the added, existing and unreadable swings', async () => {
    await restoreFile(await createBackup());

    await runTransfer('Same person');

    expect(screen.getByText('Added: 1 · Already here: 1 · Unreadable: 0')).toBeOnTheScreen();
  });

  it('says when the last line of the file is missing', async () => {
    const lines = (await createBackup()).trimEnd().split('\n');

    await restoreFile(lines.slice(0, -1).join('\n'));
    await runTransfer('Same person');

    expect(screen.getByText(/^This file was cut short/)).toBeOnTheScreen();
  });

  it('names a wrong file as the cause of a failure', async () => {
    await restoreFile('date,speed');

    expect(screen.getByText(/^That isn’t a Velarc backup file/)).toBeOnTheScreen();
  });

  it('announces the identity question to a screen reader', async () => {
    await restoreFile(await createBackup());

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Is this the same person?',
    );
  });

  it('announces the result to a screen reader', async () => {
    await restoreFile('date,speed');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'That isn’t a Velarc backup file. Nothing was changed.',
    );
  });

  it('reports nothing when the picker is cancelled', async () => {
    await restoreFile(null);

    expect(screen.queryByText(/Restore finished|couldn’t|isn’t/)).not.toBeOnTheScreen();
    expect(getButton('Choose backup file')).toBeEnabled();
  });

  it('shows its progress and blocks the exports', async () => {
    const { services } = await renderApp({ url, swings });
    jest.spyOn(services.files, 'pickFile').mockResolvedValue({
      sizeBytes: 1000,
      readChunk: () => new Promise(() => {}),
      closeFile: async () => {},
    });

    await runTransfer('Choose backup file');

    expect(screen.getByRole('progressbar', { name: 'Working…' })).toBeOnTheScreen();
    expect(getButton('Create backup file')).toBeDisabled();
  });
});
