import { range } from 'd3-array';

import { buildLineLayers, type LinePart } from '../lineLayers';
import type { PathPart } from '../pathCurve';

/** Builds a horizontal line from x = 0 to 100. */
function buildPart(part: PathPart, y: number, getDepthM: (x: number) => number): LinePart {
  const points = range(0, 101, 5).map((x) => ({
    x,
    y,
    depthM: getDepthM(x),
    scale: 1,
    tMs: x,
    width: 4,
  }));
  return { part, points };
}

function findVisiblePart(parts: LinePart[], x: number): PathPart | undefined {
  return buildLineLayers(parts).findLast(({ segments }) => segments.some(([from]) => from.x === x))
    ?.part;
}

it('shows the nearer of two overlapping parts at each point', () => {
  const parts = [
    buildPart('forwardSwing', 0, (x) => 3 + x / 100),
    buildPart('followThrough', 0, (x) => 4 - x / 100),
  ];

  expect([10, 90].map((x) => findVisiblePart(parts, x))).toEqual(['forwardSwing', 'followThrough']);
});

it('needs one layer for each part if the parts do not overlap', () => {
  const parts = [
    buildPart('forwardSwing', 0, (x) => 3 + x / 100),
    buildPart('followThrough', 50, (x) => 3 + x / 100),
  ];

  expect(buildLineLayers(parts)).toHaveLength(2);
});

it.each([
  [0.03, 'backswing'],
  [0.3, 'forwardSwing'],
])('with the backswing %d m behind the forward swing, shows the %s', (offsetM, expectedPart) => {
  const parts = [
    buildPart('backswing', 0, () => 3 + offsetM),
    buildPart('forwardSwing', 0, () => 3),
  ];

  expect(findVisiblePart(parts, 50)).toBe(expectedPart);
});
