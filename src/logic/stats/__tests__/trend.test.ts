import { computeTrend } from '../trend';

const buildRisingDays = (dayIndexes: number[]) =>
  dayIndexes.map((dayIndex) => ({ dayIndex, bestKmh: 80 + 0.5 * dayIndex }));

describe('computeTrend', () => {
  it('gives no trend for four days', () => {
    expect(computeTrend(buildRisingDays([0, 1, 2, 3]))).toBeNull();
  });

  it('measures the slope in calendar days, not in active days', () => {
    expect(computeTrend(buildRisingDays([0, 1, 2, 10, 20]))).toEqual({
      changeKmh: expect.closeTo(10),
      dayCount: 21,
    });
  });

  it.each([-9851, -365, 3650])(
    'ignores one day that a wrong clock moved to index %i',
    (dayIndex) => {
      const days = Array.from({ length: 20 }, (_, index) => ({
        dayIndex: index,
        bestKmh: 80 + index,
      }))
        .concat({ dayIndex, bestKmh: 98 })
        .sort((first, second) => first.dayIndex - second.dayIndex);

      expect(computeTrend(days)).toEqual({ changeKmh: expect.closeTo(19), dayCount: 20 });
    },
  );

  it('finds no change around one exceptional day in the middle', () => {
    const days = [80, 80, 120, 80, 80].map((bestKmh, dayIndex) => ({ dayIndex, bestKmh }));

    expect(computeTrend(days)?.changeKmh).toBeCloseTo(0);
  });
});
