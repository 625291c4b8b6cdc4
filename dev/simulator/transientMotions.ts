import { quat, type ReadonlyVec3 } from 'gl-matrix';

import { GRAVITY_MS2 } from '@/logic/motion/physics';

import { createArmTrajectory, createGentleMovement, scaleAngles } from './armModel';
import { easeGently, easeSharply, getProgress } from './easing';
import { solveDurationMs } from './kinematics';
import { REST_POSE, type Motion } from './motion';

const HOLD_DURATION_MS = 400;
const RETURN_DURATION_MS = 800;

const FLICK_ARC = { radiusM: 0.12, sweepRad: 1.8 };
/** Displaces the phone by 2 cm, with almost no rotation. */
const KNOCK_ARC = { radiusM: 0.6, sweepRad: 0.033 };

const IMPACT_DURATION_MS = 30;
const GROUND_DURATION_MS = 1000;
const LIFT_DURATION_MS = 1500;
const TUMBLE_AXIS: ReadonlyVec3 = [0.8, 0.6, 0];

/** One fast movement along `arc`, a hold and a slow return. */
function createDisplacement(
  arc: { radiusM: number; sweepRad: number },
  peakAccelMs2: number,
): Motion {
  const arm = { radiusM: arc.radiusM, planeOrientation: REST_POSE.orientation };
  const sweep = { armRad: arc.sweepRad, wristRad: 0, rollRad: 0 };
  const movement = { startMs: 0, durationMs: RETURN_DURATION_MS, sweep, ease: easeSharply };
  const durationMs = solveDurationMs(createArmTrajectory(arm, [movement]), peakAccelMs2);

  const trajectory = createArmTrajectory(arm, [
    { ...movement, durationMs },
    createGentleMovement(scaleAngles(sweep, -1), durationMs + HOLD_DURATION_MS, RETURN_DURATION_MS),
  ]);
  return { ...trajectory, strokePeakTimesMs: [] };
}

/** A rotation of the hand about the wrist. */
export function createFlick(peakAccelMs2 = 15): Motion {
  return createDisplacement(FLICK_ARC, peakAccelMs2);
}

/** A collision of the held phone with an object. */
export function createKnock(peakAccelMs2 = 60): Motion {
  return createDisplacement(KNOCK_ARC, peakAccelMs2);
}

/** A free fall with half a turn, an impact, a second on the ground and a slow lift. */
export function createDrop(heightM = 1): Motion {
  const fallDurationMs = 1000 * Math.sqrt((2 * heightM) / GRAVITY_MS2);
  // The half-sine deceleration halves the mean velocity, as the free fall does.
  const brakingDistanceM = (heightM * IMPACT_DURATION_MS) / fallDurationMs;
  const totalDistanceM = heightM + brakingDistanceM;
  const liftStartMs = fallDurationMs + IMPACT_DURATION_MS + GROUND_DURATION_MS;

  return {
    durationMs: liftStartMs + LIFT_DURATION_MS,
    strokePeakTimesMs: [],
    getPose(timeMs) {
      const impactProgress = getProgress(timeMs - fallDurationMs, IMPACT_DURATION_MS);
      const depthM =
        heightM * getProgress(timeMs, fallDurationMs) ** 2 +
        brakingDistanceM * (impactProgress + Math.sin(Math.PI * impactProgress) / Math.PI) -
        totalDistanceM * easeGently(getProgress(timeMs - liftStartMs, LIFT_DURATION_MS));
      const tumbleRad = (Math.PI * depthM) / totalDistanceM;
      return {
        positionM: [0, 0, -depthM],
        orientation: quat.setAxisAngle([0, 0, 0, 1], TUMBLE_AXIS, tumbleRad),
      };
    },
  };
}
