import { bisector, pairs, sum } from 'd3-array';

import type { MotionSample } from './types';

/** One sensor's reading, in the units of `MotionSample`. */
export interface SensorReading {
  t: number;
  x: number;
  y: number;
  z: number;
}

export interface SampleMerger {
  pushAccelReading: (reading: SensorReading) => void;
  pushGyroReading: (reading: SensorReading) => void;
}

type Axis = 'x' | 'y' | 'z';

// Long enough at 100 Hz for two later gyroscope readings to arrive, even out of order.
const REORDER_WINDOW_MS = 40;
// Filling a longer gyroscope interval would hide a gap, or a rate under 20 Hz, from the pipeline.
const MAX_GYRO_INTERVAL_MS = 50;
// About 10 s of readings. Bounds the memory of one stream while the other is silent.
const MAX_BUFFER_LENGTH = 1000;

const timeBisector = bisector((reading: SensorReading) => reading.t);

/** Inserts `reading` in time order, unless it is non-finite or repeats a timestamp. */
function insertReading(buffer: SensorReading[], reading: SensorReading): void {
  if (![reading.t, reading.x, reading.y, reading.z].every(Number.isFinite)) return;
  const index = timeBisector.left(buffer, reading.t);
  if (buffer[index]?.t === reading.t) return;
  buffer.splice(index, 0, reading);
  if (buffer.length > MAX_BUFFER_LENGTH) buffer.shift();
}

function getLatestTimeMs(buffer: readonly SensorReading[]): number {
  return buffer[buffer.length - 1]?.t ?? -Infinity;
}

function isGap(earlier: SensorReading, later: SensorReading): boolean {
  return later.t - earlier.t > MAX_GYRO_INTERVAL_MS;
}

/** Evaluates the Lagrange polynomial through `nodes` at `timeMs`. */
function interpolatePolynomial(nodes: SensorReading[], axis: Axis, timeMs: number): number {
  // Weighting differences from the first node keeps a clipped plateau free of rounding error.
  const baseValue = nodes[0][axis];
  const difference = sum(nodes, (node) => {
    let weight = 1;
    for (const otherNode of nodes) {
      if (otherNode !== node) weight *= (timeMs - otherNode.t) / (node.t - otherNode.t);
    }
    return weight * (node[axis] - baseValue);
  });
  return baseValue + difference;
}

/**
 * Interpolates between `readings[nextIndex - 1]` and `readings[nextIndex]`. A cubic keeps the
 * height of a peak, but overshoots beside a clipped plateau or a gap, where a line is used.
 */
function interpolateAxis(
  readings: readonly SensorReading[],
  nextIndex: number,
  axis: Axis,
  timeMs: number,
): number {
  const isBesidePlateau =
    readings[nextIndex - 2]?.[axis] === readings[nextIndex - 1][axis] ||
    readings[nextIndex + 1]?.[axis] === readings[nextIndex][axis];
  const cubicNodes = readings.slice(Math.max(0, nextIndex - 2), nextIndex + 2);
  const isBesideGap = pairs(cubicNodes, isGap).includes(true);
  const nodes =
    isBesidePlateau || isBesideGap ? readings.slice(nextIndex - 1, nextIndex + 1) : cubicNodes;
  return interpolatePolynomial(nodes, axis, timeMs);
}

/**
 * Merges two unpaired, possibly reordered sensor streams into samples in ascending time order.
 * Each sample is an unchanged accelerometer reading with the gyroscope interpolated to its time,
 * and is emitted once both streams are `REORDER_WINDOW_MS` past it.
 */
export function createSampleMerger(onSample: (sample: MotionSample) => void): SampleMerger {
  const accelReadings: SensorReading[] = [];
  const gyroReadings: SensorReading[] = [];
  let lastSampleTimeMs = -Infinity;

  function mergeAccelReading({ t, x, y, z }: SensorReading): void {
    const nextIndex = timeBisector.right(gyroReadings, t);
    if (nextIndex === 0 || t <= lastSampleTimeMs) return;

    // A gap yields one sample, so that a slow sensor is reported as slow and not as silent.
    const previousGyroReading = gyroReadings[nextIndex - 1];
    const hasSampleInInterval = lastSampleTimeMs >= previousGyroReading.t;
    if (hasSampleInInterval && isGap(previousGyroReading, gyroReadings[nextIndex])) return;

    const gx = interpolateAxis(gyroReadings, nextIndex, 'x', t);
    const gy = interpolateAxis(gyroReadings, nextIndex, 'y', t);
    const gz = interpolateAxis(gyroReadings, nextIndex, 'z', t);
    gyroReadings.splice(0, Math.max(0, nextIndex - 2));
    lastSampleTimeMs = t;
    onSample({ t, ax: x, ay: y, az: z, gx, gy, gz });
  }

  function pushReading(buffer: SensorReading[], reading: SensorReading): void {
    insertReading(buffer, reading);
    const commonTimeMs = Math.min(getLatestTimeMs(accelReadings), getLatestTimeMs(gyroReadings));
    const readyCount = timeBisector.right(accelReadings, commonTimeMs - REORDER_WINDOW_MS);
    accelReadings.splice(0, readyCount).forEach(mergeAccelReading);
  }

  return {
    pushAccelReading: (reading) => pushReading(accelReadings, reading),
    pushGyroReading: (reading) => pushReading(gyroReadings, reading),
  };
}
