import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import { GRAVITY_MS2, MS_PER_S, RAD_PER_DEG } from '../physics';

/** In steady operation the filter is a second-order Butterworth low-pass with a 2 s time constant. */
const CUTOFF_RAD_S = Math.SQRT2 / 2;
/** The usual speed of a hand that does not turn. */
const IDLE_HAND_SPEED_MPS = 0.5;
/** A hand that turns also travels, on about the radius of a forearm. */
const TURN_RADIUS_M = 0.3;
/** A hand keeps its direction of travel for about this long. */
const VELOCITY_CORRELATION_S = 0.5;
/** A stream can start in mid-stroke, where the hand is fast and a reading is mostly not gravity. */
const INITIAL_SPEED_ERROR_MPS = 10;
const INITIAL_TILT_ERROR_RAD = 1;

/** A device is steady while it turns slowly and measures about 1 g, as in a hand at rest. */
const MAX_STEADY_ANGULAR_SPEED_RAD_S = 1;
const MAX_STEADY_ACCEL_ERROR_MS2 = 0.8;
/** A moving hand passes through the steady limits faster than this. */
const MIN_STEADY_DURATION_MS = 150;
/** A hand also pauses where it reverses, but for less than this fraction of the time. */
const MIN_STEADY_AGE_FRACTION = 0.5;
/** The reading of a motionless device is within this angle of gravity. */
const MOTIONLESS_TOLERANCE_RAD = 2 * RAD_PER_DEG;
/** A hand that turns also accelerates, so the tolerance grows by this many rad for each rad/s. */
const TOLERANCE_PER_ANGULAR_SPEED_S = 0.6;
/** No push of a hand lasts this long, so a longer disagreement means that the estimate is wrong. */
const MAX_DISAGREEMENT_MS = 500;

/** This tilt error changes the hand speed of a stroke by about 1 km/h. */
const SETTLED_ERROR_RAD = 5 * RAD_PER_DEG;
/** Averaging for longer than the time constant improves the estimate little. */
const MAX_SETTLING_MS = 2000;

/** The readings over one interval. Vectors are in the gyro-integrated frame. */
interface SensorInterval {
  durationMs: number;
  meanAccel: ReadonlyVec3;
  angularSpeedRadS: number;
  /** The expected error of the integrated rotation, which is 0 unless the gyroscope clipped. */
  rotationErrorRad: number;
}

export interface GravityEstimator {
  /** Takes the first accelerometer reading of the stream as the initial estimate. */
  startEstimate: (accel: ReadonlyVec3) => void;
  /** Returns gravity in the gyro-integrated frame. */
  updateGravity: (interval: SensorInterval) => ReadonlyVec3;
  /** False until gravity has been measured on a steady device, or averaged over enough motion. */
  isSettled: () => boolean;
}

/** The state of the Kalman filter. The three axes share one covariance matrix. */
interface Estimate {
  gravity: ReadonlyVec3;
  velocity: ReadonlyVec3;
  gravityVariance: number;
  velocityVariance: number;
  covariance: number;
}

function convertToGravityVariance(tiltErrorRad: number): number {
  return (GRAVITY_MS2 * tiltErrorRad) ** 2;
}

function createEstimate(gravity: ReadonlyVec3, tiltErrorRad: number, speedMps: number): Estimate {
  return {
    gravity,
    velocity: [0, 0, 0],
    gravityVariance: convertToGravityVariance(tiltErrorRad),
    velocityVariance: speedMps ** 2,
    covariance: 0,
  };
}

/** Returns the spectral density of the hand's velocity, in m²/s. */
function computeVelocityNoise({ angularSpeedRadS }: SensorInterval): number {
  const turnSpeedMps = angularSpeedRadS * TURN_RADIUS_M;
  return (IDLE_HAND_SPEED_MPS ** 2 + turnSpeedMps ** 2) * VELOCITY_CORRELATION_S;
}

