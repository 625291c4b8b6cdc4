import { maxIndex, sum } from 'd3-array';

import type { Handedness } from '../../models/settings';
import type { SwingSample } from '../../models/swing';
import { sliceFrames, type MotionFrame, type TimeSpan } from '../motionFrames';
import { measureHandPath } from '../path/handPath';
import { roundToDecimals } from '../rounding';
import type { SportProfile } from '../sportProfiles';
import { computeTempo, findBackswing } from '../tempo/golfTempo';
import type { DetectedSwing } from '../types';
import { computeSwingCurve, CURVE_STEP_MS, type CurvePoint } from './speedModel';
import { classifyStrokeSide } from './strokeSide';
import { computePhases, type CurvePeaks } from './swingPhases';

/** About the sensor's interval. The longest swing, 2.5 s, stays under the 400 stored samples. */
const STORED_INTERVAL_MS = 12;

function roundMetric(value: number): number {
  return roundToDecimals(value, 2);
}

function convertToSample({ elapsedMs, accelMs2, speedKmh }: CurvePoint): SwingSample {
  return {
    tMs: Math.round(elapsedMs),
    accelMs2: roundToDecimals(accelMs2, 1),
    speedKmh: roundToDecimals(speedKmh, 1),
  };
}

function selectSamples(
  curve: readonly CurvePoint[],
  { accelPeak, speedPeak }: CurvePeaks,
): SwingSample[] {
  const stride = Math.round(STORED_INTERVAL_MS / CURVE_STEP_MS);
  const lastIndex = curve.length - 1;
  return curve
    .filter(
      (point, index) =>
        index % stride === 0 || index === lastIndex || point === accelPeak || point === speedPeak,
    )
    .map(convertToSample);
}

/** Trapezoidal rule over evenly spaced points, of which the two at the ends count half. */
function computeAverageSpeedKmh(curve: readonly CurvePoint[]): number {
  const lastIndex = curve.length - 1;
  const endCorrectionKmh = (curve[0].speedKmh + curve[lastIndex].speedKmh) / 2;
  return (sum(curve, (point) => point.speedKmh) - endCorrectionKmh) / lastIndex;
}

export function measureSwing(
  frames: readonly MotionFrame[],
  span: TimeSpan,
  profile: SportProfile,
  handedness: Handedness,
): DetectedSwing {
  const curve = computeSwingCurve(frames, span, profile);
  const accelPeak = curve[maxIndex(curve, (point) => point.accelMs2)];
  const speedPeak = curve[maxIndex(curve, (point) => point.speedKmh)];
  const durationMs = Math.round(curve[curve.length - 1].elapsedMs);
  const peakTimeMs = span.startMs + accelPeak.elapsedMs;
  const peakSpeedMs = span.startMs + speedPeak.elapsedMs;
  const backswing = profile.id === 'golf' ? findBackswing(frames, peakSpeedMs) : null;

  return {
    startMs: span.startMs,
    durationMs,
    maxSpeedKmh: roundMetric(speedPeak.speedKmh),
    avgSpeedKmh: roundMetric(computeAverageSpeedKmh(curve)),
    peakAccelMs2: roundMetric(accelPeak.accelMs2),
    handSpeedAtPeakKmh: roundMetric(speedPeak.handSpeedKmh),
    isSaturated: sliceFrames(frames, span.startMs, span.endMs).some((frame) => frame.isSaturated),
    strokeSide: profile.id === 'tennis' ? classifyStrokeSide(frames, peakTimeMs, handedness) : null,
    phases: computePhases(curve, { accelPeak, speedPeak }, durationMs),
    ...measureHandPath(frames, span, backswing?.startMs),
    tempo: backswing && computeTempo(backswing, peakSpeedMs),
    samples: selectSamples(curve, { accelPeak, speedPeak }),
  };
}
