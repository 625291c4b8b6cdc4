import { sum } from 'd3-array';
import type { ReactNode } from 'react';

import type { Workout } from '@/logic/models/workout';

import { Pips } from '../ui/stats/Pips';

interface SwingPipsProps {
  workout: Workout;
  /** The swings done in the current set. */
  setSwingCount: number;
}

/** One pip for each planned swing, grouped by set. */
export function SwingPips({ workout, setSwingCount }: SwingPipsProps): ReactNode {
  const swingCounts = workout.plan.sets.map(({ swingCount }) => swingCount);
  const doneCount = sum(swingCounts.slice(0, workout.setIndex)) + setSwingCount;

  return <Pips groupSizes={swingCounts} doneCount={doneCount} />;
}
