import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocusedSummaries } from '@/hooks/useFocusedSummaries';
import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { useSwingStore } from '@/hooks/useStores';
import { findPreviousSession, type SessionStats } from '@/logic/stats/sessionStats';
import { SPACING } from '@/theme/metrics';

import { SessionChart } from './SessionChart';
import { SessionStatRow } from './SessionStatRow';
import { StrokeSidesCard } from './StrokeSidesCard';
import { InsightCards } from '../insights/InsightCards';
import { StorageNotice } from '../storage/StorageNotice';
import { SessionTempoCard } from '../tempo/SessionTempoCard';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';
import { Headline } from '../ui/stats/Headline';
import { RecordBadge } from '../ui/stats/RecordBadge';
import { SpeedComparison } from '../ui/stats/SpeedComparison';
import { SpeedDifference } from '../ui/stats/SpeedDifference';

/** Everything above the list of a session's swings. */
export function SessionOverview({ stats }: { stats: SessionStats }): ReactNode {
  const { translate, formatSpeed, formatSpeedDifference, unit } = useLocalization();
  const { swings, swingCount, bestKmh, averageKmh } = stats;
  const goalKmh = useGoalKmh(stats.sportId, stats.playerId);
  const hasRecord = useIsRecord(swings[stats.bestSwingIndex].id);
  const isHistoryLoaded = useSwingStore((state) => state.loadStatus === 'ready');
  const summaries = useFocusedSummaries();
  const previousSession = useMemo(
    () => (isHistoryLoaded ? findPreviousSession(summaries, stats) : null),
    [isHistoryLoaded, summaries, stats],
  );

  return (
    <View style={styles.overview}>
      <StorageNotice />
      <Headline
        label={translate('session.bestOf', { count: swingCount })}
        quantity={formatSpeed(bestKmh)}
      >
        {hasRecord && <RecordBadge label={translate('common.record')} />}
        {previousSession && (
          <SpeedComparison
            speedKmh={bestKmh}
            baselineKmh={previousSession.bestKmh}
            label={translate('session.versusLastSession')}
            tieLabel={translate('session.tiesLastSession')}
          />
        )}
      </Headline>
      <SessionStatRow stats={stats} goalKmh={goalKmh} />
      <Card title={translate('session.swingBySwing')} accessory={translate(`units.${unit}`)}>
        <SessionChart stats={stats} goalKmh={goalKmh} />
        {averageKmh !== undefined && previousSession?.averageKmh !== undefined && (
          <SpeedDifference
            speedKmh={averageKmh}
            baselineKmh={previousSession.averageKmh}
            label={translate('session.change', {
              change: formatSpeedDifference(averageKmh, previousSession.averageKmh).text,
            })}
          />
        )}
        {isHistoryLoaded && !previousSession && (
          <AppText variant="caption" color="textSecondary">
            {translate('session.firstSession')}
          </AppText>
        )}
      </Card>
      <InsightCards stats={stats} />
      <SessionTempoCard swings={swings} />
      <StrokeSidesCard swings={swings} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingBottom: SPACING.md },
});
