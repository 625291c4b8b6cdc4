import { createRest, type Motion } from '@dev/simulator/motion';
import { createShake, createWalking } from '@dev/simulator/periodicMotions';
import { recordMotion, type SensorModel } from '@dev/simulator/sensorModel';
import { createRally, createSwing } from '@dev/simulator/swings';

import { computeRelativeError, surroundWithRest } from './scenarios';
import { createMotionPipeline } from '../motionPipeline';

const BIASED_SENSOR = {
  accelNoiseMs2: 0.05,
  accelBias: { x: 0.2, y: 0, z: 0.4 },
  gyroBias: { x: 0.05, y: 0.05, z: 0 },
};
const SWING = surroundWithRest(createSwing({ sportId: 'tennis', speedKmh: 80 }));

function recordLiveStates(motion: Motion, sensor: Partial<SensorModel> = {}) {
  const pipeline = createMotionPipeline({
    sportId: 'tennis',
    handedness: 'right',
    onSwing: jest.fn(),
  });
  return recordMotion(motion, sensor).map((sample) => {
    pipeline.pushSample(sample);
    return {
      timeMs: sample.t,
      speedKmh: pipeline.getLiveSpeedKmh(),
      isSwinging: pipeline.isSwingInProgress(),
    };
  });
}

function findMaxSpeedKmh(states: { speedKmh: number }[]) {
  return Math.max(...states.map((state) => state.speedKmh));
}

describe('the live speed', () => {
  it('stays near zero through a minute at rest on a biased sensor', () => {
    expect(findMaxSpeedKmh(recordLiveStates(createRest(60_000), BIASED_SENSOR))).toBeLessThan(0.5);
  });

  it('reaches the max speed of a swing', () => {
    expect(computeRelativeError(findMaxSpeedKmh(recordLiveStates(SWING)), 80)).toBeLessThan(0.03);
  });

  it('returns to zero after a rally', () => {
    const motion = surroundWithRest(createRally({ sportId: 'tennis', strokeCount: 10 }));

    expect(recordLiveStates(motion, BIASED_SENSOR).at(-1)?.speedKmh).toBeLessThan(0.5);
  });

  it('does not accumulate during a long shake', () => {
    const states = recordLiveStates(surroundWithRest(createShake(30_000)), BIASED_SENSOR);

    expect(findMaxSpeedKmh(states)).toBeLessThan(30);
  });
});

describe('a swing in progress', () => {
  it('is reported around the peak of a stroke', () => {
    const states = recordLiveStates(SWING).filter(
      ({ timeMs }) => Math.abs(timeMs - SWING.strokePeakTimesMs[0]) < 100,
    );

    expect(states.every((state) => state.isSwinging)).toBe(true);
  });

  it('is not reported after the stroke', () => {
    expect(recordLiveStates(SWING).at(-1)?.isSwinging).toBe(false);
  });

  it('is not reported while walking', () => {
    expect(recordLiveStates(createWalking(10_000)).some((state) => state.isSwinging)).toBe(false);
  });
});
