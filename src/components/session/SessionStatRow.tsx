import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { hasReachedGoal } from '@/logic/stats/goals';
import type { SessionStats } from '@/logic/stats/sessionStats';

import { StatRow, type Stat } from '../ui/stats/StatRow';

interface SessionStatRowProps {
  stats: SessionStats;
  goalKmh: number | undefined;
}

/** The average, the spread and the status of the goal. Without a goal, it shows the slowest speed. */
export function SessionStatRow({ stats, goalKmh }: SessionStatRowProps): ReactNode {
  const { translate, formatOptionalSpeed, formatGoalSpeed, formatSpeedGap, formatSpeedSpread } =
    useLocalization();
  const { bestKmh, averageKmh, slowestKmh, spreadKmh } = stats;

  function getLastStat(): Stat {
    if (goalKmh === undefined) {
      return { label: translate('session.slowest'), quantity: formatOptionalSpeed(slowestKmh) };
    }
    return hasReachedGoal(bestKmh, goalKmh)
      ? { label: translate('goal.reached'), quantity: formatGoalSpeed(goalKmh), color: 'success' }
      : { label: translate('session.toGoal'), quantity: formatSpeedGap(goalKmh, bestKmh) };
  }

  return (
    <StatRow
      stats={[
        { label: translate('common.averageSpeed'), quantity: formatOptionalSpeed(averageKmh) },
        {
          label: translate('session.spread'),
          quantity: spreadKmh === undefined ? undefined : formatSpeedSpread(spreadKmh),
        },
        getLastStat(),
      ]}
    />
  );
}
