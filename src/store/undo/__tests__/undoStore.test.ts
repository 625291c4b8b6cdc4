import { buildPlayer, buildSession, buildSwing } from '@dev/fixtures/builders';

import {
  getListedIds,
  getSessions,
  getToastKeys,
  launchSeededApp,
  pressToastAction,
  readListedSwings,
  relaunchApp,
} from '../../__tests__/testApp';

const firstSwing = buildSwing({ startedAt: '2026-03-14T10:00:00.000Z', note: 'New strings' });
const secondSwing = buildSwing({ startedAt: '2026-03-14T10:01:00.000Z' });

async function launchAndDeleteFirstSwing() {
  const app = await launchSeededApp({ swings: [firstSwing, secondSwing] });
  await app.undoStore.getState().deleteSwingWithUndo(firstSwing.id);
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('deleteSwingWithUndo', () => {
  it('writes the deletion at once', async () => {
    const app = await launchAndDeleteFirstSwing();

    expect(getListedIds(await relaunchApp(app))).toEqual([secondSwing.id]);
  });

  it('stores the whole swing again on Undo within 5 s', async () => {
    const app = await launchAndDeleteFirstSwing();
    await jest.advanceTimersByTimeAsync(4999);

    await pressToastAction(app);

    expect(await readListedSwings(await relaunchApp(app))).toEqual([firstSwing, secondSwing]);
  });

  it("restores the swing's session if that was moved before Undo", async () => {
    const guest = buildPlayer();
    const session = buildSession({ id: firstSwing.sessionId });
    const app = await launchSeededApp({
      otherPlayers: [guest],
      sessions: [session],
      swings: [firstSwing, secondSwing],
    });
    await app.undoStore.getState().deleteSwingWithUndo(firstSwing.id);
    await app.correctionStore.getState().moveSession(session.id, guest.id);

    await app.undoStore.getState().undoDeletions();

    expect(getSessions(app)).toContainEqual(session);
  });

  it('removes the toast after 5 s', async () => {
    const app = await launchAndDeleteFirstSwing();

    await jest.advanceTimersByTimeAsync(5000);

    expect(getToastKeys(app)).toEqual([]);
  });

  it('restores every swing of a series with less than 5 s between deletions', async () => {
    const app = await launchAndDeleteFirstSwing();
    await jest.advanceTimersByTimeAsync(4000);
    await app.undoStore.getState().deleteSwingWithUndo(secondSwing.id);
    await jest.advanceTimersByTimeAsync(4000);

    await pressToastAction(app);

    expect(getListedIds(app)).toEqual([firstSwing.id, secondSwing.id]);
  });

  it('does not restore a deletion that has timed out', async () => {
    const app = await launchAndDeleteFirstSwing();
    await jest.advanceTimersByTimeAsync(5000);
    await app.undoStore.getState().deleteSwingWithUndo(secondSwing.id);

    await pressToastAction(app);

    expect(getListedIds(app)).toEqual([secondSwing.id]);
  });

  it('counts a swing once when two deletions of it overlap', async () => {
    const { toastStore, undoStore } = await launchSeededApp({ swings: [firstSwing] });
    const { deleteSwingWithUndo } = undoStore.getState();

    await Promise.all([deleteSwingWithUndo(firstSwing.id), deleteSwingWithUndo(firstSwing.id)]);

    expect(toastStore.getState().toasts).toMatchObject([{ count: 1 }]);
  });

  it('keeps the swing and reports it after a read error', async () => {
    const app = await launchSeededApp({ swings: [firstSwing] });
    app.storage.failReadsTransiently();

    expect(await app.undoStore.getState().deleteSwingWithUndo(firstSwing.id)).toBe(false);
    expect(getListedIds(app)).toEqual([firstSwing.id]);
    expect(getToastKeys(app)).toEqual(['storage.deleteFailed']);
  });

  it('retries a failed removal', async () => {
    const app = await launchSeededApp({ swings: [firstSwing] });
    app.storage.failRemovals();
    await app.undoStore.getState().deleteSwingWithUndo(firstSwing.id);
    app.storage.clearFaults();

    await jest.advanceTimersByTimeAsync(1000);

    expect(getListedIds(await relaunchApp(app))).toEqual([]);
  });
});
