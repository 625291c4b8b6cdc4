/** Maps the elapsed fraction of a movement's duration to the covered fraction of its distance. */
export type Easing = (progress: number) => number;

/** Returns the elapsed fraction of an interval, clamped to [0, 1]. */
export function getProgress(elapsedMs: number, durationMs: number): number {
  return Math.min(1, Math.max(0, elapsedMs / durationMs));
}

/** The integral of a sin² velocity profile. Velocity and acceleration are 0 at both ends. */
export function easeGently(progress: number): number {
  return progress - Math.sin(2 * Math.PI * progress) / (2 * Math.PI);
}

/**
 * The integral of a sin⁴ velocity profile. On an arc longer than 1.7 rad the centripetal term
 * dominates, so the acceleration magnitude has a single peak, at `progress` 0.5.
 */
export function easeSharply(progress: number): number {
  const phaseRad = 2 * Math.PI * progress;
  return progress - (8 * Math.sin(phaseRad) - Math.sin(2 * phaseRad)) / (12 * Math.PI);
}
