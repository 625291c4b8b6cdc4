import { least, max, pairs, range, sum } from 'd3-array';
import { vec3 } from 'gl-matrix';

import { computeKinematics } from '@dev/simulator/kinematics';
import type { Motion } from '@dev/simulator/motion';
import { computePathErrorM } from '@dev/simulator/pathError';
import { recordPulses } from '@dev/simulator/pulses';
import { replaySamples } from '@dev/simulator/replaySamples';
import { createGripOrientation, recordMotion } from '@dev/simulator/sensorModel';
import { createRally, createSwing } from '@dev/simulator/swings';

import { SPORT_IDS } from '../../../models/sport';
import {
  computeRelativeError,
  convertToFrames,
  replayMotion,
  surroundWithRest,
} from '../../__tests__/scenarios';
import { createFrameConverter } from '../../signal/frameConverter';
import type { DetectedSwing } from '../../types';
import { measureHandPath } from '../handPath';

const TENNIS_SWING = surroundWithRest(createSwing({ sportId: 'tennis', speedKmh: 90 }));
const RALLY = surroundWithRest(createRally({ sportId: 'tennis', strokeCount: 5 }));

function getPath({ path, pathOmissionReason }: DetectedSwing) {
  if (!path) throw new Error(`Expected a path, but pathOmissionReason is ${pathOmissionReason}`);
  return path;
}

function computeErrorM(swing: DetectedSwing, motion: Motion) {
  return computePathErrorM(
    getPath(swing).points,
    (tMs) => motion.getPose(swing.startMs + tMs).positionM,
  );
}

describe.each(SPORT_IDS)('the path of a %s swing', (sportId) => {
  const motion = surroundWithRest(createSwing({ sportId }));
  const [swing] = replayMotion(motion, sportId).swings;
  const path = getPath(swing);
  const timesMs = range(path.points[0].tMs, swing.durationMs, 4).map((tMs) => swing.startMs + tMs);

  it('is within 5 cm of the exact positions', () => {
    expect(computeErrorM(swing, motion)).toBeLessThan(0.05);
  });

  it('has the exact top hand speed within 3 %', () => {
    const speedsMps = timesMs.map((timeMs) =>
      vec3.length(computeKinematics(motion, timeMs).velocity),
    );

    expect(computeRelativeError(path.maxHandSpeedKmh, Math.max(...speedsMps) * 3.6)).toBeLessThan(
      0.03,
    );
  });

  it('has the exact length within 5 %', () => {
    const positionsM = timesMs.map((timeMs) => motion.getPose(timeMs).positionM);

    expect(computeRelativeError(path.lengthM, sum(pairs(positionsM, vec3.distance)))).toBeLessThan(
      0.05,
    );
  });

  it('has the tilt of the exact plane at impact within 5°', () => {
    const { velocity, acceleration } = computeKinematics(motion, motion.strokePeakTimesMs[0]);
    const tiltRad = vec3.angle(vec3.cross([0, 0, 0], velocity, acceleration), [0, 0, 1]);

    expect(Math.abs(path.planeTiltDeg - (tiltRad * 180) / Math.PI)).toBeLessThan(5);
  });
});

describe('accuracy', () => {
  it.each([
    ['50 Hz and jitter', { sampleRateHz: 50, jitterFraction: 0.2 }],
    ['200 Hz', { sampleRateHz: 200 }],
    ['another grip', { gripOrientation: createGripOrientation(1) }],
    ['noise', { accelNoiseMs2: 0.1, gyroNoiseRadS: 0.01 }],
    ['an accelerometer bias', { accelBias: { x: 0.15, y: -0.1, z: 0.2 } }],
    ['a gyroscope bias', { gyroBias: { x: 0.03, y: -0.02, z: 0.02 } }],
    ['a range of 8 g', { accelRangeMs2: 8 * 9.81 }],
  ])('is within 8 cm with %s', (_description, sensor) => {
    const [swing] = replayMotion(TENNIS_SWING, 'tennis', sensor).swings;

    expect(computeErrorM(swing, TENNIS_SWING)).toBeLessThan(0.08);
  });

  it('is within 8 cm in a rally, in which the hand never rests', () => {
    const { swings } = replayMotion(RALLY, 'tennis');

    expect(max(swings, (swing) => computeErrorM(swing, RALLY))).toBeLessThan(0.08);
  });

  it('is within 8 cm while the orientation filter recovers from a start in motion', () => {
    const samples = recordMotion(RALLY).filter(({ t }) => t > RALLY.strokePeakTimesMs[0] + 300);

    const [, secondSwing] = replaySamples(samples, { sportId: 'tennis' }).swings;

    expect(computeErrorM(secondSwing, RALLY)).toBeLessThan(0.08);
  });
});

