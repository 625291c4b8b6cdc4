import { range } from 'd3-array';

import { createLiveSpeedStore, selectStrokeSpeedKmh, type LiveSpeedStore } from '../liveSpeedStore';

/** Pushes one speed every 10 ms. */
function streamSpeeds(
  store: LiveSpeedStore,
  durationMs: number,
  getSpeedKmh = (timeMs: number) => timeMs,
) {
  for (const timeMs of range(0, durationMs, 10)) {
    store.getState().pushSpeed({ timeMs, speedKmh: getSpeedKmh(timeMs), isSwinging: false });
    jest.advanceTimersByTime(10);
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('liveSpeedStore', () => {
  it('publishes a 100 Hz stream at no more than 30 Hz', () => {
    const store = createLiveSpeedStore();
    const listener = jest.fn();
    store.subscribe(listener);

    streamSpeeds(store, 1000);

    expect(listener.mock.calls.length).toBeGreaterThan(20);
    expect(listener.mock.calls.length).toBeLessThanOrEqual(30);
  });

  it('keeps a peak that falls between two publications', () => {
    const store = createLiveSpeedStore();

    streamSpeeds(store, 1000, (timeMs) => (timeMs === 510 ? 96 : 0));

    expect(store.getState().points.map((point) => point.speedKmh)).toContain(96);
  });

  it('drops points older than 3 s', () => {
    const store = createLiveSpeedStore();

    streamSpeeds(store, 10_000);

    expect(store.getState().points[0].timeMs).toBeCloseTo(7000, -2);
  });

  it("follows a new source whose clock is behind the previous source's", () => {
    const store = createLiveSpeedStore();
    store.getState().pushSpeed({ timeMs: 3_600_000, speedKmh: 96, isSwinging: true });

    streamSpeeds(store, 100, () => 5);

    expect(store.getState().points.at(-1)?.speedKmh).toBe(5);
  });
});

describe('selectStrokeSpeedKmh', () => {
  it('is null for motion without a stroke', () => {
    const store = createLiveSpeedStore();

    streamSpeeds(store, 1000, () => 5);

    expect(selectStrokeSpeedKmh(store.getState())).toBeNull();
  });

  it.each([
    [1000, 5],
    [1400, null],
  ])('%i ms after a stroke without a result is %s', (elapsedMs, expectedKmh) => {
    const store = createLiveSpeedStore();
    store.getState().pushSpeed({ timeMs: 0, speedKmh: 96, isSwinging: true });

    streamSpeeds(store, elapsedMs, () => 5);

    expect(selectStrokeSpeedKmh(store.getState())).toBe(expectedKmh);
  });

  describe('after a result', () => {
    function createStoreWithResult() {
      const store = createLiveSpeedStore();
      publishStrokeSpeed(store, 10_000, 96);
      store.getState().markResult();
      return store;
    }

    function publishStrokeSpeed(store: LiveSpeedStore, timeMs: number, speedKmh: number) {
      store.getState().pushSpeed({ timeMs, speedKmh, isSwinging: true });
      jest.runOnlyPendingTimers();
    }

    it('is null at once', () => {
      expect(selectStrokeSpeedKmh(createStoreWithResult().getState())).toBeNull();
    });

    it("ignores the arm's recovery", () => {
      const store = createStoreWithResult();

      publishStrokeSpeed(store, 10_800, 20);

      expect(selectStrokeSpeedKmh(store.getState())).toBeNull();
    });

    it('follows the next stroke', () => {
      const store = createStoreWithResult();

      publishStrokeSpeed(store, 12_000, 70);

      expect(selectStrokeSpeedKmh(store.getState())).toBe(70);
    });

    it('follows a stroke on an earlier clock after clearSpeeds', () => {
      const store = createStoreWithResult();
      store.getState().clearSpeeds();

      publishStrokeSpeed(store, 0, 70);

      expect(selectStrokeSpeedKmh(store.getState())).toBe(70);
    });
  });
});
