import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useContestStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import { selectContestSwings } from '@/logic/contests/contestSwings';
import type { Contest } from '@/logic/models/contest';

import { EndContestButton } from './EndContestButton';
import { Handover } from './Handover';
import { TurnView } from './TurnView';
import { HistoryLoadGate } from '../../storage/HistoryLoadGate';
import { Row } from '../../ui/Row';
import { HeaderAction } from '../../ui/screen/HeaderAction';
import { SubtitledHeader } from '../../ui/screen/ScreenHeader';
import { openContestResult } from '../navigation';
import { useContestHistory } from '../useContestHistory';

/** The contents of Measure during the active `contest`. The tab bar is hidden meanwhile. */
export function ContestView({ contest }: { contest: Contest }): ReactNode {
  const { translate } = useLocalization();
  const phase = useContestStore((state) => state.phase);
  const swings = selectContestSwings(contest, useContestHistory());
  const { sportId, roundCount, scoring } = contest;
  const [{ roundIndex }] = contest.pendingTurns;

  return (
    <>
      <SubtitledHeader
        title={translate(`contest.title.${sportId}`)}
        subtitle={joinDetails(
          roundCount > 1 &&
            translate('contest.round', { number: roundIndex + 1, total: roundCount }),
          translate(`contest.scoring.${scoring}`),
        )}
        accessory={
          <Row gap="lg">
            {phase === 'handover' && swings.length > 0 && (
              <HeaderAction
                glyph={ListOrdered}
                accessibilityLabel={translate('contest.standings')}
                onPress={() => openContestResult(contest.id)}
              />
            )}
            <EndContestButton />
          </Row>
        }
      />
      <HistoryLoadGate>
        {phase === 'handover' ? (
          <Handover contest={contest} swings={swings} />
        ) : (
          <TurnView contest={contest} swings={swings} />
        )}
      </HistoryLoadGate>
    </>
  );
}
