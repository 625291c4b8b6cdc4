import { estimateAccelExcess, estimateGyroExcess } from './plateauExcess';
import { findPlateaus, type CheckedSample, type Plateau } from './plateaus';
import { ACCEL_AXES, GYRO_AXES, isGyroAxis, type SensorAxis } from './samples';

/** The bound of a reconstructed reading over the limit: a 16 g smash on a 4 g sensor. */
const MAX_RECONSTRUCTION_RATIO = 4;
/** A gyroscope reading cannot cross from beyond this fraction of one limit to the other at once. */
const MIN_OVERFLOW_NEIGHBOUR_FRACTION = 0.5;

/** Returns `entries` with the result of `computeReadings` on each plateau of `axis`. */
function replacePlateaus(
  entries: readonly CheckedSample[],
  axis: SensorAxis,
  computeReadings: (plateau: Plateau) => number[],
): readonly CheckedSample[] {
  const result = [...entries];
  for (const plateau of findPlateaus(entries, axis)) {
    computeReadings(plateau).forEach((reading, offset) => {
      const index = plateau.startIndex + offset;
      const { sample, clippedAxes } = entries[index];
      result[index] = { sample: { ...sample, [axis]: reading }, clippedAxes };
    });
  }
  return result;
}

/** Some gyroscopes overflow, and report the opposite limit. The neighbours show the true sign. */
function correctOverflow({ axis, limit, samples, before, after }: Plateau): number[] {
  const isOverflow = [before[0], after[0]].every(
    ({ sample }) => -sample[axis] / limit > MIN_OVERFLOW_NEIGHBOUR_FRACTION,
  );
  return samples.map((sample) => (isOverflow ? -sample[axis] : sample[axis]));
}

function estimateReadings(plateau: Plateau): number[] {
  const { axis, limit, samples } = plateau;
  const excesses = isGyroAxis(axis) ? estimateGyroExcess(plateau) : estimateAccelExcess(plateau);
  return samples.map((sample, index) => {
    const ratio = 1 + excesses[index] / Math.abs(limit);
    return sample[axis] * Math.min(ratio, MAX_RECONSTRUCTION_RATIO);
  });
}

function reconstructAxis(
  entries: readonly CheckedSample[],
  axis: SensorAxis,
): readonly CheckedSample[] {
  const corrected = isGyroAxis(axis) ? replacePlateaus(entries, axis, correctOverflow) : entries;
  return replacePlateaus(corrected, axis, estimateReadings);
}

/**
 * Replaces each clipped reading with an estimate of its true value. The accelerometer comes first,
 * because the gyroscope's estimate depends on the peak acceleration.
 */
export function reconstructPlateaus(entries: readonly CheckedSample[]): readonly CheckedSample[] {
  const clippedAxes = new Set(entries.flatMap((entry) => entry.clippedAxes));
  return [...ACCEL_AXES, ...GYRO_AXES]
    .filter((axis) => clippedAxes.has(axis))
    .reduce(reconstructAxis, entries);
}
