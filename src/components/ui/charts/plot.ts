import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { selectSeparateLabels } from './labelLayout';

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
const PLOT_MARGIN = { left: 34, right: 6, top: 10, bottom: 10 } as const;

/** The additional bottom margin of a chart that labels its x axis. */
const X_LABEL_MARGIN = 14;

/** The additional top margin of a chart that names the unit of its y axis. */
const UNIT_LABEL_HEIGHT = 18;

/** The additional left margin of a y axis whose labels have four or more digits. */
const WIDE_LABEL_MARGIN = 12;
const MIN_WIDE_LABEL_VALUE = 1000;

export const AXIS_LABEL_HEIGHT = 20;

/** How far an x label can extend past the plot. It is under the right margin, so no label wraps. */
export const X_LABEL_OVERHANG = 4;

const Y_TICK_COUNT = 3;

export interface PlotDomains {
  xDomain: Domain;
  /** Extended to round values. */
  yDomain: Domain;
  /** The `yDomain` of a chart that shares this x axis. Both then have the same left margin. */
  siblingYDomain?: Domain;
}

interface PlotOptions extends PlotDomains {
  width: number;
  height: number;
  hasUnitLabel: boolean;
  hasXLabels: boolean;
}

function getLeftMargin(yDomain: Domain): number {
  const [, maxY] = scaleLinear().domain(yDomain).nice().domain();
  return PLOT_MARGIN.left + (maxY >= MIN_WIDE_LABEL_VALUE ? WIDE_LABEL_MARGIN : 0);
}

/** Returns round y values whose labels do not overlap. */
export function getYTicks({ yScale }: Plot): number[] {
  const labels = yScale
    .ticks(Y_TICK_COUNT)
    .filter(Number.isInteger)
    .map((value) => ({ value, start: yScale(value), end: yScale(value) + AXIS_LABEL_HEIGHT }));
  return selectSeparateLabels(labels, 0).map(({ value }) => value);
}

export function createPlot({
  width,
  height,
  xDomain,
  yDomain,
  siblingYDomain = yDomain,
  hasUnitLabel,
  hasXLabels,
}: PlotOptions): Plot {
  const top = PLOT_MARGIN.top + (hasUnitLabel ? UNIT_LABEL_HEIGHT : 0);
  const bottom = height - PLOT_MARGIN.bottom - (hasXLabels ? X_LABEL_MARGIN : 0);
  const yScale = scaleLinear(yDomain, [bottom, top]).nice();

  const left = Math.max(getLeftMargin(yDomain), getLeftMargin(siblingYDomain));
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
