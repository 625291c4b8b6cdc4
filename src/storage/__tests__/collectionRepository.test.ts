import { range } from 'd3-array';

import { createFakeStorage, type FakeStorage } from '@dev/fakes/fakeStorage';
import { buildSession } from '@dev/fixtures/builders';

import { MAX_PAGE_ITEM_COUNT } from '../pagedCollection';
import { createTestContext } from './testContext';
import { createCollectionRepository } from '../collectionRepository';
import { SESSION_FORMAT } from '../formats/entityFormats';

function createSessionRepository(storage: FakeStorage) {
  return createCollectionRepository(createTestContext(storage), {
    keyPrefix: 'sessions:',
    itemFormat: SESSION_FORMAT,
  });
}

async function loadSessions(storage: FakeStorage) {
  const repository = createSessionRepository(storage);
  await repository.loadData();
  return [...repository.state.getState().itemsById.values()];
}

beforeEach(() => jest.useFakeTimers());

describe('createCollectionRepository', () => {
  it('stores sessions in pages, not under one key each', async () => {
    const storage = createFakeStorage();
    const sessions = range(MAX_PAGE_ITEM_COUNT + 1).map(() => buildSession());

    await createSessionRepository(storage).saveItems(sessions);

    expect([...storage.values.keys()]).toEqual(['sessions:0', 'sessions:1']);
  });

  it('keeps filling the last page after a relaunch', async () => {
    const storage = createFakeStorage();
    await createSessionRepository(storage).saveItems([buildSession()]);

    await createSessionRepository(storage).saveItems([buildSession()]);

    expect([...storage.values.keys()]).toEqual(['sessions:0']);
  });

  it('replaces a session that is on an earlier page', async () => {
    const storage = createFakeStorage();
    const [first, ...others] = range(MAX_PAGE_ITEM_COUNT + 1).map(() => buildSession());
    await createSessionRepository(storage).saveItems([first, ...others]);
    const updated = { ...first, swingCount: 9 };

    await createSessionRepository(storage).saveItems([updated]);

    expect(await loadSessions(storage)).toEqual([updated, ...others]);
  });

  it.each([
    ['corrupt', '{"version":1,"data":[{"id"'],
    ['newer', '{"version":3,"data":[]}'],
  ])('leaves a %s page intact and writes to a new one', async (_, pageText) => {
    const storage = createFakeStorage([['sessions:0', pageText]]);
    const session = buildSession();

    await createSessionRepository(storage).saveItems([session]);

    expect(storage.values.get('sessions:0')).toBe(pageText);
    expect(await loadSessions(storage)).toEqual([session]);
  });

  it('merges a page that failed to read with the sessions written meanwhile', async () => {
    const storage = createFakeStorage();
    const [unchanged, original] = [buildSession(), buildSession()];
    await createSessionRepository(storage).saveItems([unchanged, original]);
    const updated = { ...original, swingCount: 9 };

    storage.failReadsTransiently();
    await createSessionRepository(storage).saveItems([updated]);
    storage.clearFaults();

    expect(await loadSessions(storage)).toEqual([unchanged, updated]);
  });

  it('keeps the page of an invalid session readable', async () => {
    const storage = createFakeStorage();
    const repository = createSessionRepository(storage);
    const session = buildSession();
    await repository.saveItems([session]);

    await repository.saveItems([buildSession({ swingCount: -1 })]);

    expect(await loadSessions(storage)).toEqual([session]);
  });

  it('leaves an invalid session in its page when it rewrites the page', async () => {
    const storage = createFakeStorage([['sessions:0', '{"version":2,"data":[{"id":"invalid"}]}']]);

    await createSessionRepository(storage).saveItems([buildSession()]);

    expect(storage.values.get('sessions:0')).toContain('{"id":"invalid"}');
  });

  it('writes a session whose write failed together with the next one', async () => {
    const storage = createFakeStorage();
    const repository = createSessionRepository(storage);
    const [first, second] = [buildSession(), buildSession()];
    storage.failWrites();
    await repository.saveItems([first]);
    storage.clearFaults();

    await repository.saveItems([second]);

    expect(await loadSessions(storage)).toEqual([first, second]);
  });
});
