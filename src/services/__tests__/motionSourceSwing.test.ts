import { Platform } from 'react-native';

import { createMotionPipeline } from '@/logic/motion/motionPipeline';
import type { DetectedSwing, MotionSample } from '@/logic/motion/types';
import { concatenateMotions, createRest } from '@dev/simulator/motion';
import { createRandom } from '@dev/simulator/random';
import { createGripOrientation, recordMotion } from '@dev/simulator/sensorModel';
import { createSwing } from '@dev/simulator/swings';

import { createMotionSource } from '../motionSource';
import { Accelerometer, Gyroscope } from './fakeExpoSensors';

jest.mock('expo-sensors', () => jest.requireActual('./fakeExpoSensors'));

const UPTIME_S = 86_400;
const MS2_PER_NATIVE_UNIT = Platform.OS === 'ios' ? -9.80665 : 9.80665;
const HARDWARE_RATE_HZ = 400;
const MAX_DELIVERY_DELAY_MS = 15;

const FOREHAND = concatenateMotions([
  createRest(1000),
  createSwing({ sportId: 'tennis', speedKmh: 90 }),
  createRest(1000),
]);

function recordForehand(sampleRateHz: number, accelRangeMs2 = Infinity) {
  const gripOrientation = createGripOrientation(1);
  return recordMotion(FOREHAND, { sampleRateHz, accelRangeMs2, gripOrientation });
}

/** iOS samples at the requested interval. Android drops events until more than it has elapsed. */
function applyUpdateInterval(sensor: typeof Accelerometer, hardwareSamples: MotionSample[]) {
  const [[intervalMs]] = sensor.setUpdateInterval.mock.calls;
  const minElapsedMs = Platform.OS === 'ios' ? intervalMs : intervalMs + 1;
  let lastTimeMs = -Infinity;
  return hardwareSamples.filter((sample) => {
    const timeMs = Math.floor(sample.t);
    if (timeMs - lastTimeMs < minElapsedMs) return false;
    lastTimeMs = timeMs;
    return true;
  });
}

/** Emits the platform's events: two streams, half a period apart, each event randomly delayed. */
function emitNativeEvents(hardwareSamples: MotionSample[]) {
  const random = createRandom(1);
  const accelEvents = applyUpdateInterval(Accelerometer, hardwareSamples).map((sample) => ({
    sensor: Accelerometer,
    timeMs: sample.t,
    values: [sample.ax, sample.ay, sample.az].map((valueMs2) => valueMs2 / MS2_PER_NATIVE_UNIT),
  }));
  const gyroEvents = applyUpdateInterval(Gyroscope, hardwareSamples.slice(2)).map((sample) => ({
    sensor: Gyroscope,
    timeMs: sample.t,
    values: [sample.gx, sample.gy, sample.gz],
  }));
  const deliveries = [...accelEvents, ...gyroEvents]
    .map((event) => ({
      ...event,
      arrivalMs: event.timeMs + random.drawUniform(0, MAX_DELIVERY_DELAY_MS),
    }))
    .sort((first, second) => first.arrivalMs - second.arrivalMs);

  for (const { sensor, timeMs, values } of deliveries) {
    const [x, y, z] = values;
    sensor.emitEvent({ x, y, z, timestamp: UPTIME_S + timeMs / 1000 });
  }
}

function readThroughAdapter(hardwareSamples: MotionSample[]) {
  const samples: MotionSample[] = [];
  const unsubscribe = createMotionSource().onSample((sample) => samples.push(sample));
  emitNativeEvents(hardwareSamples);
  unsubscribe();
  return samples;
}

function detectSwings(samples: MotionSample[]) {
  const swings: DetectedSwing[] = [];
  const pipeline = createMotionPipeline({
    sportId: 'tennis',
    handedness: 'right',
    onSwing: (swing) => swings.push(swing),
  });
  samples.forEach((sample) => pipeline.pushSample(sample));
  return swings;
}

// Both presets compare with one platform-independent recording, so they agree with each other.
describe(`a forehand delivered as ${Platform.OS} sensor events`, () => {
  it('is sampled at 100 Hz or more', () => {
    const samples = readThroughAdapter(recordForehand(HARDWARE_RATE_HZ));

    expect(Math.round(samples[100].t - samples[0].t)).toBeLessThanOrEqual(1000);
  });

  it('is detected once, as a forehand', () => {
    const swings = detectSwings(readThroughAdapter(recordForehand(HARDWARE_RATE_HZ)));

    expect(swings).toMatchObject([{ strokeSide: 'forehand' }]);
  });

  it.each(['maxSpeedKmh', 'avgSpeedKmh', 'peakAccelMs2', 'durationMs'] as const)(
    'has the %s of a paired 100 Hz recording, within 0.5 percent',
    (metric) => {
      const [expectedSwing] = detectSwings(recordForehand(100));

      const [swing] = detectSwings(readThroughAdapter(recordForehand(HARDWARE_RATE_HZ)));

      expect(swing[metric] / expectedSwing[metric]).toBeCloseTo(1, 2);
    },
  );

  it('is flagged as saturated when the accelerometer clips at 4 g', () => {
    const [swing] = detectSwings(readThroughAdapter(recordForehand(HARDWARE_RATE_HZ, 4 * 9.81)));

    expect(swing.isSaturated).toBe(true);
  });
});
