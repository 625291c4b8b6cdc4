import { createMotionPipeline } from '@/logic/motion/motionPipeline';
import type { DetectedSwing, MotionPipelineOptions, SwingRejection } from '@/logic/motion/types';
import type { MotionSource } from '@/services/types';

import { startSampleWatchdog } from './sampleWatchdog';
import type { SpeedPoint } from '../liveSpeed/liveSpeedStore';

export type SensorFault = 'sensorsStalled' | 'lowSampleRate';

interface SwingCaptureOptions extends Pick<
  MotionPipelineOptions,
  'sportId' | 'handedness' | 'offsets'
> {
  motionSource: MotionSource;
  /** Here and in `onRejection`, `startMs` is Unix time. */
  onSwing: (swing: DetectedSwing) => void;
  onRejection: (rejection: SwingRejection) => void;
  /** Called for every sample. `timeMs` is on the sensor clock. */
  onLiveSpeed: (point: SpeedPoint) => void;
  onFault: (fault: SensorFault) => void;
}

export interface SwingCapture {
  /** True if a swing was in progress at or after the Unix time `timeMs`. */
  hasSwungSince: (timeMs: number) => boolean;
  /** Returns the time of the latest sample, on the clock of `startMs`. */
  getLatestSampleMs: () => number;
  /** Emits a stroke that has already finished, and discards one in progress. */
  stopCapture: () => void;
}

/** Runs the samples of `motionSource` through the motion pipeline. */
export function startSwingCapture({
  motionSource,
  onSwing,
  onRejection,
  onLiveSpeed,
  onFault,
  ...pipelineOptions
}: SwingCaptureOptions): SwingCapture {
  /** Unix time minus sensor time, fixed at the first sample with a valid timestamp. */
  let clockOffsetMs = NaN;
  let lastSwingMotionMs = -Infinity;
  let latestSampleMs = -Infinity;
  let isStopped = false;

  /** Callbacks wait here until the pipeline returns: one can stop it, and it is not re-entrant. */
  const pendingCallbacks: (() => void)[] = [];

  const pipeline = createMotionPipeline({
    ...pipelineOptions,
    onLowSampleRate: () => pendingCallbacks.push(() => onFault('lowSampleRate')),
    onSwing: (swing) =>
      pendingCallbacks.push(() => onSwing({ ...swing, startMs: swing.startMs + clockOffsetMs })),
    onRejection: (rejection) =>
      pendingCallbacks.push(() =>
        onRejection({ ...rejection, startMs: rejection.startMs + clockOffsetMs }),
      ),
  });

  function runPendingCallbacks(): void {
    while (pendingCallbacks.length > 0) pendingCallbacks.shift()?.();
  }

  const watchdog = startSampleWatchdog(() => onFault('sensorsStalled'));

  const unsubscribe = motionSource.onSample((sample) => {
    if (!Number.isFinite(clockOffsetMs)) clockOffsetMs = Date.now() - sample.t;
    if (Number.isFinite(sample.t)) latestSampleMs = sample.t + clockOffsetMs;
    watchdog.recordSample();
    pipeline.pushSample(sample);
    runPendingCallbacks();
    if (isStopped) return;
    const isSwinging = pipeline.isSwingInProgress();
    if (isSwinging) lastSwingMotionMs = Date.now();
    onLiveSpeed({ timeMs: sample.t, speedKmh: pipeline.getLiveSpeedKmh(), isSwinging });
  });

  return {
    hasSwungSince: (timeMs) => pipeline.isSwingInProgress() || lastSwingMotionMs >= timeMs,
    getLatestSampleMs: () => latestSampleMs,
    stopCapture: () => {
      isStopped = true;
      unsubscribe();
      watchdog.stopWatchdog();
      pipeline.flushPendingSwing();
      runPendingCallbacks();
    },
  };
}
