import { max, range, sum } from 'd3-array';

import { MAX_NOTE_LENGTH } from '@/logic/models/swing';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { buildSession, buildSwing, MAX_SWING_SAMPLE_COUNT } from '@dev/fixtures/builders';
import { openRepositories, seedStorage } from '@dev/testing/seedStorage';

import { MAX_PAGE_ITEM_COUNT } from '../pagedCollection';
import { getSwingKey } from '../storageKeys';

/** One more swing and session fill the last page of each, which makes the largest save. */
async function createLargeStorage() {
  const itemIndexes = range(16 * MAX_PAGE_ITEM_COUNT - 1);
  const storage = createFakeStorage();
  await seedStorage(storage, {
    swings: itemIndexes.map(() => buildSwing({ sportId: 'tableTennis', maxSpeedKmh: 100 / 3 })),
    sessions: itemIndexes.map(() => buildSession({ sportId: 'tableTennis', state: 'interrupted' })),
  });
  return storage;
}

describe('stored value sizes', () => {
  it('writes at most 200 KB to save the largest swing and its session', async () => {
    const storage = await createLargeStorage();
    const { swingRepository, sessionRepository, loadUserData } = openRepositories(storage);
    await loadUserData();
    const sample = { tMs: 1000, accelMs2: 100 / 3, speedKmh: 100 / 3 };
    const swing = buildSwing({
      note: '速'.repeat(MAX_NOTE_LENGTH),
      samples: Array(MAX_SWING_SAMPLE_COUNT).fill(sample),
    });
    const multiSet = jest.spyOn(storage, 'multiSet');

    await swingRepository.saveSwings([swing]);
    await sessionRepository.saveItems([buildSession()]);

    const writtenBytes = sum(
      multiSet.mock.calls.flatMap(([entries]) => entries),
      ([, value]) => Buffer.byteLength(value),
    );
    expect(writtenBytes).toBeLessThanOrEqual(200_000);
  });

  it('stores no value above 512 KB', async () => {
    const storage = await createLargeStorage();

    const largestValueBytes = max(storage.values.values(), (value) => Buffer.byteLength(value));

    expect(largestValueBytes).toBeLessThanOrEqual(512_000);
  });

  it('keeps a short swing above the 1024 characters that iOS stores in its manifest', async () => {
    const storage = createFakeStorage();
    const swing = buildSwing({ samples: [] });

    await seedStorage(storage, { swings: [swing] });

    expect(storage.values.get(getSwingKey(swing.id))?.length).toBeGreaterThan(1024);
  });
});
