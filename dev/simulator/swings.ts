import { range } from 'd3-array';

import { createArmTrajectory, createGentleMovement, scaleAngles } from './armModel';
import { solveDurationMs } from './kinematics';
import type { Motion } from './motion';
import { SPORT_TECHNIQUES } from './sportTechniques';
import { createStroke, createStrokeMovements, type Stroke, type StrokeOptions } from './stroke';

/** Less than half of the lowest trigger. */
const GENTLE_PEAK_ACCEL_MS2 = 7;

/** Longer than the 150 ms for which the end rule requires low acceleration. */
const FINISH_HOLD_MS = 300;

/** Retraces the arc of the stroke. */
const STRAIGHT_BACKSWING = { loopHeightM: 0, backswingExtensionM: 0 };

export interface SwingOptions extends StrokeOptions {
  /** Pulls the hand straight back this hard. The default is a loop that reaches no trigger. */
  backswingPeakAccelMs2?: number;
}

export interface RallyOptions extends StrokeOptions {
  strokeCount: number;
  /** Defaults to the sport's tempo. A shorter interval raises the recovery above the trigger. */
  strokeIntervalMs?: number;
}

/** The backswing and the return each reverse half of the stroke's sweep. */
function solveHalfSweepDurationMs(
  { arm, sweep, durationMs }: Stroke,
  peakAccelMs2: number,
): number {
  const movement = createGentleMovement(scaleAngles(sweep, -0.5), 0, durationMs);
  return solveDurationMs(createArmTrajectory(arm, [movement]), peakAccelMs2);
}

/** A backswing, one stroke, a hold and a gentle return. Lasts 2–4 s at the sport's usual speeds. */
export function createSwing(options: SwingOptions): Motion {
  const { sportId, backswingPeakAccelMs2 } = options;
  const { loopHeightM, backswingExtensionM } = backswingPeakAccelMs2
    ? STRAIGHT_BACKSWING
    : SPORT_TECHNIQUES[sportId];
  const stroke = createStroke(options, loopHeightM);
  const reverseHalfSweep = scaleAngles(stroke.sweep, -0.5);
  const backswingDurationMs = solveHalfSweepDurationMs(
    stroke,
    backswingPeakAccelMs2 ?? GENTLE_PEAK_ACCEL_MS2,
  );
  const returnDurationMs = solveHalfSweepDurationMs(stroke, GENTLE_PEAK_ACCEL_MS2);
  const returnStartMs = backswingDurationMs + stroke.durationMs + FINISH_HOLD_MS;

  const trajectory = createArmTrajectory(stroke.arm, [
    {
      ...createGentleMovement(reverseHalfSweep, 0, backswingDurationMs),
      liftM: loopHeightM,
      extensionM: backswingExtensionM,
    },
    ...createStrokeMovements(stroke, backswingDurationMs),
    createGentleMovement(reverseHalfSweep, returnStartMs, returnDurationMs),
  ]);
  return { ...trajectory, strokePeakTimesMs: [backswingDurationMs + stroke.durationMs / 2] };
}

/** Repeats one stroke. Each recovery overlaps the strokes on both sides, so the hand never rests. */
export function createRally(options: RallyOptions): Motion {
  const { sportId, strokeCount } = options;
  const { strokeIntervalMs = SPORT_TECHNIQUES[sportId].strokeIntervalMs } = options;
  const stroke = createStroke(options);
  const reverseHalfSweep = scaleAngles(stroke.sweep, -0.5);
  const halfSweepDurationMs = solveHalfSweepDurationMs(stroke, GENTLE_PEAK_ACCEL_MS2);
  const startTimesMs = range(strokeCount).map(
    (index) => halfSweepDurationMs + index * strokeIntervalMs,
  );
  const strokePeakTimesMs = startTimesMs.map((startMs) => startMs + stroke.durationMs / 2);
  const recoveries = strokePeakTimesMs
    .slice(0, -1)
    .map((timeMs) => createGentleMovement(scaleAngles(stroke.sweep, -1), timeMs, strokeIntervalMs));
  const returnStartMs = startTimesMs[strokeCount - 1] + stroke.durationMs;

  const trajectory = createArmTrajectory(stroke.arm, [
    createGentleMovement(reverseHalfSweep, 0, halfSweepDurationMs),
    ...startTimesMs.flatMap((startMs) => createStrokeMovements(stroke, startMs)),
    ...recoveries,
    createGentleMovement(reverseHalfSweep, returnStartMs, halfSweepDurationMs),
  ]);
  return { ...trajectory, strokePeakTimesMs };
}
