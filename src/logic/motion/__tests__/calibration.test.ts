import { quat } from 'gl-matrix';

import { createRest } from '@dev/simulator/motion';
import { createShake } from '@dev/simulator/periodicMotions';
import { recordMotion, type SensorModel } from '@dev/simulator/sensorModel';

import { CALIBRATION_DURATION_MS, evaluateCalibration } from '../calibration';

function recordRest(sensor: Partial<SensorModel> = {}) {
  return recordMotion(createRest(CALIBRATION_DURATION_MS), sensor);
}

function recordTiltedRest(tiltDeg: number) {
  return recordRest({ gripOrientation: quat.fromEuler([0, 0, 0, 1], tiltDeg, 0, 0) });
}

function matchAxes(x: number, y: number, z: number) {
  return { x: expect.closeTo(x), y: expect.closeTo(y), z: expect.closeTo(z) };
}

it('measures the gyroscope bias through noise', () => {
  const samples = recordRest({ gyroBias: { x: 0.11, y: -0.05, z: 0.02 }, gyroNoiseRadS: 0.01 });

  expect(evaluateCalibration(samples)).toMatchObject({
    offsets: { gyroBias: matchAxes(0.11, -0.05, 0.02) },
  });
});

it('measures the accelerometer bias along gravity', () => {
  const samples = recordRest({ accelBias: { x: 0, y: 0, z: 0.3 } });

  expect(evaluateCalibration(samples)).toMatchObject({
    offsets: { accelBias: matchAxes(0, 0, 0.3) },
  });
});

it('excludes the tilt of a camera bump from the bias', () => {
  expect(evaluateCalibration(recordTiltedRest(4))).toMatchObject({
    offsets: { accelBias: matchAxes(0, 0, 0) },
  });
});

it('ignores a tap in the first 300 ms', () => {
  const samples = recordRest().map((sample) => (sample.t < 300 ? { ...sample, az: 14 } : sample));

  expect(evaluateCalibration(samples).outcome).toBe('valid');
});

it('ignores a non-finite sample', () => {
  const samples = recordRest().map((sample) =>
    sample.t === 1000 ? { ...sample, gx: Infinity } : sample,
  );

  expect(evaluateCalibration(samples).outcome).toBe('valid');
});

it.each([
  ['a shake', recordMotion(createShake(CALIBRATION_DURATION_MS))],
  ['an acceleration deviation above 0.15 m/s²', recordRest({ accelNoiseMs2: 0.2 })],
  ['a rotation deviation above 0.03 rad/s', recordRest({ gyroNoiseRadS: 0.04 })],
  ['a steady rotation above 0.2 rad/s', recordRest({ gyroBias: { x: 0, y: 0, z: 0.25 } })],
])('reports movement for %s', (_description, samples) => {
  expect(evaluateCalibration(samples).outcome).toBe('moved');
});

it.each([
  [14, 'valid'],
  [16, 'notFlat'],
  [180, 'valid'],
])('classifies a tilt of %d° as %s', (tiltDeg, expectedOutcome) => {
  expect(evaluateCalibration(recordTiltedRest(tiltDeg)).outcome).toBe(expectedOutcome);
});

it.each([
  ['no samples', []],
  ['a 5 Hz stream', recordRest({ sampleRateHz: 5 })],
])('reports too few samples for %s', (_description, samples) => {
  expect(evaluateCalibration(samples).outcome).toBe('tooFewSamples');
});
