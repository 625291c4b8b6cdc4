import type { WatchError } from '@/logic/watch/linkState';
import type { KeyValueStorage, MotionSource, ReportError, WatchLink } from '@/services/types';

export const WATCH_SAMPLE_RATE_HZ = 50;

/** Every capability that the watch app takes from its host. */
export interface WatchServices {
  /** The watch's end of the transport. */
  link: WatchLink;
  /** The watch's own storage. */
  storage: KeyValueStorage;
  /** Samples at `WATCH_SAMPLE_RATE_HZ`, and holds a workout session while it has a listener. */
  motionSource: MotionSource;
  /** Returns the condition that would prevent a workout session now. */
  getWorkoutError: () => WatchError;
  /** Returns the Unix time on the watch's clock, which can differ from the phone's. */
  getTimeMs: () => number;
  reportError: ReportError;
}
