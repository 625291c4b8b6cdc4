import { isGoalReached, stepGoal, suggestGoal } from '../goals';

const KMH_PER_MPH = 1.609344;

describe('isGoalReached', () => {
  it.each([
    [100, true],
    [99.96, true],
    [99.94, false],
  ])('compares %f km/h with 100 km/h as it is displayed', (speedKmh, expected) => {
    expect(isGoalReached(speedKmh, 100, 'kmh')).toBe(expected);
  });
});

describe('stepGoal', () => {
  it('steps a goal set in km/h to a whole number of mph', () => {
    expect(stepGoal(100, 1, 'tennis', 'mph')).toBe(63 * KMH_PER_MPH);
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
