import { quat, type vec3 } from 'gl-matrix';

// For values that change at every sample. gl-matrix's own `create` has only 32 bits, and Hermes
// allocates an object for each fractional number that is written to a plain array.

export function createVector(): vec3 {
  return new Float64Array(3);
}

export function createQuaternion(): quat {
  return quat.identity(new Float64Array(4));
}
