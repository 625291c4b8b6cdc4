import { recordPulses } from '@dev/simulator/pulses';
import { replaySamples } from '@dev/simulator/replaySamples';
import { createSwing } from '@dev/simulator/swings';

import { computeRelativeError, replayMotion, replayPulses, surroundWithRest } from './scenarios';
import { GRAVITY_MS2 } from '../physics';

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

it('does not flag a swing within the range', () => {
  expect(replayMotion(MOTION, 'tennis', { accelNoiseMs2: 0.05 }).swings[0].isSaturated).toBe(false);
});

it('does not flag a constant reading under the smallest sensor range', () => {
  const pulse = { startMs: 2000, durationMs: 300, peakAccelMs2: 18, isConstant: true };

  expect(replayPulses([pulse], 'tableTennis').swings[0].isSaturated).toBe(false);
});

it('flags a single sample at a common sensor range', () => {
  const pulse = { startMs: 2000, durationMs: 300, peakAccelMs2: 8 * GRAVITY_MS2 };

  expect(replayPulses([pulse]).swings[0].isSaturated).toBe(true);
});

it('reconstructs a reading to at most 2.5 times the limit', () => {
  const samples = recordPulses([{ startMs: 2000, durationMs: 400, peakAccelMs2: 150 }]);
  const clippedSamples = samples.map((sample) => ({ ...sample, ax: Math.min(sample.ax, 40) }));

  const { swings } = replaySamples(clippedSamples, { sportId: 'tennis' });

  expect(swings[0].peakAccelMs2).toBeCloseTo(100, 0);
});
