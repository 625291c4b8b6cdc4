import { quat, vec3 } from 'gl-matrix';

import { MS_PER_S } from '@/logic/motion/physics';

import {
  computeArmPose,
  createArmTrajectory,
  createGentleMovement,
  scaleAngles,
  type JointAngles,
} from './armModel';
import { easeGently, getProgress } from './easing';
import type { Motion } from './motion';
import { createRandom } from './random';

/** The amplitude rises and falls over this many cycles, so the motion starts and ends at rest. */
const RAMP_CYCLE_COUNT = 1.5;

/** No two cycles are equal: the amplitude varies by this fraction, at an unrelated frequency. */
const MODULATION_DEPTH = 0.08;
const MODULATION_FREQUENCY_RATIO = 0.17;

/** A straight arm, and the mean time for one of its circles. */
const WINDMILL_RADIUS_M = 0.6;
const WINDMILL_TURN_DURATION_MS = 800;

interface Oscillation {
  frequencyHz: number;
  armRadiusM: number;
  /** Angle of the arm below the horizontal. */
  armDeclinationDeg: number;
  amplitude: JointAngles;
  /** Vertical amplitude of the body, which takes two steps in each cycle of the arm. */
  bounceAmplitudeM: number;
}

const SHAKE: Oscillation = {
  frequencyHz: 5,
  armRadiusM: 0.3,
  armDeclinationDeg: -30,
  amplitude: { armRad: 0.13, wristRad: 0.1, rollRad: 0.04 },
  bounceAmplitudeM: 0.002,
};

const WALKING: Oscillation = {
  frequencyHz: 0.9,
  armRadiusM: 0.65,
  armDeclinationDeg: 90,
  amplitude: { armRad: 0.3, wristRad: 0.08, rollRad: 0.08 },
  bounceAmplitudeM: 0.02,
};

const RUNNING: Oscillation = {
  frequencyHz: 1.4,
  armRadiusM: 0.38,
  armDeclinationDeg: 45,
  amplitude: { armRad: 0.78, wristRad: 0.15, rollRad: 0.2 },
  bounceAmplitudeM: 0.045,
};

function createOscillation(oscillation: Oscillation, durationMs: number, seed: number): Motion {
  const random = createRandom(seed);
  const periodMs = MS_PER_S / (oscillation.frequencyHz * random.drawUniform(0.95, 1.05));
  const rampDurationMs = RAMP_CYCLE_COUNT * periodMs;
  const arm = {
    radiusM: oscillation.armRadiusM * random.drawUniform(0.9, 1.1),
    planeOrientation: quat.fromEuler([0, 0, 0, 1], 90, oscillation.armDeclinationDeg, 0),
  };

  return {
    durationMs,
    strokePeakTimesMs: [],
    getPose(timeMs) {
      const phaseRad = (2 * Math.PI * timeMs) / periodMs;
      const envelope =
        easeGently(getProgress(timeMs, rampDurationMs)) *
        easeGently(getProgress(durationMs - timeMs, rampDurationMs)) *
        (1 + MODULATION_DEPTH * Math.sin(MODULATION_FREQUENCY_RATIO * phaseRad));
      const angles = scaleAngles(oscillation.amplitude, envelope * Math.sin(phaseRad));
      const bounceM = oscillation.bounceAmplitudeM * envelope * Math.cos(2 * phaseRad);
      const { positionM, orientation } = computeArmPose(arm, angles);
      return { positionM: vec3.add([0, 0, 0], positionM, [0, 0, bounceM]), orientation };
    },
  };
}

/** Exceeds every sport's trigger about ten times a second. */
export function createShake(durationMs = 3000, seed = 0): Motion {
  return createOscillation(SHAKE, durationMs, seed);
}

/** Stays under every sport's trigger. */
export function createWalking(durationMs: number, seed = 0): Motion {
  return createOscillation(WALKING, durationMs, seed);
}

/** Exceeds every sport's trigger in each stride. */
export function createRunning(durationMs: number, seed = 0): Motion {
  return createOscillation(RUNNING, durationMs, seed);
}

/** Full vertical circles of a straight arm, far above every sport's trigger. */
export function createWindmill(turnCount: number): Motion {
  const arm = {
    radiusM: WINDMILL_RADIUS_M,
    planeOrientation: quat.fromEuler([0, 0, 0, 1], 90, 0, 0),
  };
  const sweep = { armRad: 2 * Math.PI * turnCount, wristRad: 0, rollRad: 0 };
  const movement = createGentleMovement(sweep, 0, turnCount * WINDMILL_TURN_DURATION_MS);
  return { ...createArmTrajectory(arm, [movement]), strokePeakTimesMs: [] };
}
