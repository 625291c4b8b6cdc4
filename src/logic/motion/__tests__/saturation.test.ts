import { clipSample, computePeakReading } from '@dev/simulator/clipping';
import { replaySamples } from '@dev/simulator/replaySamples';
import { createGripOrientation, recordMotion } from '@dev/simulator/sensorModel';
import { createRally, createSwing } from '@dev/simulator/swings';

import { computeRelativeError, replayMotion, surroundWithRest } from './scenarios';
import { GRAVITY_MS2, RAD_PER_DEG } from '../physics';
import { GYRO_AXES } from '../signal/samples';

const SPEED_KMH = 80;
const MOTION = surroundWithRest(createSwing({ sportId: 'tennis', speedKmh: SPEED_KMH }));

describe.each([
  ['the accelerometer at 8 g', { accelRangeMs2: 8 * GRAVITY_MS2 }],
  ['the accelerometer at an unusual range', { accelRangeMs2: 90 }],
  ['the gyroscope at 20 rad/s', { gyroRangeRadS: 20 }],
])('a swing that clips %s', (_description, sensor) => {
  it('is flagged', () => {
    expect(replayMotion(MOTION, 'tennis', sensor).swings[0].isSaturated).toBe(true);
  });

  it('has a max speed within 2.5 percent', () => {
    const [swing] = replayMotion(MOTION, 'tennis', sensor).swings;

    expect(computeRelativeError(swing.maxSpeedKmh, SPEED_KMH)).toBeLessThan(0.025);
  });
});

describe.each([
  ['4 g', { accelRangeMs2: 4 * GRAVITY_MS2 }],
  ['1000 °/s', { gyroRangeRadS: 1000 * RAD_PER_DEG }],
])('a swing on a sensor of %s', (_description, range) => {
  it.each([1, 2, 3, 4])('has a max speed within 6 percent in grip %i', (seed) => {
    const sensor = { ...range, gripOrientation: createGripOrientation(seed) };

    const [swing] = replayMotion(MOTION, 'tennis', sensor).swings;

    expect(computeRelativeError(swing.maxSpeedKmh, SPEED_KMH)).toBeLessThan(0.06);
  });

  it.each([50, 60, 100])('is reported within 400 ms of its end at %i Hz', (sampleRateHz) => {
    const [swing] = replayMotion(MOTION, 'tennis', { ...range, sampleRateHz }).swings;

    expect(swing.emittedAtMs - (swing.startMs + swing.durationMs)).toBeLessThanOrEqual(400);
  });
});

it('flags a swing that clips the accelerometer at 2 g', () => {
  const { swings } = replayMotion(MOTION, 'tennis', {
    accelRangeMs2: 2 * GRAVITY_MS2,
    gripOrientation: createGripOrientation(1),
  });

  expect(swings.map((swing) => swing.isSaturated)).toEqual([true]);
});

it('does not flag a swing within the range', () => {
  expect(replayMotion(MOTION, 'tennis', { accelNoiseMs2: 0.05 }).swings[0].isSaturated).toBe(false);
});

it('keeps the speed of a swing within 2 percent after one that clipped the gyroscope', () => {
  const rally = surroundWithRest(
    createRally({ sportId: 'tennis', speedKmh: SPEED_KMH, strokeCount: 2, strokeIntervalMs: 2500 }),
  );
  const samples = recordMotion(rally, { gripOrientation: createGripOrientation(1) });
  const limitRadS = computePeakReading(samples, GYRO_AXES) / 2;
  const firstStrokeEndMs = rally.strokePeakTimesMs[0] + 500;
  const clippedSamples = samples.map((sample) =>
    sample.t < firstStrokeEndMs ? clipSample(sample, GYRO_AXES, limitRadS) : sample,
  );

  const [, expected] = replaySamples(samples, { sportId: 'tennis' }).swings;
  const [, actual] = replaySamples(clippedSamples, { sportId: 'tennis' }).swings;

  expect(computeRelativeError(actual.maxSpeedKmh, expected.maxSpeedKmh)).toBeLessThan(0.02);
});
