import memoize from 'lodash/memoize';

import type { SportId } from '@/logic/models/sport';
import type { SwingMeasurement, SwingPath, SwingTempo } from '@/logic/models/swing';
import { roundToDecimals } from '@/logic/motion/rounding';
import { concatenateMotions, createRest } from '@dev/simulator/motion';
import { replaySamples } from '@dev/simulator/replaySamples';
import { recordMotion } from '@dev/simulator/sensorModel';
import type { StrokeOptions, StrokeType } from '@dev/simulator/stroke';
import { createSwing } from '@dev/simulator/swings';

/** Lets the orientation filter find gravity before the backswing. */
const INITIAL_REST_MS = 300;

/** Simulating every swing would take minutes on a phone, so nearby speeds share a simulation. */
const SIMULATED_SPEED_STEP_KMH = 10;

export type MeasurementFactory = (
  sportId: SportId,
  strokeType: StrokeType,
  speedKmh: number,
) => SwingMeasurement;

/** Runs one simulated swing through the app's motion pipeline. */
export function measureSimulatedSwing(options: StrokeOptions): SwingMeasurement {
  const { sportId, handedness = 'right' } = options;
  const motion = concatenateMotions([createRest(INITIAL_REST_MS), createSwing(options)]);
  const { swings } = replaySamples(recordMotion(motion), { sportId, handedness });
  if (swings.length !== 1) {
    const description = JSON.stringify(options);
    throw new Error(`Expected 1 swing for options ${description}, found ${swings.length}`);
  }
  const [{ startMs, emittedAtMs, ...measurement }] = swings;
  return measurement;
}

function roundToTenth(value: number): number {
  return roundToDecimals(value, 1);
}

function scaleTimeMs(timeMs: number, speedRatio: number): number {
  return Math.round(timeMs / speedRatio);
}

function scalePath(path: SwingPath, speedRatio: number): SwingPath {
  return {
    ...path,
    points: path.points.map((point) => ({ ...point, tMs: scaleTimeMs(point.tMs, speedRatio) })),
    maxHandSpeedKmh: roundToTenth(path.maxHandSpeedKmh * speedRatio),
  };
}

function scaleTempo({ backswingMs, downswingMs }: SwingTempo, speedRatio: number): SwingTempo {
  return {
    backswingMs: scaleTimeMs(backswingMs, speedRatio),
    downswingMs: scaleTimeMs(downswingMs, speedRatio),
  };
}

/** Returns the measurement of the same path, travelled faster or slower to reach `speedKmh`. */
function scaleToSpeed(measurement: SwingMeasurement, speedKmh: number): SwingMeasurement {
  const speedRatio = speedKmh / measurement.maxSpeedKmh;
  const durationMs = scaleTimeMs(measurement.durationMs, speedRatio);
  const prepMs = scaleTimeMs(measurement.phases.prepMs, speedRatio);
  const accelMs = scaleTimeMs(measurement.phases.accelMs, speedRatio);
  return {
    ...measurement,
    durationMs,
    maxSpeedKmh: speedKmh,
    avgSpeedKmh: roundToTenth(measurement.avgSpeedKmh * speedRatio),
    handSpeedAtPeakKmh: roundToTenth(measurement.handSpeedAtPeakKmh * speedRatio),
    peakAccelMs2: roundToTenth(measurement.peakAccelMs2 * speedRatio ** 2),
    phases: { prepMs, accelMs, followMs: durationMs - prepMs - accelMs },
    path: measurement.path && scalePath(measurement.path, speedRatio),
    tempo: measurement.tempo && scaleTempo(measurement.tempo, speedRatio),
    samples: measurement.samples.map((sample) => ({
      tMs: scaleTimeMs(sample.tMs, speedRatio),
      accelMs2: roundToTenth(sample.accelMs2 * speedRatio ** 2),
      speedKmh: roundToTenth(sample.speedKmh * speedRatio),
    })),
  };
}

function memoizeFactory(createMeasurement: MeasurementFactory): MeasurementFactory {
  return memoize(createMeasurement, (...parameters) => parameters.join());
}

/** Equal speeds share one measurement, so the samples of 100,000 swings fit in memory. */
export function createMeasurementFactory(): MeasurementFactory {
  const getSimulatedMeasurement = memoizeFactory((sportId, strokeType, speedKmh) =>
    measureSimulatedSwing({ sportId, strokeType, speedKmh, seed: speedKmh }),
  );
  const getScaledMeasurement = memoizeFactory((sportId, strokeType, speedKmh) => {
    const stepCount = Math.round(speedKmh / SIMULATED_SPEED_STEP_KMH);
    const simulatedSpeedKmh = stepCount * SIMULATED_SPEED_STEP_KMH;
    return scaleToSpeed(getSimulatedMeasurement(sportId, strokeType, simulatedSpeedKmh), speedKmh);
  });
  return (sportId, strokeType, speedKmh) =>
    getScaledMeasurement(sportId, strokeType, roundToTenth(speedKmh));
}
