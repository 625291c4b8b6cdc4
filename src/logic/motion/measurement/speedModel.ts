import { createCubicSpline } from '../cubicSpline';
import { findFrameIndex, type MotionFrame, type TimeSpan } from '../motionFrames';
import { KMH_PER_MPS, MS_PER_S } from '../physics';
import type { SportProfile } from '../sportProfiles';

/** At this step, the sampled maximum of the fastest stroke is within 0.2 % of the curve's. */
export const CURVE_STEP_MS = 4;
/** Frames beyond each end of the swing, so that the spline's end conditions fall outside it. */
const MARGIN_FRAME_COUNT = 3;

export interface CurvePoint {
  /** From the swing start. */
  elapsedMs: number;
  accelMs2: number;
  handSpeedKmh: number;
  speedKmh: number;
}

/** On Hermes, fields are faster than gl-matrix's arrays in the loop over the curve. */
interface Vector {
  x: number;
  y: number;
  z: number;
}

function computeLength({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** The wrist term of the speed model. The arm term is the speed of the hand. */
export function computeWristSpeedKmh(angularSpeedRadS: number, profile: SportProfile): number {
  return angularSpeedRadS * profile.leverM * profile.wristWeight * KMH_PER_MPS;
}

/** Evaluates the speed model at even steps over the span. Hand velocity is zero at its start. */
export function computeSwingCurve(
  frames: readonly MotionFrame[],
  { startMs, endMs }: TimeSpan,
  profile: SportProfile,
): CurvePoint[] {
  const knots = frames.slice(
    Math.max(findFrameIndex(frames, startMs) - MARGIN_FRAME_COUNT, 0),
    findFrameIndex(frames, endMs) + MARGIN_FRAME_COUNT,
  );
  const timesMs = knots.map((frame) => frame.timeMs);
  const [getAccelX, getAccelY, getAccelZ, getAngularSpeed] = [
    knots.map((frame) => frame.linearAccel[0]),
    knots.map((frame) => frame.linearAccel[1]),
    knots.map((frame) => frame.linearAccel[2]),
    knots.map((frame) => frame.angularSpeedRadS),
  ].map((values) => createCubicSpline(timesMs, values, { isRingingSuppressed: true }));
  const stepCount = Math.ceil((endMs - startMs) / CURVE_STEP_MS);
  const stepMs = (endMs - startMs) / stepCount;
  const halfStepS = stepMs / MS_PER_S / 2;

  const curve: CurvePoint[] = [];
  const velocity = { x: 0, y: 0, z: 0 };
  let previousAccel: Vector | null = null;
  for (let step = 0; step <= stepCount; step++) {
    const elapsedMs = step * stepMs;
    const timeMs = startMs + elapsedMs;
    const accel = { x: getAccelX(timeMs), y: getAccelY(timeMs), z: getAccelZ(timeMs) };
    if (previousAccel) {
      velocity.x += (previousAccel.x + accel.x) * halfStepS;
      velocity.y += (previousAccel.y + accel.y) * halfStepS;
      velocity.z += (previousAccel.z + accel.z) * halfStepS;
    }
    previousAccel = accel;

    const handSpeedKmh = computeLength(velocity) * KMH_PER_MPS;
    const wristSpeedKmh = computeWristSpeedKmh(Math.abs(getAngularSpeed(timeMs)), profile);
    const speedKmh = handSpeedKmh + wristSpeedKmh;
    curve[step] = { elapsedMs, accelMs2: computeLength(accel), handSpeedKmh, speedKmh };
  }
  return curve;
}
