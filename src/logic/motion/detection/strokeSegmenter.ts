import { least } from 'd3-array';

import type { MotionFrame } from '../motionFrames';
import type { SportProfile } from '../sportProfiles';
import { isUnsupported } from './freeFlight';
import { extendStroke, findDecayedFrame, isNearPeak, startStroke, type Stroke } from './stroke';

/** A swing ends when acceleration stays under the sport's `endAccelMs2` for this long. */
const END_HOLD_MS = 150;
/** Acceleration that returns this soon has dipped inside one stroke. No recovery is this fast. */
const MAX_DIP_MS = 200;
/** The decay level follows the trough, so a tail that still falls is overestimated by this ratio. */
const UNFINISHED_TAIL_RATIO = 1.3;
/** Twice the longest swing. Unbroken motion is cut here, so a stroke fits in the frame history. */
const STROKE_TIMEOUT_MS = 5000;

export interface EndedStroke extends Stroke {
  /**
   * `rest`: the peak decayed straight into the end threshold. `recovery`: the hand moved on after
   * the peak had decayed, whether or not it came to rest later. `interruption`: the stream ended.
   */
  endCause: 'rest' | 'recovery' | 'interruption';
}

export interface StrokeSegmenter {
  /** Returns the stroke whose end `frame` confirms, if any. */
  pushFrame: (frame: MotionFrame) => EndedStroke | null;
  /** Ends and returns the open stroke, if any, without waiting for further frames. */
  closeStroke: () => EndedStroke | null;
  getOpenStroke: () => Stroke | null;
}

function isNextPeak({ peak, decayFrames, hasCrossedZero }: Stroke, frame: MotionFrame): boolean {
  if (decayFrames.length === 0 || hasCrossedZero) return false;
  return isNearPeak(frame, peak) && frame.timeMs - decayFrames[0].timeMs > MAX_DIP_MS;
}

function isAtRest({ latest, lastActive }: Stroke): boolean {
  return latest.timeMs - lastActive.timeMs > END_HOLD_MS;
}

function hasTimedOut({ first, latest }: Stroke): boolean {
  return latest.timeMs - first.timeMs > STROKE_TIMEOUT_MS;
}

/** Returns for how long the hand has kept moving since the peak decayed. */
function computeTailMs(stroke: Stroke): number {
  return stroke.lastActive.timeMs - findDecayedFrame(stroke).timeMs;
}

function isRecovering(stroke: Stroke, { maxTailMs }: SportProfile): boolean {
  const { hasRotationSlowed, latest, lastActive, decayFrames } = stroke;
  if (!hasRotationSlowed || decayFrames.length === 0) return false;
  const minTailMs = Math.max(maxTailMs * UNFINISHED_TAIL_RATIO, MAX_DIP_MS);
  // The tail is a part of the decay, so a short decay need not be searched.
  if (lastActive.timeMs - decayFrames[0].timeMs <= minTailMs) return false;
  // A throw stays open during its flight, so that the flight is part of the stroke.
  return !isUnsupported(latest) && computeTailMs(stroke) > minTailMs;
}

function findEndCause(stroke: Stroke, profile: SportProfile): 'rest' | 'recovery' {
  const isResting = stroke.latest !== stroke.lastActive;
  return isResting && computeTailMs(stroke) <= profile.maxTailMs ? 'rest' : 'recovery';
}

function hasFinished(stroke: Stroke, { triggerAccelMs2 }: SportProfile): boolean {
  const hasSubsided = stroke.decayFrames.some((frame) => frame.smoothedAccelMs2 < triggerAccelMs2);
  return stroke.latest !== stroke.lastActive || (hasSubsided && stroke.hasRotationSlowed);
}

/** Splits a stream of frames into strokes, each from a trigger crossing to rest or a recovery. */
export function createStrokeSegmenter(profile: SportProfile): StrokeSegmenter {
  let openStroke: Stroke | null = null;
  /** In a fast rally, the next stroke has been rising since the trough of the previous one. */
  let previousTrough: MotionFrame | undefined;

  function startStrokeIfTriggered(frame: MotionFrame): void {
    if (frame.accelMs2 > profile.triggerAccelMs2) {
      openStroke = startStroke(previousTrough ?? frame, frame);
    }
    previousTrough = undefined;
  }

  function endStroke(stroke: Stroke): EndedStroke {
    openStroke = null;
    previousTrough = least(stroke.decayFrames, (frame) => frame.smoothedAccelMs2);
    return { ...stroke, endCause: findEndCause(stroke, profile) };
  }

  function pushFrame(frame: MotionFrame): EndedStroke | null {
    const stroke = openStroke;
    if (!stroke) {
      startStrokeIfTriggered(frame);
      return null;
    }
    if (isNextPeak(stroke, frame)) return endStroke(stroke);
    extendStroke(stroke, frame, profile);
    const hasEnded = isAtRest(stroke) || isRecovering(stroke, profile) || hasTimedOut(stroke);
    return hasEnded ? endStroke(stroke) : null;
  }

  function closeStroke(): EndedStroke | null {
    const stroke = openStroke;
    openStroke = null;
    previousTrough = undefined;
    if (!stroke) return null;
    const endCause = hasFinished(stroke, profile) ? findEndCause(stroke, profile) : 'interruption';
    return { ...stroke, endCause };
  }

  return { pushFrame, closeStroke, getOpenStroke: () => openStroke };
}
