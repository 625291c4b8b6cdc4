import { range } from 'd3-array';
import { z } from 'zod';

import { createFakeStorage } from '@dev/fakes/fakeStorage';

import { getValidValues, readValues } from '../batchOperations';
import { encodeValue } from '../versionedValue';

function createNumberStorage(keyCount: number) {
  const storage = createFakeStorage(
    range(keyCount).map((value) => [`key${value}`, encodeValue(value)]),
  );
  return { storage, keys: [...storage.values.keys()] };
}

describe('readValues', () => {
  it('requests at most 500 keys in one multiGet', async () => {
    const { storage, keys } = createNumberStorage(1200);
    const multiGet = jest.spyOn(storage, 'multiGet');

    await readValues(storage, keys, z.number());

    expect(multiGet.mock.calls.map(([batch]) => batch.length)).toEqual([500, 500, 200]);
  });

  it('does not start a multiGet while another is pending', async () => {
    const { storage, keys } = createNumberStorage(1200);
    const multiGet = jest.spyOn(storage, 'multiGet').mockReturnValue(new Promise(() => {}));

    void readValues(storage, keys, z.number());
    await new Promise(setImmediate);

    expect(multiGet).toHaveBeenCalledTimes(1);
  });

  it('returns the values in key order across batches', async () => {
    const { storage, keys } = createNumberStorage(1200);

    const results = await readValues(storage, keys, z.number());

    expect(getValidValues(results)).toEqual(range(1200));
  });

  it('loses only the failing key when a multiGet rejects', async () => {
    const { storage, keys } = createNumberStorage(3);
    storage.failReads(/key1/);

    const results = await readValues(storage, keys, z.number());

    expect(results.map((result) => result.status)).toEqual(['valid', 'readFailed', 'valid']);
  });
});
