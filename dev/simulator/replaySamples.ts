import { createMotionPipeline } from '@/logic/motion/motionPipeline';
import type {
  DetectedSwing,
  MotionPipelineOptions,
  MotionSample,
  SwingRejection,
} from '@/logic/motion/types';

export type ReplayOptions = Pick<MotionPipelineOptions, 'sportId'> &
  Partial<Pick<MotionPipelineOptions, 'handedness' | 'offsets'>>;

export interface ReplayedSwing extends DetectedSwing {
  /** The time of the latest sample when the pipeline reported the swing. */
  emittedAtMs: number;
}

export interface ReplayResult {
  swings: ReplayedSwing[];
  rejections: SwingRejection[];
  hasLowSampleRate: boolean;
}

/** Runs `samples` through the app's pipeline, right-handed by default. The end acts as Stop. */
export function replaySamples(
  samples: readonly MotionSample[],
  options: ReplayOptions,
): ReplayResult {
  const result: ReplayResult = { swings: [], rejections: [], hasLowSampleRate: false };
  let latestTimeMs = -Infinity;
  const pipeline = createMotionPipeline({
    handedness: 'right',
    ...options,
    onSwing: (swing) => result.swings.push({ ...swing, emittedAtMs: latestTimeMs }),
    onRejection: (rejection) => result.rejections.push(rejection),
    onLowSampleRate: () => {
      result.hasLowSampleRate = true;
    },
  });

  for (const sample of samples) {
    if (sample.t > latestTimeMs) latestTimeMs = sample.t;
    pipeline.pushSample(sample);
  }
  pipeline.flushPendingSwing();
  return result;
}
