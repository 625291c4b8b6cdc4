import type { ReactNode } from 'react';

import { LineCurve } from './Curves';
import type { Plot } from './plot';

/** `goal` is in the unit of the y axis. */
export function GoalLine({ plot, goal }: { plot: Plot; goal: number }): ReactNode {
  const y = plot.yScale(goal);
  return (
    <LineCurve points={[plot.left, plot.right].map((x) => [x, y])} color="success" isSecondary />
  );
}
