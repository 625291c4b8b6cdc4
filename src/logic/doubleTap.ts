/** From the start of one tap to the start of the next: a 150 ms press and a 250 ms pause. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

/** In points. More than a finger drifts between taps, less than the 44 between two controls. */
export const DOUBLE_TAP_RADIUS = 32;

export interface Tap {
  /** The timestamp of the touch event, which a blocked JavaScript thread does not delay. */
  timestampMs: number;
  /** The position on the screen, in points. */
  x: number;
  y: number;
  /** Differs between two controls, and between two states of one control. */
  controlKey: string;
}

/**
 * Whether `tap` completes a double tap on a control that appeared or changed after `previousTap`.
 * A repeated tap on an unchanged control, such as a stepper, is intended.
 */
export function isUnintendedSecondTap(tap: Tap, previousTap: Tap): boolean {
  return (
    tap.controlKey !== previousTap.controlKey &&
    Math.abs(tap.timestampMs - previousTap.timestampMs) <= DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) <= DOUBLE_TAP_RADIUS
  );
}
