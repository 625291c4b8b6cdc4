import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocusedSummaries } from '@/hooks/useFocusedSummaries';
import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useIsRecord } from '@/hooks/useIsRecord';
import { useLocalization } from '@/hooks/useLocalization';
import { useSessionStore, useSwingStore } from '@/hooks/useStores';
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
import { EndedEarlyNotice } from '../workout/EndedEarlyNotice';
import { WorkoutSidesCard } from '../workout/WorkoutSidesCard';

const COMPARISON_KEYS = {
  session: {
    versus: 'session.versusLastSession',
    tie: 'session.tiesLastSession',
    change: 'session.change',
    first: 'session.firstSession',
  },
  workout: {
    versus: 'workout.summary.versusLast',
    tie: 'workout.summary.tiesLast',
    change: 'workout.summary.change',
    first: 'workout.summary.first',
  },
} as const;

/** Everything above the list of a session's swings. */
export function SessionOverview({ stats }: { stats: SessionStats }): ReactNode {
  const { translate, formatSpeed, formatSpeedDifference, formatSpeedSpread, unit } =
    useLocalization();
  const { swings, swingCount, bestKmh, averageKmh } = stats;
  const goalKmh = useGoalKmh(stats.sportId, stats.playerId);
  const hasRecord = useIsRecord(swings[stats.bestSwingIndex].id);
  const isHistoryLoaded = useSwingStore((state) => state.loadStatus === 'ready');
  const summaries = useFocusedSummaries();
  const sessionsById = useSessionStore((state) => state.sessionsById);
  const workout = sessionsById.get(stats.sessionId)?.workout;
  const comparisonKeys = COMPARISON_KEYS[workout ? 'workout' : 'session'];
  const previousSession = useMemo(
    () => (isHistoryLoaded ? findPreviousSession(summaries, stats, sessionsById) : null),
    [isHistoryLoaded, summaries, stats, sessionsById],
  );

  return (
    <View style={styles.overview}>
      <StorageNotice />
      <Headline
        label={translate('session.bestOf', { count: swingCount })}
        quantity={formatSpeed(bestKmh)}
      >
        {hasRecord && <RecordBadge label={translate('common.record')} />}
        {previousSession && averageKmh !== undefined && (
          <SpeedComparison
            speedKmh={bestKmh}
            baselineKmh={previousSession.bestKmh}
            label={translate(comparisonKeys.versus)}
            tieLabel={translate(comparisonKeys.tie)}
          />
        )}
      </Headline>
      <SessionStatRow stats={stats} goalKmh={goalKmh} />
      {workout && <EndedEarlyNotice workout={workout} swingCount={swingCount} />}
      <Card title={translate('session.swingBySwing')} accessory={translate(`units.${unit}`)}>
        <SessionChart stats={stats} plan={workout?.plan} goalKmh={goalKmh} />
        {averageKmh !== undefined && previousSession?.averageKmh !== undefined && (
          <SpeedDifference
            speedKmh={averageKmh}
            baselineKmh={previousSession.averageKmh}
            label={translate(comparisonKeys.change, {
              change: formatSpeedDifference(averageKmh, previousSession.averageKmh).text,
            })}
          />
        )}
        {workout?.plan.kind === 'consistency' && previousSession?.spreadKmh !== undefined && (
          <AppText variant="captionStrong" color="textSecondary">
            {translate('workout.summary.lastSpread', {
              spread: formatSpeedSpread(previousSession.spreadKmh).text,
            })}
          </AppText>
        )}
        {isHistoryLoaded && !previousSession && (
          <AppText variant="caption" color="textSecondary">
            {translate(comparisonKeys.first)}
          </AppText>
        )}
      </Card>
      <InsightCards stats={stats} />
      <WorkoutSidesCard swings={swings} />
      <SessionTempoCard swings={swings} />
      <StrokeSidesCard swings={swings} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingBottom: SPACING.md },
});
