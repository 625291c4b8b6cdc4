import { PROFILE_KEY } from '@/storage/storageKeys';
import { createFakeLocale } from '@dev/fakes/fakeLocale';
import { createFakeStorage } from '@dev/fakes/fakeStorage';

import {
  createSeededStorage,
  getSelectedPlayer,
  getToastKeys,
  launchApp,
  relaunchApp,
  type TestApp,
} from '../../__tests__/testApp';

function getSettings({ settingsStore }: TestApp) {
  return settingsStore.getState().settings;
}

function launchWithStoredText(storedText: string) {
  return launchApp({ storage: createFakeStorage([[PROFILE_KEY, storedText]]) });
}

beforeEach(() => jest.useFakeTimers());

describe('settings', () => {
  it("defaults to the speed unit of the device's region", async () => {
    const app = await launchApp({ locale: createFakeLocale({ regionCode: 'US' }) });

    expect(getSettings(app).unit).toBe('mph');
  });

  it('applies a change before its write completes', async () => {
    const app = await launchApp();

    void app.settingsStore.getState().updateSettings({ language: 'de' });

    expect(getSettings(app).language).toBe('de');
  });

  it('keeps overlapping changes after a relaunch', async () => {
    const app = await launchApp();
    const { updateSettings } = app.settingsStore.getState();

    await Promise.all([updateSettings({ language: 'de' }), updateSettings({ unit: 'mph' })]);

    expect(getSettings(await relaunchApp(app))).toMatchObject({ language: 'de', unit: 'mph' });
  });

  it('does not write the deleted settings back with an overlapping change', async () => {
    const app = await launchApp();
    const { updateSettings } = app.settingsStore.getState();
    await updateSettings({ unit: 'mph' });

    await Promise.all([
      app.dataStore.getState().deleteAllData(),
      updateSettings({ defaultSport: 'golf' }),
    ]);

    expect(getSettings(await relaunchApp(app)).unit).toBe('kmh');
  });

  it('shows a toast when a change cannot be written', async () => {
    const app = await launchApp();
    app.storage.failWrites();

    await app.settingsStore.getState().updateSettings({ language: 'de' });

    expect(getToastKeys(app)).toEqual(['storage.saveRetrying']);
  });

  it('resets only an invalid field', async () => {
    const app = await launchWithStoredText(
      '{"version":2,"data":{"settings":{"unit":"knots","language":"de"}}}',
    );

    expect(getSettings(app)).toMatchObject({ unit: 'kmh', language: 'de' });
  });

  it('loads the defaults when the stored value is corrupt', async () => {
    const { settingsStore } = await launchWithStoredText('{"version":1,"da');

    expect(settingsStore.getState().settings.unit).toBe('kmh');
  });

  it('leaves settings of a newer format version intact', async () => {
    const newerText = '{"version":3,"data":{"unit":"mph"}}';
    const { settingsStore, storage } = await launchWithStoredText(newerText);

    await settingsStore.getState().updateSettings({ language: 'de' });

    expect(storage.values.get(PROFILE_KEY)).toBe(newerText);
  });
});

describe('after a read error at launch', () => {
  async function launchWithReadError() {
    const storage = await createSeededStorage({
      settings: { unit: 'mph' },
      player: { goalsKmh: { golf: 150 } },
    });
    storage.failReads();
    return launchApp({ storage });
  }

  it('raises the notice', async () => {
    const { storageStore } = await launchWithReadError();

    expect(storageStore.getState().hasUnloadedData).toBe(true);
  });

  it('does not overwrite the stored settings while reads fail', async () => {
    const app = await launchWithReadError();

    await app.settingsStore.getState().updateSettings({ language: 'de' });

    expect(getSettings(await relaunchApp(app)).unit).toBe('mph');
  });

  it('merges every change into the stored settings once a read succeeds', async () => {
    const app = await launchWithReadError();
    await app.settingsStore.getState().updateSettings({ language: 'de' });
    app.storage.clearFaults();

    await app.playerStore
      .getState()
      .updatePlayer('first', ({ goalsKmh }) => ({ goalsKmh: { ...goalsKmh, tennis: 100 } }));

    const relaunchedApp = await relaunchApp(app);
    expect(getSettings(relaunchedApp)).toMatchObject({ unit: 'mph', language: 'de' });
    expect(getSelectedPlayer(relaunchedApp).goalsKmh).toEqual({ golf: 150, tennis: 100 });
  });
});
