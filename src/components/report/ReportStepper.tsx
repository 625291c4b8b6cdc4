import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, type ScrollView, type View } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { usePlayer } from '@/hooks/usePlayer';
import { joinDetails } from '@/i18n/joinDetails';
import type { PlayerReport } from '@/logic/stats/playerReport';
import { normalizeLine } from '@/logic/userText';

import { DiscardCommentsSheet } from './DiscardCommentsSheet';
import { ReportCard } from './ReportCard';
import { useReportComments } from './useReportComments';
import { ShareCardPreview } from '../share/ShareCardPreview';
import { ShareControls } from '../share/ShareControls';
import { closeScreen } from '../shell/navigation';
import { HistoryLoadGate } from '../storage/HistoryLoadGate';
import { StorageNotice } from '../storage/StorageNotice';
import { ParagraphField } from '../ui/inputs/ParagraphField';
import { layoutStyles } from '../ui/layoutStyles';
import { EmptyState } from '../ui/screen/EmptyState';
import { ScreenFooter, ScreenScrollView } from '../ui/screen/Screen';
import { BackHeader } from '../ui/screen/ScreenHeader';

/** Leaves room for the chart in every script. */
const MAX_COMMENT_LENGTH = 100;

interface ReportStepperProps {
  /** In the order of the steps. */
  playerIds: readonly string[];
  /** Defaults to the first of `playerIds`. */
  initialPlayerId?: string;
  /** Shown under each name: the sport, and what the reports cover. */
  title: string;
  getReport: (playerId: string) => PlayerReport;
}

function ReportSteps({
  playerIds,
  initialPlayerId,
  title,
  getReport,
}: ReportStepperProps): ReactNode {
  const { translate } = useLocalization();
  const getDisplayName = useDisplayName();
  const [requestedId, setRequestedId] = useState(initialPlayerId ?? playerIds[0]);
  const playerIndex = Math.max(playerIds.indexOf(requestedId), 0);
  const playerId = playerIds[playerIndex];
  const player = usePlayer(playerId);
  const report = useMemo(() => getReport(playerId), [getReport, playerId]);
  const { comment, unsharedCount, changeComment, markShared } = useReportComments(playerId);
  const [isEditing, setIsEditing] = useState(false);
  const previewRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);

  function showReport(index: number): void {
    setRequestedId(playerIds[index]);
    setIsEditing(false);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  // The keyboard shortens the scroll view, and the comment is its last child.
  function scrollToComment(): void {
    if (isEditing) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <>
      <BackHeader
        title={translate('report.title')}
        subtitle={joinDetails(
          playerIds.length > 1 &&
            translate('share.position', { number: playerIndex + 1, total: playerIds.length }),
          getDisplayName(player),
        )}
      />
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <ScreenScrollView
          ref={scrollViewRef}
          onLayout={scrollToComment}
          onContentSizeChange={scrollToComment}
        >
          <StorageNotice />
          <ShareCardPreview ref={previewRef}>
            <ReportCard report={report} title={title} comment={normalizeLine(comment)} />
          </ShareCardPreview>
          <ParagraphField
            // A reused field would commit a pending autocorrection to the next player's comment.
            key={playerId}
            label={translate('report.comment')}
            placeholder={translate('report.commentPlaceholder')}
            value={comment}
            maxLength={MAX_COMMENT_LENGTH}
            onChangeText={changeComment}
            onFocus={() => setIsEditing(true)}
            onBlur={() => setIsEditing(false)}
          />
        </ScreenScrollView>
        <ScreenFooter>
          <ShareControls
            previewRef={previewRef}
            cardIndex={playerIndex}
            cardCount={playerIds.length}
            onCardIndexChange={showReport}
            onShared={markShared}
          />
        </ScreenFooter>
      </KeyboardAvoidingView>
      <DiscardCommentsSheet commentCount={unsharedCount} />
    </>
  );
}

/**
 * The content of a `Screen`, header included, that previews and shares one player's report at a
 * time. Without `playerIds`, it shows the loading, failed or empty state.
 */
export function ReportStepper(props: ReportStepperProps): ReactNode {
  const { translate } = useLocalization();
  if (props.playerIds.length > 0) return <ReportSteps {...props} />;

  return (
    <>
      <BackHeader title={translate('report.title')} />
      <HistoryLoadGate>
        <EmptyState
          glyph={FileChartLine}
          title={translate('progress.empty')}
          message={translate('ranking.emptyHint')}
          action={{ label: translate('common.goBack'), onPress: closeScreen }}
        />
      </HistoryLoadGate>
    </>
  );
}
