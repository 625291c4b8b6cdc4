import { pointRadial } from 'd3-shape';

/** The gauge is drawn at this size and scaled to the available space. */
export const GAUGE_SIZE = { width: 300, height: 216 } as const;

export const ARC_RADIUS = 136;
export const ARC_WIDTH = 14;

const CENTER = GAUGE_SIZE.width / 2;
const SWEEP_RAD = (220 * Math.PI) / 180;

export const ARC_LENGTH = ARC_RADIUS * SWEEP_RAD;

/** Returns the point at `radius` from the centre, where `ratio` runs from 0 to 1 along the arc. */
export function getGaugePoint(ratio: number, radius: number): { x: number; y: number } {
  const [offsetX, offsetY] = pointRadial((ratio - 0.5) * SWEEP_RAD, radius);
  return { x: CENTER + offsetX, y: CENTER + offsetY };
}

/** Returns the SVG path of a radial line at `ratio`. */
export function buildTickPath(ratio: number, innerRadius: number, outerRadius: number): string {
  const inner = getGaugePoint(ratio, innerRadius);
  const outer = getGaugePoint(ratio, outerRadius);
  return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
}

const arcStart = getGaugePoint(0, ARC_RADIUS);
const arcEnd = getGaugePoint(1, ARC_RADIUS);

export const ARC_PATH = `M${arcStart.x} ${arcStart.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${arcEnd.x} ${arcEnd.y}`;
