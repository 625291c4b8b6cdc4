import { buildSwing } from '@dev/fixtures/builders';

import {
  getListedIds,
  getToastKeys,
  launchApp,
  launchSeededApp,
  readListedSwings,
  relaunchApp,
  type TestApp,
} from '../../__tests__/testApp';

const swing = buildSwing();
const editedSwing = { ...swing, note: 'Wind' };

beforeEach(() => jest.useFakeTimers());

describe('an edit that is still being written', () => {
  async function startEdit() {
    const app = await launchSeededApp({ swings: [swing] });
    void app.swingStore.getState().editSwing(swing.id, { note: editedSwing.note });
    return app;
  }

  it('is included in a read', async () => {
    const { swingStore } = await startEdit();

    expect(await swingStore.getState().readSwing(swing.id)).toEqual(editedSwing);
  });

  it('is restored by the Undo of a deletion', async () => {
    const app = await startEdit();
    await app.undoStore.getState().deleteSwingWithUndo(swing.id);

    await app.undoStore.getState().undoDeletions();

    expect(await readListedSwings(await relaunchApp(app))).toEqual([editedSwing]);
  });
});

describe('a deleted swing', () => {
  it('shows no error when its note is autosaved', async () => {
    const app = await launchSeededApp({ swings: [swing] });
    await app.undoStore.getState().deleteSwingWithUndo(swing.id);

    await app.swingStore.getState().editSwing(swing.id, { note: 'Wind' });

    expect(getToastKeys(app)).toEqual(['storage.swingsDeleted']);
  });

  it('leaves no error once the failed write of its save is retried', async () => {
    const app = await launchApp();
    app.storage.failWrites(/^swing:/);

    await Promise.all([
      app.swingStore.getState().saveSwing(swing),
      app.undoStore.getState().deleteSwingWithUndo(swing.id),
    ]);

    expect(getToastKeys(app)).toEqual(['storage.swingsDeleted']);
  });

  it('stays listed when Undo follows a read that is in progress', async () => {
    const app = await launchSeededApp({ swings: [swing] });
    await app.undoStore.getState().deleteSwingWithUndo(swing.id);

    await Promise.all([
      app.swingStore.getState().readSwing(swing.id),
      app.undoStore.getState().undoDeletions(),
    ]);

    expect(getListedIds(app)).toEqual([swing.id]);
  });
});

describe('an import that is still being written', () => {
  async function runDuringImport(runOperation: (app: TestApp) => Promise<unknown>) {
    const app = await launchApp();
    const { multiSet } = app.storage;
    let operation: Promise<unknown> | undefined;
    jest.spyOn(app.storage, 'multiSet').mockImplementationOnce((entries) => {
      operation = runOperation(app);
      return multiSet(entries);
    });
    await app.swingStore.getState().importSwings([swing]);
    await operation;
    return app;
  }

  it('does not list a swing that is deleted meanwhile', async () => {
    const app = await runDuringImport(({ undoStore }) =>
      undoStore.getState().deleteSwingWithUndo(swing.id),
    );

    expect(getListedIds(app)).toEqual([]);
  });

  it('lists nothing if all data is deleted meanwhile', async () => {
    const app = await runDuringImport(({ dataStore }) => dataStore.getState().deleteAllData());

    expect(getListedIds(app)).toEqual([]);
  });

  it('keeps an edit that is made meanwhile', async () => {
    const app = await runDuringImport(({ swingStore }) =>
      swingStore.getState().editSwing(swing.id, { note: 'Wind' }),
    );

    expect(app.swingStore.getState().summaries).toMatchObject([{ hasNote: true }]);
  });

  it('keeps the version that Undo saves meanwhile', async () => {
    const app = await runDuringImport(({ swingStore }) =>
      swingStore.getState().saveSwing(editedSwing),
    );

    expect(await readListedSwings(await relaunchApp(app))).toEqual([editedSwing]);
  });
});
