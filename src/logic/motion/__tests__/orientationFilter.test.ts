import { vec3, type ReadonlyQuat } from 'gl-matrix';

import { concatenateMotions, createRest, type Motion } from '@dev/simulator/motion';
import { createGripOrientation, recordMotion } from '@dev/simulator/sensorModel';
import { createRally } from '@dev/simulator/swings';

import { RAD_PER_DEG } from '../physics';
import { createOrientationFilter } from '../signal/orientationFilter';
import type { MotionSample } from '../types';
import { rotateByInverse } from '../vectors';

const RALLY = createRally({ sportId: 'tennis', strokeCount: 15 });

function computeTiltErrorDeg(actual: ReadonlyQuat, expected: ReadonlyQuat) {
  const [actualUp, expectedUp] = [actual, expected].map((orientation) =>
    rotateByInverse([0, 0, 1], orientation),
  );
  return vec3.angle(actualUp, expectedUp) / RAD_PER_DEG;
}

function computeTiltErrorsDeg(motion: Motion, samples: MotionSample[]) {
  const filter = createOrientationFilter();
  return samples.map((sample) =>
    computeTiltErrorDeg(filter.updateOrientation(sample), motion.getPose(sample.t).orientation),
  );
}

it.each<[string, ReadonlyQuat]>([
  ['in an arbitrary grip', createGripOrientation(3)],
  ['face down', [1, 0, 0, 0]],
])('finds the tilt of a device %s from the first sample', (_description, gripOrientation) => {
  const [sample] = recordMotion(createRest(10), { gripOrientation });

  const orientation = createOrientationFilter().updateOrientation(sample);

  expect(computeTiltErrorDeg(orientation, gripOrientation)).toBeLessThan(0.1);
});

it('keeps the tilt within 3° through the centripetal acceleration of a rally', () => {
  const motion = concatenateMotions([createRest(500), RALLY]);

  expect(Math.max(...computeTiltErrorsDeg(motion, recordMotion(motion)))).toBeLessThan(3);
});

it('converges within five seconds when it starts in mid-stroke', () => {
  const samples = recordMotion(RALLY).filter(({ t }) => t >= RALLY.strokePeakTimesMs[0]);

  expect(Math.max(...computeTiltErrorsDeg(RALLY, samples).slice(500))).toBeLessThan(5);
});

it('bounds the tilt error that gyroscope bias causes', () => {
  const motion = createRest(60_000);
  const samples = recordMotion(motion, { gyroBias: { x: 0.02, y: 0, z: 0 } });

  expect(Math.max(...computeTiltErrorsDeg(motion, samples))).toBeLessThan(4);
});

it('recovers within three seconds at rest from a spurious rotation', () => {
  const motion = createRest(8100);
  const samples = recordMotion(motion).map((sample) =>
    sample.t > 5000 && sample.t <= 5100 ? { ...sample, gx: 8 } : sample,
  );

  expect(computeTiltErrorsDeg(motion, samples).at(-1)).toBeLessThan(1);
});

it('recovers within two seconds of a rally from a rotation that was lost to clipping', () => {
  const motion = concatenateMotions([createRest(500), RALLY]);
  const peakMs = motion.strokePeakTimesMs[3];
  const samples = recordMotion(motion).filter(({ t }) => t <= peakMs + 2000);
  const filter = createOrientationFilter();

  const errorsDeg = samples.map((sample) => {
    const orientation =
      Math.abs(sample.t - peakMs) < 50
        ? filter.updateOrientation({ ...sample, gx: sample.gx - 8 }, ['gx'])
        : filter.updateOrientation(sample);
    return computeTiltErrorDeg(orientation, motion.getPose(sample.t).orientation);
  });

  expect(Math.max(...errorsDeg)).toBeGreaterThan(20);
  expect(errorsDeg.at(-1)).toBeLessThan(7);
});

describe('the tilt', () => {
  function isTiltSettledAfter(samples: MotionSample[]): boolean {
    const filter = createOrientationFilter();
    for (const sample of samples) filter.updateOrientation(sample);
    return filter.isTiltSettled();
  }

  function recordFromMidStroke(durationMs: number): MotionSample[] {
    const [startMs] = RALLY.strokePeakTimesMs;
    return recordMotion(RALLY).filter(({ t }) => t >= startMs && t <= startMs + durationMs);
  }

  it('is settled after 200 ms at rest', () => {
    expect(isTiltSettledAfter(recordMotion(createRest(200)))).toBe(true);
  });

  it('is not settled one second after a start in mid-stroke', () => {
    expect(isTiltSettledAfter(recordFromMidStroke(1000))).toBe(false);
  });

  it('is settled three seconds after a start in mid-stroke', () => {
    expect(isTiltSettledAfter(recordFromMidStroke(3000))).toBe(true);
  });
});
