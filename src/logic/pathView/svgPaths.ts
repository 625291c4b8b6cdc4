import { pairs } from 'd3-array';

import type { LinePoint, LineSegment } from './lineLayers';
import type { ScreenPoint } from './projection';

const HALO_WIDTH_RATIO = 1.9;
/** The halo is faint, so a coarser outline looks the same. */
const HALO_POINT_STEP = 3;

/** Two decimals are below one pixel, and keep the strings that the native side parses short. */
function formatPair(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function formatPolyline(points: readonly ScreenPoint[]): string {
  return points.map(({ x, y }, index) => (index === 0 ? 'M' : 'L') + formatPair(x, y)).join('');
}

/** Returns the start point and the arc of a semicircle around `point` that faces `angleRad`. */
function formatCap({ x, y, width }: LinePoint, angleRad: number): string {
  const radius = width / 2;
  const offsetX = radius * Math.sin(angleRad);
  const offsetY = -radius * Math.cos(angleRad);
  const start = formatPair(x + offsetX, y + offsetY);
  return `${start}A${formatPair(radius, radius)} 0 0 1 ${formatPair(x - offsetX, y - offsetY)}`;
}

/**
 * Returns the outline of a line of varying width, to be filled. Each segment has its own round
 * caps, because a single outline crosses itself where the line points at the camera.
 */
export function formatTaperedLine(segments: readonly LineSegment[]): string {
  return segments
    .map(([from, to]) => {
      const angleRad = Math.atan2(to.y - from.y, to.x - from.x);
      return `M${formatCap(from, angleRad + Math.PI)}L${formatCap(to, angleRad)}Z`;
    })
    .join('');
}

/** Returns the outline of a glow around a line. A blur filter would be slow on a phone. */
export function formatHalo(points: readonly LinePoint[]): string {
  const haloPoints = points
    .filter((_, index) => index % HALO_POINT_STEP === 0 || index === points.length - 1)
    .map((point) => ({ ...point, width: point.width * HALO_WIDTH_RATIO }));
  return formatTaperedLine(pairs(haloPoints));
}
