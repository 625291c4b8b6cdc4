import { quat, vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

/** Returns a zero vector. gl-matrix's own `create` has only 32 bits. */
export function createVector(): vec3 {
  return [0, 0, 0];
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
