import { scaleLinear, type ScaleLinear } from 'd3-scale';

export type Domain = [min: number, max: number];

export interface AxisTick {
  value: number;
  label: string;
}

/** A point in data coordinates. */
export interface ChartPoint {
  x: number;
  y: number;
}

/** The area inside a chart's axes, and the scales from data to view coordinates. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
}

/** The space for the axis labels. */
const PLOT_MARGIN = { left: 34, right: 6, top: 10, bottom: 24 } as const;

/** The additional top margin of a chart that names the unit of its y axis. */
const UNIT_LABEL_HEIGHT = 18;

/** The additional left margin of a y axis whose labels have four or more digits. */
const WIDE_LABEL_MARGIN = 12;
const MIN_WIDE_LABEL_VALUE = 1000;

interface PlotOptions {
  width: number;
  height: number;
  xDomain: Domain;
  /** Extended to round values. */
  yDomain: Domain;
  hasUnitLabel: boolean;
}

export function createPlot({ width, height, xDomain, yDomain, hasUnitLabel }: PlotOptions): Plot {
  const top = PLOT_MARGIN.top + (hasUnitLabel ? UNIT_LABEL_HEIGHT : 0);
  const bottom = height - PLOT_MARGIN.bottom;
  const yScale = scaleLinear(yDomain, [bottom, top]).nice();

  const [, maxY] = yScale.domain();
  const left = PLOT_MARGIN.left + (maxY >= MIN_WIDE_LABEL_VALUE ? WIDE_LABEL_MARGIN : 0);
  const right = width - PLOT_MARGIN.right;
  const xScale = scaleLinear(xDomain, [left, right]);

  return { left, right, top, bottom, xScale, yScale };
}

/** In the coordinates of the enclosing `Svg`. */
export type PlotPoint = [x: number, y: number];

export function projectPoints(
  { xScale, yScale }: Plot,
  points: readonly ChartPoint[],
): PlotPoint[] {
  return points.map(({ x, y }) => [xScale(x), yScale(y)]);
}
