import { pairs, sort } from 'd3-array';

import type { PathPart } from './pathCurve';
import type { ScreenPoint } from './projection';

/**
 * The forward swing often retraces the backswing. Within the path's error of about 8 cm their depth
 * order is noise, so the thinner backswing is drawn in front.
 */
const BACKSWING_DEPTH_BIAS_M = 0.08;

export interface LinePoint extends ScreenPoint {
  tMs: number;
  width: number;
}

export type LineSegment = [from: LinePoint, to: LinePoint];

export interface LinePart {
  part: PathPart;
  points: LinePoint[];
}

/** Segments of one part that can be drawn as one shape. */
export interface LineLayer {
  part: PathPart;
  segments: LineSegment[];
}

interface BoundedSegment {
  part: PathPart;
  segment: LineSegment;
  depthM: number;
  /** The centre and the radius of a circle that contains the drawn segment. */
  x: number;
  y: number;
  radius: number;
}

function computeBounds(part: PathPart, segment: LineSegment): BoundedSegment {
  const [from, to] = segment;
  return {
    part,
    segment,
    depthM: (from.depthM + to.depthM) / 2 - (part === 'backswing' ? BACKSWING_DEPTH_BIAS_M : 0),
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    radius: (Math.hypot(to.x - from.x, to.y - from.y) + Math.max(from.width, to.width)) / 2,
  };
}

function isOverlapping(first: BoundedSegment, second: BoundedSegment): boolean {
  const maxOffset = first.radius + second.radius;
  return Math.abs(first.x - second.x) < maxOffset && Math.abs(first.y - second.y) < maxOffset;
}

/**
 * Returns few layers, in an order in which nearer segments cover farther ones. From far to near,
 * each segment joins the last layer of its part, unless it overlaps a layer after that one.
 */
export function buildLineLayers(parts: readonly LinePart[]): LineLayer[] {
  const segments = parts.flatMap(({ part, points }) =>
    pairs(points).map((segment) => computeBounds(part, segment)),
  );
  const layers: BoundedSegment[][] = [];

  for (const segment of sort(segments, ({ depthM }) => -depthM)) {
    const layer = layers.findLast(
      (members) =>
        members[0].part === segment.part ||
        members.some((member) => isOverlapping(member, segment)),
    );
    if (layer?.[0].part === segment.part) layer.push(segment);
    else layers.push([segment]);
  }

  return layers.map((members) => ({
    part: members[0].part,
    segments: members.map(({ segment }) => segment),
  }));
}
