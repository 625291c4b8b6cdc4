import { act, screen } from '@testing-library/react-native';
import { quat } from 'gl-matrix';

import { RETRY_DELAY_MS } from '@/storage/writeQueue';
import { createFakeMotionSource } from '@dev/fakes/fakeMotionSource';
import { REST_POSE } from '@dev/simulator/motion';
import { createShake } from '@dev/simulator/periodicMotions';
import { readStorage } from '@dev/testing/readStorage';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { renderMeasuringApp, TENNIS_SWING } from '@dev/testing/renderMeasuringApp';
import { getButton, getHeading, playMotion, pressButton } from '@dev/testing/screenSteps';

/** The 2 s of sampling, and the wait for the first and the last sample. */
const SAMPLING_DURATION_MS = 2050;

async function startSampling() {
  const { services } = await renderApp();
  // The first button is on Measure's banner, and the second in the modal.
  await pressButton('Calibrate');
  await pressButton('Calibrate');
  return services;
}

describe('opening Calibration', () => {
  it('asks to lay the phone flat', async () => {
    await renderApp();

    await pressButton('Calibrate');

    expect(getHeading('Lay your phone flat')).toBeOnTheScreen();
  });

  it('stops a running session', async () => {
    const services = await renderMeasuringApp();
    await playMotion(services, TENNIS_SWING);

    await pressButton('Calibrate');

    expect((await readStorage(services.storage)).sessions).toMatchObject([{ state: 'stopped' }]);
  });

  it('offers no sampling without motion sensors', async () => {
    const motionSource = createFakeMotionSource();
    motionSource.setAvailable(false);

    await renderApp({ url: '/calibration', services: { motionSource } });

    expect(screen.getByText('Motion sensors not available on this device')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Calibrate' })).not.toBeOnTheScreen();
  });
});

describe('with the phone flat and still', () => {
  it('is still sampling after 1.9 s', async () => {
    await startSampling();

    await advanceTime(1900);

    expect(getHeading('Hold still…')).toBeOnTheScreen();
  });

  it('saves the calibration after 2 s', async () => {
    const { storage } = await startSampling();

    await advanceTime(SAMPLING_DURATION_MS);

    expect(getHeading('Calibration saved')).toBeOnTheScreen();
    expect((await readStorage(storage)).calibration).toMatchObject({ source: 'phone' });
  });

  it('removes the banner from Measure', async () => {
    await startSampling();
    await advanceTime(SAMPLING_DURATION_MS);

    await pressButton('Done');

    expect(getHeading('Measure')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Calibrate' })).not.toBeOnTheScreen();
  });
});

describe('a failed calibration', () => {
  it('asks to keep the device still after a shake', async () => {
    const services = await startSampling();

    await playMotion(services, createShake());

    expect(getHeading('Keep the device still')).toBeOnTheScreen();
  });

  it('saves nothing after a shake', async () => {
    const services = await startSampling();

    await playMotion(services, createShake());

    expect((await readStorage(services.storage)).calibration).toBeNull();
  });

  it('succeeds on Retry once the phone is still', async () => {
    const services = await startSampling();
    await playMotion(services, createShake());

    await pressButton('Retry');
    await advanceTime(SAMPLING_DURATION_MS);

    expect(getHeading('Calibration saved')).toBeOnTheScreen();
  });

  it('reports a phone that is tilted by 20°', async () => {
    const tiltedPose = { ...REST_POSE, orientation: quat.fromEuler(quat.create(), 20, 0, 0) };
    const services = await startSampling();

    await playMotion(services, { durationMs: SAMPLING_DURATION_MS, getPose: () => tiltedPose });

    expect(getHeading('The phone isn’t flat')).toBeOnTheScreen();
  });

  it('reports sensors that stop delivering', async () => {
    const { motionSource } = await startSampling();

    motionSource.setStalled(true);
    await advanceTime(3000);

    expect(getHeading('The sensors didn’t respond')).toBeOnTheScreen();
  });

  it('reports a failed write and offers Retry', async () => {
    const { storage } = await startSampling();

    storage.failWrites();
    await advanceTime(SAMPLING_DURATION_MS);

    expect(getHeading('Calibration not saved')).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
  });

  it('offers Done once the automatic retry of a failed write has succeeded', async () => {
    const { storage } = await startSampling();
    storage.failWrites();
    await advanceTime(SAMPLING_DURATION_MS);

    storage.clearFaults();
    await advanceTime(RETRY_DELAY_MS);

    expect(getButton('Done')).toBeOnTheScreen();
  });
});

describe('leaving during the sampling', () => {
  it('saves nothing after Cancel', async () => {
    const { storage } = await startSampling();

    await pressButton('Cancel');
    await advanceTime(SAMPLING_DURATION_MS);

    expect((await readStorage(storage)).calibration).toBeNull();
  });

  it('releases the sensors and the wake lock', async () => {
    const { motionSource, keepAwake } = await startSampling();

    await pressButton('Close');

    expect(motionSource.getListenerCount()).toBe(0);
    expect(keepAwake.getWakeLockCount()).toBe(0);
  });

  it('resets after the app was in the background', async () => {
    const { appLifecycle } = await startSampling();

    act(appLifecycle.enterBackground);
    await advanceTime(SAMPLING_DURATION_MS);

    expect(getHeading('Lay your phone flat')).toBeOnTheScreen();
  });
});
