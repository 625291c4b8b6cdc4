import type { PathOmissionReason, SwingMeasurement } from '../../models/swing';
import { sliceFrames, type MotionFrame, type TimeSpan } from '../motionFrames';
import { reconstructTrajectory } from './handTrajectory';
import { buildSwingPath } from './pathGeometry';

/** Without a takeaway, the path starts this long before the swing, to show the backswing's end. */
const DEFAULT_BACKSWING_MS = 300;
/** Covers the address or the previous stroke. A longer fit costs more and is no more accurate. */
const FIT_LEAD_IN_MS = 1700;
/** The hand slows after the swing, which reveals the drift that the swing itself added. */
const FIT_LEAD_OUT_MS = 300;

// Beyond each of these limits, the mean error against motion capture is about 20 cm or more.
const MIN_LEAD_IN_MS = 700;
const MAX_SATURATED_MS = 250;
const MAX_RESIDUAL_RATIO = 2;

type PathResult = Pick<SwingMeasurement, 'path' | 'pathOmissionReason'>;

function omitPath(pathOmissionReason: PathOmissionReason): PathResult {
  return { path: null, pathOmissionReason };
}

function computeSaturatedMs(frames: readonly MotionFrame[], { startMs, endMs }: TimeSpan): number {
  const spanFrames = sliceFrames(frames, startMs, endMs);
  let saturatedMs = 0;
  for (let index = 1; index < spanFrames.length; index++) {
    const { isSaturated, timeMs } = spanFrames[index];
    if (isSaturated) saturatedMs += timeMs - spanFrames[index - 1].timeMs;
  }
  return saturatedMs;
}

/** Returns the hand's path through `swing`, or the reason why its estimate is unreliable. */
export function measureHandPath(
  history: readonly MotionFrame[],
  swing: TimeSpan,
  takeawayMs = Infinity,
): PathResult {
  const span = {
    startMs: Math.min(takeawayMs, swing.startMs - DEFAULT_BACKSWING_MS),
    endMs: swing.endMs,
  };
  const frames = sliceFrames(history, span.startMs - FIT_LEAD_IN_MS, span.endMs + FIT_LEAD_OUT_MS);
  if (swing.startMs - frames[0].timeMs < MIN_LEAD_IN_MS) return omitPath('shortLeadIn');
  if (computeSaturatedMs(frames, span) > MAX_SATURATED_MS) return omitPath('sensorLimit');

  const { states, residualRatio } = reconstructTrajectory(frames, span);
  if (residualRatio > MAX_RESIDUAL_RATIO) return omitPath('poorFit');

  const path = buildSwingPath(states, { ...span, swingStartMs: swing.startMs });
  return { path, pathOmissionReason: null };
}
