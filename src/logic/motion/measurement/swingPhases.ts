import type { CurvePoint } from './speedModel';
import type { SwingPhases } from '../../models/swing';

/** Preparation ends when acceleration first exceeds this fraction of its peak. */
const PREPARATION_END_FRACTION = 0.5;

export interface CurvePeaks {
  accelPeak: CurvePoint;
  speedPeak: CurvePoint;
}

/** Rounds the boundaries and not the lengths, so that the phases add up to `durationMs`. */
export function computePhases(
  curve: readonly CurvePoint[],
  { accelPeak, speedPeak }: CurvePeaks,
  durationMs: number,
): SwingPhases {
  const thresholdMs2 = accelPeak.accelMs2 * PREPARATION_END_FRACTION;
  const preparationEnd = curve.find((point) => point.accelMs2 > thresholdMs2) ?? accelPeak;
  const prepMs = Math.round(preparationEnd.elapsedMs);
  const accelMs = Math.max(Math.round(speedPeak.elapsedMs) - prepMs, 0);
  return { prepMs, accelMs, followMs: durationMs - prepMs - accelMs };
}
