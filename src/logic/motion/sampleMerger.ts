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

function interpolateLine(previous: SensorReading, next: SensorReading, t: number): SensorReading {
  const fraction = (t - previous.t) / (next.t - previous.t);
  return {
    t,
    x: previous.x + fraction * (next.x - previous.x),
    y: previous.y + fraction * (next.y - previous.y),
    z: previous.z + fraction * (next.z - previous.z),
  };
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
  const line = interpolateLine(previous, next, t);
  if (nextIndex < 2 || nextIndex + 1 === readings.length) return line;
  const first = readings[nextIndex - 2];
  const last = readings[nextIndex + 1];
  if (isGap(first, previous) || isGap(previous, next) || isGap(next, last)) return line;

  // In Newton's form, the cubic is the line plus the weighted changes of slope at its two ends.
  const scale = ((t - previous.t) * (t - next.t)) / (last.t - first.t);
  const previousWeight = (scale * (last.t - t)) / (next.t - first.t);
  const nextWeight = (scale * (t - first.t)) / (last.t - previous.t);

  function computeCubicTerm(
    firstValue: number,
    previousValue: number,
    nextValue: number,
    lastValue: number,
  ): number {
    const isBesidePlateau = firstValue === previousValue || nextValue === lastValue;
    if (isBesidePlateau) return 0;
    const slopeBefore = (previousValue - firstValue) / (previous.t - first.t);
    const slope = (nextValue - previousValue) / (next.t - previous.t);
    const slopeAfter = (lastValue - nextValue) / (last.t - next.t);
    return previousWeight * (slope - slopeBefore) + nextWeight * (slopeAfter - slope);
  }

  return {
    t,
    x: line.x + computeCubicTerm(first.x, previous.x, next.x, last.x),
    y: line.y + computeCubicTerm(first.y, previous.y, next.y, last.y),
    z: line.z + computeCubicTerm(first.z, previous.z, next.z, last.z),
  };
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
    // The cubic of a later sample needs at most two of the readings before this one.
    for (let count = nextIndex; count > 2; count--) gyroReadings.shift();
    lastSampleTimeMs = t;
    onSample({ t, ax: x, ay: y, az: z, gx: gyro.x, gy: gyro.y, gz: gyro.z });
  }

  function pushReading(buffer: SensorReading[], reading: SensorReading): void {
    insertReading(buffer, reading);
    const commonTimeMs = Math.min(getLatestTimeMs(accelReadings), getLatestTimeMs(gyroReadings));
    while (accelReadings.length > 0 && accelReadings[0].t <= commonTimeMs - REORDER_WINDOW_MS) {
      const accelReading = accelReadings[0];
      accelReadings.shift();
      mergeAccelReading(accelReading);
    }
  }

  return {
    pushAccelReading: (reading) => pushReading(accelReadings, reading),
    pushGyroReading: (reading) => pushReading(gyroReadings, reading),
  };
}
