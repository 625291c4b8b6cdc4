import type { StrokeFeatures } from './strokeFeatures';

/** A peak five times as high as its surroundings stands alone. Running reaches two or three. */
const MAX_ISOLATED_BACKGROUND_FRACTION = 0.2;
/** The less a peak stands out, the wider the arc that it must sweep to be a stroke. */
const SWEEP_PER_BACKGROUND_RAD = 4.5;
/** The same while the hand bounces at the cadence of steps, as it also does in a fast rally. */
const BOUNCING_SWEEP_PER_BACKGROUND_RAD = 7;
const MIN_STEPPING_BOUNCE_COUNT = 3;
/** 155°, which is always enough. A runner's arm turns at most 130° in one step. */
const FULL_STROKE_SWEEP_RAD = 2.7;
/** A collision fills less than this fraction of the window around its peak. */
const MIN_PEAK_WIDTH_FRACTION = 0.45;
/** A stroke speeds up once and slows once, which gives about 0.5. Three shakes give under 0.2. */
const MIN_SPEED_GAIN_FRACTION = 0.2;
/** A knock or a shake turns the device less than this. The arc of a stroke is wider. */
const MAX_NARROW_SWEEP_RAD = 1.5;

export type MotionClass = 'stroke' | 'freeFlight' | 'noArc' | 'sustainedMotion';

export function isIsolated({ backgroundFraction }: StrokeFeatures): boolean {
  return backgroundFraction <= MAX_ISOLATED_BACKGROUND_FRACTION;
}

function isKnock({ peakWidthFraction, sweepRad }: StrokeFeatures): boolean {
  return peakWidthFraction < MIN_PEAK_WIDTH_FRACTION && sweepRad < MAX_NARROW_SWEEP_RAD;
}

function isShake({ speedGainFraction, sweepRad }: StrokeFeatures): boolean {
  return speedGainFraction < MIN_SPEED_GAIN_FRACTION && sweepRad < MAX_NARROW_SWEEP_RAD;
}

function hasStrokeArc({ sweepRad, backgroundFraction, bounceCount }: StrokeFeatures): boolean {
  const isBouncing = bounceCount >= MIN_STEPPING_BOUNCE_COUNT;
  const scaleRad = isBouncing ? BOUNCING_SWEEP_PER_BACKGROUND_RAD : SWEEP_PER_BACKGROUND_RAD;
  return sweepRad >= Math.min(backgroundFraction * scaleRad, FULL_STROKE_SWEEP_RAD);
}

export function classifyMotion(features: StrokeFeatures): MotionClass {
  if (features.isAfterFreeFall) return 'freeFlight';
  if (isKnock(features)) return 'noArc';
  if (isShake(features)) return 'sustainedMotion';
  return isIsolated(features) || hasStrokeArc(features) ? 'stroke' : 'sustainedMotion';
}
