import { createFakeStorage } from '../fakeStorage';

const FILE_VALUE = 'x'.repeat(1025);

describe('the iOS manifest', () => {
  it('loses a new key whose retry follows a failed manifest write', async () => {
    const storage = createFakeStorage();
    storage.failManifestWrites();
    await expect(storage.setItem('key', FILE_VALUE)).rejects.toThrow('manifest');
    storage.clearFaults();

    await storage.setItem('key', FILE_VALUE);

    expect(await storage.reopenStorage().getAllKeys()).toEqual([]);
  });

  it('drops a key whose file fails to read', async () => {
    const storage = createFakeStorage([['key', FILE_VALUE]]);
    storage.failReads();
    await expect(storage.getItem('key')).rejects.toThrow('read fault');

    storage.clearFaults();

    expect(await storage.getItem('key')).toBeNull();
  });

  it('lists a key without its file after a kill during a removal', async () => {
    const storage = createFakeStorage([['key', FILE_VALUE]]);
    storage.haltAfterWrites(1);

    void storage.removeItem('key');

    const reopenedStorage = storage.reopenStorage();
    expect(await reopenedStorage.multiGet(await reopenedStorage.getAllKeys())).toEqual([
      ['key', null],
    ]);
  });

  it('is written once for a batch', async () => {
    const storage = createFakeStorage();

    await storage.multiSet([
      ['a', FILE_VALUE],
      ['b', FILE_VALUE],
    ]);

    expect(storage.getWrittenLength()).toBe(2 * FILE_VALUE.length + '"a":null,"b":null,'.length);
  });
});
