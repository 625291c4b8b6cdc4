import type { MotionSample } from '../types';
import { ACCELEROMETER, createClippingDetector, GYROSCOPE } from './clippingDetector';
import { reconstructPlateaus, type CheckedSample } from './plateauReconstruction';

/** Unclipped samples on each side of a plateau. Three give the spline a slope and a curvature. */
const CONTEXT_SAMPLE_COUNT = 3;
/** The readings around a longer clipped interval say too little about its middle. */
const MAX_REPAIR_DURATION_MS = 400;

export interface SaturationRepair {
  pushSample: (sample: MotionSample) => void;
  /** Releases every held sample. The next sample starts a new stream from the same sensors. */
  flushSamples: () => void;
}

/**
 * Passes each sample on when the next one arrives. Clipped samples are held until their plateau
 * has ended, so that the orientation filter integrates reconstructed values.
 */
export function createSaturationRepair(
  onSample: (sample: MotionSample, isSaturated: boolean) => void,
): SaturationRepair {
  const accelClipping = createClippingDetector(ACCELEROMETER);
  const gyroClipping = createClippingDetector(GYROSCOPE);
  let previous: MotionSample | null = null;
  let current: MotionSample | null = null;
  let context: CheckedSample[] = [];
  let held: CheckedSample[] = [];
  let missingContextCount = 0;

  function releaseEntry(entry: CheckedSample): void {
    if (context.push(entry) > CONTEXT_SAMPLE_COUNT) context.shift();
    onSample(entry.sample, entry.clippedAxes.length > 0);
  }

  function releaseHeldEntries(): void {
    if (held.length === 0) return;
    const entries = reconstructPlateaus([...context, ...held]).slice(context.length);
    held = [];
    missingContextCount = 0;
    entries.forEach(releaseEntry);
  }

  function checkSample(sample: MotionSample, next: MotionSample): void {
    const clippedAxes = accelClipping
      .findClippedAxes(previous ?? next, sample, next)
      .concat(gyroClipping.findClippedAxes(previous ?? next, sample, next));
    const entry = { sample, clippedAxes };
    if (clippedAxes.length === 0 && held.length === 0) return releaseEntry(entry);

    held.push(entry);
    missingContextCount = clippedAxes.length > 0 ? CONTEXT_SAMPLE_COUNT : missingContextCount - 1;
    const isTooLong = sample.t - held[0].sample.t > MAX_REPAIR_DURATION_MS;
    if (missingContextCount === 0 || isTooLong) releaseHeldEntries();
  }

  function pushSample(sample: MotionSample): void {
    if (current) checkSample(current, sample);
    previous = current;
    current = sample;
  }

  function flushSamples(): void {
    if (current && previous) checkSample(current, previous);
    releaseHeldEntries();
    previous = null;
    current = null;
    context = [];
  }

  return { pushSample, flushSamples };
}
