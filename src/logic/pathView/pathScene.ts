import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Camera } from './camera';
import { buildLineLayers, type LineLayer, type LinePart, type LinePoint } from './lineLayers';
import type { PathCurve } from './pathCurve';
import {
  buildCircle,
  computeSceneBounds,
  createProjection,
  type Projection,
  type SceneBounds,
  type ScreenPoint,
  type Viewport,
} from './projection';

/** In screen points, at rest and at the path's top speed. */
const LINE_WIDTH_RANGE = [2, 11];

const FLOOR_RING_RADIUS_RATIOS = [1, 2 / 3, 1 / 3];

/** An arrow along +x as one polyline, in floor radii from the floor's centre. */
const ARROW_OFFSETS = [
  [-1, 0],
  [1, 0],
  [0.86, 0.09],
  [1, 0],
  [0.86, -0.09],
];

interface Floor {
  /** The outermost comes first. */
  rings: ScreenPoint[][];
  /** Points in the direction of the swing. */
  arrow: ScreenPoint[];
}

/** Everything that the path view draws, in screen coordinates. */
export interface PathScene {
  viewport: Viewport;
  floor: Floor;
  /** In time order. */
  line: LinePoint[];
  /** The point on the floor below each point of `line`. */
  shadow: ScreenPoint[];
  /** `line`, divided into the parts of the swing. */
  parts: LinePart[];
  /** The segments of `line`, in drawing order. */
  layers: LineLayer[];
  /** Empty without a reference curve. */
  referenceLine: ScreenPoint[];
}

interface PathSceneOptions {
  curve: PathCurve;
  referenceCurve?: PathCurve | null;
  camera: Camera;
  viewport: Viewport;
}

function projectFloor(bounds: SceneBounds, projectPosition: Projection): Floor {
  const { center, radiusM, floorZM } = bounds;
  return {
    rings: FLOOR_RING_RADIUS_RATIOS.map((ratio) =>
      buildCircle(bounds, ratio * radiusM, floorZM).map(projectPosition),
    ),
    arrow: ARROW_OFFSETS.map(([x, y]) =>
      projectPosition([center[0] + x * radiusM, center[1] + y * radiusM, floorZM]),
    ),
  };
}

function projectLine({ points }: PathCurve, projectPosition: Projection): LinePoint[] {
  const getWidth = scaleLinear([0, max(points, ({ speedMps }) => speedMps) ?? 0], LINE_WIDTH_RANGE);
  return points.map(({ tMs, position, speedMps }) => {
    const { x, y, depthM, scale } = projectPosition(position);
    return { x, y, depthM, scale, tMs, width: getWidth(speedMps) * scale };
  });
}

export function buildPathScene({
  curve,
  referenceCurve,
  camera,
  viewport,
}: PathSceneOptions): PathScene {
  const positions = curve.points.map(({ position }) => position);
  const referencePositions = referenceCurve?.points.map(({ position }) => position) ?? [];
  const bounds = computeSceneBounds([...positions, ...referencePositions]);
  const projectPosition = createProjection(bounds, camera, viewport);
  const line = projectLine(curve, projectPosition);
  const parts = curve.spans.map(({ part, startMs, endMs }) => ({
    part,
    points: line.filter(({ tMs }) => tMs >= startMs && tMs <= endMs),
  }));

  return {
    viewport,
    floor: projectFloor(bounds, projectPosition),
    line,
    shadow: positions.map(([x, y]) => projectPosition([x, y, bounds.floorZM])),
    parts,
    layers: buildLineLayers(parts),
    referenceLine: referencePositions.map(projectPosition),
  };
}
