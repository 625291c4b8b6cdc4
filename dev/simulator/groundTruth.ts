import { maxIndex, range, sum } from 'd3-array';
import { vec3 } from 'gl-matrix';

import type { SportId } from '@/logic/models/sport';
import { KMH_PER_MPS } from '@/logic/motion/physics';
import { SPORT_PROFILES, type SportProfile } from '@/logic/motion/sportProfiles';

import { computeAccelMs2, computeKinematics } from './kinematics';
import type { Motion, Trajectory } from './motion';

/** At this step, the sampled maximum of a 250 ms stroke is within 0.03 % of the exact one. */
const EVALUATION_STEP_MS = 1;

/** The speed model applied to exact kinematics. Times are on the clock of the motion. */
export interface StrokeTruth {
  startMs: number;
  durationMs: number;
  maxSpeedKmh: number;
  avgSpeedKmh: number;
  handSpeedAtPeakKmh: number;
  peakAccelMs2: number;
}

/**
 * Steps away from `peakTimeMs` by the signed `stepMs`. Returns the time at which acceleration falls
 * to `thresholdMs2`, or that of the first local minimum if acceleration stays above it.
 */
function findBoundaryMs(
  trajectory: Trajectory,
  peakTimeMs: number,
  stepMs: number,
  thresholdMs2: number,
): number {
  let accelMs2 = computeAccelMs2(trajectory, peakTimeMs);
  if (accelMs2 <= thresholdMs2) return peakTimeMs;

  // An overlapping recovery displaces the peak slightly, so the first steps can still rise.
  const halfPeakMs2 = accelMs2 / 2;
  for (let timeMs = peakTimeMs; ; timeMs += stepMs) {
    const nextAccelMs2 = computeAccelMs2(trajectory, timeMs + stepMs);
    if (nextAccelMs2 <= thresholdMs2) {
      return timeMs + (stepMs * (accelMs2 - thresholdMs2)) / (accelMs2 - nextAccelMs2);
    }
    if (nextAccelMs2 > accelMs2 && accelMs2 < halfPeakMs2) return timeMs;
    accelMs2 = nextAccelMs2;
  }
}

export function computeStrokeTruth(
  trajectory: Trajectory,
  peakTimeMs: number,
  { triggerAccelMs2, endAccelMs2, leverM, wristWeight }: SportProfile,
): StrokeTruth {
  const startMs = findBoundaryMs(trajectory, peakTimeMs, -EVALUATION_STEP_MS, triggerAccelMs2);
  const endMs = findBoundaryMs(trajectory, peakTimeMs, EVALUATION_STEP_MS, endAccelMs2);
  const startVelocity = computeKinematics(trajectory, startMs).velocity;

  const points = range(startMs, endMs + EVALUATION_STEP_MS / 2, EVALUATION_STEP_MS).map(
    (timeMs) => {
      const { velocity, acceleration, angularVelocity } = computeKinematics(trajectory, timeMs);
      const handSpeedKmh = vec3.distance(velocity, startVelocity) * KMH_PER_MPS;
      const wristSpeedKmh = vec3.length(angularVelocity) * leverM * wristWeight * KMH_PER_MPS;
      const accelMs2 = vec3.length(acceleration);
      return { timeMs, accelMs2, handSpeedKmh, speedKmh: handSpeedKmh + wristSpeedKmh };
    },
  );
  const fastestPoint = points[maxIndex(points, (point) => point.speedKmh)];

  return {
    startMs,
    durationMs: endMs - startMs,
    maxSpeedKmh: fastestPoint.speedKmh,
    avgSpeedKmh: sum(points, (point) => point.speedKmh) / points.length,
    handSpeedAtPeakKmh: fastestPoint.handSpeedKmh,
    peakAccelMs2: Math.max(...points.map((point) => point.accelMs2)),
  };
}

/** Returns one entry for each forward stroke of `motion` that exceeds the trigger of `sportId`. */
export function computeGroundTruth(motion: Motion, sportId: SportId): StrokeTruth[] {
  const profile = SPORT_PROFILES[sportId];
  return motion.strokePeakTimesMs
    .map((peakTimeMs) => computeStrokeTruth(motion, peakTimeMs, profile))
    .filter((truth) => truth.peakAccelMs2 > profile.triggerAccelMs2);
}
