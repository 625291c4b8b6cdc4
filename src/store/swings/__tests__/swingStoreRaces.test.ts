import { buildSwing } from '@dev/fixtures/builders';

import {
  getListedIds,
  getToastKeys,
  launchApp,
  launchSeededApp,
  readListedSwings,
  relaunchApp,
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
    await app.swingStore.getState().deleteSwing(swing.id);

    await app.swingStore.getState().editSwing(swing.id, { note: 'Wind' });

    expect(getToastKeys(app)).toEqual([]);
  });

  it('shows no error when its earlier write fails', async () => {
    const app = await launchApp();
    const { saveSwing, deleteSwing } = app.swingStore.getState();
    app.storage.failWrites();

    await Promise.all([saveSwing(swing), deleteSwing(swing.id)]);

    expect(getToastKeys(app)).toEqual([]);
  });

  it('stays listed when Undo completes during a read that found it missing', async () => {
    const app = await launchSeededApp({ swings: [swing] });
    await app.undoStore.getState().deleteSwingWithUndo(swing.id);
    const { multiGet } = app.storage;
    jest.spyOn(app.storage, 'multiGet').mockImplementationOnce(async (keys) => {
      const entries = await multiGet(keys);
      await app.undoStore.getState().undoDeletions();
      return entries;
    });

    await app.swingStore.getState().readSwing(swing.id);

    expect(getListedIds(app)).toEqual([swing.id]);
  });
});

describe('finishing an import', () => {
  async function startImport() {
    const app = await launchApp();
    const { importBatch, finishImport } = app.swingStore.getState().beginImport();
    await importBatch([swing]);
    return { app, finishImport };
  }

  it('does not list a swing that was deleted after its batch', async () => {
    const { app, finishImport } = await startImport();
    await app.swingStore.getState().deleteSwing(swing.id);

    finishImport();

    expect(getListedIds(app)).toEqual([]);
  });

  it('lists nothing after every swing was deleted', async () => {
    const { app, finishImport } = await startImport();
    await app.swingStore.getState().deleteAllSwings();

    finishImport();

    expect(getListedIds(app)).toEqual([]);
  });

  it('keeps the summary of a swing that was edited after its batch', async () => {
    const { app, finishImport } = await startImport();
    await app.swingStore.getState().editSwing(swing.id, { note: 'Wind' });

    finishImport();

    expect(app.swingStore.getState().summaries).toMatchObject([{ hasNote: true }]);
  });

  it('keeps the summary of a swing that Undo saved after its batch', async () => {
    const { app, finishImport } = await startImport();
    await app.swingStore.getState().saveSwing(editedSwing);

    finishImport();

    expect(app.swingStore.getState().summaries).toMatchObject([{ hasNote: true }]);
  });
});
