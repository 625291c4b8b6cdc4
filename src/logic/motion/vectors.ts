import { quat, vec3, type mat3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import { MS_PER_S } from './physics';

/** Returns a zero vector. gl-matrix's own `create` has only 32 bits. */
export function createVector(): vec3 {
  return [0, 0, 0];
}

/** Returns a 3 × 3 zero matrix. */
export function createMatrix(): mat3 {
  return [0, 0, 0, 0, 0, 0, 0, 0, 0];
}

/** Returns `integral` after an interval in which its rate changes linearly: the trapezoidal rule. */
export function advanceIntegral(
  integral: ReadonlyVec3,
  startRate: ReadonlyVec3,
  endRate: ReadonlyVec3,
  intervalMs: number,
): ReadonlyVec3 {
  const halfIntervalS = intervalMs / MS_PER_S / 2;
  return [
    integral[0] + (startRate[0] + endRate[0]) * halfIntervalS,
    integral[1] + (startRate[1] + endRate[1]) * halfIntervalS,
    integral[2] + (startRate[2] + endRate[2]) * halfIntervalS,
  ];
}

export function rotateVector(vector: ReadonlyVec3, rotation: ReadonlyQuat): ReadonlyVec3 {
  return vec3.transformQuat([0, 0, 0], vector, rotation);
}

export function rotateByInverse(vector: ReadonlyVec3, rotation: ReadonlyQuat): ReadonlyVec3 {
  return rotateVector(vector, quat.conjugate([0, 0, 0, 1], rotation));
}

/** Returns the rotation that applies `inner` first and `outer` second. */
export function composeRotations(outer: ReadonlyQuat, inner: ReadonlyQuat): ReadonlyQuat {
  return quat.multiply([0, 0, 0, 1], outer, inner);
}
