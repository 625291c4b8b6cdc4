import { SPORT_IDS } from '@/logic/models/sport';
import { buildCalibration, buildPlayer } from '@dev/fixtures/builders';
import { createRest } from '@dev/simulator/motion';
import { recordMotion } from '@dev/simulator/sensorModel';
import { createSwing } from '@dev/simulator/swings';
import { createFlick } from '@dev/simulator/transientMotions';

import { launchMeasuringApp, playMotion, TENNIS_SWING } from './measuringApp';
import {
  getListedIds,
  getSessions,
  getToastKeys,
  launchApp,
  readListedSwings,
  relaunchApp,
} from '../../__tests__/testApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a swing on the phone', () => {
  it('is in storage before the session ends', async () => {
    const app = await launchMeasuringApp();

    await playMotion(app, TENNIS_SWING);

    expect(await readListedSwings(await relaunchApp(app))).toMatchObject([
      {
        sportId: 'tennis',
        source: 'phone',
        sessionId: app.measurementStore.getState().session?.id,
        maxSpeedKmh: expect.closeTo(90, -0.5),
      },
    ]);
  });

  it('has phases that add up to its duration', async () => {
    const app = await launchMeasuringApp();

    await playMotion(app, TENNIS_SWING);

    const [{ phases, durationMs }] = await readListedSwings(app);
    expect(phases.prepMs + phases.accelMs + phases.followMs).toBe(durationMs);
  });

  it('is dated by the wall clock', async () => {
    const app = await launchMeasuringApp();
    const peakTimeMs = Date.now() + TENNIS_SWING.strokePeakTimesMs[0];

    await playMotion(app, TENNIS_SWING);

    const [{ startedAtMs, durationMs }] = app.swingStore.getState().summaries;
    expect(startedAtMs).toBeLessThan(peakTimeMs);
    expect(startedAtMs + durationMs).toBeGreaterThan(peakTimeMs);
  });

  it('is not recorded for a 15 m/s² flick in golf', async () => {
    const app = await launchMeasuringApp({ settings: { defaultSport: 'golf' } });

    await playMotion(app, createFlick(15), 3000);

    expect(getListedIds(app)).toEqual([]);
  });

  it('is rejected with a hint above the speed cap', async () => {
    const app = await launchMeasuringApp({ settings: { defaultSport: 'tableTennis' } });

    await playMotion(app, createSwing({ sportId: 'tableTennis', speedKmh: 170 }));

    expect(getToastKeys(app)).toEqual(['measure.rejection.implausibleSpeed']);
  });
});

describe('a phone session', () => {
  it('subtracts the calibration offsets', async () => {
    const gyroBias = { x: 0.1, y: 0.1, z: 0.1 };
    const app = await launchMeasuringApp({ calibration: buildCalibration({ gyroBias }) });

    app.motionSource.playSamples(recordMotion(createRest(9000), { gyroBias }));
    await jest.advanceTimersByTimeAsync(8000);

    // Without the offsets, the bias alone reads as 0.28 km/h.
    expect(app.liveSpeedStore.getState().points.at(-1)?.speedKmh).toBeLessThan(0.1);
  });

  it('is replaced by a new one when the sport changes', async () => {
    const app = await launchMeasuringApp();
    await playMotion(app, TENNIS_SWING);

    app.measurementStore.getState().selectSport('badminton');

    expect([...getSessions(app), app.measurementStore.getState().session]).toMatchObject([
      { sportId: 'tennis', state: 'stopped' },
      { sportId: 'badminton', state: 'measuring' },
    ]);
  });

  it('is not stored without a swing', async () => {
    const app = await launchMeasuringApp();

    SPORT_IDS.forEach(app.measurementStore.getState().selectSport);
    app.measurementStore.getState().stopMeasuring();
    await jest.advanceTimersByTimeAsync(0);

    expect(getSessions(await relaunchApp(app))).toEqual([]);
  });

  it('assigns the swings after a change of player to that player', async () => {
    const guest = buildPlayer();
    const app = await launchMeasuringApp({ otherPlayers: [guest] });
    await playMotion(app, TENNIS_SWING);

    app.measurementStore.getState().selectPlayer(guest.id);
    await playMotion(app, TENNIS_SWING);

    expect(await readListedSwings(app)).toMatchObject([
      { playerId: 'first' },
      { playerId: guest.id },
    ]);
  });

  it("dates a swing with the UTC offset of the device's time zone", async () => {
    const app = await launchMeasuringApp();
    app.locale.setTimeZone('Asia/Kolkata');

    await playMotion(app, TENNIS_SWING);

    expect(await readListedSwings(app)).toMatchObject([{ utcOffsetMinutes: 330 }]);
  });

  it('stores a swing whose write failed together with the next ones', async () => {
    const app = await launchMeasuringApp();
    app.storage.failWrites();
    await playMotion(app, TENNIS_SWING, TENNIS_SWING.durationMs + 2000);
    app.storage.clearFaults();

    await playMotion(app, TENNIS_SWING);
    await playMotion(app, TENNIS_SWING);

    expect(getListedIds(await relaunchApp(app))).toHaveLength(3);
  });

  it('releases the wake lock after ten minutes without a swing', async () => {
    const app = await launchMeasuringApp();

    jest.advanceTimersByTime(600_000);

    expect(app.keepAwake.getWakeLockCount()).toBe(0);
  });

  it('applies a change of handedness to the next stroke', async () => {
    const app = await launchMeasuringApp();
    app.measurementStore.getState().selectHandedness('left');
    await jest.advanceTimersByTimeAsync(500);

    await playMotion(
      app,
      createSwing({ sportId: 'tennis', handedness: 'left', strokeType: 'forehand' }),
    );

    expect(await readListedSwings(app)).toMatchObject([{ strokeSide: 'forehand' }]);
  });

  it('does not start when the sport changes after Stop', async () => {
    const app = await launchMeasuringApp();
    app.measurementStore.getState().stopMeasuring();

    app.measurementStore.getState().selectSport('badminton');

    expect(app.measurementStore.getState().session?.state).toBe('stopped');
  });

  it('does not start without sensors', async () => {
    const app = await launchApp();
    app.motionSource.setAvailable(false);
    await app.measurementStore.getState().checkSensors();

    app.measurementStore.getState().startMeasuring();

    expect(app.measurementStore.getState().session).toBeNull();
  });

  it('holds one wake lock', async () => {
    const app = await launchMeasuringApp();

    expect(app.keepAwake.getWakeLockCount()).toBe(1);
  });

  it('leaks no listener, wake lock or timer on rapid Start, Stop and sport changes', async () => {
    const app = await launchMeasuringApp();
    const { startMeasuring, stopMeasuring } = app.measurementStore.getState();

    for (const sportId of [...SPORT_IDS, ...SPORT_IDS]) {
      startMeasuring();
      startMeasuring();
      app.measurementStore.getState().selectSport(sportId);
      stopMeasuring();
    }
    await jest.advanceTimersByTimeAsync(100);
    app.closeStores();

    expect({
      listenerCount: app.motionSource.getListenerCount(),
      wakeLockCount: app.keepAwake.getWakeLockCount(),
      timerCount: jest.getTimerCount(),
    }).toEqual({ listenerCount: 0, wakeLockCount: 0, timerCount: 0 });
  });
});
