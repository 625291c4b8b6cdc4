import { max, maxIndex, range } from 'd3-array';
import { quat, vec3 } from 'gl-matrix';
import sortedUniq from 'lodash/sortedUniq';

import type { PathPoint, SwingPath } from '../../models/swing';
import { createCubicSpline } from '../cubicSpline';
import type { TimeSpan } from '../motionFrames';
import { KMH_PER_MPS, RAD_PER_DEG } from '../physics';
import { createVector, rotateVector } from '../vectors';
import type { HandState } from './handTrajectory';

/** Keeps a stored path under 1.5 KB. */
const MAX_POINT_COUNT = 60;
/** Points are spaced by distance, and to this extent by time, so that a replay shows a pause. */
const TIME_SPACING_WEIGHT = 0.25;

/** The extent of a path and the start of its swing, on the sensor clock. */
export interface PathTiming extends TimeSpan {
  swingStartMs: number;
}

function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // JSON has no -0, so it would not survive storage.
  return Math.round(value * scale) / scale || 0;
}

/** Returns the distance along the path at each state. */
function computeDistancesM(states: readonly HandState[]): number[] {
  let distanceM = 0;
  return states.map(({ position }, index) => {
    if (index > 0) distanceM += vec3.distance(states[index - 1].position, position);
    return distanceM;
  });
}

/** Returns ascending whole ms from the swing start. */
function selectPointTimesMs(
  states: readonly HandState[],
  distancesM: readonly number[],
  { startMs, endMs, swingStartMs }: PathTiming,
): number[] {
  const lengthM = distancesM[distancesM.length - 1];
  const timesMs = states.map(({ frame }) => Math.min(Math.max(frame.timeMs, startMs), endMs));
  const fractions = timesMs.map(
    (timeMs, index) =>
      (TIME_SPACING_WEIGHT * (timeMs - startMs)) / (endMs - startMs) +
      ((1 - TIME_SPACING_WEIGHT) * distancesM[index]) / lengthM,
  );
  const getTimeMs = createCubicSpline(fractions, timesMs, { isRingingSuppressed: true });
  return sortedUniq(
    range(MAX_POINT_COUNT).map((index) =>
      roundToDecimals(getTimeMs(index / (MAX_POINT_COUNT - 1)) - swingStartMs, 0),
    ),
  );
}

/** At the peak of its total speed the hand can move almost vertically, with no clear heading. */
function findHorizontalSpeedPeak(states: readonly HandState[]): HandState {
  return states[maxIndex(states, ({ velocity }) => Math.hypot(velocity[0], velocity[1]))];
}

/** The device has no heading, so at `peak` the hand is put at the origin, moving toward +x. */
function computeAlignedPoints(
  states: readonly HandState[],
  peak: HandState,
  pointTimesMs: readonly number[],
  swingStartMs: number,
): PathPoint[] {
  const timesMs = states.map((state) => state.frame.timeMs);
  const [getX, getY, getZ] = [0, 1, 2].map((axis) =>
    createCubicSpline(
      timesMs,
      states.map((state) => state.position[axis] - peak.position[axis]),
    ),
  );
  const headingRad = Math.atan2(peak.velocity[1], peak.velocity[0]);
  const alignment = quat.setAxisAngle([0, 0, 0, 1], [0, 0, 1], -headingRad);

  return pointTimesMs.map((tMs) => {
    const timeMs = swingStartMs + tMs;
    const [x, y, z] = rotateVector([getX(timeMs), getY(timeMs), getZ(timeMs)], alignment);
    return { tMs, xM: roundToDecimals(x, 3), yM: roundToDecimals(y, 3), zM: roundToDecimals(z, 3) };
  });
}

/**
 * Returns the angle of the swing's plane to the horizontal. Velocity × acceleration is normal to
 * the plane in which the hand curves, and its sum is dominated by the fast part of the swing.
 */
function computePlaneTiltDeg(states: readonly HandState[]): number {
  const normal = createVector();
  for (const { velocity, frame } of states) {
    vec3.add(normal, normal, vec3.cross(createVector(), velocity, frame.linearAccel));
  }
  return Math.atan2(Math.hypot(normal[0], normal[1]), Math.abs(normal[2])) / RAD_PER_DEG;
}

/** Reduces the hand's states to the aligned points and the figures that a swing stores. */
export function buildSwingPath(states: readonly HandState[], timing: PathTiming): SwingPath {
  const distancesM = computeDistancesM(states);
  const pointTimesMs = selectPointTimesMs(states, distancesM, timing);
  // In a fast rally the hand can move faster before the swing than in it.
  const swingStates = states.filter(({ frame }) => frame.timeMs >= timing.swingStartMs);
  const peak = findHorizontalSpeedPeak(swingStates);
  const maxSpeedMps = max(swingStates, (state) => vec3.length(state.velocity)) ?? 0;
  return {
    points: computeAlignedPoints(states, peak, pointTimesMs, timing.swingStartMs),
    planeTiltDeg: roundToDecimals(computePlaneTiltDeg(swingStates), 1),
    lengthM: roundToDecimals(distancesM[distancesM.length - 1], 2),
    maxHandSpeedKmh: roundToDecimals(maxSpeedMps * KMH_PER_MPS, 2),
  };
}
