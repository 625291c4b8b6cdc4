import { max, pairs, range } from 'd3-array';
import { quat, vec3 } from 'gl-matrix';

import type { MotionSample } from '@/logic/motion/types';

import { createDrop, createLob, createToss, createTurnOnTheSpot } from '../handlingMotions';
import { computeAccelMs2 } from '../kinematics';
import { concatenateMotions, createRest, type Motion } from '../motion';
import { createRunning, createShake, createWalking } from '../periodicMotions';
import { recordMotion } from '../sensorModel';
import { createRally, createSwing } from '../swings';
import { createFlick, createJolt, createKnock } from '../transientMotions';

function findPeakAccelMs2(motion: Motion) {
  return max(range(0, motion.durationMs, 0.5), (timeMs) => computeAccelMs2(motion, timeMs));
}

/** Strapdown integration, starting motionless and level. */
function integrateSamples(samples: MotionSample[]) {
  const orientation: quat = [0, 0, 0, 1];
  const velocity: vec3 = [0, 0, 0];
  for (const [previous, { t, ax, ay, az, gx, gy, gz }] of pairs(samples)) {
    const intervalS = (t - previous.t) / 1000;
    const rateSum: vec3 = [gx + previous.gx, gy + previous.gy, gz + previous.gz];
    const angleRad = (vec3.length(rateSum) / 2) * intervalS;
    const step = quat.setAxisAngle([0, 0, 0, 1], vec3.normalize([0, 0, 0], rateSum), angleRad);
    quat.multiply(orientation, orientation, step);
    const [x, y, z] = vec3.transformQuat([0, 0, 0], [ax, ay, az], orientation);
    vec3.scaleAndAdd(velocity, velocity, [x, y, z - 9.81], intervalS);
  }
  return { orientation, velocity };
}

describe.each([
  ['a swing', createSwing({ sportId: 'golf' })],
  ['a rally', createRally({ sportId: 'tableTennis', strokeCount: 2 })],
  ['a flick', createFlick()],
  ['a knock', createKnock()],
  ['a drop', createDrop()],
  ['a toss', createToss()],
  ['a lob', createLob()],
  ['a turn on the spot', createTurnOnTheSpot()],
  ['a jolt', createJolt()],
  ['a shake', createShake(1500)],
  ['walking', createWalking(3000)],
  ['running', createRunning(3000)],
])('%s', (_name, motion) => {
  it('ends in the pose in which it starts', () => {
    const { positionM, orientation } = motion.getPose(motion.durationMs);

    expect(vec3.distance(positionM, motion.getPose(0).positionM)).toBeCloseTo(0, 9);
    expect(Math.abs(quat.dot(orientation, motion.getPose(0).orientation))).toBeCloseTo(1, 9);
  });

  it('yields samples that integrate back to a level, motionless phone', () => {
    const { orientation, velocity } = integrateSamples(
      recordMotion(motion, { sampleRateHz: 2000 }),
    );

    expect(vec3.length(velocity)).toBeLessThan(0.01);
    expect(Math.abs(orientation[3])).toBeCloseTo(1, 6);
  });
});

it('peaks a flick at the requested acceleration', () => {
  expect(findPeakAccelMs2(createFlick(15))).toBeCloseTo(15, 2);
});

it('keeps walking under the lowest trigger', () => {
  expect(findPeakAccelMs2(createWalking(5000))).toBeLessThan(15);
});

it.each([
  ['running', createRunning(4000)],
  ['a shake', createShake()],
  ['a knock', createKnock()],
  ['a drop', createDrop()],
])('exceeds the highest trigger in %s', (_name, motion) => {
  expect(findPeakAccelMs2(motion)).toBeGreaterThan(25);
});

it('reads no specific force in free fall', () => {
  // Sample 40 is at 400 ms, and the fall of 1 m lasts from 180 ms to 632 ms.
  const { ax, ay, az } = recordMotion(createDrop({ spinRadS: 0 }))[40];

  expect(Math.hypot(ax, ay, az)).toBeCloseTo(0, 4);
});

it('reads a specific force in flight that grows with the square of the spin', () => {
  const [slowMs2, fastMs2] = [10, 20].map((spinRadS) => {
    // A toss of 6 m is in flight from 180 ms to 2392 ms, which includes samples 20 to 230.
    const flightSamples = recordMotion(createToss({ heightM: 6, spinRadS })).slice(20, 230);
    return Math.max(...flightSamples.map(({ ax, ay, az }) => Math.hypot(ax, ay, az)));
  });

  expect(fastMs2 / slowMs2).toBeCloseTo(4, 1);
});

it('delays a concatenated motion by the duration of those before it', () => {
  const swing = createSwing({ sportId: 'tennis' });

  const motion = concatenateMotions([createRest(500), swing, createRest(200)]);

  expect(motion.durationMs).toBeCloseTo(swing.durationMs + 700);
  expect(motion.getPose(1700)).toEqual(swing.getPose(1200));
  expect(motion.strokePeakTimesMs).toEqual([swing.strokePeakTimesMs[0] + 500]);
});
