import { createStore, type StoreApi } from 'zustand/vanilla';

export const LIVE_WINDOW_MS = 3000;

/** Just under 30 Hz: faster rendering can stall the Android UI thread, which loses samples. */
const PUBLISH_INTERVAL_MS = 34;

/** Long enough to finish the follow-through and look at the screen. */
const HOLD_DURATION_MS = 3000;

export interface SpeedPoint {
  timeMs: number;
  speedKmh: number;
}

export interface LiveSpeedState {
  /** The highest speed of each `PUBLISH_INTERVAL_MS` within `LIVE_WINDOW_MS`, oldest first. */
  points: readonly SpeedPoint[];
  /** The latest swing's max speed, for `HOLD_DURATION_MS`. */
  heldSpeedKmh: number | null;
  /** `timeMs` can be on any monotonic clock. */
  pushSpeed: (timeMs: number, speedKmh: number) => void;
  holdSpeed: (maxSpeedKmh: number) => void;
  clearSpeeds: () => void;
}

export type LiveSpeedStore = StoreApi<LiveSpeedState>;

function appendPoint(points: readonly SpeedPoint[], point: SpeedPoint): readonly SpeedPoint[] {
  const lastPoint = points.at(-1);
  // Time jumps back when the source changes, because the phone and the watch have separate clocks.
  if (lastPoint === undefined || lastPoint.timeMs - point.timeMs > LIVE_WINDOW_MS) return [point];
  if (point.timeMs - lastPoint.timeMs >= PUBLISH_INTERVAL_MS) {
    return [...points.filter(({ timeMs }) => point.timeMs - timeMs <= LIVE_WINDOW_MS), point];
  }
  if (point.speedKmh <= lastPoint.speedKmh) return points;
  return [...points.slice(0, -1), { timeMs: lastPoint.timeMs, speedKmh: point.speedKmh }];
}

export function createLiveSpeedStore(): LiveSpeedStore {
  let bufferedPoints: readonly SpeedPoint[] = [];
  let publishTimer: ReturnType<typeof setTimeout> | undefined;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<LiveSpeedState>((set) => ({
    points: [],
    heldSpeedKmh: null,

    pushSpeed: (timeMs, speedKmh) => {
      bufferedPoints = appendPoint(bufferedPoints, { timeMs, speedKmh });
      publishTimer ??= setTimeout(() => {
        publishTimer = undefined;
        set({ points: bufferedPoints });
      }, PUBLISH_INTERVAL_MS);
    },

    holdSpeed: (maxSpeedKmh) => {
      clearTimeout(holdTimer);
      holdTimer = setTimeout(() => set({ heldSpeedKmh: null }), HOLD_DURATION_MS);
      set({ heldSpeedKmh: maxSpeedKmh });
    },

    clearSpeeds: () => {
      bufferedPoints = [];
      set({ points: bufferedPoints, heldSpeedKmh: null });
    },
  }));
}
