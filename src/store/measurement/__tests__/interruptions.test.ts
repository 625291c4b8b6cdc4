import { createRest } from '@dev/simulator/motion';
import { recordMotion } from '@dev/simulator/sensorModel';

import { launchMeasuringApp, playMotion, TENNIS_SWING } from './measuringApp';
import { getListedIds, getSessions } from '../../__tests__/testApp';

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

  it('is cleared by Resume', async () => {
    const app = await launchMeasuringApp();
    app.appLifecycle.enterBackground();

    app.measurementStore.getState().startMeasuring();

    expect(app.measurementStore.getState().interruption).toBeNull();
  });

  it('leaves one session when Resume follows', async () => {
    const app = await launchMeasuringApp();
    await playMotion(app, TENNIS_SWING);
    app.appLifecycle.enterBackground();
    app.appLifecycle.enterForeground();

    app.measurementStore.getState().startMeasuring();
    await playMotion(app, TENNIS_SWING);

    expect(getSessions(app)).toMatchObject([{ state: 'measuring', endedAt: null, swingCount: 2 }]);
  });

  it('is cleared by a change of sport', async () => {
    const app = await launchMeasuringApp();
    app.appLifecycle.enterBackground();

    app.measurementStore.getState().selectSport('golf');

    expect(app.measurementStore.getState()).toMatchObject({
      interruption: null,
      session: { state: 'stopped' },
    });
  });

  it('stops the session if it lasts ten minutes', async () => {
    const app = await launchMeasuringApp();
    app.appLifecycle.enterBackground();

    jest.setSystemTime(Date.now() + 600_000);
    app.appLifecycle.enterForeground();

    expect(app.measurementStore.getState()).toMatchObject({
      interruption: null,
      hasTimedOut: true,
    });
  });
});
