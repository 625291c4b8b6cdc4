import type { ReactNode } from 'react';

import { WEEK_COUNT, WORKOUTS_PER_WEEK } from '@/logic/programme/programmePlans';

import { Pips, type PipsProps } from '../ui/stats/Pips';

const GROUP_SIZES = Array.from({ length: WEEK_COUNT }, () => WORKOUTS_PER_WEEK);

/** One pip for each workout of the programme, grouped by week. */
export function WorkoutPips(pipsProps: Omit<PipsProps, 'groupSizes'>): ReactNode {
  return <Pips groupSizes={GROUP_SIZES} {...pipsProps} />;
}
