import { GRAVITY_MS2, MS_PER_S } from '../physics';
import type { MotionSample } from '../types';
import {
  computeFlankSlopes,
  computeParabola,
  interpolateFlanks,
  type ExcessCurve,
} from './plateauCurves';
import type { Plateau } from './plateaus';
import type { SensorAxis } from './samples';

// The two sensors are related by centripetal acceleration, a = ω² r. The fastest part of a stroke
// turns about the wrist, which is between these distances from a device in the hand.
const MIN_WRIST_RADIUS_M = 0.13;
const MAX_WRIST_RADIUS_M = 0.16;
/** A longer peak moves more of the arm, so its radius grows by this much with each second. */
const RADIUS_GROWTH_MPS = 0.5;
/** Beyond this, a faster rotation is mostly a roll of the forearm, which has little radius. */
const MAX_ARM_TURN_RATE_RAD_S = 25;
/** A roll about the device's own axis has no radius, and may still exceed the limit by this much. */
const MAX_UNEXPLAINED_GYRO_FRACTION = 0.05;
/** A straight push has no rotation, and may still exceed the limit by this much. */
const MAX_UNEXPLAINED_ACCEL_FRACTION = 0.3;
/** Few strokes reach more on one axis, so a higher estimate would mostly be too high. */
const HARD_STROKE_ACCEL_MS2 = 16 * GRAVITY_MS2;
/** The joints of an arm turn less than this in one peak. A plateau that covers more is a spin. */
const MAX_PEAK_ROTATION_RAD = 1.5 * Math.PI;

/** Scales `curve` down if its peak is above `maxExcess`. */
function limitPeak(curve: ExcessCurve, maxExcess: number): ExcessCurve {
  const peakExcess = Math.max(...curve);
  if (peakExcess <= Math.max(maxExcess, 0)) return curve;
  return curve.map((excess) => (excess * Math.max(maxExcess, 0)) / peakExcess);
}

function computeUpperEnvelope(curve: ExcessCurve, otherCurve: ExcessCurve): ExcessCurve {
  return curve.map((excess, index) => Math.max(excess, otherCurve[index], 0));
}

/** Returns ω² of the rotation that causes centripetal acceleration along `accelAxis`. */
function computeSquaredTurnRate({ gx, gy, gz }: MotionSample, accelAxis: SensorAxis): number {
  if (accelAxis === 'ax') return gy * gy + gz * gz;
  return accelAxis === 'ay' ? gx * gx + gz * gz : gx * gx + gy * gy;
}

/** Returns the centripetal acceleration of the rise in rotation above the plateau's two ends. */
function computeCentripetalExcess(plateau: Plateau): ExcessCurve {
  const { axis, limit, samples, before, after, startMs, durationMs } = plateau;
  const startSquaredRate = computeSquaredTurnRate(before[0].sample, axis);
  const endSquaredRate = computeSquaredTurnRate(after[0].sample, axis);
  // On a larger radius, the rotation at one of the ends would already have clipped the reading.
  const maxRadiusM = Math.abs(limit) / Math.max(startSquaredRate, endSquaredRate);
  const radiusM = Math.min((RADIUS_GROWTH_MPS * durationMs) / MS_PER_S, maxRadiusM);
  const curve = samples.map((sample) => {
    const progress = (sample.t - startMs) / durationMs;
    const baseline = startSquaredRate + (endSquaredRate - startSquaredRate) * progress;
    return (computeSquaredTurnRate(sample, axis) - baseline) * radiusM;
  });
  return limitPeak(curve, MAX_ARM_TURN_RATE_RAD_S ** 2 * radiusM);
}

/** Returns the height of the half sine that spans the plateau with the mean slope of its flanks. */
function computeHalfSineExcess(plateau: Plateau): number {
  const [slopeBefore, slopeAfter] = computeFlankSlopes(plateau);
  return (((slopeBefore + slopeAfter) / 2) * plateau.durationMs) / Math.PI;
}

/**
 * The acceleration continues its flanks, but no higher than a half sine with their slope or than
 * the rotation can explain. It rises at least as much as the rotation requires.
 */
export function estimateAccelExcess(plateau: Plateau): ExcessCurve {
  const limitMs2 = Math.abs(plateau.limit);
  const squaredRates = plateau.samples.map((sample) =>
    computeSquaredTurnRate(sample, plateau.axis),
  );
  const explainedExcess = Math.max(...squaredRates) * MIN_WRIST_RADIUS_M;
  const unexplainedExcess = limitMs2 * MAX_UNEXPLAINED_ACCEL_FRACTION;
  const maxExcess = Math.max(explainedExcess, unexplainedExcess);
  const curve = computeUpperEnvelope(
    limitPeak(interpolateFlanks(plateau), Math.min(computeHalfSineExcess(plateau), maxExcess)),
    computeCentripetalExcess(plateau),
  );
  const hardStrokeExcess = Math.max(HARD_STROKE_ACCEL_MS2 - limitMs2, unexplainedExcess);
  return curve.map((excess) => Math.min(excess, hardStrokeExcess));
}

/**
 * The rotation continues its flanks, but no higher than the acceleration can explain. Where the
 * acceleration requires more, it rises on both sides like the steeper flank.
 */
export function estimateGyroExcess(plateau: Plateau): ExcessCurve {
  const { samples, durationMs } = plateau;
  const limitRadS = Math.abs(plateau.limit);
  const isSpin = (limitRadS * durationMs) / MS_PER_S > MAX_PEAK_ROTATION_RAD;
  if (isSpin) return samples.map(() => 0);

  const peakAccelMs2 = Math.max(...samples.map(({ ax, ay, az }) => Math.hypot(ax, ay, az)));
  const requiredExcess = Math.sqrt(peakAccelMs2 / MAX_WRIST_RADIUS_M) - limitRadS;
  const maxExcess = Math.max(
    Math.sqrt(peakAccelMs2 / MIN_WRIST_RADIUS_M) - limitRadS,
    limitRadS * MAX_UNEXPLAINED_GYRO_FRACTION,
  );
  const steeperSlope = Math.max(...computeFlankSlopes(plateau));
  return computeUpperEnvelope(
    limitPeak(interpolateFlanks(plateau), maxExcess),
    limitPeak(computeParabola(plateau, steeperSlope), requiredExcess),
  );
}
