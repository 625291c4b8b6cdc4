import type { StrokeFeatures } from './strokeFeatures';

/** A peak five times as high as its surroundings stands alone. Running reaches two or three. */
const MAX_ISOLATED_BACKGROUND_FRACTION = 0.2;
/**
 * The less a peak stands out, the wider the arc that it must sweep. Where the background is half
 * of the peak this asks for 143°, more than a runner's arm turns in one step.
 */
const REQUIRED_SWEEP_PER_BACKGROUND_RAD = 5;
/** A collision fills less than this fraction of the window around its peak. */
const MIN_PEAK_WIDTH_FRACTION = 0.45;
/** A sharp peak during a wider rotation than this is ball contact or a snap of the wrist. */
const MAX_KNOCK_SWEEP_RAD = 1.5;
/** A stroke speeds up once and slows once, which gives about 0.5. Three shakes give under 0.17. */
const MIN_SPEED_GAIN_FRACTION = 0.17;

export type MotionClass = 'stroke' | 'impact' | 'sustainedMotion';

export function isIsolated({ backgroundFraction }: StrokeFeatures): boolean {
  return backgroundFraction <= MAX_ISOLATED_BACKGROUND_FRACTION;
}

function isImpact({ isAfterFreeFall, peakWidthFraction, sweepRad }: StrokeFeatures): boolean {
  const isKnock = peakWidthFraction < MIN_PEAK_WIDTH_FRACTION && sweepRad < MAX_KNOCK_SWEEP_RAD;
  return isAfterFreeFall || isKnock;
}

function isSustainedMotion(features: StrokeFeatures): boolean {
  const isOscillation = features.speedGainFraction < MIN_SPEED_GAIN_FRACTION;
  const hasWideArc =
    features.sweepRad >= features.backgroundFraction * REQUIRED_SWEEP_PER_BACKGROUND_RAD;
  return isOscillation || !(isIsolated(features) || hasWideArc);
}

export function classifyMotion(features: StrokeFeatures): MotionClass {
  if (isImpact(features)) return 'impact';
  return isSustainedMotion(features) ? 'sustainedMotion' : 'stroke';
}
