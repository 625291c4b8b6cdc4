import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useRosterIds } from '@/hooks/usePlayer';
import { useContestStore, usePlayerStore } from '@/hooks/useStores';
import { getCandidateStatus, selectCandidateIds } from '@/logic/contests/turnCandidates';
import { MAX_CONTESTANT_COUNT } from '@/logic/models/contest';
import { getPlayer } from '@/logic/models/player';

import type { ActiveContestProps } from './activeContestProps';
import { EditPlayerButton } from '../../players/EditPlayerButton';
import { PlayerList } from '../../players/PlayerList';
import { PlayerRow } from '../../players/PlayerRow';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Banner } from '../../ui/cards/Banner';

interface NextPlayerOptionsProps extends ActiveContestProps {
  closeSheet: (afterDismiss: () => void) => void;
  openAddSheet: () => void;
}

/** The contents of the sheet that gives the next turn to a waiting, skipped or late player. */
export function NextPlayerOptions({
  contest,
  swings,
  closeSheet,
  openAddSheet,
}: NextPlayerOptionsProps): ReactNode {
  const { translate } = useLocalization();
  const players = usePlayerStore((state) => state.players);
  const selectNextPlayer = useContestStore((state) => state.selectNextPlayer);
  const candidateIds = selectCandidateIds(contest, swings, useRosterIds());

  return (
    <>
      <AppText color="textSecondary">{translate('contest.order.hint')}</AppText>
      <PlayerList
        players={candidateIds.map((playerId) => getPlayer(players, playerId))}
        renderRow={(player) => (
          <PlayerRow
            key={player.id}
            player={player}
            caption={translate(`contest.order.${getCandidateStatus(contest, swings, player.id)}`)}
            isSelected={player.id === contest.pendingTurns[0].playerId}
            onPress={() => closeSheet(() => selectNextPlayer(player.id))}
            accessory={<EditPlayerButton player={player} closeSheet={closeSheet} />}
          />
        )}
      />
      {contest.playerIds.length < MAX_CONTESTANT_COUNT ? (
        <Button
          variant="secondary"
          glyph={UserRoundPlus}
          label={translate('player.add.title')}
          onPress={() => closeSheet(openAddSheet)}
        />
      ) : (
        <Banner message={translate('contest.order.full')} />
      )}
    </>
  );
}
