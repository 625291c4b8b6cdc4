import { max, mean, range, sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Camera } from './camera';
import type { PartSpan, PathCurve, PathPart } from './pathCurve';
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

/** Strips are sorted by depth as a whole. Shorter ones sort more exactly, but add SVG elements. */
const STRIP_SEGMENT_COUNT = 10;

const FLOOR_RING_RADIUS_RATIOS = [1, 2 / 3, 1 / 3];

/** An arrow along +x as one polyline, in floor radii from the floor's centre. */
const ARROW_OFFSETS = [
  [-1, 0],
  [1, 0],
  [0.86, 0.09],
  [1, 0],
  [0.86, -0.09],
];

export interface LinePoint extends ScreenPoint {
  tMs: number;
  width: number;
}

/** A short piece of the line, within one part of the swing. */
export interface LineStrip {
  part: PathPart;
  points: LinePoint[];
}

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
  /** `line` in drawing order, the farthest first. */
  strips: LineStrip[];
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
    const { x, y, scale } = projectPosition(position);
    return { x, y, scale, tMs, width: getWidth(speedMps) * scale };
  });
}

/** Adjacent strips share a point. */
function splitIntoStrips(line: LinePoint[], { part, startMs, endMs }: PartSpan): LineStrip[] {
  const points = line.filter(({ tMs }) => tMs >= startMs && tMs <= endMs);
  return range(0, points.length - 1, STRIP_SEGMENT_COUNT).map((startIndex) => ({
    part,
    points: points.slice(startIndex, startIndex + STRIP_SEGMENT_COUNT + 1),
  }));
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
  const strips = curve.spans.flatMap((span) => splitIntoStrips(line, span));

  return {
    viewport,
    floor: projectFloor(bounds, projectPosition),
    line,
    shadow: positions.map(([x, y]) => projectPosition([x, y, bounds.floorZM])),
    strips: sort(strips, ({ points }) => mean(points, ({ scale }) => scale)),
    referenceLine: referencePositions.map(projectPosition),
  };
}
