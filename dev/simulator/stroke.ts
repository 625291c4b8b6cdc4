import { quat } from 'gl-matrix';

import type { Handedness } from '@/logic/models/settings';
import type { SportId } from '@/logic/models/sport';
import type { StrokeSide } from '@/logic/models/swing';
import { SPORT_PROFILES } from '@/logic/motion/sportProfiles';

import {
  createArmTrajectory,
  createGentleMovement,
  scaleAngles,
  type Arm,
  type JointAngles,
  type JointMovement,
} from './armModel';
import { easeSharply } from './easing';
import { computeStrokeTruth } from './groundTruth';
import { createRandom } from './random';
import { SPORT_TECHNIQUES } from './sportTechniques';

/** The wrist is released late: it moves for half of the stroke and peaks just after the arm. */
const WRIST_START_FRACTION = 0.28;
const WRIST_DURATION_FRACTION = 0.5;

/** The hand drops from the backswing into the plane of the stroke over this time before impact. */
const LOOP_DROP_MS = 500;

/** The arm points straight up at impact. */
const OVERHEAD_DECLINATION_DEG = -90;

/** Speed is almost inversely proportional to duration, so the solver converges to 0.1 %. */
const SOLVER_ITERATION_COUNT = 3;
const INITIAL_DURATION_MS = 400;

export type StrokeType = StrokeSide | 'overhead';

export interface StrokeOptions {
  sportId: SportId;
  /** The ground-truth `maxSpeedKmh`. Drawn from the sport's range when omitted. */
  speedKmh?: number;
  /** Defaults to a forehand, which has positive world yaw for a right-hander. */
  strokeType?: StrokeType;
  /** Defaults to right. A left-handed stroke is the mirror image. */
  handedness?: Handedness;
  /** Varies the arm length, the plane of the arc and the joint travel. */
  seed?: number;
}

/** The forward part of a swing. Its acceleration peaks at half of `durationMs`. */
export interface Stroke {
  arm: Arm;
  sweep: JointAngles;
  /** The hand starts this far above the plane of the arc. */
  loopHeightM: number;
  durationMs: number;
}

export function createStrokeMovements(
  { sweep, loopHeightM, durationMs }: Stroke,
  startMs: number,
): JointMovement[] {
  const dropStartMs = startMs + durationMs / 2 - LOOP_DROP_MS;
  return [
    {
      ...createGentleMovement(scaleAngles(sweep, 0), dropStartMs, LOOP_DROP_MS),
      liftM: -loopHeightM,
    },
    { startMs, durationMs, sweep: { ...sweep, wristRad: 0, rollRad: 0 }, ease: easeSharply },
    {
      startMs: startMs + WRIST_START_FRACTION * durationMs,
      durationMs: WRIST_DURATION_FRACTION * durationMs,
      sweep: { ...sweep, armRad: 0 },
      ease: easeSharply,
    },
  ];
}

function fitStrokeToSpeed(initialStroke: Stroke, sportId: SportId, speedKmh: number): Stroke {
  let stroke = initialStroke;
  for (let iteration = 0; iteration < SOLVER_ITERATION_COUNT; iteration++) {
    const trajectory = createArmTrajectory(stroke.arm, createStrokeMovements(stroke, 0));
    const truth = computeStrokeTruth(trajectory, stroke.durationMs / 2, SPORT_PROFILES[sportId]);
    stroke = { ...stroke, durationMs: (stroke.durationMs * truth.maxSpeedKmh) / speedKmh };
  }
  return stroke;
}

export function createStroke(options: StrokeOptions, loopHeightM = 0): Stroke {
  const { sportId, strokeType = 'forehand', handedness = 'right', seed = 0 } = options;
  const technique = SPORT_TECHNIQUES[sportId];
  const random = createRandom(seed);
  const drawnSpeedKmh = random.drawUniform(technique.minSpeedKmh, technique.maxSpeedKmh);
  const speedKmh = options.speedKmh ?? drawnSpeedKmh;
  if (!(speedKmh > 0)) throw new RangeError(`speedKmh must be positive, received ${speedKmh}`);

  const direction = (strokeType === 'backhand' ? -1 : 1) * (handedness === 'left' ? -1 : 1);
  const declinationDeg =
    strokeType === 'overhead' ? OVERHEAD_DECLINATION_DEG : technique.armDeclinationDeg;
  const pathInclinationDeg = direction * (technique.pathInclinationDeg + random.drawUniform(-5, 5));
  const arm = {
    radiusM: technique.armRadiusM * random.drawUniform(0.9, 1.1),
    planeOrientation: quat.fromEuler(
      [0, 0, 0, 1],
      pathInclinationDeg,
      declinationDeg + random.drawUniform(-5, 5),
      0,
    ),
  };

  // Above the sport's range the arc lengthens, so an implausible speed still meets `minDurationMs`.
  const sweepScale = direction * Math.sqrt(Math.max(1, speedKmh / technique.maxSpeedKmh));
  const sweep = {
    armRad: technique.sweep.armRad * sweepScale * random.drawUniform(0.93, 1.07),
    wristRad: technique.sweep.wristRad * sweepScale * random.drawUniform(0.85, 1.15),
    rollRad: technique.sweep.rollRad * sweepScale * random.drawUniform(0.85, 1.15),
  };

  return fitStrokeToSpeed(
    { arm, sweep, loopHeightM, durationMs: INITIAL_DURATION_MS },
    sportId,
    speedKmh,
  );
}
