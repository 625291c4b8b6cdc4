import { createCubicSpline } from '../cubicSpline';
import type { MotionSample } from '../types';
import type { SensorAxis } from './samples';

/** A reconstructed reading is at most this multiple of the sensor's limit. */
const MAX_RECONSTRUCTION_RATIO = 2.5;

export interface CheckedSample {
  sample: MotionSample;
  clippedAxes: readonly SensorAxis[];
}

function reconstructAxis(entries: readonly CheckedSample[], axis: SensorAxis): CheckedSample[] {
  const knots = entries.filter((entry) => !entry.clippedAxes.includes(axis));
  const interpolateReading = createCubicSpline(
    knots.map(({ sample }) => sample.t),
    knots.map(({ sample }) => sample[axis]),
  );

  return entries.map((entry) => {
    const { sample, clippedAxes } = entry;
    if (!clippedAxes.includes(axis)) return entry;
    const ratio = interpolateReading(sample.t) / sample[axis];
    const boundedRatio = Math.min(Math.max(ratio, 1), MAX_RECONSTRUCTION_RATIO);
    return { sample: { ...sample, [axis]: sample[axis] * boundedRatio }, clippedAxes };
  });
}

/**
 * Replaces each clipped reading with a spline through the unclipped readings of its axis.
 * An axis that is clipped in the first or the last entry has no slope there, and stays as it is.
 */
export function reconstructPlateaus(entries: readonly CheckedSample[]): readonly CheckedSample[] {
  const openAxes = [...entries[0].clippedAxes, ...entries[entries.length - 1].clippedAxes];
  const clippedAxes = new Set(entries.flatMap((entry) => entry.clippedAxes));
  return [...clippedAxes]
    .filter((axis) => !openAxes.includes(axis))
    .reduce(reconstructAxis, entries);
}
