import { matchSwings } from '../matchSwings';

const SWING = { startMs: 1000, durationMs: 400 };

it.each([
  [899, 0],
  [900, 1],
  [1500, 1],
  [1501, 0],
])('gives a label at %d ms %d matches', (labelTimeMs, expectedCount) => {
  expect(matchSwings([SWING], [labelTimeMs]).matches).toHaveLength(expectedCount);
});

it('matches a swing with at most one label', () => {
  expect(matchSwings([SWING], [1100, 1300]).matches).toHaveLength(1);
});

it('counts a second swing at the same label as false', () => {
  const secondSwing = { startMs: 1450, durationMs: 200 };

  expect(matchSwings([SWING, secondSwing], [1400]).falseSwings).toEqual([secondSwing]);
});

it('ignores a swing at an ambiguous time', () => {
  expect(matchSwings([SWING], [], [1200])).toEqual({ matches: [], falseSwings: [] });
});
