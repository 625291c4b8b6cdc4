import { mean } from 'd3-array';
import { vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import { RAD_PER_DEG } from '@/logic/motion/physics';
import { createOrientationFilter } from '@/logic/motion/signal/orientationFilter';
import { rotateByInverse } from '@/logic/motion/vectors';

import { createMadgwickFilter, type OrientationEstimator } from './madgwickFilter';
import type { OrientationRecording, ReferenceRow } from './recordings';
import type { Metric } from '../cli/metrics';

/** Returns the world's vertical in the device frame, which does not depend on the heading. */
function computeUpDirection(orientation: ReadonlyQuat): ReadonlyVec3 {
  return rotateByInverse([0, 0, 1], orientation);
}

function isScoredRow({ movement, qw, qx, qy, qz }: ReferenceRow): boolean {
  return movement === 1 && [qw, qx, qy, qz].every(Number.isFinite);
}

function computeTiltRmseDeg(
  { samples, referenceRows }: OrientationRecording,
  filter: OrientationEstimator,
): number {
  const rowsByTime = new Map(referenceRows.filter(isScoredRow).map((row) => [row.t, row]));
  const errorsRad = samples.flatMap((sample) => {
    const estimatedUp = computeUpDirection(filter.updateOrientation(sample));
    const row = rowsByTime.get(sample.t);
    return row
      ? [vec3.angle(estimatedUp, computeUpDirection([row.qx, row.qy, row.qz, row.qw]))]
      : [];
  });
  return Math.sqrt(mean(errorsRad, (errorRad) => errorRad ** 2) ?? NaN) / RAD_PER_DEG;
}

function computeMeanIntervalMs({ samples }: OrientationRecording): number {
  return (samples[samples.length - 1].t - samples[0].t) / (samples.length - 1);
}

export function scoreOrientation(recordings: readonly OrientationRecording[]): Metric[] {
  const rmseDeg = mean(recordings, (recording) =>
    computeTiltRmseDeg(recording, createOrientationFilter()),
  );
  const baselineRmseDeg = mean(recordings, (recording) =>
    computeTiltRmseDeg(recording, createMadgwickFilter(computeMeanIntervalMs(recording))),
  );

  const target = baselineRmseDeg === undefined ? undefined : { max: baselineRmseDeg / 2 };
  const format = { unit: '°', decimalCount: 2, detail: `${recordings.length} files` };
  return [
    { name: 'Mean tilt RMSE', value: rmseDeg, ...format, target },
    { name: 'Mean tilt RMSE of ahrs Madgwick', value: baselineRmseDeg, ...format },
  ];
}
