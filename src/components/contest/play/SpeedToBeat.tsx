import type { ReactNode } from 'react';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerStore } from '@/hooks/useStores';
import { computeStandings } from '@/logic/contests/standings';
import { getPlayer } from '@/logic/models/player';

import type { ActiveContestProps } from './activeContestProps';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/cards/Card';
import { StatRow } from '../../ui/stats/StatRow';

/** The score of the fastest other player, beside that of the current turn's player. */
export function SpeedToBeat({ contest, swings }: ActiveContestProps): ReactNode {
  const { translate, formatSpeed } = useLocalization();
  const getDisplayName = useDisplayName();
  const players = usePlayerStore((state) => state.players);
  const [{ playerId }] = contest.pendingTurns;
  const standings = computeStandings(swings, contest.scoring);
  const ownStanding = standings.find((standing) => standing.playerId === playerId);
  const opponentStanding = standings.find((standing) => standing.playerId !== playerId);

  if (!opponentStanding) {
    return (
      <AppText variant="bodyStrong" color="accentText" align="center">
        {translate('contest.handover.noRival')}
      </AppText>
    );
  }

  const isLeading = opponentStanding.rank > 1;
  return (
    <Card>
      <StatRow
        stats={[
          {
            label: translate(isLeading ? 'contest.handover.closest' : 'contest.handover.toBeat'),
            playerName: getDisplayName(getPlayer(players, opponentStanding.playerId)),
            quantity: formatSpeed(opponentStanding.speedKmh),
            color: isLeading ? 'textPrimary' : 'accentText',
          },
          {
            label: translate(`contest.handover.ownScore.${contest.scoring}`),
            quantity: ownStanding && formatSpeed(ownStanding.speedKmh),
            color: isLeading ? 'accentText' : 'textPrimary',
          },
        ]}
      />
    </Card>
  );
}
