import { range } from 'd3-array';
import sortBy from 'lodash/sortBy';

import { summarizeSwing, type Swing } from '@/logic/models/swing';
import { getListedIds, launchApp, relaunchApp, startApp } from '@/store/__tests__/testApp';
import { createFakeStorage, type FakeStorage } from '@dev/fakes/fakeStorage';
import { buildSwing } from '@dev/fixtures/builders';
import { CORRUPT_VALUE, NEWER_VALUE } from '@dev/fixtures/unreadableValues';
import { seedStorage } from '@dev/testing/seedStorage';

import { createTestContext } from '../../__tests__/testContext';
import { MAX_PAGE_ITEM_COUNT } from '../../pagedCollection';
import { getSwingKey } from '../../storageKeys';
import { writeSwingValues } from '../swingIndex';

const FIRST_PAGE_KEY = 'swingIndex:0';
const SWING_KEYS = /^swing:/;

async function createSeededStorage(swingCount: number) {
  const storage = createFakeStorage();
  const swings = range(swingCount).map(() => buildSwing());
  await seedStorage(storage, { swings });
  return { storage, summaries: swings.map(summarizeSwing) };
}

async function loadSummaries(storage: FakeStorage) {
  const { swingStore } = await launchApp({ storage });
  return sortBy(swingStore.getState().summaries, 'id');
}

function writeUnindexedSwing(storage: FakeStorage, swing: Swing) {
  return writeSwingValues(createTestContext(storage).storage, [swing]);
}

beforeEach(() => jest.useFakeTimers());

describe('loading the swing index', () => {
  it('reads no swing when the index matches the keys', async () => {
    const { storage, summaries } = await createSeededStorage(MAX_PAGE_ITEM_COUNT + 1);
    storage.failReads(SWING_KEYS);

    expect(await loadSummaries(storage)).toEqual(summaries);
  });

  it('writes nothing when the index matches the keys', async () => {
    const { storage } = await createSeededStorage(3);
    const multiSet = jest.spyOn(storage, 'multiSet');

    await loadSummaries(storage);

    expect(multiSet).not.toHaveBeenCalled();
  });

  it.each(range(4))(
    'lists every swing in order after a kill at write %i of sorting the pages',
    async (writeCount) => {
      const storage = createFakeStorage();
      const swings = range(2 * MAX_PAGE_ITEM_COUNT + 1).map((index) =>
        buildSwing({ startedAt: new Date(index).toISOString() }),
      );
      await seedStorage(storage, { swings: [...swings].reverse() });
      storage.haltAfterWrites(writeCount);
      startApp({ storage });
      await jest.advanceTimersByTimeAsync(0);

      const app = await relaunchApp({ storage });

      expect(getListedIds(app)).toEqual(swings.map(({ id }) => id));
    },
  );

  it('adds a swing that has a key and no summary', async () => {
    const { storage, summaries } = await createSeededStorage(2);
    const swing = buildSwing();
    await writeUnindexedSwing(storage, swing);

    expect(await loadSummaries(storage)).toEqual([...summaries, summarizeSwing(swing)]);
  });

  it('removes a summary that has no key', async () => {
    const { storage, summaries } = await createSeededStorage(2);
    storage.values.delete(getSwingKey(summaries[0].id));

    expect(await loadSummaries(storage)).toEqual([summaries[1]]);
  });

  it('corrects an index that has as many summaries as keys, but other ids', async () => {
    const { storage, summaries } = await createSeededStorage(2);
    const swing = buildSwing();
    await writeUnindexedSwing(storage, swing);
    storage.values.delete(getSwingKey(summaries[1].id));

    expect(await loadSummaries(storage)).toEqual([summaries[0], summarizeSwing(swing)]);
  });

  it.each<[string, (storage: FakeStorage) => unknown]>([
    ['is missing', (storage) => storage.values.delete(FIRST_PAGE_KEY)],
    ['is corrupt', (storage) => storage.values.set(FIRST_PAGE_KEY, CORRUPT_VALUE)],
    ['has a newer version', (storage) => storage.values.set(FIRST_PAGE_KEY, NEWER_VALUE)],
    ['fails to read', (storage) => storage.failReads(new RegExp(FIRST_PAGE_KEY))],
  ])('rebuilds a page that %s', async (_, injectFault) => {
    const { storage, summaries } = await createSeededStorage(MAX_PAGE_ITEM_COUNT + 1);
    injectFault(storage);

    expect(await loadSummaries(storage)).toEqual(summaries);
  });

  it('stores a rebuilt page, so that the next launch reads no swing', async () => {
    const { storage, summaries } = await createSeededStorage(3);
    storage.values.set(FIRST_PAGE_KEY, CORRUPT_VALUE);

    await loadSummaries(storage);

    storage.failReads(SWING_KEYS);
    expect(await loadSummaries(storage)).toEqual(summaries);
  });

  it('rebuilds in memory when the disk is full', async () => {
    const { storage, summaries } = await createSeededStorage(3);
    storage.values.set(FIRST_PAGE_KEY, CORRUPT_VALUE);
    storage.failWrites();

    expect(await loadSummaries(storage)).toEqual(summaries);
  });

  it('replaces a corrupt page', async () => {
    const { storage } = await createSeededStorage(3);
    storage.values.set(FIRST_PAGE_KEY, CORRUPT_VALUE);

    await loadSummaries(storage);

    expect(storage.values.get(FIRST_PAGE_KEY)).not.toBe(CORRUPT_VALUE);
  });

  it('leaves a page of a newer version intact', async () => {
    const { storage } = await createSeededStorage(3);
    storage.values.set(FIRST_PAGE_KEY, NEWER_VALUE);

    await loadSummaries(storage);

    expect(storage.values.get(FIRST_PAGE_KEY)).toBe(NEWER_VALUE);
  });

  it.each([
    ['corrupt', CORRUPT_VALUE],
    ['newer', NEWER_VALUE],
  ])('skips an unindexed %s swing and leaves it in storage', async (_, swingText) => {
    const { storage, summaries } = await createSeededStorage(2);
    const key = getSwingKey(buildSwing().id);
    storage.values.set(key, swingText);

    expect(await loadSummaries(storage)).toEqual(summaries);
    expect(storage.values.get(key)).toBe(swingText);
  });

  it('skips a swing that fails to read during a rebuild', async () => {
    const { storage, summaries } = await createSeededStorage(3);
    storage.values.delete(FIRST_PAGE_KEY);
    storage.failReads(new RegExp(summaries[0].id));

    expect(await loadSummaries(storage)).toEqual(summaries.slice(1));
  });

  it('changes nothing on disk when every read fails', async () => {
    const { storage } = await createSeededStorage(3);
    const expectedValues = new Map(storage.values);
    storage.failReads();

    await loadSummaries(storage);

    expect(storage.reopenStorage().values).toEqual(expectedValues);
  });
});
