import { deviation, max, min, pairs } from 'd3-array';
import { quat } from 'gl-matrix';

import { computeArmPose } from '../armModel';
import { createRest, REST_POSE, type Trajectory } from '../motion';
import { createGripOrientation, recordMotion } from '../sensorModel';

/** A horizontal circle with a radius of 0.5 m, at 10 rad/s. */
const UNIFORM_CIRCLE: Trajectory = {
  durationMs: 100,
  getPose: (timeMs) =>
    computeArmPose(
      { radiusM: 0.5, planeOrientation: REST_POSE.orientation },
      { armRad: timeMs / 100, wristRad: 0, rollRad: 0 },
    ),
};

it('reads only gravity, on +z, at rest', () => {
  expect(recordMotion(createRest(10))[1]).toEqual({
    t: 10,
    ax: 0,
    ay: 0,
    az: 9.81,
    gx: 0,
    gy: 0,
    gz: 0,
  });
});

it('reads ω²r toward the pivot in uniform circular motion', () => {
  expect(recordMotion(UNIFORM_CIRCLE)[5]).toMatchObject({
    ax: expect.closeTo(-(10 ** 2) * 0.5, 4),
    ay: expect.closeTo(0, 4),
    az: expect.closeTo(9.81, 4),
    gz: expect.closeTo(10, 4),
  });
});

it('reads gravity on +y when the grip holds the phone upright', () => {
  const gripOrientation = quat.fromEuler([0, 0, 0, 1], 90, 0, 0);

  const [sample] = recordMotion(createRest(10), { gripOrientation });

  expect(sample.ay).toBeCloseTo(9.81);
});

it('preserves the angular speed in any grip', () => {
  const gripOrientation = createGripOrientation(3);

  const { gx, gy, gz } = recordMotion(UNIFORM_CIRCLE, { gripOrientation })[5];

  expect(Math.hypot(gx, gy, gz)).toBeCloseTo(10, 4);
});

it('clips each axis at the range', () => {
  const sample = recordMotion(UNIFORM_CIRCLE, { accelRangeMs2: 40, gyroRangeRadS: 8 })[5];

  expect(sample).toMatchObject({ ax: -40, az: expect.closeTo(9.81), gz: 8 });
});

it('adds the biases', () => {
  const [sample] = recordMotion(createRest(10), {
    accelBias: { x: 0.2, y: 0, z: 0 },
    gyroBias: { x: 0, y: -0.05, z: 0 },
  });

  expect(sample).toMatchObject({ ax: 0.2, gy: -0.05 });
});

it('adds noise with the configured standard deviation', () => {
  const samples = recordMotion(createRest(30_000), { accelNoiseMs2: 0.1 });

  expect(deviation(samples, (sample) => sample.ax)).toBeCloseTo(0.1, 2);
});

it('jitters the sample interval within the configured fraction', () => {
  const samples = recordMotion(createRest(5000), { sampleRateHz: 50, jitterFraction: 0.2 });

  const intervalsMs = pairs(samples, (previous, next) => next.t - previous.t);

  expect(deviation(intervalsMs)).toBeGreaterThan(1);
  // Each end of a 20 ms interval moves by up to 4 ms.
  expect(min(intervalsMs)).toBeGreaterThan(12);
  expect(max(intervalsMs)).toBeLessThan(28);
});
