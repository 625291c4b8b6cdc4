import type { LineSegment } from '../lineLayers';
import { formatPolyline, formatTaperedLine } from '../svgPaths';

const points: LineSegment = [
  { x: 10, y: 20, depthM: 4, scale: 1, tMs: 0, width: 2 },
  { x: 30.004, y: 20, depthM: 4, scale: 1, tMs: 10, width: 6 },
];

it('formats a polyline with two decimals', () => {
  expect(formatPolyline(points)).toBe('M10 20L30 20');
});

it('outlines a segment clockwise, with a cap of each end’s width', () => {
  expect(formatTaperedLine([points])).toBe('M10 21A1 1 0 0 1 10 19L30 17A3 3 0 0 1 30 23Z');
});
