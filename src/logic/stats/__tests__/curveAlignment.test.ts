import { alignAtPeak } from '../curveAlignment';

/** Builds one sample every 100 ms. */
function buildCurve(speedsKmh: number[]) {
  const samples = speedsKmh.map((speedKmh, index) => ({ tMs: index * 100, speedKmh, accelMs2: 0 }));
  return { samples, durationMs: (speedsKmh.length - 1) * 100 };
}

describe('alignAtPeak', () => {
  it('moves the peak of the reference to the time of the peak of the swing', () => {
    const aligned = alignAtPeak(buildCurve([10, 95, 20]), buildCurve([0, 10, 30, 80, 20]));

    expect(aligned).toContainEqual(expect.objectContaining({ tMs: 300, speedKmh: 95 }));
  });

  it('crops a longer reference to the duration of the swing', () => {
    const aligned = alignAtPeak(buildCurve([1, 10, 95, 20, 2]), buildCurve([0, 80, 20]));

    expect(aligned.map((sample) => sample.speedKmh)).toEqual([10, 95, 20]);
  });
});
