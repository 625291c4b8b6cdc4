import { max, min, range } from 'd3-array';
import { vec3 } from 'gl-matrix';

import { SPORT_IDS } from '@/logic/models/sport';
import { SPORT_PROFILES } from '@/logic/motion/sportProfiles';

import { computeGroundTruth } from '../groundTruth';
import { computeAccelMs2, computeKinematics } from '../kinematics';
import type { Motion } from '../motion';
import { recordMotion } from '../sensorModel';
import { SPORT_TECHNIQUES } from '../sportTechniques';
import { createStroke } from '../stroke';
import { createRally, createSwing } from '../swings';

function sampleAccelerations(motion: Motion, startMs: number, endMs: number) {
  return range(startMs, endMs, 2).map((timeMs) => computeAccelMs2(motion, timeMs));
}

/** Returns the vertical component of the rotation axis at the peak of the stroke. */
function computeYawFraction(swing: Motion) {
  const { angularVelocity, orientation } = computeKinematics(swing, swing.strokePeakTimesMs[0]);
  const worldAngularVelocity = vec3.transformQuat([0, 0, 0], angularVelocity, orientation);
  return worldAngularVelocity[2] / vec3.length(worldAngularVelocity);
}

describe.each(SPORT_IDS)('a %s swing', (sportId) => {
  const profile = SPORT_PROFILES[sportId];
  const { minSpeedKmh, maxSpeedKmh } = SPORT_TECHNIQUES[sportId];

  describe.each([minSpeedKmh, maxSpeedKmh, profile.maxPlausibleSpeedKmh + 20])(
    'at %d km/h',
    (speedKmh) => {
      const swing = createSwing({ sportId, speedKmh, seed: speedKmh });
      const [truth] = computeGroundTruth(swing, sportId);
      const endMs = truth.startMs + truth.durationMs;

      it('reaches the requested speed within 0.1 %', () => {
        expect(Math.abs(truth.maxSpeedKmh / speedKmh - 1)).toBeLessThan(0.001);
      });

      it('meets the duration limits', () => {
        expect(truth.durationMs).toBeGreaterThan(profile.minDurationMs);
        expect(truth.durationMs).toBeLessThan(profile.maxDurationMs);
      });

      it('has a single acceleration peak', () => {
        const values = sampleAccelerations(swing, truth.startMs, endMs);

        const peaks = values.filter(
          (value, index) => value > values[index - 1] && value >= values[index + 1],
        );

        expect(peaks).toHaveLength(1);
      });

      it('stays under the trigger in the backswing and the return', () => {
        const values = [
          ...sampleAccelerations(swing, 0, truth.startMs - 1),
          ...sampleAccelerations(swing, endMs, swing.durationMs),
        ];

        expect(max(values)).toBeLessThan(profile.triggerAccelMs2);
      });

      it('stays under the end threshold for 150 ms after the stroke', () => {
        const values = sampleAccelerations(swing, endMs + 1, endMs + 151);

        expect(max(values)).toBeLessThan(profile.endAccelMs2);
      });
    },
  );
});

describe.each(SPORT_IDS)('a %s rally', (sportId) => {
  const rally = createRally({ sportId, strokeCount: 3 });

  it('has a ground truth for every stroke', () => {
    expect(computeGroundTruth(rally, sportId)).toHaveLength(3);
  });

  it('spends less than 150 ms under the end threshold between two strokes', () => {
    const [firstPeakMs, secondPeakMs] = rally.strokePeakTimesMs;

    const lowAccelTimesMs = range(firstPeakMs, secondPeakMs).filter(
      (timeMs) => computeAccelMs2(rally, timeMs) < SPORT_PROFILES[sportId].endAccelMs2,
    );

    expect(lowAccelTimesMs.length).toBeLessThan(150);
  });
});

it('stays above the trigger between the strokes of a fast rally', () => {
  const rally = createRally({
    sportId: 'tennis',
    speedKmh: 100,
    strokeCount: 2,
    strokeIntervalMs: 650,
  });
  const [firstPeakMs, secondPeakMs] = rally.strokePeakTimesMs;

  expect(min(sampleAccelerations(rally, firstPeakMs, secondPeakMs))).toBeGreaterThan(20);
});

it('reaches the requested acceleration in the backswing', () => {
  const swing = createSwing({ sportId: 'tennis', backswingPeakAccelMs2: 30 });
  const [truth] = computeGroundTruth(swing, 'tennis');

  expect(max(sampleAccelerations(swing, 0, truth.startMs))).toBeCloseTo(30, 1);
});

it.each([
  ['right', 'forehand', 1],
  ['right', 'backhand', -1],
  ['left', 'forehand', -1],
  ['left', 'backhand', 1],
] as const)('gives a %s-handed %s a world yaw of sign %d', (handedness, strokeType, sign) => {
  const swing = createSwing({ sportId: 'tennis', handedness, strokeType });

  expect(sign * computeYawFraction(swing)).toBeGreaterThan(0.7);
});

it('rotates an overhead stroke about a nearly horizontal axis', () => {
  const swing = createSwing({ sportId: 'tennis', strokeType: 'overhead' });

  expect(Math.abs(computeYawFraction(swing))).toBeLessThan(0.4);
});

it('takes the hand back above the path of the forward stroke', () => {
  const swing = createSwing({ sportId: 'tennis' });
  const positionsM = range(0, swing.strokePeakTimesMs[0], 2).map(
    (timeMs) => swing.getPose(timeMs).positionM,
  );

  const heightsM = positionsM.filter(([, yM]) => yM < -0.5).map(([, , zM]) => zM);

  expect(heightsM[0] - heightsM[heightsM.length - 1]).toBeGreaterThan(0.05);
});

it('has a golf backswing that is over 5 cm wider than the downswing', () => {
  const swing = createSwing({ sportId: 'golf' });
  const [impactMs] = swing.strokePeakTimesMs;
  const topMs = impactMs - createStroke({ sportId: 'golf' }).durationMs / 2;
  // The hand moves toward +y at impact.
  const getWidthM = (timeMs: number) => -swing.getPose(timeMs).positionM[1];

  const backswingWidthM = Math.max(...range(0, topMs, 2).map(getWidthM));
  const downswingWidthM = Math.max(...range(topMs, impactMs, 2).map(getWidthM));

  expect(backswingWidthM - downswingWidthM).toBeGreaterThan(0.05);
});

it('repeats a swing for the same seed', () => {
  const options = { sportId: 'golf', seed: 7 } as const;

  expect(recordMotion(createSwing(options))).toEqual(recordMotion(createSwing(options)));
});

describe('tennis swings with different seeds', () => {
  const speedsKmh = range(20).map(
    (seed) => computeGroundTruth(createSwing({ sportId: 'tennis', seed }), 'tennis')[0].maxSpeedKmh,
  );

  it('have different speeds', () => {
    expect(new Set(speedsKmh).size).toBe(20);
  });

  it('have speeds between 60 and 110 km/h', () => {
    expect(min(speedsKmh)).toBeGreaterThan(60);
    expect(max(speedsKmh)).toBeLessThan(110);
  });
});

it('rejects a speed of 0', () => {
  expect(() => createSwing({ sportId: 'tennis', speedKmh: 0 })).toThrow(
    'speedKmh must be positive, received 0',
  );
});
