import type { MotionSample } from '../types';
import type { SensorAxis } from './samples';

/** Samples on each side of a plateau. Four give the slope and the curvature in spite of noise. */
export const CONTEXT_SAMPLE_COUNT = 4;
/** A slope takes two samples. */
const MIN_CONTEXT_SAMPLE_COUNT = 2;

export interface CheckedSample {
  sample: MotionSample;
  clippedAxes: readonly SensorAxis[];
}

/** Consecutive readings of one axis at the same end of the sensor's range. */
export interface Plateau {
  axis: SensorAxis;
  /** The clipped reading, with its sign. */
  limit: number;
  /** The index of the first of `samples` in the entries that were searched. */
  startIndex: number;
  samples: readonly MotionSample[];
  /** The context on each side, starting with the entry next to the plateau. */
  before: readonly CheckedSample[];
  after: readonly CheckedSample[];
  /** The reading crosses the limit midway between two samples, on average. */
  startMs: number;
  durationMs: number;
}

/** Returns the plateaus of `axis` in `entries`, except those that lack context on one side. */
export function findPlateaus(entries: readonly CheckedSample[], axis: SensorAxis): Plateau[] {
  const clipSigns = entries.map(({ sample, clippedAxes }) =>
    clippedAxes.includes(axis) ? Math.sign(sample[axis]) : 0,
  );
  const plateaus: Plateau[] = [];
  let startIndex = 0;
  for (let endIndex = 1; endIndex <= entries.length - MIN_CONTEXT_SAMPLE_COUNT; endIndex++) {
    if (clipSigns[endIndex] === clipSigns[startIndex]) continue;
    if (clipSigns[startIndex] !== 0 && startIndex >= MIN_CONTEXT_SAMPLE_COUNT) {
      plateaus.push(slicePlateau(entries, axis, startIndex, endIndex));
    }
    startIndex = endIndex;
  }
  return plateaus;
}

function slicePlateau(
  entries: readonly CheckedSample[],
  axis: SensorAxis,
  startIndex: number,
  endIndex: number,
): Plateau {
  const samples = entries.slice(startIndex, endIndex).map((entry) => entry.sample);
  const before = entries
    .slice(Math.max(startIndex - CONTEXT_SAMPLE_COUNT, 0), startIndex)
    .reverse();
  const after = entries.slice(endIndex, endIndex + CONTEXT_SAMPLE_COUNT);
  const startMs = (before[0].sample.t + samples[0].t) / 2;
  const endMs = (samples[samples.length - 1].t + after[0].sample.t) / 2;
  const limit = samples[0][axis];
  return { axis, limit, startIndex, samples, before, after, startMs, durationMs: endMs - startMs };
}
