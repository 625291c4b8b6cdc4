import { mean, pairs, sort } from 'd3-array';
import { vec3, type ReadonlyVec3 } from 'gl-matrix';
import clamp from 'lodash/clamp';

import type { Handedness } from '../models/settings';
import type { SwingMeasurement, SwingPath } from '../models/swing';
import { createCubicSpline } from '../motion/cubicSpline';
import type { TimeSpan } from '../motion/motionFrames';
import { MS_PER_S } from '../motion/physics';

export type PathPart = 'backswing' | 'forwardSwing' | 'followThrough';

/** As seen along the direction of the swing. */
export type BodySide = 'left' | 'right';

export interface CurvePoint {
  tMs: number;
  position: ReadonlyVec3;
  speedMps: number;
}

export interface PartSpan extends TimeSpan {
  part: PathPart;
}

/** A stored path, interpolated for drawing. Times count from the swing start. */
export interface PathCurve extends TimeSpan {
  /** Includes a point at each boundary of `spans`. */
  points: CurvePoint[];
  /** In time order, without empty parts. */
  spans: PartSpan[];
  peakMs: number;
}

/** The forward swing starts at the top of the backswing, or without a tempo at the swing start. */
export function buildPathCurve(
  { points }: SwingPath,
  { phases, tempo }: Pick<SwingMeasurement, 'phases' | 'tempo'>,
): PathCurve {
  const knotTimesMs = points.map(({ tMs }) => tMs);
  const startMs = knotTimesMs[0];
  const endMs = knotTimesMs[knotTimesMs.length - 1];
  const peakMs = clamp(phases.prepMs + phases.accelMs, startMs, endMs);
  const topMs = clamp(tempo ? peakMs - tempo.downswingMs : 0, startMs, peakMs);
  const spans: PartSpan[] = [
    { part: 'backswing', startMs, endMs: topMs },
    { part: 'forwardSwing', startMs: topMs, endMs: peakMs },
    { part: 'followThrough', startMs: peakMs, endMs },
  ];

  const [getX, getY, getZ] = (['xM', 'yM', 'zM'] as const).map((axis) =>
    createCubicSpline(
      knotTimesMs,
      points.map((point) => point[axis]),
    ),
  );
  const getPosition = (tMs: number): vec3 => [getX(tMs), getY(tMs), getZ(tMs)];
  const midpointTimesMs = pairs(knotTimesMs, (fromMs, toMs) => (fromMs + toMs) / 2);
  const timesMs = sort(new Set([...knotTimesMs, ...midpointTimesMs, topMs, peakMs]));

  return {
    startMs,
    endMs,
    peakMs,
    spans: spans.filter((span) => span.endMs > span.startMs),
    points: timesMs.map((tMs) => ({
      tMs,
      position: getPosition(tMs),
      speedMps: vec3.distance(getPosition(tMs - 0.5), getPosition(tMs + 0.5)) * MS_PER_S,
    })),
  };
}

/** A boundary belongs to the part that ends there. */
export function findPartAt({ spans }: PathCurve, timeMs: number): PathPart {
  return (spans.find(({ endMs }) => timeMs <= endMs) ?? spans[spans.length - 1]).part;
}

/**
 * Returns the side of the path on which the player stands. The hand curves around the body, so the
 * result also holds for a backhand and for a swing on the non-dominant side. An overhead stroke
 * curves downward instead, and is played from the forehand's stance.
 */
export function findBodySide({ points }: PathCurve, handedness: Handedness): BodySide {
  // Offsets are from the origin, where the hand moves fastest horizontally.
  const swingPoints = points.filter(({ tMs }) => tMs >= 0);
  const leftOffsetM = mean(swingPoints, ({ position }) => position[1]) ?? 0;
  const isOverhead = [points[0], points[points.length - 1]].every(
    ({ position }) => -position[2] > Math.abs(leftOffsetM),
  );
  const isLeft = isOverhead ? handedness === 'right' : leftOffsetM > 0;
  return isLeft ? 'left' : 'right';
}
