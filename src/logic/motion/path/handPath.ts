import type { PathOmissionReason, SwingMeasurement } from '../../models/swing';
import { sliceFrames, type MotionFrame, type TimeSpan } from '../motionFrames';
import { reconstructTrajectory } from './handTrajectory';
import { buildSwingPath } from './pathGeometry';

/** Without a takeaway, the path starts this long before the swing, to show the backswing's end. */
const DEFAULT_BACKSWING_MS = 300;
/** The fit covers about two strokes of a rally. Over a longer time the gravity residual changes. */
const FIT_LEAD_IN_MS = 3000;
/** The hand slows after the swing, which reveals the drift that the swing itself added. */
const FIT_LEAD_OUT_MS = 300;
/** Residuals of twice the expected size mean that the motion was not that of an arm. */
const MAX_RESIDUAL_RATIO = 2;

export interface SwingTiming extends TimeSpan {
  peakSpeedMs: number;
  /** Golf only. */
  takeawayMs?: number;
}

type PathResult = Pick<SwingMeasurement, 'path' | 'pathOmissionReason'>;

function omitPath(pathOmissionReason: PathOmissionReason): PathResult {
  return { path: null, pathOmissionReason };
}

/** Returns the hand's path through a swing, or the reason why it cannot be trusted. */
export function measureHandPath(history: readonly MotionFrame[], swing: SwingTiming): PathResult {
  const { startMs: swingStartMs, endMs, peakSpeedMs, takeawayMs = Infinity } = swing;
  const frames = sliceFrames(history, swingStartMs - FIT_LEAD_IN_MS, endMs + FIT_LEAD_OUT_MS);
  if (swingStartMs - frames[0].timeMs < DEFAULT_BACKSWING_MS) return omitPath('shortLeadIn');

  const span = { startMs: Math.min(takeawayMs, swingStartMs - DEFAULT_BACKSWING_MS), endMs };
  const { states, residualRatio } = reconstructTrajectory(frames, span);
  if (residualRatio > MAX_RESIDUAL_RATIO) return omitPath('poorFit');
  const path = buildSwingPath(states, { ...span, swingStartMs, peakSpeedMs });
  return { path, pathOmissionReason: null };
}
