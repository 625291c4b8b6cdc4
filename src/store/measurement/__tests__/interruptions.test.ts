import { createRest } from '@dev/simulator/motion';
import { recordMotion } from '@dev/simulator/sensorModel';

import { launchMeasuringApp, playMotion, TENNIS_SWING } from './measuringApp';
import { getListedIds } from '../../__tests__/testApp';

describe('an interruption', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('follows a move to the background', async () => {
    const app = await launchMeasuringApp();

    app.appLifecycle.enterBackground();

    expect(app.measurementStore.getState()).toMatchObject({
      session: { state: 'interrupted' },
      interruption: 'background',
    });
  });

  it('follows 500 ms without samples', async () => {
    const app = await launchMeasuringApp();

    app.motionSource.setStalled(true);
    await jest.advanceTimersByTimeAsync(550);

    expect(app.measurementStore.getState().interruption).toBe('sensorsStalled');
  });

  it('follows a sustained sample rate of 5 Hz', async () => {
    const app = await launchMeasuringApp();

    app.motionSource.playSamples(recordMotion(createRest(6000), { sampleRateHz: 5 }));
    await jest.advanceTimersByTimeAsync(6000);

    expect(app.measurementStore.getState().interruption).toBe('lowSampleRate');
  });

  it('discards the swing in progress', async () => {
    const app = await launchMeasuringApp();
    await playMotion(app, TENNIS_SWING, TENNIS_SWING.strokePeakTimesMs[0]);

    app.appLifecycle.enterBackground();

    expect(getListedIds(app)).toEqual([]);
  });

  it('is cleared by a new session', async () => {
    const app = await launchMeasuringApp();
    app.appLifecycle.enterBackground();
    const interruptedId = app.measurementStore.getState().session?.id;

    app.measurementStore.getState().startMeasuring();

    const { session, interruption } = app.measurementStore.getState();
    expect(interruption).toBeNull();
    expect(session?.id).not.toBe(interruptedId);
  });
});
