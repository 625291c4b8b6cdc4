import { createSwingDetector } from './detection/swingDetector';
import { createLiveHandSpeed } from './measurement/liveHandSpeed';
import { computeWristSpeedKmh } from './measurement/speedModel';
import { createFrameConverter } from './signal/frameConverter';
import { createSampleRateMonitor } from './signal/sampleRateMonitor';
import {
  computeAngularSpeedRadS,
  isValidSample,
  subtractOffsets,
  type SensorAxis,
} from './signal/samples';
import { createSaturationRepair } from './signal/saturationRepair';
import { SPORT_PROFILES } from './sportProfiles';
import type { MotionPipeline, MotionPipelineOptions, MotionSample } from './types';

/** Neither orientation nor velocity can be integrated across a longer interval. */
const MAX_SAMPLE_GAP_MS = 100;
/** A closer sample is a duplicate, and its noise would put a spike into the interpolation. */
const MIN_SAMPLE_INTERVAL_MS = 0.4;

/** Sample → saturation repair → calibration offsets → world frame → swing detector → `onSwing`. */
export function createMotionPipeline(options: MotionPipelineOptions): MotionPipeline {
  const profile = SPORT_PROFILES[options.sportId];
  const sampleRateMonitor = createSampleRateMonitor(options.onLowSampleRate);
  const saturationRepair = createSaturationRepair(processRepairedSample);
  const detector = createSwingDetector(options);
  const liveHandSpeed = createLiveHandSpeed(profile.maxDurationMs);
  let frameConverter = createFrameConverter();
  let latestSample: MotionSample | null = null;

  function processRepairedSample(sample: MotionSample, clippedAxes: readonly SensorAxis[]): void {
    const calibrated = options.offsets ? subtractOffsets(sample, options.offsets) : sample;
    const frame = frameConverter.convertSample(calibrated, clippedAxes);
    detector.pushFrame(frame, frameConverter.isTiltSettled());
    liveHandSpeed.pushFrame(frame, detector.getStrokeStartMs());
  }

  function restartAfterGap(): void {
    saturationRepair.flushSamples();
    detector.markGap();
    frameConverter = createFrameConverter();
  }

  function pushSample(sample: MotionSample): void {
    if (!isValidSample(sample)) return;
    if (latestSample) {
      const intervalMs = sample.t - latestSample.t;
      if (intervalMs < MIN_SAMPLE_INTERVAL_MS) return;
      if (intervalMs > MAX_SAMPLE_GAP_MS) restartAfterGap();
      sampleRateMonitor.pushInterval(intervalMs);
    }
    latestSample = sample;
    saturationRepair.pushSample(sample);
  }

  function flushPendingSwing(): void {
    saturationRepair.flushSamples();
    detector.endStream();
  }

  function getLiveSpeedKmh(): number {
    if (!latestSample) return 0;
    const angularSpeedRadS = computeAngularSpeedRadS(latestSample, options.offsets?.gyroBias);
    return liveHandSpeed.getSpeedKmh() + computeWristSpeedKmh(angularSpeedRadS, profile);
  }

  return {
    pushSample,
    flushPendingSwing,
    getLiveSpeedKmh,
    isSwingInProgress: detector.isSwingInProgress,
  };
}
