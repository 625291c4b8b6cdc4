import { quat, vec3, type ReadonlyQuat } from 'gl-matrix';

import { easeGently, getProgress, type Easing } from './easing';
import type { Pose, Trajectory } from './motion';

/** A hand on a circular arc around a fixed pivot. */
export interface Arm {
  radiusM: number;
  /** Rotates the horizontal plane, in which the arm points along x, into the plane of the arc. */
  planeOrientation: ReadonlyQuat;
}

/** The hand is in `REST_POSE` when every angle is 0. */
export interface JointAngles {
  /** Position on the arc. The hand rotates with it. */
  armRad: number;
  /** Additional rotation of the hand in the plane of the arc. */
  wristRad: number;
  /** Rotation of the hand about its own x axis. */
  rollRad: number;
}

export interface JointMovement {
  startMs: number;
  durationMs: number;
  sweep: JointAngles;
  /** Travel of the hand along the normal of the arc's plane. Defaults to 0. */
  liftM?: number;
  /** How much longer the arm is halfway through the movement than at its ends. Defaults to 0. */
  extensionM?: number;
  ease: Easing;
}

export function scaleAngles(angles: JointAngles, factor: number): JointAngles {
  return {
    armRad: angles.armRad * factor,
    wristRad: angles.wristRad * factor,
    rollRad: angles.rollRad * factor,
  };
}

export function createGentleMovement(
  sweep: JointAngles,
  startMs: number,
  durationMs: number,
): JointMovement {
  return { startMs, durationMs, sweep, ease: easeGently };
}

export function computeArmPose(
  { radiusM, planeOrientation }: Arm,
  angles: JointAngles,
  liftM = 0,
): Pose {
  const positionM: vec3 = [
    radiusM * (Math.cos(angles.armRad) - 1),
    radiusM * Math.sin(angles.armRad),
    liftM,
  ];
  vec3.transformQuat(positionM, positionM, planeOrientation);

  const orientation = quat.rotateZ([0, 0, 0, 1], planeOrientation, angles.armRad + angles.wristRad);
  quat.rotateX(orientation, orientation, angles.rollRad);
  quat.multiply(orientation, orientation, quat.conjugate([0, 0, 0, 1], planeOrientation));

  return { positionM, orientation };
}

function superimposeMovements(arm: Arm, movements: readonly JointMovement[], timeMs: number): Pose {
  const angles = { armRad: 0, wristRad: 0, rollRad: 0 };
  let totalLiftM = 0;
  let { radiusM } = arm;
  for (const { startMs, durationMs, sweep, liftM = 0, extensionM = 0, ease } of movements) {
    if (timeMs <= startMs) continue;
    const fraction = ease(getProgress(timeMs - startMs, durationMs));
    angles.armRad += sweep.armRad * fraction;
    angles.wristRad += sweep.wristRad * fraction;
    angles.rollRad += sweep.rollRad * fraction;
    totalLiftM += liftM * fraction;
    radiusM += extensionM * 4 * fraction * (1 - fraction);
  }
  return computeArmPose({ ...arm, radiusM }, angles, totalLiftM);
}

/** Superimposes `movements`, which can overlap in time. */
export function createArmTrajectory(arm: Arm, movements: readonly JointMovement[]): Trajectory {
  return {
    durationMs: Math.max(...movements.map(({ startMs, durationMs }) => startMs + durationMs)),
    getPose: (timeMs) => superimposeMovements(arm, movements, timeMs),
  };
}
