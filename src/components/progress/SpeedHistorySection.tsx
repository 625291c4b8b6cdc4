import type { ReactNode } from 'react';

import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import type { SportId } from '@/logic/models/sport';
import type { Progress } from '@/logic/stats/progress';

import { SpeedHistoryChart } from './SpeedHistoryChart';
import { CardHeading } from '../ui/cards/Card';
import { Legend, LegendItem } from '../ui/charts/Legend';
import { SpeedDifference } from '../ui/stats/SpeedDifference';

export function SpeedHistorySection({
  progress,
  sportId,
}: {
  progress: Progress;
  sportId: SportId;
}): ReactNode {
  const { translate, formatSpeed, formatSpeedDifference } = useLocalization();
  const goalKmh = useGoalKmh(sportId);
  const { periodUnit, total, trend } = progress;
  const hasSwings = total.swingCount > 0;

  return (
    <>
      <CardHeading
        title={translate(`progress.bestTitle.${periodUnit}`)}
        accessory={
          trend && (
            <SpeedDifference
              speedKmh={trend.changeKmh}
              baselineKmh={0}
              label={translate('progress.trend', {
                change: formatSpeedDifference(trend.changeKmh, 0).text,
                count: trend.dayCount,
              })}
            />
          )
        }
      />
      <Legend>
        <LegendItem
          color="accentText"
          symbol="line"
          label={joinDetails(
            translate('common.best'),
            hasSwings && formatSpeed(total.bestKmh).value,
          )}
        />
        <LegendItem
          color="textSecondary"
          symbol="dashes"
          label={joinDetails(
            translate('common.averageSpeed'),
            total.averageKmh !== undefined && formatSpeed(total.averageKmh).value,
          )}
        />
        {goalKmh !== undefined && (
          <LegendItem color="success" symbol="dashes" label={translate('goal.name')} />
        )}
      </Legend>
      <SpeedHistoryChart progress={progress} goalKmh={goalKmh} />
    </>
  );
}
