import type { StrokeFeatures } from './strokeFeatures';

/** A motion five times as strong as its surroundings is isolated. A step reaches about two. */
const MAX_ISOLATED_BACKGROUND_FRACTION = 0.2;
/** A motion that is barely stronger than its surroundings is part of them, however far it turns. */
const MAX_BACKGROUND_FRACTION = 0.75;
/**
 * The less a motion stands out, the further it must turn to be a stroke. For each unit of
 * background, recorded steps turn at most 3.4 rad, and 99 % of recorded strokes over 4.5 rad.
 */
const ROTATION_PER_BACKGROUND_RAD = 4;
/** A turn on the spot moves the sensor by at most the phone's length, about 0.16 m. */
const MIN_TRAVEL_M = 0.18;
/** A knock turns the device less than this. Recorded strokes turn it by over 2 rad. */
const MAX_KNOCK_ROTATION_RAD = 1.8;
/** A collision of up to 70 ms fills less than this fraction of the window around its peak. */
const MIN_PEAK_WIDTH_FRACTION = 0.55;
/** A stroke speeds up once and slows once, which gives about 0.5. Three shakes give under 1/6. */
const MIN_SPEED_GAIN_FRACTION = 1 / 6;
/** A serve or a drive gains as little on its long arc, of a quarter of a turn to two turns. */
const MIN_LONG_ARC_RAD = Math.PI / 2;
const MAX_LONG_ARC_RAD = 4 * Math.PI;

/** Putting the device down turns it less, and turning it over in the hand moves it less. */
const MIN_FULL_ARC_ROTATION_RAD = Math.PI / 2;
const MIN_FULL_ARC_TRAVEL_M = 0.4;
/** The arm swing of a brisk walk can be as wide as a stroke, but stays under this ratio. */
const FULL_ARC_ROTATION_PER_BACKGROUND_RAD = 5;

export type MotionClass = 'stroke' | 'freeFlight' | 'sustainedMotion' | 'noArc';

export function isIsolated({ backgroundFraction }: StrokeFeatures): boolean {
  return backgroundFraction <= MAX_ISOLATED_BACKGROUND_FRACTION;
}

/** True for an arc that is wide and distinct enough to be meant as a swing, however slow it is. */
export function hasFullArc({ rotationRad, travelM, backgroundFraction }: StrokeFeatures): boolean {
  return (
    rotationRad >= MIN_FULL_ARC_ROTATION_RAD &&
    rotationRad >= backgroundFraction * FULL_ARC_ROTATION_PER_BACKGROUND_RAD &&
    travelM >= MIN_FULL_ARC_TRAVEL_M
  );
}

function isKnock({ peakWidthFraction, rotationRad }: StrokeFeatures): boolean {
  return peakWidthFraction < MIN_PEAK_WIDTH_FRACTION && rotationRad < MAX_KNOCK_ROTATION_RAD;
}

/** True for shaking, which goes back and forth, and for windmilling, which goes round. */
function isRepetitive({ speedGainFraction, netRotationRad }: StrokeFeatures): boolean {
  const isLongArc = netRotationRad >= MIN_LONG_ARC_RAD && netRotationRad <= MAX_LONG_ARC_RAD;
  return speedGainFraction < MIN_SPEED_GAIN_FRACTION && !isLongArc;
}

function isDistinct(features: StrokeFeatures): boolean {
  if (features.backgroundFraction > MAX_BACKGROUND_FRACTION) return false;
  const minRotationRad = features.backgroundFraction * ROTATION_PER_BACKGROUND_RAD;
  return isIsolated(features) || features.rotationRad >= minRotationRad;
}

export function classifyMotion(features: StrokeFeatures): MotionClass {
  if (features.hasFreeFlight) return 'freeFlight';
  if (isKnock(features)) return 'noArc';
  if (isRepetitive(features) || !isDistinct(features)) return 'sustainedMotion';
  return features.travelM < MIN_TRAVEL_M ? 'noArc' : 'stroke';
}
