import { vec3 } from 'gl-matrix';

import type { MotionFrame } from '../motionFrames';
import { KMH_PER_MPS, MS_PER_S } from '../physics';
import { createVector } from '../vectors';

/** Outside a stroke the velocity fades over this time, so that the live curve has no step. */
const FADE_TIME_CONSTANT_MS = 60;

export interface LiveHandSpeed {
  /** `strokeStartMs` is null outside a stroke. */
  pushFrame: (frame: MotionFrame, strokeStartMs: number | null) => void;
  getSpeedKmh: () => number;
}

/** Integrates only during a stroke, and for at most `maxDurationMs`, so the speed cannot drift. */
export function createLiveHandSpeed(maxDurationMs: number): LiveHandSpeed {
  const velocity = createVector();
  let previousTimeMs = -Infinity;
  let previousStartMs: number | null = null;

  function pushFrame({ timeMs, linearAccel }: MotionFrame, strokeStartMs: number | null): void {
    const intervalMs = timeMs - previousTimeMs;
    if (strokeStartMs === null || timeMs - strokeStartMs > maxDurationMs) {
      vec3.scale(velocity, velocity, FADE_TIME_CONSTANT_MS / (FADE_TIME_CONSTANT_MS + intervalMs));
    } else if (strokeStartMs === previousStartMs) {
      vec3.scaleAndAdd(velocity, velocity, linearAccel, intervalMs / MS_PER_S);
    } else {
      vec3.zero(velocity);
    }
    previousTimeMs = timeMs;
    previousStartMs = strokeStartMs;
  }

  return { pushFrame, getSpeedKmh: () => vec3.length(velocity) * KMH_PER_MPS };
}
