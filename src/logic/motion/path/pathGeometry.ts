import { max, maxIndex, range } from 'd3-array';
import { vec3 } from 'gl-matrix';
import sortedUniq from 'lodash/sortedUniq';

import type { PathPoint, SwingPath } from '../../models/swing';
import { createCubicSpline } from '../cubicSpline';
import type { TimeSpan } from '../motionFrames';
import { KMH_PER_MPS, MS_PER_S, RAD_PER_DEG } from '../physics';
import { roundToDecimals } from '../rounding';
import { createVector } from '../vectors';
import type { HandState } from './handTrajectory';

/** Keeps a stored path under 1.5 KB. */
const MAX_POINT_COUNT = 60;
/** Points are spaced by distance, and to this extent by time, so that a replay shows a pause. */
const TIME_SPACING_WEIGHT = 0.25;

/** The extent of a path and the start of its swing, on the sensor clock. */
export interface PathTiming extends TimeSpan {
  swingStartMs: number;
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
  const timesMs = states.map(({ timeMs }) => Math.min(Math.max(timeMs, startMs), endMs));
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

/** Returns the position on `axis` between two states, between which the velocity is linear. */
function interpolatePosition(
  before: HandState,
  after: HandState,
  timeMs: number,
  axis: number,
): number {
  const elapsedMs = timeMs - before.timeMs;
  const fraction = elapsedMs / (after.timeMs - before.timeMs);
  const startMps = before.velocity[axis];
  const meanMps = startMps + ((after.velocity[axis] - startMps) * fraction) / 2;
  return before.position[axis] + (meanMps * elapsedMs) / MS_PER_S;
}

/** The device has no heading, so at `peak` the hand is put at the origin, moving toward +x. */
function computeAlignedPoints(
  states: readonly HandState[],
  peak: HandState,
  pointTimesMs: readonly number[],
  swingStartMs: number,
): PathPoint[] {
  const [originX, originY, originZ] = peak.position;
  const headingRad = Math.atan2(peak.velocity[1], peak.velocity[0]);
  const headingX = Math.cos(headingRad);
  const headingY = Math.sin(headingRad);
  let afterIndex = 1;

  return pointTimesMs.map((tMs) => {
    const timeMs = swingStartMs + tMs;
    while (afterIndex < states.length - 1 && states[afterIndex].timeMs < timeMs) afterIndex++;
    const before = states[afterIndex - 1];
    const after = states[afterIndex];
    const x = interpolatePosition(before, after, timeMs, 0) - originX;
    const y = interpolatePosition(before, after, timeMs, 1) - originY;
    const z = interpolatePosition(before, after, timeMs, 2) - originZ;
    return {
      tMs,
      xM: roundToDecimals(x * headingX + y * headingY, 3),
      yM: roundToDecimals(y * headingX - x * headingY, 3),
      zM: roundToDecimals(z, 3),
    };
  });
}

/**
 * Returns the angle of the swing's plane to the horizontal. Velocity × acceleration is normal to
 * the plane in which the hand curves, and its sum is dominated by the fast part of the swing.
 */
function computePlaneTiltDeg(states: readonly HandState[]): number {
  const normal = createVector();
  for (const { velocity, acceleration } of states) {
    vec3.add(normal, normal, vec3.cross(createVector(), velocity, acceleration));
  }
  return Math.atan2(Math.hypot(normal[0], normal[1]), Math.abs(normal[2])) / RAD_PER_DEG;
}

/** Reduces the hand's states to the aligned points and the figures that a swing stores. */
export function buildSwingPath(states: readonly HandState[], timing: PathTiming): SwingPath {
  const distancesM = computeDistancesM(states);
  const pointTimesMs = selectPointTimesMs(states, distancesM, timing);
  // In a fast rally the hand can move faster before the swing than in it.
  const swingStates = states.filter(({ timeMs }) => timeMs >= timing.swingStartMs);
  const peak = findHorizontalSpeedPeak(swingStates);
  const maxSpeedMps = max(swingStates, (state) => vec3.length(state.velocity)) ?? 0;
  return {
    points: computeAlignedPoints(states, peak, pointTimesMs, timing.swingStartMs),
    planeTiltDeg: roundToDecimals(computePlaneTiltDeg(swingStates), 1),
    lengthM: roundToDecimals(distancesM[distancesM.length - 1], 2),
    maxHandSpeedKmh: roundToDecimals(maxSpeedMps * KMH_PER_MPS, 2),
  };
}