describe('the points', () => {
  const [swing] = replayMotion(TENNIS_SWING, 'tennis', {
    gripOrientation: createGripOrientation(2),
  }).swings;
  const { points } = getPath(swing);
  const steps = pairs(points, (from, to) => ({
    from,
    horizontalM: Math.hypot(to.xM - from.xM, to.yM - from.yM),
    headingRad: Math.atan2(to.yM - from.yM, to.xM - from.xM),
  }));
  const originStep = least(steps, ({ from }) => Math.hypot(from.xM, from.yM, from.zM)) ?? steps[0];

  it('start 300 ms before the swing', () => {
    expect(points[0].tMs).toBe(-300);
  });

  it('start at the takeaway in golf', () => {
    const [golfSwing] = replayMotion(
      surroundWithRest(createSwing({ sportId: 'golf' })),
      'golf',
    ).swings;

    const startMs = golfSwing.startMs + getPath(golfSwing).points[0].tMs;

    // The backswing starts at 2000 ms, and reaches 10 % of its top speed about 120 ms later.
    expect(startMs).toBeCloseTo(2120, -2);
  });

  it('end with the swing', () => {
    expect(points[points.length - 1].tMs).toBe(swing.durationMs);
  });

  it('number at most 64', () => {
    expect(points.length).toBeLessThanOrEqual(64);
  });

  it('are in whole ms and mm', () => {
    const values = points.flatMap(({ tMs, xM, yM, zM }) => [tMs / 1000, xM, yM, zM]);

    expect(values).toEqual(values.map((value) => Number(value.toFixed(3))));
  });

  it('are under 6 cm apart where the hand is fastest', () => {
    expect(max(steps, (step) => step.horizontalM)).toBeLessThan(0.06);
  });

  it('pass the origin at impact', () => {
    expect(
      Math.abs(swing.startMs + originStep.from.tMs - TENNIS_SWING.strokePeakTimesMs[0]),
    ).toBeLessThan(15);
  });

  it('head toward +x at the origin', () => {
    expect(Math.abs(originStep.headingRad)).toBeLessThan(0.1);
  });
});

it('takes the top hand speed from the swing, not from a faster motion before it', () => {
  const frames = convertToFrames(recordMotion(TENNIS_SWING));
  const startMs = Math.round(TENNIS_SWING.strokePeakTimesMs[0] / 10) * 10 + 100;
  const expectedSpeedKmh = vec3.length(computeKinematics(TENNIS_SWING, startMs).velocity) * 3.6;

  const { path } = measureHandPath(frames, { startMs, endMs: startMs + 200 });

  expect(computeRelativeError(path?.maxHandSpeedKmh ?? NaN, expectedSpeedKmh)).toBeLessThan(0.1);
});

describe('an unreliable path', () => {
  const [peakMs] = TENNIS_SWING.strokePeakTimesMs;
  const span = { startMs: peakMs - 200, endMs: peakMs + 200 };
  const samples = recordMotion(TENNIS_SWING);

  it('is omitted if the stream starts 500 ms before the swing', () => {
    const frames = convertToFrames(samples.filter(({ t }) => t > span.startMs - 500));

    expect(measureHandPath(frames, span)).toEqual({
      path: null,
      pathOmissionReason: 'shortLeadIn',
    });
  });

  it('is omitted if a sensor is saturated for 300 ms', () => {
    const { convertSample } = createFrameConverter();
    const frames = samples.map((sample) =>
      convertSample(sample, Math.abs(sample.t - peakMs) < 150 ? ['ax'] : []),
    );

    expect(measureHandPath(frames, span)).toEqual({
      path: null,
      pathOmissionReason: 'sensorLimit',
    });
  });

  it('is omitted if the device gains 15 m/s and never slows down', () => {
    const pulse = { startMs: span.startMs, durationMs: 400, peakAccelMs2: 60 };
    const frames = convertToFrames(recordPulses([pulse]));

    expect(measureHandPath(frames, span)).toEqual({ path: null, pathOmissionReason: 'poorFit' });
  });
});
