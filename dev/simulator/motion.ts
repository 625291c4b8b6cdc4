import { bisectRight, cumsum } from 'd3-array';
import type { ReadonlyQuat, ReadonlyVec3 } from 'gl-matrix';

/** The hand in the world frame, whose z axis points up. */
export interface Pose {
  positionM: ReadonlyVec3;
  /** Rotates the hand frame into the world frame. */
  orientation: ReadonlyQuat;
}

export const REST_POSE: Pose = { positionM: [0, 0, 0], orientation: [0, 0, 0, 1] };

export interface Trajectory {
  durationMs: number;
  /** The pose is constant before 0 and after `durationMs`. */
  getPose: (timeMs: number) => Pose;
}

/** A trajectory that starts and ends motionless in `REST_POSE`, so motions can be concatenated. */
export interface Motion extends Trajectory {
  /** The time of peak acceleration of each forward stroke. Empty if the motion has no swing. */
  strokePeakTimesMs: readonly number[];
}

export function createRest(durationMs: number): Motion {
  return { durationMs, getPose: () => REST_POSE, strokePeakTimesMs: [] };
}

export function concatenateMotions(motions: readonly Motion[]): Motion {
  const startTimesMs = [0, ...cumsum(motions, (motion) => motion.durationMs)];
  return {
    durationMs: startTimesMs[motions.length],
    getPose(timeMs) {
      const index = bisectRight(startTimesMs, timeMs, 1, motions.length) - 1;
      return motions[index].getPose(timeMs - startTimesMs[index]);
    },
    strokePeakTimesMs: motions.flatMap((motion, index) =>
      motion.strokePeakTimesMs.map((timeMs) => startTimesMs[index] + timeMs),
    ),
  };
}
