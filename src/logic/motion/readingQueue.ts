import type { SensorReading } from './types';

/** About 10 s of readings. Bounds the memory of one stream while the other has no readings. */
const MAX_QUEUE_LENGTH = 1000;
/** Discarded readings are removed in batches, which is cheaper than one at a time. */
const MAX_DISCARDED_COUNT = 64;

/** One sensor's readings in time order. */
export interface ReadingQueue {
  readings: SensorReading[];
  /** The readings before this index are discarded. */
  startIndex: number;
  latestTimeMs: number;
}

export function createReadingQueue(): ReadingQueue {
  return { readings: [], startIndex: 0, latestTimeMs: -Infinity };
}

/** Returns the index of the first reading after `timeMs`, which is usually near `startIndex`. */
export function findIndexAfter({ readings, startIndex }: ReadingQueue, timeMs: number): number {
  let index = startIndex;
  while (index < readings.length && readings[index].t <= timeMs) index++;
  return index;
}

/** Invalidates any index into `queue.readings`. */
export function discardReadingsBefore(queue: ReadingQueue, index: number): void {
  if (index > MAX_DISCARDED_COUNT) {
    queue.readings = queue.readings.slice(index);
    queue.startIndex = 0;
  } else if (index > queue.startIndex) {
    queue.startIndex = index;
  }
}

/** Inserts `reading` in time order, unless it is non-finite or repeats a timestamp. */
export function insertReading(queue: ReadingQueue, reading: SensorReading): void {
  const { t, x, y, z } = reading;
  if (!Number.isFinite(t + x + y + z)) return;

  const { readings } = queue;
  if (t > queue.latestTimeMs) {
    readings.push(reading);
    queue.latestTimeMs = t;
  } else {
    const index = findIndexAfter(queue, t);
    if (readings[index - 1]?.t !== t) readings.splice(index, 0, reading);
  }
  const excessCount = readings.length - MAX_QUEUE_LENGTH;
  if (excessCount > 0) discardReadingsBefore(queue, excessCount);
}
