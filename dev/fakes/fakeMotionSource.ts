import { GRAVITY_MS2 } from '@/logic/motion/physics';
import type { MotionSample } from '@/logic/motion/types';
import type { MotionSource } from '@/services/types';

const DEFAULT_SAMPLE_RATE_HZ = 100;

/** A phone that lies flat and face up, which is also the simulator's default rest pose. */
const RESTING_READING = { ax: 0, ay: 0, az: GRAVITY_MS2, gx: 0, gy: 0, gz: 0 };

export interface FakeMotionSource extends MotionSource {
  sampleRateHz: number;
  /**
   * Queues a recording, whose `t` values are shifted onto the source's clock. Playback waits for
   * a listener, and the queue is cleared when the last listener unsubscribes.
   */
  playSamples: (samples: readonly MotionSample[]) => void;
  /** True until every queued sample has been delivered. */
  isPlaying: () => boolean;
  /** An unavailable source also delivers no samples. */
  setAvailable: (isAvailable: boolean) => void;
  /** A stalled source drops its samples and still reports that it is available. */
  setStalled: (isStalled: boolean) => void;
  getListenerCount: () => number;
}

interface QueuedSample {
  sample: MotionSample;
  /** The time since the previous sample. */
  delayMs: number;
}

/** Streams resting samples at `sampleRateHz` whenever no recording is queued. */
export function createFakeMotionSource(sampleRateHz = DEFAULT_SAMPLE_RATE_HZ): FakeMotionSource {
  const intervalMs = 1000 / sampleRateHz;
  const listeners = new Set<(sample: MotionSample) => void>();
  let queue: QueuedSample[] = [];
  let lastSampleTimeMs = 0;
  let timer: ReturnType<typeof setInterval> | undefined;
  let isSourceAvailable = true;
  let isSourceStalled = false;

  // A late timer delivers every overdue sample in one burst, as a phone does.
  function deliverDueSamples(): void {
    const nowMs = performance.now();
    while (lastSampleTimeMs + (queue[0]?.delayMs ?? intervalMs) <= nowMs) {
      const queuedSample = queue.shift();
      lastSampleTimeMs += queuedSample?.delayMs ?? intervalMs;
      const sample = { ...(queuedSample?.sample ?? RESTING_READING), t: lastSampleTimeMs };
      if (isSourceAvailable && !isSourceStalled) {
        [...listeners].forEach((listener) => listener(sample));
      }
    }
  }

  return {
    sampleRateHz,
    isAvailable: () => Promise.resolve(isSourceAvailable),
    onSample(listener) {
      if (listeners.size === 0) {
        lastSampleTimeMs = performance.now();
        timer = setInterval(deliverDueSamples, intervalMs);
      }
      listeners.add(listener);
      return () => {
        if (!listeners.delete(listener) || listeners.size > 0) return;
        clearInterval(timer);
        queue = [];
      };
    },
    playSamples(samples) {
      samples.forEach((sample, index) => {
        queue.push({ sample, delayMs: index === 0 ? intervalMs : sample.t - samples[index - 1].t });
      });
    },
    isPlaying: () => queue.length > 0,
    setAvailable(isAvailable) {
      isSourceAvailable = isAvailable;
    },
    setStalled(isStalled) {
      isSourceStalled = isStalled;
    },
    getListenerCount: () => listeners.size,
  };
}
