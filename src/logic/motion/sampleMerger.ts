import {
  createReadingQueue,
  discardReadingsBefore,
  findIndexAfter,
  insertReading,
  type ReadingQueue,
} from './readingQueue';
import type { MotionSample, SensorReading } from './types';

export interface SampleMerger {
  pushAccelReading: (reading: SensorReading) => void;
  pushGyroReading: (reading: SensorReading) => void;
}

/** Long enough at 100 Hz for two later gyroscope readings to arrive, even out of order. */
const REORDER_WINDOW_MS = 40;
/** Filling a longer gyroscope interval would hide a gap, or a rate under 20 Hz, from the pipeline. */
const MAX_GYRO_INTERVAL_MS = 50;

/**
 * Returns `accel` with the gyroscope interpolated between the readings at `nextIndex - 1` and
 * `nextIndex`. A cubic keeps the height of a peak, but overshoots beside a clipped plateau or a
 * gap, where a line is used.
 */
function buildSample(
  accel: SensorReading,
  gyroReadings: readonly SensorReading[],
  nextIndex: number,
): MotionSample {
  const previous = gyroReadings[nextIndex - 1];
  const next = gyroReadings[nextIndex];
  const first = gyroReadings[nextIndex - 2] ?? previous;
  const last = gyroReadings[nextIndex + 1] ?? next;
  const beforeMs = previous.t - first.t;
  const intervalMs = next.t - previous.t;
  const afterMs = last.t - next.t;
  const isBesideGap = Math.max(beforeMs, intervalMs, afterMs) > MAX_GYRO_INTERVAL_MS;

  // In Newton's form, the cubic is the line plus the weighted changes of slope at its two ends.
  const { t } = accel;
  const elapsedMs = t - previous.t;
  const scale = (elapsedMs * (t - next.t)) / (beforeMs + intervalMs + afterMs);
  const previousWeight = (scale * (last.t - t)) / (beforeMs + intervalMs);
  const nextWeight = (scale * (t - first.t)) / (intervalMs + afterMs);

  function interpolateAxis(
    firstValue: number,
    previousValue: number,
    nextValue: number,
    lastValue: number,
  ): number {
    const slope = (nextValue - previousValue) / intervalMs;
    const lineValue = previousValue + slope * elapsedMs;
    // An outer value repeats on a plateau, and at each end of the stream.
    if (isBesideGap || firstValue === previousValue || nextValue === lastValue) return lineValue;
    const slopeBefore = (previousValue - firstValue) / beforeMs;
    const slopeAfter = (lastValue - nextValue) / afterMs;
    return lineValue + previousWeight * (slope - slopeBefore) + nextWeight * (slopeAfter - slope);
  }

  return {
    t,
    ax: accel.x,
    ay: accel.y,
    az: accel.z,
    gx: interpolateAxis(first.x, previous.x, next.x, last.x),
    gy: interpolateAxis(first.y, previous.y, next.y, last.y),
    gz: interpolateAxis(first.z, previous.z, next.z, last.z),
  };
}

/**
 * Merges two unpaired, possibly reordered sensor streams into samples in ascending time order.
 * Each sample is an unchanged accelerometer reading with the gyroscope interpolated to its time,
 * and is emitted once both streams are `REORDER_WINDOW_MS` past it.
 */
export function createSampleMerger(onSample: (sample: MotionSample) => void): SampleMerger {
  const accelQueue = createReadingQueue();
  const gyroQueue = createReadingQueue();
  let lastSampleTimeMs = -Infinity;

  function mergeAccelReading(accel: SensorReading): void {
    const gyroReadings = gyroQueue.readings;
    const nextIndex = findIndexAfter(gyroQueue, accel.t);
    if (nextIndex === gyroQueue.startIndex || accel.t <= lastSampleTimeMs) return;

    // A gap yields one sample, so that a slow sensor is reported as slow and not as stopped.
    const previousMs = gyroReadings[nextIndex - 1].t;
    const isInGap = gyroReadings[nextIndex].t - previousMs > MAX_GYRO_INTERVAL_MS;
    if (isInGap && lastSampleTimeMs >= previousMs) return;

    const sample = buildSample(accel, gyroReadings, nextIndex);
    // The cubic of a later sample needs at most two of the readings before this one.
    discardReadingsBefore(gyroQueue, nextIndex - 2);
    lastSampleTimeMs = sample.t;
    onSample(sample);
  }

  function pushReading(queue: ReadingQueue, reading: SensorReading): void {
    insertReading(queue, reading);
    const readyMs = Math.min(accelQueue.latestTimeMs, gyroQueue.latestTimeMs) - REORDER_WINDOW_MS;
    const { readings, startIndex } = accelQueue;
    const endIndex = findIndexAfter(accelQueue, readyMs);
    if (endIndex === startIndex) return;
    discardReadingsBefore(accelQueue, endIndex);
    for (let index = startIndex; index < endIndex; index++) mergeAccelReading(readings[index]);
  }

  return {
    pushAccelReading: (reading) => pushReading(accelQueue, reading),
    pushGyroReading: (reading) => pushReading(gyroQueue, reading),
  };
}
