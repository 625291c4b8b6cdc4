import { range } from 'd3-array';
import { z } from 'zod';

import { createFakeStorage, type FakeStorage } from '@dev/fakes/fakeStorage';

import { createTestContext } from './testContext';
import { createUnversionedFormat } from '../formats/format';

function readNumbers(storage: FakeStorage, keys: string[]) {
  return createTestContext(storage).storage.readValues(keys, createUnversionedFormat(z.number()));
}

function createNumberStorage(keyCount: number) {
  const storage = createFakeStorage(
    range(keyCount).map((value) => [`key${value}`, `{"version":2,"data":${value}}`]),
  );
  return { storage, keys: [...storage.values.keys()] };
}

describe('readValues', () => {
  it('requests at most 500 keys in one multiGet', async () => {
    const { storage, keys } = createNumberStorage(1200);
    const multiGet = jest.spyOn(storage, 'multiGet');

    await readNumbers(storage, keys);

    expect(multiGet.mock.calls.map(([batch]) => batch.length)).toEqual([500, 500, 200]);
  });

  it('does not start a multiGet while another is pending', async () => {
    const { storage, keys } = createNumberStorage(1200);
    const multiGet = jest.spyOn(storage, 'multiGet').mockReturnValue(new Promise(() => {}));

    void readNumbers(storage, keys);
    await new Promise(setImmediate);

    expect(multiGet).toHaveBeenCalledTimes(1);
  });

  it('returns the values in key order across batches', async () => {
    const { storage, keys } = createNumberStorage(1200);

    const results = await readNumbers(storage, keys);

    expect(results.map((result) => result.value)).toEqual(range(1200));
  });

  it('loses only the failing key when a multiGet rejects', async () => {
    const { storage, keys } = createNumberStorage(3);
    storage.failReads(/key1/);

    const results = await readNumbers(storage, keys);

    expect(results.map((result) => result.status)).toEqual(['valid', 'readFailed', 'valid']);
  });
});
