import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import type { MotionFrame } from '../motionFrames';
import { KMH_PER_MPS } from '../physics';

/** Outside a stroke the speed fades over this time, so that the live curve has no step. */
const FADE_TIME_CONSTANT_MS = 60;

export interface LiveHandSpeed {
  /** `strokeStartMs` is null outside a stroke. */
  pushFrame: (frame: MotionFrame, strokeStartMs: number | null) => void;
  getSpeedKmh: () => number;
}

/** Follows the velocity only during a stroke, and for at most `maxDurationMs`, so it cannot drift. */
export function createLiveHandSpeed(maxDurationMs: number): LiveHandSpeed {
  let speedMps = 0;
  let startVelocity: ReadonlyVec3 = [0, 0, 0];
  let previousTimeMs = -Infinity;
  let previousStartMs: number | null = null;

  function pushFrame({ timeMs, rawVelocity }: MotionFrame, strokeStartMs: number | null): void {
    if (strokeStartMs === null || timeMs - strokeStartMs > maxDurationMs) {
      speedMps *= FADE_TIME_CONSTANT_MS / (FADE_TIME_CONSTANT_MS + timeMs - previousTimeMs);
    } else {
      if (strokeStartMs !== previousStartMs) startVelocity = rawVelocity;
      speedMps = vec3.distance(rawVelocity, startVelocity);
    }
    previousTimeMs = timeMs;
    previousStartMs = strokeStartMs;
  }

  return { pushFrame, getSpeedKmh: () => speedMps * KMH_PER_MPS };
}
