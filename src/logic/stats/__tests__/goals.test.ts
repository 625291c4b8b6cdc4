import { hasReachedGoal, stepGoal, suggestGoal } from '../goals';

const KMH_PER_MPH = 1.609344;

describe('hasReachedGoal', () => {
  it.each([
    [100, true],
    [99.96, true],
    [99.94, false],
  ])('compares %f km/h with 100 km/h at 0.1 km/h', (speedKmh, expected) => {
    expect(hasReachedGoal(speedKmh, 100)).toBe(expected);
  });

  it.each([
    { speedKmh: 96.5, displayedMph: '60.0', expected: true },
    { speedKmh: 96.4, displayedMph: '59.9', expected: false },
  ])(
    'is $expected for $displayedMph mph and a goal entered as 60 mph',
    ({ speedKmh, expected }) => {
      const goalKmh = stepGoal(59 * KMH_PER_MPH, 1, 'tennis', 'mph');

      expect(hasReachedGoal(speedKmh, goalKmh)).toBe(expected);
    },
  );
});

describe('stepGoal', () => {
  it('steps a goal set in km/h to a whole number of mph', () => {
    // 100 km/h is 62.1 mph.
    expect(stepGoal(100, 1, 'tennis', 'mph') / KMH_PER_MPH).toBeCloseTo(63, 1);
  });

  it('stops at the highest speed that the sport can record', () => {
    expect(stepGoal(148, 5, 'tableTennis', 'kmh')).toBe(150);
  });

  it('stays positive', () => {
    expect(stepGoal(5, -5, 'tennis', 'kmh')).toBe(5);
  });
});

describe('suggestGoal', () => {
  it.each([
    [96.4, 100],
    [100, 105],
  ])('for a record of %f km/h suggests %i km/h', (recordKmh, expectedKmh) => {
    expect(suggestGoal(recordKmh, 'tennis', 'kmh')).toBe(expectedKmh);
  });
});
