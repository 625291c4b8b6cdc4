import { range } from 'd3-array';

import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { buildSession } from '@dev/fixtures/builders';

import { MAX_PAGE_ITEM_COUNT } from '../pagedCollection';
import { createSessionRepository } from '../sessionRepository';

describe('createSessionRepository', () => {
  it('stores sessions in pages, not under one key each', async () => {
    const storage = createFakeStorage();
    const sessions = range(MAX_PAGE_ITEM_COUNT + 1).map(() => buildSession());

    await createSessionRepository(storage).writeSessions(sessions);

    expect([...storage.values.keys()]).toEqual(['sessions:0', 'sessions:1']);
  });

  it('keeps filling the last page after a relaunch', async () => {
    const storage = createFakeStorage();
    await createSessionRepository(storage).writeSessions([buildSession()]);

    await createSessionRepository(storage).writeSessions([buildSession()]);

    expect([...storage.values.keys()]).toEqual(['sessions:0']);
  });

  it('replaces a session that is on an earlier page', async () => {
    const storage = createFakeStorage();
    const [first, ...others] = range(MAX_PAGE_ITEM_COUNT + 1).map(() => buildSession());
    await createSessionRepository(storage).writeSessions([first, ...others]);
    const updated = { ...first, swingCount: 9 };

    await createSessionRepository(storage).writeSessions([updated]);

    expect(await createSessionRepository(storage).loadSessions()).toEqual([updated, ...others]);
  });

  it.each([
    ['corrupt', '{"version":1,"data":[{"id"'],
    ['newer', '{"version":2,"data":[]}'],
  ])('leaves a %s page intact and writes to a new one', async (_, pageText) => {
    const storage = createFakeStorage([['sessions:0', pageText]]);
    const session = buildSession();

    await createSessionRepository(storage).writeSessions([session]);

    expect(storage.values.get('sessions:0')).toBe(pageText);
    expect(await createSessionRepository(storage).loadSessions()).toEqual([session]);
  });

  it('merges a page that failed to read with the sessions written meanwhile', async () => {
    const storage = createFakeStorage();
    const [unchanged, original] = [buildSession(), buildSession()];
    await createSessionRepository(storage).writeSessions([unchanged, original]);
    const updated = { ...original, swingCount: 9 };

    storage.failReads();
    await createSessionRepository(storage).writeSessions([updated]);
    storage.clearFaults();

    expect(await createSessionRepository(storage).loadSessions()).toEqual([unchanged, updated]);
  });

  it('rejects an invalid session and keeps its page readable', async () => {
    const storage = createFakeStorage();
    const repository = createSessionRepository(storage);
    const session = buildSession();
    await repository.writeSessions([session]);

    await expect(repository.writeSessions([buildSession({ swingCount: -1 })])).rejects.toThrow();

    expect(await createSessionRepository(storage).loadSessions()).toEqual([session]);
  });

  it('writes a session whose write failed together with the next one', async () => {
    const storage = createFakeStorage();
    const repository = createSessionRepository(storage);
    const [first, second] = [buildSession(), buildSession()];
    storage.failWrites();
    await repository.writeSessions([first]).catch(() => undefined);
    storage.clearFaults();

    await repository.writeSessions([second]);

    expect(await createSessionRepository(storage).loadSessions()).toEqual([first, second]);
  });
});
