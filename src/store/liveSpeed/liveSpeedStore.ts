import { createStore, type StoreApi } from 'zustand/vanilla';

export const LIVE_WINDOW_MS = 3000;

/** Just under 30 Hz: faster rendering can stall the Android UI thread, which loses samples. */
const PUBLISH_INTERVAL_MS = 34;

/** A weak stroke stays pending for up to 850 ms. One without a result by now was discarded. */
const RESULT_TIMEOUT_MS = 1200;

/** The arm's recovery can cross the trigger for this long, and must not hide the result. */
const MIN_HOLD_DURATION_MS = 1500;

export interface SpeedPoint {
  /** Can be on any monotonic clock. */
  timeMs: number;
  speedKmh: number;
  /** True during a stroke, and false at rest and while walking. */
  isSwinging: boolean;
}

interface LiveSpeedState {
  /** The highest speed of each `PUBLISH_INTERVAL_MS` within `LIVE_WINDOW_MS`, oldest first. */
  points: readonly SpeedPoint[];
  /** When the latest swing's result arrived, on the clock of `points`. */
  resultTimeMs: number;
  pushSpeed: (point: SpeedPoint) => void;
  markResult: () => void;
  clearSpeeds: () => void;
}

export type LiveSpeedStore = StoreApi<LiveSpeedState>;

/** Returns the live speed from a stroke's start until its result or the timeout, and null otherwise. */
export function selectStrokeSpeedKmh({ points, resultTimeMs }: LiveSpeedState): number | null {
  const lastPoint = points.at(-1);
  const lastStrokePoint = points.findLast(
    ({ isSwinging, timeMs }) => isSwinging && timeMs - resultTimeMs > MIN_HOLD_DURATION_MS,
  );
  if (lastPoint === undefined || lastStrokePoint === undefined) return null;
  return lastPoint.timeMs - lastStrokePoint.timeMs <= RESULT_TIMEOUT_MS ? lastPoint.speedKmh : null;
}

function appendPoint(points: readonly SpeedPoint[], point: SpeedPoint): readonly SpeedPoint[] {
  const lastPoint = points.at(-1);
  // Time jumps back when the source changes, because the phone and the watch have separate clocks.
  if (lastPoint === undefined || lastPoint.timeMs - point.timeMs > LIVE_WINDOW_MS) return [point];
  if (point.timeMs - lastPoint.timeMs >= PUBLISH_INTERVAL_MS) {
    return [...points.filter(({ timeMs }) => point.timeMs - timeMs <= LIVE_WINDOW_MS), point];
  }
  if (point.speedKmh <= lastPoint.speedKmh) return points;
  return [...points.slice(0, -1), { ...point, timeMs: lastPoint.timeMs }];
}

export function createLiveSpeedStore(): LiveSpeedStore {
  let bufferedPoints: readonly SpeedPoint[] = [];
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<LiveSpeedState>((set) => ({
    points: [],
    resultTimeMs: -Infinity,

    pushSpeed: (point) => {
      bufferedPoints = appendPoint(bufferedPoints, point);
      publishTimer ??= setTimeout(() => {
        publishTimer = undefined;
        set({ points: bufferedPoints });
      }, PUBLISH_INTERVAL_MS);
    },

    markResult: () => set({ resultTimeMs: bufferedPoints.at(-1)?.timeMs ?? -Infinity }),

    clearSpeeds: () => {
      bufferedPoints = [];
      set({ points: bufferedPoints, resultTimeMs: -Infinity });
    },
  }));
}
