import { getSwingKey, PROFILE_KEY } from '@/storage/storageKeys';
import { createFakeStorage } from '@dev/fakes/fakeStorage';

import { createDevOptionsStore, type DevOptions } from '../devOptions';
import { addStorageFaults } from '../storageFaults';

const SWING_KEY = getSwingKey('1');

function createStorage(options: Partial<DevOptions>) {
  const optionsStore = createDevOptionsStore(options);
  const fakeStorage = createFakeStorage([
    [PROFILE_KEY, 'stored settings'],
    [SWING_KEY, 'stored swing'],
  ]);
  return { optionsStore, storage: addStorageFaults(fakeStorage, optionsStore) };
}

it('rejects a write while writes fail', async () => {
  const { storage } = createStorage({ isWriteFailing: true });

  await expect(storage.setItem(SWING_KEY, 'new swing')).rejects.toThrow('isWriteFailing');
});

it('rejects a swing read while history reads fail', async () => {
  const { storage } = createStorage({ isHistoryReadFailing: true });

  await expect(storage.multiGet([SWING_KEY])).rejects.toThrow('isHistoryReadFailing');
});

it('reads the settings before a paused swing', async () => {
  const { storage } = createStorage({ isHistoryReadPaused: true });

  const value = await Promise.race([storage.getItem(SWING_KEY), storage.getItem(PROFILE_KEY)]);

  expect(value).toBe('stored settings');
});

it('completes a paused read when reads resume', async () => {
  const { storage, optionsStore } = createStorage({ isHistoryReadPaused: true });
  const pendingValue = storage.getItem(SWING_KEY);

  optionsStore.setState({ isHistoryReadPaused: false });

  expect(await pendingValue).toBe('stored swing');
});
