import { range } from 'd3-array';
import { Platform } from 'react-native';

import type { MotionSample } from '@/logic/motion/types';

import { createMotionSource } from '../motionSource';
import { Accelerometer, Gyroscope } from './fakeExpoSensors';

jest.mock('expo-sensors', () => jest.requireActual('./fakeExpoSensors'));

const UPTIME_S = 5000;
const FACE_UP_Z_G = Platform.OS === 'ios' ? -1 : 1;
const SENSORS = [
  ['accelerometer', Accelerometer],
  ['gyroscope', Gyroscope],
] as const;

/** Emits 200 ms of events from a phone that lies face up and turns at 2 rad/s. */
function emitFaceUpEvents() {
  for (const timestamp of range(UPTIME_S, UPTIME_S + 0.2, 0.01)) {
    Accelerometer.emitEvent({ x: 0, y: 0, z: FACE_UP_Z_G, timestamp });
    Gyroscope.emitEvent({ x: 0, y: 0, z: 2, timestamp });
  }
}

function readFirstFaceUpSample() {
  const samples: MotionSample[] = [];
  createMotionSource().onSample((sample) => samples.push(sample));
  emitFaceUpEvents();
  return samples[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  Accelerometer.removeAllListeners();
  Gyroscope.removeAllListeners();
});

describe('createMotionSource', () => {
  it('is available when both sensors are', async () => {
    expect(await createMotionSource().isAvailable()).toBe(true);
  });

  it.each(SENSORS)('is unavailable without the %s', async (_name, sensor) => {
    sensor.isAvailableAsync.mockResolvedValueOnce(false);

    expect(await createMotionSource().isAvailable()).toBe(false);
  });

  it.each(SENSORS)('sets the %s interval to 10 ms on iOS and 7 ms on Android', (_name, sensor) => {
    createMotionSource().onSample(jest.fn());

    expect(sensor.setUpdateInterval).toHaveBeenCalledWith(Platform.select({ ios: 10, android: 7 }));
  });

  it('reports +9.81 m/s² on z for a phone that lies face up', () => {
    expect(readFirstFaceUpSample().az).toBeCloseTo(9.81);
  });

  it('leaves angular velocity in rad/s, with its sign', () => {
    expect(readFirstFaceUpSample().gz).toBe(2);
  });

  it('converts timestamps from seconds to milliseconds', () => {
    expect(readFirstFaceUpSample().t).toBe(5_000_000);
  });

  it.each(SENSORS)('releases the %s on unsubscribe', (_name, sensor) => {
    const unsubscribe = createMotionSource().onSample(jest.fn());

    unsubscribe();

    expect(sensor.getListenerCount()).toBe(0);
  });

  it('keeps delivering to one subscriber after another unsubscribes', () => {
    const motionSource = createMotionSource();
    const remainingListener = jest.fn();
    const unsubscribeOther = motionSource.onSample(jest.fn());
    motionSource.onSample(remainingListener);

    unsubscribeOther();
    emitFaceUpEvents();

    expect(remainingListener).toHaveBeenCalled();
  });

  it('delivers no buffered reading of an earlier subscription', () => {
    const motionSource = createMotionSource();
    const unsubscribeEarlier = motionSource.onSample(jest.fn());
    emitFaceUpEvents();
    unsubscribeEarlier();
    const laterListener = jest.fn();
    motionSource.onSample(laterListener);

    Accelerometer.emitEvent({ x: 0, y: 0, z: FACE_UP_Z_G, timestamp: UPTIME_S + 60 });
    Gyroscope.emitEvent({ x: 0, y: 0, z: 0, timestamp: UPTIME_S + 60 });

    expect(laterListener).not.toHaveBeenCalled();
  });
});
