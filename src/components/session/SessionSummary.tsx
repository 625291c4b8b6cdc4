import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useLocalization } from '@/hooks/useLocalization';
import { useSessionStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import { getSessionTiming, type SessionStats } from '@/logic/stats/sessionStats';
import { SPACING } from '@/theme/metrics';

import { StrokeSideTiles } from './StrokeSideTiles';
import { SwingBarsCard } from './SwingBarsCard';
import { GoalProgressCard } from '../goal/GoalProgressCard';
import { SwingRow } from '../history/SwingRow';
import { SessionShareCard } from '../share/SessionShareCard';
import { ShareButton } from '../share/ShareButton';
import { CardSegment } from '../ui/cards/CardSegment';
import { ScreenFooter } from '../ui/screen/Screen';
import { BackHeader } from '../ui/screen/ScreenHeader';
import { StatTile } from '../ui/stats/StatTile';
import { TileGrid } from '../ui/stats/TileGrid';

export function SessionSummary({ stats }: { stats: SessionStats }): ReactNode {
  const { translate, formatDate } = useLocalization();
  const formatDay = useDayFormatter();
  const session = useSessionStore((state) => state.sessionsById.get(stats.sessionId));
  const { startTime, durationMinutes } = getSessionTiming(stats, session);

  return (
    <>
      <BackHeader
        title={translate(`session.title.${stats.sportId}`)}
        subtitle={joinDetails(
          formatDay(startTime),
          formatDate(startTime, 'time'),
          translate('units.minutes', { minutes: durationMinutes }),
        )}
      />
      <FlashList
        data={stats.swings}
        keyExtractor={(swing) => swing.id}
        renderItem={({ item: swing, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === stats.swingCount - 1}>
            <SwingRow swing={swing} />
          </CardSegment>
        )}
        ListHeaderComponent={<SessionOverview stats={stats} />}
        contentContainerStyle={styles.content}
      />
      <ScreenFooter>
        <ShareButton label={translate('session.share')}>
          <SessionShareCard stats={stats} />
        </ShareButton>
      </ScreenFooter>
    </>
  );
}

function SessionOverview({ stats }: { stats: SessionStats }): ReactNode {
  const { translate, formatSpeed, formatSpeedSpread } = useLocalization();
  const goalKmh = useGoalKmh(stats.sportId);
  const spread = stats.spreadKmh === undefined ? undefined : formatSpeedSpread(stats.spreadKmh);

  return (
    <View style={styles.overview}>
      <TileGrid>
        <StatTile
          label={translate('common.best')}
          quantity={formatSpeed(stats.bestKmh)}
          color="accentText"
        />
        <StatTile label={translate('common.average')} quantity={formatSpeed(stats.averageKmh)} />
        <StatTile label={translate('session.spread')} quantity={spread} />
      </TileGrid>
      <SwingBarsCard stats={stats} />
      {goalKmh !== undefined && <GoalProgressCard goalKmh={goalKmh} bestKmh={stats.bestKmh} />}
      <StrokeSideTiles swings={stats.swings} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  overview: { gap: SPACING.md, paddingBottom: SPACING.md },
});
