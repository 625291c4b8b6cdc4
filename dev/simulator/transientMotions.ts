import { createArmTrajectory, createGentleMovement, scaleAngles } from './armModel';
import { easeSharply } from './easing';
import { solveDurationMs } from './kinematics';
import { REST_POSE, type Motion } from './motion';

/** The return is late and slow, so that it is not detected as a part of the motion. */
const HOLD_DURATION_MS = 400;
const RETURN_DURATION_MS = 1600;

/** Moves the phone along 22 cm. */
const FLICK_ARC = { radiusM: 0.12, sweepRad: 1.8 };
/** Moves the phone along 1.5 m. */
const GENTLE_STROKE_ARC = { radiusM: 0.5, sweepRad: 3 };
/** Displaces the phone by 40 cm. */
const PUT_DOWN_ARC = { radiusM: 0.35, sweepRad: 1.2 };
/** Displaces the phone by 2 cm, with almost no rotation. */
const KNOCK_ARC = { radiusM: 0.6, sweepRad: 0.033 };
/** Displaces the phone by 8 cm. */
const JOLT_ARC = { radiusM: 0.3, sweepRad: 0.27 };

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

/** A full stroke of a child's arm. */
export function createGentleStroke(peakAccelMs2: number): Motion {
  return createDisplacement(GENTLE_STROKE_ARC, peakAccelMs2);
}

/** A quick movement of the forearm to a table. */
export function createPutDown(peakAccelMs2 = 14): Motion {
  return createDisplacement(PUT_DOWN_ARC, peakAccelMs2);
}

/** A collision of the held phone with an object. */
export function createKnock(peakAccelMs2 = 60): Motion {
  return createDisplacement(KNOCK_ARC, peakAccelMs2);
}

/** A jerk of the forearm, slower and longer than a knock. */
export function createJolt(peakAccelMs2 = 35): Motion {
  return createDisplacement(JOLT_ARC, peakAccelMs2);
}
