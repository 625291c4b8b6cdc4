import { SETTINGS_KEY } from '@/storage/storageKeys';
import { encodeValue } from '@/storage/versionedValue';
import { createFakeLocale } from '@dev/fakes/fakeLocale';
import { createFakeStorage } from '@dev/fakes/fakeStorage';

import {
  createSeededStorage,
  getToastKeys,
  launchApp,
  relaunchApp,
  type TestApp,
} from '../../__tests__/testApp';

function getSettings({ settingsStore }: TestApp) {
  return settingsStore.getState().settings;
}

function launchWithStoredText(storedText: string) {
  return launchApp({ storage: createFakeStorage([[SETTINGS_KEY, storedText]]) });
}

beforeEach(() => jest.useFakeTimers());

describe('settings', () => {
  it("defaults to the speed unit of the device's region", async () => {
    const app = await launchApp({ locale: createFakeLocale({ regionCode: 'US' }) });

    expect(getSettings(app).unit).toBe('mph');
  });

  it('applies a change before its write completes', async () => {
    const app = await launchApp();

    void app.settingsStore.getState().updateSettings({ handed: 'left' });

    expect(getSettings(app).handed).toBe('left');
  });

  it('keeps overlapping changes after a relaunch', async () => {
    const app = await launchApp();
    const { updateSettings } = app.settingsStore.getState();

    await Promise.all([updateSettings({ handed: 'left' }), updateSettings({ unit: 'mph' })]);

    expect(getSettings(await relaunchApp(app))).toMatchObject({ handed: 'left', unit: 'mph' });
  });

  it('does not write the deleted settings back with an overlapping change', async () => {
    const app = await launchApp();
    const { updateSettings, deleteSettings } = app.settingsStore.getState();
    await updateSettings({ goalsKmh: { golf: 150 } });

    await Promise.all([deleteSettings(), updateSettings({ defaultSport: 'golf' })]);

    expect(getSettings(await relaunchApp(app)).goalsKmh).toEqual({});
  });

  it('shows a toast when a change cannot be written', async () => {
    const app = await launchApp();
    app.storage.failWrites();

    await app.settingsStore.getState().updateSettings({ handed: 'left' });

    expect(getToastKeys(app)).toEqual(['storage.saveFailed']);
  });

  it('resets only an invalid field', async () => {
    const app = await launchWithStoredText(encodeValue({ unit: 'knots', handed: 'left' }));

    expect(getSettings(app)).toMatchObject({ unit: 'kmh', handed: 'left' });
  });

  it('loads the defaults when the stored value is corrupt', async () => {
    const { settingsStore } = await launchWithStoredText('{"version":1,"da');

    expect(settingsStore.getState()).toMatchObject({ isLoaded: true, settings: { unit: 'kmh' } });
  });

  it('leaves settings of a newer format version intact', async () => {
    const newerText = '{"version":2,"data":{"unit":"mph"}}';
    const { settingsStore, storage } = await launchWithStoredText(newerText);

    await settingsStore.getState().updateSettings({ handed: 'left' });

    expect(storage.values.get(SETTINGS_KEY)).toBe(newerText);
  });
});

describe('after a read error at launch', () => {
  async function launchWithReadError() {
    const storage = await createSeededStorage({
      settings: { unit: 'mph', goalsKmh: { golf: 150 } },
    });
    storage.failReads();
    return launchApp({ storage });
  }

  it('finishes loading', async () => {
    const { settingsStore } = await launchWithReadError();

    expect(settingsStore.getState().isLoaded).toBe(true);
  });

  it('does not overwrite the stored settings while reads fail', async () => {
    const app = await launchWithReadError();

    await app.settingsStore.getState().updateSettings({ handed: 'left' });

    expect(getSettings(await relaunchApp(app)).unit).toBe('mph');
  });

  it('merges every change into the stored settings once a read succeeds', async () => {
    const app = await launchWithReadError();
    await app.settingsStore.getState().updateSettings({ handed: 'left' });
    app.storage.clearFaults();

    await app.settingsStore.getState().updateSettings({ goalsKmh: { tennis: 100 } });

    expect(getSettings(await relaunchApp(app))).toMatchObject({
      unit: 'mph',
      handed: 'left',
      goalsKmh: { golf: 150, tennis: 100 },
    });
  });
});
