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

/** Inserts `reading` in time order, unless it is non-finite or repeats a timestamp. */
function insertReading(buffer: SensorReading[], reading: SensorReading): void {
  const { t, x, y, z } = reading;
  if (!(Number.isFinite(t) && Number.isFinite(x) && Number.isFinite(y) && Number.isFinite(z))) {
    return;
  }

  // Readings nearly always arrive in order, so the search starts at the end.
  let index = buffer.length;
  while (index > 0 && buffer[index - 1].t >= t) index--;
  if (index === buffer.length) buffer.push(reading);
  else if (buffer[index].t !== t) buffer.splice(index, 0, reading);
  if (buffer.length > MAX_BUFFER_LENGTH) buffer.shift();
}

/** A linear search, because the result is at most a few readings from the start. */
function countReadingsUntil(buffer: readonly SensorReading[], timeMs: number): number {
  let count = 0;
  while (count < buffer.length && buffer[count].t <= timeMs) count++;
  return count;
}

function getLatestTimeMs(buffer: readonly SensorReading[]): number {
  return buffer[buffer.length - 1]?.t ?? -Infinity;
}

function isGap(earlier: SensorReading, later: SensorReading): boolean {
  return later.t - earlier.t > MAX_GYRO_INTERVAL_MS;
}

/** Returns the weight of each of `nodes` in the Lagrange polynomial through them, at `timeMs`. */
function computeWeights(nodes: readonly SensorReading[], timeMs: number): number[] {
  return nodes.map((node) => {
    let weight = 1;
    for (let index = 0; index < nodes.length; index++) {
      const otherTimeMs = nodes[index].t;
      if (otherTimeMs !== node.t) weight *= (timeMs - otherTimeMs) / (node.t - otherTimeMs);
    }
    return weight;
  });
}

function applyWeights(
  nodes: readonly SensorReading[],
  weights: readonly number[],
  axis: Axis,
): number {
  // Weighting differences from the first node keeps a clipped plateau free of rounding error.
  const baseValue = nodes[0][axis];
  let difference = 0;
  for (let index = 1; index < nodes.length; index++) {
    difference += weights[index] * (nodes[index][axis] - baseValue);
  }
  return baseValue + difference;
}

/**
 * Interpolates between `readings[nextIndex - 1]` and `readings[nextIndex]`. A cubic keeps the
 * height of a peak, but overshoots beside a clipped plateau or a gap, where a line is used.
 */
function interpolateReading(
  readings: readonly SensorReading[],
  nextIndex: number,
  t: number,
): SensorReading {
  const previous = readings[nextIndex - 1];
  const next = readings[nextIndex];
  const lineWeight = (t - previous.t) / (next.t - previous.t);
  const cubicNodes = readings.slice(Math.max(0, nextIndex - 2), nextIndex + 2);
  const cubicWeights = computeWeights(cubicNodes, t);
  const first = cubicNodes[0];
  const last = cubicNodes[cubicNodes.length - 1];
  const isBesideGap = isGap(first, previous) || isGap(previous, next) || isGap(next, last);

  function interpolateAxis(axis: Axis): number {
    const previousValue = previous[axis];
    const nextValue = next[axis];
    const isBesidePlateau =
      (first !== previous && first[axis] === previousValue) ||
      (last !== next && last[axis] === nextValue);
    return isBesidePlateau || isBesideGap
      ? previousValue + lineWeight * (nextValue - previousValue)
      : applyWeights(cubicNodes, cubicWeights, axis);
  }

  return { t, x: interpolateAxis('x'), y: interpolateAxis('y'), z: interpolateAxis('z') };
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
    const nextIndex = countReadingsUntil(gyroReadings, t);
    if (nextIndex === 0 || t <= lastSampleTimeMs) return;

    // A gap yields one sample, so that a slow sensor is reported as slow and not as silent.
    const previousGyroReading = gyroReadings[nextIndex - 1];
    const hasSampleInInterval = lastSampleTimeMs >= previousGyroReading.t;
    if (hasSampleInInterval && isGap(previousGyroReading, gyroReadings[nextIndex])) return;

    const gyro = interpolateReading(gyroReadings, nextIndex, t);
    gyroReadings.splice(0, Math.max(0, nextIndex - 2));
    lastSampleTimeMs = t;
    onSample({ t, ax: x, ay: y, az: z, gx: gyro.x, gy: gyro.y, gz: gyro.z });
  }

  function pushReading(buffer: SensorReading[], reading: SensorReading): void {
    insertReading(buffer, reading);
    const commonTimeMs = Math.min(getLatestTimeMs(accelReadings), getLatestTimeMs(gyroReadings));
    const readyCount = countReadingsUntil(accelReadings, commonTimeMs - REORDER_WINDOW_MS);
    accelReadings.splice(0, readyCount).forEach(mergeAccelReading);
  }

  return {
    pushAccelReading: (reading) => pushReading(accelReadings, reading),
    pushGyroReading: (reading) => pushReading(gyroReadings, reading),
  };
}
