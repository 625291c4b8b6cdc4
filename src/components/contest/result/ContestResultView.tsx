import PodiumGlyph from 'lucide-react-native/icons/podium';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import { getContestTime, type ContestResult } from '@/logic/contests/contestResult';

import { ContestActions } from './ContestActions';
import { ContestantList } from './ContestantList';
import { Podium } from './Podium';
import { MostImprovedCard } from '../../ranking/MostImprovedCard';
import { RankingShareButton } from '../../ranking/RankingShareButton';
import { returnToMeasure } from '../../shell/navigation';
import { StorageNotice } from '../../storage/StorageNotice';
import { ToastSpacer } from '../../toasts/ToastSpacer';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Row } from '../../ui/Row';
import { EmptyState } from '../../ui/screen/EmptyState';
import { ScreenFooter, ScreenScrollView } from '../../ui/screen/Screen';
import { BackHeader } from '../../ui/screen/ScreenHeader';
import { openContestReports, openRematchSetup } from '../navigation';
import { useOutcomeText } from '../useOutcomeText';

interface ContestResultViewProps {
  result: ContestResult;
  /** True if the contest has just ended. */
  isNew: boolean;
}

/** The result of an ended contest, or the standings of the active one. */
export function ContestResultView({ result, isNew }: ContestResultViewProps): ReactNode {
  const { translate } = useLocalization();
  const formatDay = useDayFormatter();
  const { contest, scores, unrankedPlayerIds } = result;
  const outcome = useOutcomeText(contest, scores);
  const title = translate(`contest.title.${contest.sportId}`);
  const scoringText = translate(`contest.scoring.${contest.scoring}`);
  const date = getContestTime(contest);
  const hasEnded = contest.status !== 'active';
  const mainAction = hasEnded
    ? {
        glyph: RotateCcw,
        label: translate('contest.result.rematch'),
        onPress: () => openRematchSetup(contest.id),
      }
    : { label: translate('contest.continue'), onPress: returnToMeasure };

  return (
    <>
      <BackHeader
        title={outcome}
        subtitle={joinDetails(title, formatDay(date))}
        accessory={
          <>
            <RankingShareButton
              sportId={contest.sportId}
              title={title}
              subtitle={scoringText}
              date={date}
              scores={scores}
              unrankedPlayerIds={unrankedPlayerIds}
            />
            {hasEnded && <ContestActions contest={contest} isNew={isNew} />}
          </>
        }
      />
      {scores.length === 0 ? (
        <EmptyState
          glyph={PodiumGlyph}
          title={translate('contest.result.empty')}
          message={translate('contest.result.emptyHint')}
          action={mainAction}
        />
      ) : (
        <>
          <ScreenScrollView>
            <StorageNotice />
            <Podium standings={scores} isCelebrating={isNew} />
            <MostImprovedCard scores={scores} />
            <Row isJustified>
              <AppText role="heading" variant="label" color="textSecondary">
                {scoringText}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {contest.status === 'endedEarly'
                  ? translate('contest.endedEarly')
                  : translate('contest.roundCount', { count: contest.roundCount })}
              </AppText>
            </Row>
            <ContestantList {...result} />
            <ToastSpacer />
          </ScreenScrollView>
          <ScreenFooter>
            <ButtonRow>
              {hasEnded && (
                <Button
                  variant="secondary"
                  label={translate('report.titleMany')}
                  onPress={() => openContestReports(contest.id)}
                />
              )}
              <Button {...mainAction} />
            </ButtonRow>
          </ScreenFooter>
        </>
      )}
    </>
  );
}
