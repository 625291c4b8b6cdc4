import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { SwingSummary } from '@/logic/models/swing';
import { computeTempoStats } from '@/logic/stats/tempoStats';

import { TempoCard } from './TempoCard';
import { LegendValue } from '../ui/charts/Legend';

/** The average and the spread of a session's tempo. Renders nothing without a tempo. */
export function SessionTempoCard({ swings }: { swings: readonly SwingSummary[] }): ReactNode {
  const { translate, formatRatioSpread } = useLocalization();
  const stats = computeTempoStats(swings);
  if (stats === null) return null;

  return (
    <TempoCard title={translate('tempo.average')} ratio={stats.averageRatio} tempo={stats}>
      {stats.ratioSpread !== undefined && (
        <LegendValue
          color="textSecondary"
          label={translate('session.spread')}
          quantity={formatRatioSpread(stats.ratioSpread)}
        />
      )}
    </TempoCard>
  );
}
