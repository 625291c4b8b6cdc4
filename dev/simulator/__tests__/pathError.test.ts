import { computePathErrorM } from '../pathError';

const POINTS = [
  { tMs: 0, xM: -1, yM: 0, zM: 0 },
  { tMs: 1, xM: 1, yM: 0, zM: 0 },
];

it('ignores a translation', () => {
  expect(computePathErrorM(POINTS, (tMs) => [POINTS[tMs].xM + 5, 2, 1])).toBeCloseTo(0);
});

it('ignores a rotation about the vertical', () => {
  expect(computePathErrorM(POINTS, (tMs) => [0, POINTS[tMs].xM, 0])).toBeCloseTo(0);
});

it('counts a tilt', () => {
  expect(computePathErrorM(POINTS, (tMs) => [0, 0, POINTS[tMs].xM])).toBeCloseTo(Math.SQRT2);
});

it('counts a difference in scale', () => {
  expect(computePathErrorM(POINTS, (tMs) => [POINTS[tMs].xM * 1.1, 0, 0])).toBeCloseTo(0.1);
});
