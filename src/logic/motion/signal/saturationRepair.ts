import { sort } from 'd3-array';

import type { MotionSample } from '../types';
import { createClippingDetector } from './clippingDetector';
import { reconstructPlateaus } from './plateauReconstruction';
import { CONTEXT_SAMPLE_COUNT, type CheckedSample } from './plateaus';
import type { SensorAxis } from './samples';

/** The slowest stroke, a golf swing, stays above 4 g for less than this. */
const MAX_HOLD_DURATION_MS = 600;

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
  onSample: (sample: MotionSample, clippedAxes: readonly SensorAxis[]) => void,
): SaturationRepair {
  const clippingDetector = createClippingDetector();
  let previous: MotionSample | null = null;
  let current: MotionSample | null = null;
  /** A ring buffer with the context for the next plateau. */
  let latestReleased: CheckedSample[] = [];
  let releasedCount = 0;
  let held: CheckedSample[] = [];
  /** The number of samples since the latest clipped one. */
  let unclippedCount = 0;

  function releaseEntry(entry: CheckedSample): void {
    latestReleased[releasedCount++ % CONTEXT_SAMPLE_COUNT] = entry;
    onSample(entry.sample, entry.clippedAxes);
  }

  function releaseHeldEntries(): void {
    const context = sort(latestReleased, (entry) => entry.sample.t);
    const repaired = reconstructPlateaus([...context, ...held]).slice(context.length);
    held = [];
    repaired.forEach(releaseEntry);
  }

  function checkSample(sample: MotionSample, next: MotionSample): void {
    const clippedAxes = clippingDetector.pushSample(previous ?? next, sample, next);
    const entry = { sample, clippedAxes };
    unclippedCount = clippedAxes.length === 0 ? unclippedCount + 1 : 0;
    if (held.length === 0 && unclippedCount > 0) return releaseEntry(entry);

    held.push(entry);
    const hasContext = unclippedCount >= CONTEXT_SAMPLE_COUNT;
    if (hasContext || sample.t - held[0].sample.t > MAX_HOLD_DURATION_MS) releaseHeldEntries();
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
    latestReleased = [];
    releasedCount = 0;
  }

  return { pushSample, flushSamples };
}
