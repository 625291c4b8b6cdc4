import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, type ScrollView } from 'react-native';

import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useLocalization } from '@/hooks/useLocalization';
import { useSessionStats } from '@/hooks/useSessionStats';
import { joinDetails } from '@/i18n/joinDetails';
import { summarizeSwing, type Swing } from '@/logic/models/swing';
import { getLocalStartTime } from '@/logic/time/localTime';

import { DeleteSwingButton } from './DeleteSwingButton';
import { MaxSpeedCard } from './MaxSpeedCard';
import { NoteCard } from './NoteCard';
import { SpeedSourcesCard } from './SpeedSourcesCard';
import { StrokeSideCard } from './StrokeSideCard';
import { SwingCurveCard } from './SwingCurveCard';
import { SessionLink } from '../session/SessionLink';
import { ShareButton } from '../share/ShareButton';
import { SwingShareCard } from '../share/SwingShareCard';
import { StorageNotice } from '../storage/StorageNotice';
import { Banner } from '../ui/cards/Banner';
import { layoutStyles } from '../ui/layoutStyles';
import { ScreenFooter, ScreenScrollView } from '../ui/screen/Screen';
import { BackHeader } from '../ui/screen/ScreenHeader';
import { StatTile } from '../ui/stats/StatTile';
import { TileGrid } from '../ui/stats/TileGrid';

export function SwingDetail({ swing }: { swing: Swing }): ReactNode {
  const { translate, formatDate, formatSpeed, formatAcceleration, formatDuration } =
    useLocalization();
  const formatDay = useDayFormatter();
  const sessionStats = useSessionStats(swing.sessionId);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const startTime = getLocalStartTime(summarizeSwing(swing));

  // The keyboard shortens the scroll view, and the note is its last card.
  function scrollToNote(): void {
    if (isEditingNote) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <>
      <BackHeader
        title={translate(`swing.title.${swing.sportId}`)}
        subtitle={joinDetails(
          formatDay(startTime),
          formatDate(startTime, 'time'),
          translate(`sources.${swing.source}`),
        )}
        accessory={<DeleteSwingButton swingId={swing.id} />}
      />
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <ScreenScrollView
          ref={scrollViewRef}
          onLayout={scrollToNote}
          onContentSizeChange={scrollToNote}
        >
          <StorageNotice />
          <MaxSpeedCard swing={swing} />
          <TileGrid>
            <StatTile
              label={translate('common.average')}
              quantity={formatSpeed(swing.avgSpeedKmh)}
            />
            <StatTile
              label={translate('swing.peakAcceleration')}
              quantity={formatAcceleration(swing.peakAccelMs2)}
            />
            <StatTile
              label={translate('swing.duration')}
              quantity={formatDuration(swing.durationMs)}
            />
          </TileGrid>
          {swing.isSaturated && <Banner message={translate('swing.saturated')} />}
          <SwingCurveCard swing={swing} />
          <SpeedSourcesCard swing={swing} />
          {swing.sportId === 'tennis' && <StrokeSideCard swing={swing} />}
          {sessionStats && <SessionLink stats={sessionStats} />}
          <NoteCard swing={swing} onFocusChange={setIsEditingNote} />
        </ScreenScrollView>
      </KeyboardAvoidingView>
      <ScreenFooter>
        <ShareButton label={translate('common.share')}>
          <SwingShareCard swing={swing} />
        </ShareButton>
      </ScreenFooter>
    </>
  );
}
