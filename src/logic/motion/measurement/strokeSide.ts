import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import type { Handedness } from '../../models/settings';
import type { StrokeSide } from '../../models/swing';
import {
  computeAngularVelocity,
  computeMeanVector,
  sliceFrames,
  type MotionFrame,
} from '../motionFrames';

/** Covers the forward stroke on each side of its peak, without the backswing or the recovery. */
const PEAK_MARGIN_MS = 150;
/** With less of its rotation about the vertical axis than this, a stroke has no clear side. */
const MIN_YAW_FRACTION = 0.15;
/** The hand accelerates toward the shoulder, so this much of it points down only when overhead. */
const MAX_DOWNWARD_ACCEL_FRACTION = 0.4;

function computeVerticalFraction(vector: ReadonlyVec3): number {
  return vec3.normalize([0, 0, 0], vector)[2];
}

/**
 * A right-hander's forehand turns anticlockwise as seen from above.
 * Returns null for an overhead stroke, and for one that barely turns about the vertical axis.
 */
export function classifyStrokeSide(
  frames: readonly MotionFrame[],
  peakTimeMs: number,
  handedness: Handedness,
): StrokeSide | null {
  const peakFrames = sliceFrames(frames, peakTimeMs - PEAK_MARGIN_MS, peakTimeMs + PEAK_MARGIN_MS);
  const meanAngularVelocity = computeMeanVector(peakFrames, computeAngularVelocity);
  const meanAccel = computeMeanVector(peakFrames, (frame) => frame.linearAccel);
  const yawFraction = computeVerticalFraction(meanAngularVelocity);
  const downwardFraction = -computeVerticalFraction(meanAccel);
  if (downwardFraction > MAX_DOWNWARD_ACCEL_FRACTION) return null;
  if (Math.abs(yawFraction) < MIN_YAW_FRACTION) return null;

  const forehandYawSign = handedness === 'right' ? 1 : -1;
  return Math.sign(yawFraction) === forehandYawSign ? 'forehand' : 'backhand';
}
