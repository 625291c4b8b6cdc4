import { z } from 'zod';

import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { NEWER_VALUE } from '@dev/fixtures/unreadableValues';

import { createTestContext } from './testContext';
import { createUnversionedFormat } from '../formats/format';
import { createValueRepository } from '../valueRepository';

const KEY = 'counter';

function createRepository(storedText?: string) {
  const storage = createFakeStorage(storedText === undefined ? [] : [[KEY, storedText]]);
  const repository = createValueRepository(createTestContext(storage), {
    key: KEY,
    format: createUnversionedFormat(z.number()),
    applyDefaults: (stored) => stored ?? 0,
  });
  return { storage, repository };
}

beforeEach(() => jest.useFakeTimers());

describe('createValueRepository', () => {
  it('writes the value with the format version', async () => {
    const { storage, repository } = createRepository();

    await repository.updateValue(() => 7);

    expect(storage.values.get(KEY)).toBe('{"version":2,"data":7}');
  });

  it('applies the updates made before the load to the stored value, in call order', async () => {
    const { repository } = createRepository('{"version":2,"data":7}');

    await Promise.all([
      repository.updateValue((value) => value + 1),
      repository.updateValue((value) => value * 2),
    ]);

    expect(repository.state.getState().value).toBe(16);
  });

  it.each([
    ['missing', undefined],
    ['truncated', '{"version":1,"da'],
    ['unversioned', '7'],
    ['mistyped', '{"version":1,"data":"seven"}'],
    ['newer', NEWER_VALUE],
  ])('loads the default for a %s value and leaves it in storage', async (_, storedText) => {
    const { storage, repository } = createRepository(storedText);

    await repository.loadData();

    expect(repository.state.getState().value).toBe(0);
    expect(storage.values.get(KEY)).toBe(storedText);
  });

  it('fails to load on a read error, so that it differs from a missing value', async () => {
    const { storage, repository } = createRepository();
    storage.failReads();

    await repository.loadData();

    expect(repository.state.getState().loadStatus).toBe('failed');
  });

  it('does not overwrite a value of a newer format version', async () => {
    const { storage, repository } = createRepository(NEWER_VALUE);

    await repository.updateValue(() => 1);

    expect(storage.values.get(KEY)).toBe(NEWER_VALUE);
  });

  it('overwrites a corrupt value', async () => {
    const { storage, repository } = createRepository('{');

    await repository.updateValue(() => 1);

    expect(storage.values.get(KEY)).toBe('{"version":2,"data":1}');
  });

  it('writes a failed update together with the next one', async () => {
    const { storage, repository } = createRepository();
    storage.failWrites();
    await repository.updateValue((value) => value + 1);
    storage.clearFaults();

    await repository.updateValue((value) => value + 2);

    expect(storage.values.get(KEY)).toBe('{"version":2,"data":3}');
  });
});
