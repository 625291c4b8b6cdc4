import type { WatchSettings } from '@/logic/watch/watchSettings';
import type { MotionSource } from '@/services/types';
import { WATCH_SAMPLE_RATE_HZ } from '@/watch/watchServices';
import { createMotionPlayer } from '@dev/environment/motionPlayer';
import { createFakeMotionSource } from '@dev/fakes/fakeMotionSource';

/** Also the longest pause between the end of one swing and the next backswing. */
const AUTOPLAY_POLL_INTERVAL_MS = 1000;

interface FakeWatchSensorsOptions {
  /** Returns undefined until the watch app has launched. */
  getSettings: () => WatchSettings | undefined;
  isAutoplayEnabled: () => boolean;
}

export interface FakeWatchSensors {
  motionSource: MotionSource;
  /** Queues a swing of the watch's sport. Without `speedKmh`, each swing is different. */
  playSwing: (speedKmh?: number) => void;
}

export function createFakeWatchSensors({
  getSettings,
  isAutoplayEnabled,
}: FakeWatchSensorsOptions): FakeWatchSensors {
  const source = createFakeMotionSource(WATCH_SAMPLE_RATE_HZ);
  const player = createMotionPlayer(source);

  function playSwing(speedKmh?: number): void {
    const settings = getSettings();
    if (settings === undefined) return;
    const options = { sportId: settings.sportId, handedness: settings.handed };
    if (speedKmh === undefined) player.playRandomSwing(options);
    else player.playSwing({ ...options, speedKmh });
  }

  const motionSource: MotionSource = {
    isAvailable: source.isAvailable,
    onSample(listener) {
      const unsubscribe = source.onSample(listener);
      const autoplayTimer = setInterval(() => {
        if (isAutoplayEnabled() && !source.isPlaying()) playSwing();
      }, AUTOPLAY_POLL_INTERVAL_MS);
      return () => {
        clearInterval(autoplayTimer);
        unsubscribe();
      };
    },
  };

  return { motionSource, playSwing };
}
