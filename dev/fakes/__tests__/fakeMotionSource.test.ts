import type { MotionSample } from '@/logic/motion/types';

import { createFakeMotionSource, type FakeMotionSource } from '../fakeMotionSource';

function buildSample(t: number, ax: number): MotionSample {
  return { t, ax, ay: 0, az: 9.81, gx: 0, gy: 0, gz: 0 };
}

function collectSamples(source: FakeMotionSource) {
  const samples: MotionSample[] = [];
  const unsubscribe = source.onSample((sample) => samples.push(sample));
  return { samples, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('streams resting samples at the sample rate', () => {
  const { samples } = collectSamples(createFakeMotionSource(50));

  jest.advanceTimersByTime(60);

  expect(samples).toEqual([buildSample(20, 0), buildSample(40, 0), buildSample(60, 0)]);
});

it('shifts a recording onto its own clock and keeps the intervals', () => {
  const source = createFakeMotionSource();
  const { samples } = collectSamples(source);

  source.playSamples([buildSample(5000, 1), buildSample(5004, 2), buildSample(5020, 3)]);
  jest.advanceTimersByTime(30);

  expect(samples).toEqual([buildSample(10, 1), buildSample(14, 2), buildSample(30, 3)]);
});

it('plays recordings in order and then returns to rest', () => {
  const source = createFakeMotionSource();
  source.playSamples([buildSample(0, 1)]);
  source.playSamples([buildSample(0, 2)]);
  const { samples } = collectSamples(source);

  jest.advanceTimersByTime(30);

  expect(samples.map((sample) => sample.ax)).toEqual([1, 2, 0]);
});

it('leaves a gap in the timestamps after a stall', () => {
  const source = createFakeMotionSource();
  const { samples } = collectSamples(source);

  source.setStalled(true);
  jest.advanceTimersByTime(600);
  source.setStalled(false);
  jest.advanceTimersByTime(10);

  expect(samples.map((sample) => sample.t)).toEqual([610]);
});

it('clears its timer when the last listener unsubscribes', () => {
  const { unsubscribe } = collectSamples(createFakeMotionSource());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

it('discards the queue when the last listener unsubscribes', () => {
  const source = createFakeMotionSource();
  const { unsubscribe } = collectSamples(source);
  source.playSamples([buildSample(0, 1)]);

  unsubscribe();

  expect(source.isPlaying()).toBe(false);
});
