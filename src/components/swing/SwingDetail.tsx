import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ScrollView } from 'react-native';

import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useOwnerName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { useSessionStats } from '@/hooks/useSessionStats';
import { joinDetails } from '@/i18n/joinDetails';
import { summarizeSwing, type Swing } from '@/logic/models/swing';
import { hasStrokeSides } from '@/logic/stats/strokeSides';
import { getLocalStartTime } from '@/logic/time/localTime';
import { SPACING } from '@/theme/metrics';

import { NoteField } from './NoteField';
import { SpeedSourcesCard } from './SpeedSourcesCard';
import { StrokeSideField } from './StrokeSideField';
import { SwingActions } from './SwingActions';
import { SwingCurveCard } from './SwingCurveCard';
import { SwingHeadline } from './SwingHeadline';
import { SwingRadarLink } from '../radar/SwingRadarLink';
import { SessionLink } from '../session/SessionLink';
import { SwingShareButton } from '../share/SwingShareButton';
import { StorageNotice } from '../storage/StorageNotice';
import { SwingTempoCard } from '../tempo/SwingTempoCard';
import { ToastSpacer } from '../toasts/ToastSpacer';
import { Banner } from '../ui/cards/Banner';
import { layoutStyles } from '../ui/layoutStyles';
import { ScreenScrollView } from '../ui/screen/Screen';
import { BackHeader } from '../ui/screen/ScreenHeader';
import { StatRow } from '../ui/stats/StatRow';

interface SwingDetailProps {
  swing: Swing;
  onMoved: () => void;
}

export function SwingDetail({ swing, onMoved }: SwingDetailProps): ReactNode {
  const { translate, formatDate, formatSpeed, formatAcceleration, formatDuration } =
    useLocalization();
  const formatDay = useDayFormatter();
  const ownerName = useOwnerName(swing.playerId);
  const sessionStats = useSessionStats(swing.sessionId);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const startTime = getLocalStartTime(summarizeSwing(swing));

  // The keyboard shortens the scroll view, and the note is then its last child.
  function scrollToNote(): void {
    if (isEditingNote) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <>
      <BackHeader
        title={translate(`swing.title.${swing.sportId}`)}
        subtitle={joinDetails(
          ownerName,
          formatDay(startTime),
          formatDate(startTime, 'time'),
          translate(`sources.${swing.source}`),
        )}
        accessory={
          <>
            <SwingShareButton swing={swing} />
            <SwingActions swing={swing} onMoved={onMoved} />
          </>
        }
      />
      <StorageNotice style={styles.notice} />
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <ScreenScrollView
          ref={scrollViewRef}
          hasBottomInset
          onLayout={scrollToNote}
          onContentSizeChange={scrollToNote}
        >
          <SwingHeadline swing={swing} />
          <StatRow
            stats={[
              {
                label: translate('swing.averageInSwing'),
                quantity: formatSpeed(swing.avgSpeedKmh),
              },
              {
                label: translate('swing.peakAcceleration'),
                quantity: formatAcceleration(swing.peakAccelMs2),
              },
              { label: translate('swing.duration'), quantity: formatDuration(swing.durationMs) },
            ]}
          />
          {swing.isSaturated && <Banner message={translate('swing.saturated')} />}
          <SwingCurveCard swing={swing} />
          <SwingTempoCard swing={swing} />
          <SpeedSourcesCard swing={swing} />
          <SwingRadarLink swing={swing} />
          {sessionStats && <SessionLink stats={sessionStats} />}
          {hasStrokeSides(swing.sportId) && <StrokeSideField swing={swing} />}
          <NoteField swing={swing} onFocusChange={setIsEditingNote} />
          {!isEditingNote && <ToastSpacer />}
        </ScreenScrollView>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