/** The prediction step: the acceleration that is not gravity changes the velocity. */
function integrateInterval(estimate: Estimate, interval: SensorInterval): Estimate {
  const { gravity, velocity, gravityVariance, velocityVariance, covariance } = estimate;
  const durationS = interval.durationMs / MS_PER_S;
  const linearAccel = vec3.subtract([0, 0, 0], interval.meanAccel, gravity);
  // The ratio of process noise to measurement noise sets the cutoff.
  const driftVariance = CUTOFF_RAD_S ** 4 * computeVelocityNoise(interval) * durationS;
  const integrationVariance = (gravityVariance * durationS - 2 * covariance) * durationS;
  // A rotation error turns both gravity and the velocity that the hand has.
  const { rotationErrorRad, angularSpeedRadS } = interval;
  const velocityErrorMps = rotationErrorRad * angularSpeedRadS * TURN_RADIUS_M;
  return {
    gravity,
    velocity: vec3.scaleAndAdd([0, 0, 0], velocity, linearAccel, durationS),
    gravityVariance: gravityVariance + driftVariance + convertToGravityVariance(rotationErrorRad),
    velocityVariance: velocityVariance + integrationVariance + velocityErrorMps ** 2,
    covariance: covariance - gravityVariance * durationS,
  };
}

/** The measurement step: a hand stays within reach, so its velocity is zero apart from noise. */
function observeZeroVelocity(estimate: Estimate, interval: SensorInterval): Estimate {
  const { gravity, velocity, gravityVariance, velocityVariance, covariance } = estimate;
  const noiseVariance = computeVelocityNoise(interval) / (interval.durationMs / MS_PER_S);
  const gravityGain = covariance / (velocityVariance + noiseVariance);
  const remainingFraction = noiseVariance / (velocityVariance + noiseVariance);
  return {
    gravity: vec3.scaleAndAdd([0, 0, 0], gravity, velocity, -gravityGain),
    velocity: vec3.scale([0, 0, 0], velocity, remainingFraction),
    gravityVariance: gravityVariance - gravityGain * covariance,
    velocityVariance: velocityVariance * remainingFraction,
    covariance: covariance * remainingFraction,
  };
}

function isSteady({ meanAccel, angularSpeedRadS }: SensorInterval): boolean {
  return (
    angularSpeedRadS < MAX_STEADY_ANGULAR_SPEED_RAD_S &&
    Math.abs(vec3.length(meanAccel) - GRAVITY_MS2) < MAX_STEADY_ACCEL_ERROR_MS2
  );
}

/**
 * Separates gravity from the hand's acceleration with a Kalman filter, which converges quickly
 * while the tilt is uncertain: at the start of a stream, and after the gyroscope has clipped.
 */
export function createGravityEstimator(): GravityEstimator {
  let estimate = createEstimate(
    [0, 0, GRAVITY_MS2],
    INITIAL_TILT_ERROR_RAD,
    INITIAL_SPEED_ERROR_MPS,
  );
  let ageMs = 0;
  let steadyMs = 0;
  let disagreementMs = 0;
  let hasSettled = false;

  function startEstimate(accel: ReadonlyVec3): void {
    const direction = vec3.normalize([0, 0, 0], accel);
    estimate = { ...estimate, gravity: vec3.scale([0, 0, 0], direction, GRAVITY_MS2) };
  }

  /** A steady device measures gravity directly, which replaces an early or a wrong estimate. */
  function applySteadyReading({ durationMs, meanAccel, angularSpeedRadS }: SensorInterval): void {
    const toleranceRad =
      MOTIONLESS_TOLERANCE_RAD + angularSpeedRadS * TOLERANCE_PER_ANGULAR_SPEED_S;
    const isAligned = vec3.angle(meanAccel, estimate.gravity) < toleranceRad;
    steadyMs += durationMs;
    disagreementMs = isAligned ? 0 : disagreementMs + durationMs;

    const isHeldStill =
      steadyMs >= Math.max(MIN_STEADY_DURATION_MS, ageMs * MIN_STEADY_AGE_FRACTION);
    const isMoreAccurate = convertToGravityVariance(toleranceRad) < estimate.gravityVariance;
    if ((!hasSettled && isHeldStill && isMoreAccurate) || disagreementMs >= MAX_DISAGREEMENT_MS) {
      // The tolerance is two standard deviations.
      estimate = createEstimate(meanAccel, toleranceRad / 2, IDLE_HAND_SPEED_MPS);
      disagreementMs = 0;
    }
  }

  function updateGravity(interval: SensorInterval): ReadonlyVec3 {
    estimate = observeZeroVelocity(integrateInterval(estimate, interval), interval);
    if (isSteady(interval)) {
      applySteadyReading(interval);
    } else {
      steadyMs = 0;
      disagreementMs = 0;
    }

    ageMs += interval.durationMs;
    hasSettled ||=
      ageMs >= MAX_SETTLING_MS ||
      estimate.gravityVariance <= convertToGravityVariance(SETTLED_ERROR_RAD);
    return estimate.gravity;
  }

  return { startEstimate, updateGravity, isSettled: () => hasSettled };
}
