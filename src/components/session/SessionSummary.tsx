import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useOwnerName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { useSession } from '@/hooks/useSession';
import { useSessionTitle } from '@/hooks/useSessionTitle';
import { formatMinutes } from '@/i18n/formatMinutes';
import { joinDetails } from '@/i18n/joinDetails';
import { computeSessionMinutes, type SessionStats } from '@/logic/stats/sessionStats';
import { createBarScale } from '@/logic/stats/speedScales';
import { computeSetResults } from '@/logic/workouts/setResults';
import { SPACING } from '@/theme/metrics';

import { SessionActions } from './SessionActions';
import { SessionOverview } from './SessionOverview';
import { SwingRow } from '../history/SwingRow';
import { SessionShareCard } from '../share/SessionShareCard';
import { ShareButton } from '../share/ShareButton';
import { ToastSpacer } from '../toasts/ToastSpacer';
import { CardSegment } from '../ui/cards/CardSegment';
import { BackHeader } from '../ui/screen/ScreenHeader';
import { SetHeading } from '../workout/SetHeading';

export function SessionSummary({ stats }: { stats: SessionStats }): ReactNode {
  const { translate, formatDate } = useLocalization();
  const formatDay = useDayFormatter();
  const insets = useSafeAreaInsets();
  const session = useSession(stats.sessionId);
  const title = useSessionTitle(stats.sessionId);
  const ownerName = useOwnerName(stats.playerId);
  const getBarRatio = useMemo(() => createBarScale(stats.swings), [stats.swings]);
  const plan = session?.workout?.plan;
  const setResults = plan ? computeSetResults(plan, stats.swings) : [];

  function renderSetHeading(swingIndex: number): ReactNode {
    const result = setResults.find(({ firstSwingIndex }) => firstSwingIndex === swingIndex);
    return plan && result && <SetHeading plan={plan} result={result} />;
  }

  return (
    <>
      <BackHeader
        title={title ?? translate(`session.title.${stats.sportId}`)}
        subtitle={joinDetails(
          ownerName,
          title && translate(`sports.${stats.sportId}`),
          formatDay(stats.startTime),
          formatDate(stats.startTime, 'time'),
          formatMinutes(computeSessionMinutes(stats, session), translate),
        )}
        accessory={
          <>
            <ShareButton label={translate('session.share')}>
              <SessionShareCard stats={stats} />
            </ShareButton>
            <SessionActions stats={stats} />
          </>
        }
      />
      <FlashList
        testID="session-list"
        data={stats.swings}
        keyExtractor={(swing) => swing.id}
        renderItem={({ item: swing, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === stats.swingCount - 1}>
            {renderSetHeading(index)}
            <SwingRow
              swing={swing}
              barRatio={getBarRatio(swing.maxSpeedKmh)}
              swingNumber={index + 1}
            />
          </CardSegment>
        )}
        ListHeaderComponent={<SessionOverview stats={stats} />}
        ListFooterComponent={ToastSpacer}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: SPACING.lg + insets.bottom,
        }}
      />
    </>
  );
}
