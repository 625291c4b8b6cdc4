import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import type { SportId } from '@/logic/models/sport';
import type { Progress } from '@/logic/stats/progress';
import { SPACING } from '@/theme/metrics';

import { SpeedHistoryChart } from './SpeedHistoryChart';
import { Card } from '../ui/cards/Card';
import { Legend, LegendItem } from '../ui/charts/Legend';
import { Row } from '../ui/Row';
import { QuantityText } from '../ui/stats/QuantityText';
import { SpeedChange } from '../ui/stats/SpeedChange';

export function SpeedHistoryCard({
  progress,
  sportId,
}: {
  progress: Progress;
  sportId: SportId;
}): ReactNode {
  const { translate, formatSpeed, formatSpeedChange } = useLocalization();
  const goalKmh = useGoalKmh(sportId);
  const { periodUnit, total, trend } = progress;
  const hasSwings = total.swingCount > 0;

  return (
    <Card title={translate(`progress.bestTitle.${periodUnit}`)}>
      {hasSwings && (
        <Row isJustified style={styles.headline}>
          <QuantityText quantity={formatSpeed(total.bestKmh)} />
          {trend && (
            <SpeedChange
              changeKmh={trend.changeKmh}
              label={translate('progress.trend', {
                change: formatSpeedChange(trend.changeKmh).text,
                count: trend.dayCount,
              })}
            />
          )}
        </Row>
      )}
      <SpeedHistoryChart progress={progress} goalKmh={goalKmh} />
      <Legend>
        <LegendItem color="accentText" symbol="line" label={translate('common.best')} />
        <LegendItem
          color="textSecondary"
          symbol="dashes"
          label={joinDetails(
            translate('common.average'),
            hasSwings && formatSpeed(total.averageKmh).text,
          )}
        />
        {goalKmh !== undefined && (
          <LegendItem color="success" symbol="dashes" label={translate('goal.name')} />
        )}
      </Legend>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: -SPACING.sm },
});
