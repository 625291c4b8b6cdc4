import { sum } from 'd3-array';
import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import type { PathPoint } from '@/logic/models/swing';
import { createVector } from '@/logic/motion/vectors';

function subtractCentroid(positions: readonly ReadonlyVec3[]): vec3[] {
  const centroid = createVector();
  for (const position of positions) {
    vec3.scaleAndAdd(centroid, centroid, position, 1 / positions.length);
  }
  return positions.map((position) => vec3.subtract(createVector(), position, centroid));
}

/**
 * Returns the RMS distance from `points` to the true positions at their `tMs`, after the best
 * translation and rotation about the vertical.
 */
export function computePathErrorM(
  points: readonly PathPoint[],
  getTruePosition: (tMs: number) => ReadonlyVec3,
): number {
  const actual = subtractCentroid(points.map(({ xM, yM, zM }) => [xM, yM, zM]));
  const expected = subtractCentroid(points.map(({ tMs }) => getTruePosition(tMs)));
  const headingRad = Math.atan2(
    sum(actual, ([x, y], index) => x * expected[index][1] - y * expected[index][0]),
    sum(actual, ([x, y], index) => x * expected[index][0] + y * expected[index][1]),
  );
  const distancesM = actual.map((position, index) =>
    vec3.distance(
      vec3.rotateZ(createVector(), position, createVector(), headingRad),
      expected[index],
    ),
  );
  return Math.hypot(...distancesM) / Math.sqrt(points.length);
}
