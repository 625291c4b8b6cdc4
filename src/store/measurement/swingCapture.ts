import { FIRST_PLAYER_ID } from '@/logic/models/player';
import type { Session } from '@/logic/models/session';
import type { Swing } from '@/logic/models/swing';
import { createMotionPipeline } from '@/logic/motion/motionPipeline';
import type { MotionPipelineOptions } from '@/logic/motion/types';
import { getUtcOffsetMinutes } from '@/logic/time/timeZones';
import { createId } from '@/services/createId';
import type { MotionSource } from '@/services/types';

import { startSampleWatchdog } from './sampleWatchdog';
import type { SpeedPoint } from '../liveSpeed/liveSpeedStore';

export type SensorFault = 'sensorsStalled' | 'lowSampleRate';

interface SwingCaptureOptions extends Pick<
  MotionPipelineOptions,
  'handedness' | 'offsets' | 'onRejection'
> {
  motionSource: MotionSource;
  session: Session;
  onSwing: (swing: Swing) => void;
  /** Called for every sample. `timeMs` is on the sensor clock. */
  onLiveSpeed: (point: SpeedPoint) => void;
  onFault: (fault: SensorFault) => void;
}

export interface SwingCapture {
  /** True if a swing was in progress at or after the Unix time `timeMs`. */
  hasSwungSince: (timeMs: number) => boolean;
  /** Emits a stroke that has already finished, and discards one in progress. */
  stopCapture: () => void;
}

/** Runs the samples of `motionSource` through the motion pipeline and emits the swings of `session`. */
export function startSwingCapture({
  motionSource,
  session,
  onSwing,
  onLiveSpeed,
  onFault,
  ...pipelineOptions
}: SwingCaptureOptions): SwingCapture {
  /** Unix time minus sensor time, fixed at the first sample with a valid timestamp. */
  let clockOffsetMs = NaN;
  let lastSwingMotionMs = -Infinity;
  let isStopped = false;

  const pipeline = createMotionPipeline({
    ...pipelineOptions,
    sportId: session.sportId,
    onLowSampleRate: () => onFault('lowSampleRate'),
    onSwing: ({ startMs, ...measurement }) =>
      onSwing({
        ...measurement,
        id: createId(),
        sessionId: session.id,
        sportId: session.sportId,
        source: session.source,
        startedAt: new Date(startMs + clockOffsetMs).toISOString(),
        utcOffsetMinutes: getUtcOffsetMinutes(Date.now(), null),
        playerId: FIRST_PLAYER_ID,
        note: null,
      }),
  });

  const watchdog = startSampleWatchdog(() => onFault('sensorsStalled'));

  const unsubscribe = motionSource.onSample((sample) => {
    if (!Number.isFinite(clockOffsetMs)) clockOffsetMs = Date.now() - sample.t;
    watchdog.recordSample();
    pipeline.pushSample(sample);
    // A pipeline callback can stop the capture.
    if (isStopped) return;
    const isSwinging = pipeline.isSwingInProgress();
    if (isSwinging) lastSwingMotionMs = Date.now();
    onLiveSpeed({ timeMs: sample.t, speedKmh: pipeline.getLiveSpeedKmh(), isSwinging });
  });

  return {
    hasSwungSince: (timeMs) => pipeline.isSwingInProgress() || lastSwingMotionMs >= timeMs,
    stopCapture: () => {
      isStopped = true;
      unsubscribe();
      watchdog.stopWatchdog();
      pipeline.flushPendingSwing();
    },
  };
}
