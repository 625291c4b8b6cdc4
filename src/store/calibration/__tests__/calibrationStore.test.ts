import { buildCalibration } from '@dev/fixtures/builders';

import {
  createSeededStorage,
  getToastKeys,
  launchApp,
  launchSeededApp,
  relaunchApp,
  type TestApp,
} from '../../__tests__/testApp';

const NOW = '2026-05-01T08:00:00.000Z';
const OFFSETS = { gyroBias: { x: 0.01, y: 0, z: -0.02 }, accelBias: { x: 0, y: 0, z: 0.1 } };

const calibration = buildCalibration();

function getCalibration({ calibrationStore }: TestApp) {
  return calibrationStore.getState().calibration;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(NOW) }));

describe('calibration', () => {
  it('is absent on a fresh install', async () => {
    expect(getCalibration(await launchApp())).toBeNull();
  });

  it('is kept, with its time, after a relaunch', async () => {
    const app = await launchApp();

    await app.calibrationStore.getState().saveCalibration(OFFSETS);

    expect(getCalibration(await relaunchApp(app))).toEqual({
      ...OFFSETS,
      createdAt: NOW,
      source: 'phone',
    });
  });

  it('resolves to false for a failed write', async () => {
    const app = await launchSeededApp({ calibration });
    app.storage.failWrites();

    expect(await app.calibrationStore.getState().saveCalibration(OFFSETS)).toBe(false);
  });

  it('shows the retry toast for a failed write', async () => {
    const app = await launchSeededApp({ calibration });
    app.storage.failWrites();

    await app.calibrationStore.getState().saveCalibration(OFFSETS);

    expect(getToastKeys(app)).toEqual(['storage.saveRetrying']);
  });

  it('applies the new offsets after a failed write', async () => {
    const app = await launchSeededApp({ calibration });
    app.storage.failWrites();

    await app.calibrationStore.getState().saveCalibration(OFFSETS);

    expect(getCalibration(app)).toMatchObject(OFFSETS);
  });

  it('returns at the next launch after a read error', async () => {
    const storage = await createSeededStorage({ calibration });
    storage.failReads();

    const app = await launchApp({ storage });

    expect(getCalibration(await relaunchApp(app))).toEqual(calibration);
  });
});
