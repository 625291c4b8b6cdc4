import { pairs } from 'd3-array';
import clamp from 'lodash/clamp';

/** The extent of a label, or of the space for labels, along an axis. */
interface Interval {
  start: number;
  end: number;
}

/** Centres a label of `size` on `position`, and shifts it inside `bounds` if it would overflow. */
export function getLabelInterval(position: number, size: number, bounds: Interval): Interval {
  const start = clamp(position - size / 2, bounds.start, bounds.end - size);
  return { start, end: start + size };
}

function hasCollision(labels: readonly Interval[], minGap: number): boolean {
  return pairs(labels).some(
    ([first, second]) => Math.max(second.start - first.end, first.start - second.end) < minGap,
  );
}

/**
 * Returns every nth label from the first, for the lowest n that leaves `minGap` between neighbours,
 * so that the remaining ticks stay evenly spaced. `labels` are in ascending or descending order.
 */
export function selectSeparateLabels<Label extends Interval>(
  labels: readonly Label[],
  minGap: number,
): Label[] {
  for (let stride = 1; stride < labels.length; stride += 1) {
    const selection = labels.filter((_, labelIndex) => labelIndex % stride === 0);
    if (!hasCollision(selection, minGap)) return selection;
  }
  return labels.slice(0, 1);
}
