import { range } from 'd3-array';
import { quat, vec3 } from 'gl-matrix';

import type { MotionSample } from '@/logic/motion/types';
import { computeKinematics } from '@dev/simulator/kinematics';
import { concatenateMotions, createRest, type Motion } from '@dev/simulator/motion';
import { recordMotion } from '@dev/simulator/sensorModel';
import { createRally, createSwing } from '@dev/simulator/swings';

import { validateRecording } from '../recordingValidation';

type Column = keyof MotionSample;

const ACCEL_COLUMNS: Column[] = ['ax', 'ay', 'az'];
const GYRO_COLUMNS: Column[] = ['gx', 'gy', 'gz'];
const DEG_PER_RAD = 180 / Math.PI;

const swing = concatenateMotions([createRest(1000), createSwing({ sportId: 'tennis' })]);
const swingSamples = recordMotion(swing);
const rally = createRally({ sportId: 'tableTennis', strokeCount: 12 });
const rallySamples = recordMotion(rally).slice(100, -100);

function scaleColumns(samples: MotionSample[], columns: Column[], factor: number) {
  return samples.map((sample) => ({
    ...sample,
    ...Object.fromEntries(columns.map((column) => [column, sample[column] * factor])),
  }));
}

function removeGravity(samples: MotionSample[], motion: Motion) {
  return samples.map((sample) => {
    const { acceleration, orientation } = computeKinematics(motion, sample.t);
    const worldToDevice = quat.conjugate(quat.create(), orientation);
    const [ax, ay, az] = vec3.transformQuat(vec3.create(), acceleration, worldToDevice);
    return { ...sample, ax, ay, az };
  });
}

function replaceSamples(index: number, deleteCount: number, ...insertedSamples: MotionSample[]) {
  return [
    ...swingSamples.slice(0, index),
    ...insertedSamples,
    ...swingSamples.slice(index + deleteCount),
  ];
}

describe.each([
  ['a swing after rest', swing, swingSamples],
  ['a rally without rest', rally, rallySamples],
])('%s', (_description, motion, samples) => {
  it('is valid in the expected units', () => {
    expect(() => validateRecording(samples)).not.toThrow();
  });

  it.each([
    ['in seconds', scaleColumns(samples, ['t'], 1e-3)],
    ['in microseconds', scaleColumns(samples, ['t'], 1e3)],
    ['in nanoseconds', scaleColumns(samples, ['t'], 1e6)],
    ['in g', scaleColumns(samples, ACCEL_COLUMNS, 1 / 9.81)],
    ['without gravity', removeGravity(samples, motion)],
    ['in °/s', scaleColumns(samples, GYRO_COLUMNS, DEG_PER_RAD)],
    ['newest first', [...samples].reverse()],
  ])('is rejected with the cause "%s"', (cause, invalidSamples) => {
    expect(() => validateRecording(invalidSamples)).toThrow(cause);
  });
});

it('rejects rotation in °/s that stays within the range of a gyroscope', () => {
  const slowMotion = {
    durationMs: swing.durationMs * 30,
    getPose: (timeMs: number) => swing.getPose(timeMs / 30),
  };
  const samples = recordMotion(slowMotion, { sampleRateHz: 25 }).filter(({ gz }) => gz !== 0);

  expect(() => validateRecording(scaleColumns(samples, GYRO_COLUMNS, DEG_PER_RAD))).toThrow('°/s');
});

it('names the times at which the clock restarts', () => {
  const samples = [...swingSamples.slice(0, 101), ...swingSamples];

  expect(() => validateRecording(samples)).toThrow('the clock restarts: t falls from 1000 to 0');
});

it('rejects times that are rounded to whole seconds', () => {
  const samples = swingSamples.map((sample) => ({ ...sample, t: Math.round(sample.t / 1000) }));

  expect(() => validateRecording(samples)).toThrow('whole seconds');
});

it('rejects a recording without a finite row', () => {
  expect(() => validateRecording(scaleColumns(swingSamples, ['gx'], NaN))).toThrow('every row');
});

it.each([
  ['clipped sensors', recordMotion(swing, { accelRangeMs2: 2 * 9.81, gyroRangeRadS: 4 })],
  ['a low sample rate', recordMotion(swing, { sampleRateHz: 5 })],
  ['a gap', replaceSamples(150, 80)],
  ['a duplicated row', replaceSamples(150, 0, swingSamples[150])],
  ['two swapped rows', replaceSamples(150, 2, swingSamples[151], swingSamples[150])],
  ['a non-finite row', replaceSamples(150, 1, { ...swingSamples[150], ax: NaN })],
  ['a single row', swingSamples.slice(0, 1)],
  [
    'mostly free fall',
    range(0, 1200, 10).map((t) => ({ ...swingSamples[0], t, az: t < 200 ? 9.81 : 0 })),
  ],
])('accepts a recording with %s', (_description, samples) => {
  expect(() => validateRecording(samples)).not.toThrow();
});
