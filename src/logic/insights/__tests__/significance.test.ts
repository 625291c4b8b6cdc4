import { fitSlope, getSlopeZScore, getVarianceZScore } from '../significance';

describe('fitSlope', () => {
  it('ignores the difference between groups', () => {
    const fit = fitSlope([
      [0, 1, 2].map((x) => ({ x, y: 10 + 2 * x })),
      [3, 4, 5].map((x) => ({ x, y: -50 + 2 * x })),
    ]);

    expect(fit?.slope).toBeCloseTo(2);
  });

  it('returns null if x is constant', () => {
    expect(fitSlope([[1, 2, 3].map((y) => ({ x: 1, y }))])).toBeNull();
  });
});

// The critical values are those of the standard tables at 5 % (z = 1.645) and 0.1 % (z = 3.090).
it.each([
  { t: 2.132, degreesOfFreedom: 4, expectedZ: 1.645 },
  { t: 7.173, degreesOfFreedom: 4, expectedZ: 3.09 },
  { t: -1.812, degreesOfFreedom: 10, expectedZ: -1.645 },
  { t: 3.552, degreesOfFreedom: 20, expectedZ: 3.09 },
])('converts t($degreesOfFreedom) = $t to z = $expectedZ', ({ t, degreesOfFreedom, expectedZ }) => {
  const fit = { slope: t, xSumOfSquares: 1, noise: { variance: 1, degreesOfFreedom } };

  expect(getSlopeZScore(fit)).toBeCloseTo(expectedZ, 1);
});

it.each([
  { variance: 2.165, expectedZ: 1.645 },
  { variance: 4.239, expectedZ: 3.09 },
  { variance: 1 / 2.7, expectedZ: -1.645 },
])('converts F(10, 30) = $variance to z = $expectedZ', ({ variance, expectedZ }) => {
  const zScore = getVarianceZScore(
    { variance, degreesOfFreedom: 10 },
    { variance: 1, degreesOfFreedom: 30 },
  );

  expect(zScore).toBeCloseTo(expectedZ, 1);
});
