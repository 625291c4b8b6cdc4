import { quat } from 'gl-matrix';

import { getProgress } from '../easing';
import { computeGroundTruth } from '../groundTruth';
import type { Motion } from '../motion';

/** Accelerates along x at `peakAccelMs2` · sin(πt) for 1 s, while rotating at 10 rad/s. */
function createHalfSineMotion(peakAccelMs2: number): Motion {
  return {
    durationMs: 1000,
    strokePeakTimesMs: [500],
    getPose(timeMs) {
      const timeS = getProgress(timeMs, 1000);
      const x = (peakAccelMs2 / Math.PI) * (timeS - Math.sin(Math.PI * timeS) / Math.PI);
      return {
        positionM: [x, 0, 0],
        orientation: quat.setAxisAngle([0, 0, 0, 1], [0, 0, 1], 10 * timeS),
      };
    },
  };
}

const TRIGGER_PHASE_RAD = Math.asin(20 / 40);
const END_PHASE_RAD = Math.PI - Math.asin(4 / 40);

it('spans a stroke from the trigger crossing to the end crossing', () => {
  const [truth] = computeGroundTruth(createHalfSineMotion(40), 'tennis');

  expect(truth.startMs).toBeCloseTo((1000 * TRIGGER_PHASE_RAD) / Math.PI, 2);
  expect(truth.startMs + truth.durationMs).toBeCloseTo((1000 * END_PHASE_RAD) / Math.PI, 2);
});

it('adds the wrist term to the velocity gained since the trigger crossing', () => {
  const handSpeedKmh =
    3.6 * (40 / Math.PI) * (Math.cos(TRIGGER_PHASE_RAD) - Math.cos(END_PHASE_RAD));
  const wristSpeedKmh = 3.6 * 10 * 0.9 * 0.5;

  const [truth] = computeGroundTruth(createHalfSineMotion(40), 'tennis');

  expect(truth.maxSpeedKmh).toBeCloseTo(handSpeedKmh + wristSpeedKmh, 1);
});

it('omits a stroke that stays under the trigger', () => {
  expect(computeGroundTruth(createHalfSineMotion(19), 'tennis')).toEqual([]);
});
