import { range } from 'd3-array';

import { createCubicSpline } from '../cubicSpline';

it('passes through unevenly spaced knots in any order of evaluation', () => {
  const interpolateValue = createCubicSpline([0, 7, 20, 24], [1, 5, -2, 3]);

  expect([24, 0, 20, 7].map(interpolateValue)).toEqual([3, 1, -2, 5]);
});

it('is linear between two knots', () => {
  expect(createCubicSpline([0, 10], [2, 4])(2.5)).toBeCloseTo(2.5);
});

it('finds a peak that lies between two knots', () => {
  const timesMs = range(-70, 71, 20);
  const values = timesMs.map((timeMs) => Math.cos(timeMs / 40));

  expect(createCubicSpline(timesMs, values, { isRingingSuppressed: true })(0)).toBeCloseTo(1, 3);
});

it('does not overshoot a step when ringing is suppressed', () => {
  const interpolateValue = createCubicSpline(range(0, 80, 10), [0, 0, 0, 1, 1, 1, 1, 1], {
    isRingingSuppressed: true,
  });

  expect(Math.max(...range(70).map(interpolateValue))).toBe(1);
});
