import type { SensorOffsets } from '../models/calibration';
import type { Handedness } from '../models/settings';
import type { SportId } from '../models/sport';
import type { SwingMeasurement } from '../models/swing';

/**
 * One accelerometer and gyroscope reading in the device frame. `t` is in ms on the sensor clock.
 * `ax`, `ay` and `az` are in m/s² and include gravity: flat and face up, `az` is +9.81.
 * `gx`, `gy` and `gz` are in rad/s.
 */
export interface MotionSample {
  t: number;
  ax: number;
  ay: number;
  az: number;
  gx: number;
  gy: number;
  gz: number;
}

/** One sensor's reading, in the units of `MotionSample`. */
export interface SensorReading {
  t: number;
  x: number;
  y: number;
  z: number;
}

export interface DetectedSwing extends SwingMeasurement {
  /** On the sensor clock. */
  startMs: number;
}

/** Each reason has a hint with its remedy, under `measure.rejection` in the language files. */
export const REJECTION_REASONS = [
  'tooGentle',
  'tooShort',
  'tooLong',
  'refractoryPeriod',
  'implausibleSpeed',
  'sampleGap',
  'sustainedMotion',
  'noArc',
  'freeFlight',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

/** A motion that the detector discarded, although the player may have meant it as a swing. */
export interface SwingRejection {
  /** On the sensor clock. */
  startMs: number;
  reason: RejectionReason;
}

export interface MotionPipelineOptions {
  sportId: SportId;
  handedness: Handedness;
  /** Zero offsets apply when omitted. */
  offsets?: SensorOffsets;
  onSwing: (swing: DetectedSwing) => void;
  onRejection?: (rejection: SwingRejection) => void;
  /** Called once when the sample rate stays under 20 Hz. */
  onLowSampleRate?: () => void;
}

export interface MotionPipeline {
  pushSample: (sample: MotionSample) => void;
  /** Ends the stream: emits a stroke that has already finished and discards one in progress. */
  flushPendingSwing: () => void;
  /** The speed model's value at the latest sample. */
  getLiveSpeedKmh: () => number;
  /** True during a stroke, and false at rest and while walking. */
  isSwingInProgress: () => boolean;
}
