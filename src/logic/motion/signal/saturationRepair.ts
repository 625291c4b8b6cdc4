import type { MotionSample } from '../types';
import { createClippingDetector } from './clippingDetector';
import { reconstructPlateaus, type CheckedSample } from './plateauReconstruction';

/** Unclipped samples on each side of a plateau. Three give the spline a slope and a curvature. */
const CONTEXT_SAMPLE_COUNT = 3;
/** The readings around a longer clipped interval say too little about its middle. */
const MAX_REPAIR_DURATION_MS = 400;
/** Released samples are discarded in batches, which is cheaper than one at a time. */
const MAX_RELEASED_ENTRY_COUNT = 64;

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
  const { findClippedAxes } = createClippingDetector();
  let previous: MotionSample | null = null;
  let current: MotionSample | null = null;
  /** The latest released samples, followed by the held ones. */
  let entries: CheckedSample[] = [];
  let heldCount = 0;
  let missingContextCount = 0;

  function releaseHeldSamples(): void {
    if (heldCount === 0) return;
    const repaired = reconstructPlateaus(entries.slice(-heldCount - CONTEXT_SAMPLE_COUNT)).slice(
      -heldCount,
    );
    heldCount = 0;
    for (const { sample, clippedAxes } of repaired) onSample(sample, clippedAxes.length > 0);
  }

  function checkSample(sample: MotionSample, next: MotionSample): void {
    const clippedAxes = findClippedAxes(previous ?? next, sample, next);
    entries.push({ sample, clippedAxes });
    if (clippedAxes.length === 0 && heldCount === 0) {
      if (entries.length > MAX_RELEASED_ENTRY_COUNT) entries = entries.slice(-CONTEXT_SAMPLE_COUNT);
      return onSample(sample, false);
    }

    heldCount++;
    missingContextCount = clippedAxes.length > 0 ? CONTEXT_SAMPLE_COUNT : missingContextCount - 1;
    const heldMs = sample.t - entries[entries.length - heldCount].sample.t;
    if (missingContextCount === 0 || heldMs > MAX_REPAIR_DURATION_MS) releaseHeldSamples();
  }

  function pushSample(sample: MotionSample): void {
    if (current) checkSample(current, sample);
    previous = current;
    current = sample;
  }

  function flushSamples(): void {
    if (current && previous) checkSample(current, previous);
    releaseHeldSamples();
    previous = null;
    current = null;
    entries = [];
  }

  return { pushSample, flushSamples };
}
