import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayer } from '@/hooks/usePlayer';
import { useContestStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import { selectContestSwings } from '@/logic/contests/contestSwings';
import type { Contest } from '@/logic/models/contest';

import { EndContestButton } from './EndContestButton';
import { Handover } from './Handover';
import { TurnView } from './TurnView';
import { PlayerAvatar } from '../../players/PlayerAvatar';
import { PlayerTitle } from '../../players/PlayerTitle';
import { HistoryLoadGate } from '../../storage/HistoryLoadGate';
import { layoutStyles } from '../../ui/layoutStyles';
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
  const [{ playerId, roundIndex }] = contest.pendingTurns;
  const player = usePlayer(playerId);

  const handoverHeading = {
    title: translate(`contest.title.${sportId}`),
    subtitle: joinDetails(
      roundCount > 1 && translate('contest.round', { number: roundIndex + 1, total: roundCount }),
      translate(`contest.scoring.${scoring}`),
    ),
  };
  const turnHeading = {
    leading: (
      <Row style={layoutStyles.shrink}>
        <PlayerAvatar player={player} />
        <PlayerTitle player={player} />
      </Row>
    ),
  };

  return (
    <>
      <SubtitledHeader
        {...(phase === 'handover' ? handoverHeading : turnHeading)}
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
