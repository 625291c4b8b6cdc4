import { z } from 'zod';

import { createFakeStorage } from '@dev/fakes/fakeStorage';

import { createValueRepository } from '../valueRepository';

const KEY = 'counter';
const NEWER_VALUE = '{"version":2,"data":7}';

function createRepository(storedText?: string) {
  const storage = createFakeStorage(storedText === undefined ? [] : [[KEY, storedText]]);
  return { storage, repository: createValueRepository({ storage, key: KEY, schema: z.number() }) };
}

describe('createValueRepository', () => {
  it('writes the value with the format version', async () => {
    const { storage, repository } = createRepository();

    await repository.writeValue(7);

    expect(storage.values.get(KEY)).toBe('{"version":1,"data":7}');
  });

  it('runs operations in call order', async () => {
    const { repository } = createRepository();

    void repository.writeValue(1);
    void repository.removeValue();
    void repository.writeValue(2);

    expect(await repository.readValue()).toBe(2);
  });

  it.each([
    ['missing', undefined],
    ['truncated', '{"version":1,"da'],
    ['unversioned', '7'],
    ['mistyped', '{"version":1,"data":"seven"}'],
    ['newer', NEWER_VALUE],
  ])('reads a %s value as null and leaves it in storage', async (_, storedText) => {
    const { storage, repository } = createRepository(storedText);

    expect(await repository.readValue()).toBeNull();
    expect(storage.values.get(KEY)).toBe(storedText);
  });

  it('rejects on a read error, so that it differs from a missing value', async () => {
    const { storage, repository } = createRepository();
    storage.failReads();

    await expect(repository.readValue()).rejects.toThrow('read fault');
  });

  it('does not overwrite a value of a newer format version', async () => {
    const { storage, repository } = createRepository(NEWER_VALUE);

    await expect(repository.writeValue(1)).rejects.toThrow('newer format version');

    expect(storage.values.get(KEY)).toBe(NEWER_VALUE);
  });

  it('overwrites a corrupt value', async () => {
    const { repository } = createRepository('{');

    await repository.writeValue(1);

    expect(await repository.readValue()).toBe(1);
  });

  it('writes again after a failed write', async () => {
    const { storage, repository } = createRepository();
    storage.failWrites();
    await repository.writeValue(1).catch(() => undefined);
    storage.clearFaults();

    await repository.writeValue(2);

    expect(await repository.readValue()).toBe(2);
  });
});
