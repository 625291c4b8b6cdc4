import { quat, vec3, type ReadonlyVec3 } from 'gl-matrix';

import { GRAVITY_MS2, MS_PER_S } from '@/logic/motion/physics';
import { rotateVector } from '@/logic/motion/vectors';

import { easeGently, getProgress } from './easing';
import { REST_POSE, type Motion, type Pose, type Trajectory } from './motion';
import { createRandom, type Random } from './random';

/** How long a hand pushes the phone, a hand or a cushion stops it, and the ground stops it. */
const RELEASE_DURATION_MS = 180;
const CATCH_DURATION_MS = 100;
const IMPACT_DURATION_MS = 30;
/** The return is late and slow, so that it is not detected as a part of the motion. */
const HOLD_DURATION_MS = 1000;
const RETURN_DURATION_MS = 2500;

/** How far the accelerometer can be from the centre of mass, along each axis of the phone. */
const MAX_SENSOR_OFFSET_M: ReadonlyVec3 = [0.025, 0.06, 0.002];
/** A tumbling phone also rolls about its long axis, at this fraction of its spin. */
const ROLL_FRACTION = 0.3;

interface Flight {
  releaseVelocityMps: ReadonlyVec3;
  /** How far below its release the flight ends. */
  fallM: number;
  spinRadS: number;
  stopDurationMs: number;
}

export interface FlightOptions {
  /** The height of a drop, or the rise of a toss or a lob. */
  heightM?: number;
  spinRadS?: number;
  /** Varies the axis of the spin and the position of the accelerometer. */
  seed?: number;
}

function drawAxis({ drawNormal }: Random): ReadonlyVec3 {
  return vec3.normalize([0, 0, 0], [drawNormal(1), drawNormal(1), drawNormal(1)]);
}

/** Converts a trajectory of the centre of mass to that of an accelerometer beside it. */
function offsetSensor(centre: Trajectory, { drawUniform }: Random): Trajectory {
  const fractions: ReadonlyVec3 = [drawUniform(-1, 1), drawUniform(-1, 1), drawUniform(-1, 1)];
  const offsetM = vec3.multiply([0, 0, 0], MAX_SENSOR_OFFSET_M, fractions);
  return {
    durationMs: centre.durationMs,
    getPose(timeMs) {
      const { positionM, orientation } = centre.getPose(timeMs);
      const shiftM = vec3.subtract([0, 0, 0], rotateVector(offsetM, orientation), offsetM);
      return { positionM: vec3.add(shiftM, shiftM, positionM), orientation };
    },
  };
}

/** Appends a hold and a slow return to `REST_POSE`. */
function appendReturn(trajectory: Trajectory): Motion {
  const returnStartMs = trajectory.durationMs + HOLD_DURATION_MS;
  return {
    durationMs: returnStartMs + RETURN_DURATION_MS,
    strokePeakTimesMs: [],
    getPose(timeMs) {
      const { positionM, orientation } = trajectory.getPose(timeMs);
      const fraction = easeGently(getProgress(timeMs - returnStartMs, RETURN_DURATION_MS));
      return {
        positionM: vec3.lerp([0, 0, 0], positionM, REST_POSE.positionM, fraction),
        orientation: quat.slerp([0, 0, 0, 1], orientation, REST_POSE.orientation, fraction),
      };
    },
  };
}

/** Returns the distance covered for each unit of initial speed by a half-sine deceleration. */
function computeBrakingTimeS(elapsedMs: number, durationMs: number): number {
  const progress = getProgress(elapsedMs, durationMs);
  return ((progress + Math.sin(Math.PI * progress) / Math.PI) * durationMs) / 2 / MS_PER_S;
}

/** A release, a ballistic flight with a constant spin, and a stop. */
function createFlight(flight: Flight, seed: number): Motion {
  const { releaseVelocityMps, fallM, spinRadS, stopDurationMs } = flight;
  const random = createRandom(seed);
  const spinAxis = drawAxis(random);
  const upwardMps = releaseVelocityMps[2];
  const flightS = (upwardMps + Math.sqrt(upwardMps ** 2 + 2 * GRAVITY_MS2 * fallM)) / GRAVITY_MS2;
  const landingMs = RELEASE_DURATION_MS + flightS * MS_PER_S;

  function getPose(timeMs: number): Pose {
    // The release is a stop in reverse.
    const releaseS =
      computeBrakingTimeS(RELEASE_DURATION_MS, RELEASE_DURATION_MS) -
      computeBrakingTimeS(RELEASE_DURATION_MS - timeMs, RELEASE_DURATION_MS);
    const airborneS = flightS * getProgress(timeMs - RELEASE_DURATION_MS, flightS * MS_PER_S);
    const stopS = computeBrakingTimeS(timeMs - landingMs, stopDurationMs);
    const fullSpeedS = releaseS + airborneS + stopS;

    const positionM = vec3.scale([0, 0, 0], releaseVelocityMps, fullSpeedS);
    positionM[2] -= GRAVITY_MS2 * (airborneS ** 2 / 2 + flightS * stopS);
    const orientation = quat.setAxisAngle([0, 0, 0, 1], spinAxis, spinRadS * fullSpeedS);
    quat.rotateY(orientation, orientation, ROLL_FRACTION * spinRadS * fullSpeedS);
    return { positionM, orientation };
  }

  return appendReturn(offsetSensor({ durationMs: landingMs + stopDurationMs, getPose }, random));
}

function computeLaunchSpeedMps(heightM: number): number {
  return Math.sqrt(2 * GRAVITY_MS2 * heightM);
}

/** The phone slips from the hand, tumbles and hits the ground. */
export function createDrop({ heightM = 1, spinRadS = 8, seed = 0 }: FlightOptions = {}): Motion {
  return createFlight(
    { releaseVelocityMps: [0, 0, 0], fallM: heightM, spinRadS, stopDurationMs: IMPACT_DURATION_MS },
    seed,
  );
}

/** The phone is flipped straight up and caught. */
export function createToss({ heightM = 0.5, spinRadS = 20, seed = 0 }: FlightOptions = {}): Motion {
  const releaseVelocityMps: ReadonlyVec3 = [0, 0, computeLaunchSpeedMps(heightM)];
  return createFlight(
    { releaseVelocityMps, fallM: 0, spinRadS, stopDurationMs: CATCH_DURATION_MS },
    seed,
  );
}

/** The phone is thrown at 45° onto a cushion, as far below the hand as the throw rises. */
export function createLob({ heightM = 0.3, spinRadS = 12, seed = 0 }: FlightOptions = {}): Motion {
  const speedMps = computeLaunchSpeedMps(heightM);
  const releaseVelocityMps: ReadonlyVec3 = [speedMps, 0, speedMps];
  return createFlight(
    { releaseVelocityMps, fallM: heightM, spinRadS, stopDurationMs: CATCH_DURATION_MS },
    seed,
  );
}

/** Half a turn about the phone's own centre. */
export function createTurnOnTheSpot(durationMs = 200, seed = 0): Motion {
  const random = createRandom(seed);
  const axis = drawAxis(random);
  const getPose = (timeMs: number): Pose => {
    const angleRad = Math.PI * easeGently(getProgress(timeMs, durationMs));
    return { ...REST_POSE, orientation: quat.setAxisAngle([0, 0, 0, 1], axis, angleRad) };
  };
  return appendReturn(offsetSensor({ durationMs, getPose }, random));
}
