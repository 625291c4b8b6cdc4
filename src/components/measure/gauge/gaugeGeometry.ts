import { pointRadial } from 'd3-shape';

/** The gauge is drawn at this size and scaled to the available space. */
export const GAUGE_SIZE = { width: 344, height: 236 } as const;

/** Both coordinates of the arc's centre. */
export const GAUGE_CENTER = GAUGE_SIZE.width / 2;

export const ARC_RADIUS = 138;
export const ARC_WIDTH = 14;

export const SWEEP_RAD = (220 * Math.PI) / 180;

/** Returns the clockwise angle from the top, where `ratio` runs from 0 to 1 along the arc. */
export function getGaugeAngleRad(ratio: number): number {
  return (ratio - 0.5) * SWEEP_RAD;
}

/** Returns the point at `ratio` along the arc and at `radius` from its centre. */
export function getGaugePoint(ratio: number, radius: number): { x: number; y: number } {
  const [offsetX, offsetY] = pointRadial(getGaugeAngleRad(ratio), radius);
  return { x: GAUGE_CENTER + offsetX, y: GAUGE_CENTER + offsetY };
}

/** Returns the SVG path of a radial line at `ratio`. */
export function buildTickPath(ratio: number, innerRadius: number, outerRadius: number): string {
  const inner = getGaugePoint(ratio, innerRadius);
  const outer = getGaugePoint(ratio, outerRadius);
  return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
}

const arcStart = getGaugePoint(0, ARC_RADIUS);
const arcEnd = getGaugePoint(1, ARC_RADIUS);

/** The props of an SVG path along the whole arc. */
export const ARC_PATH_PROPS = {
  d: `M${arcStart.x} ${arcStart.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${arcEnd.x} ${arcEnd.y}`,
  fill: 'none',
  strokeLinecap: 'round',
} as const;

/**
 * Returns the largest scale at which the gauge fits into `width` and `height`. The scaled centre is
 * a whole number, so the two halves of the arc meet without a seam.
 */
export function getGaugeScale(width: number, height: number): number {
  const scale = Math.min(width / GAUGE_SIZE.width, height / GAUGE_SIZE.height);
  return Math.floor(scale * GAUGE_CENTER) / GAUGE_CENTER;
}
