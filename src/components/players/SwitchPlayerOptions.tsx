import ListOrdered from 'lucide-react-native/icons/list-ordered';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useHasSeveralPlayers } from '@/hooks/usePlayer';
import { usePlayerId } from '@/hooks/useSelectedPlayer';
import { useMeasurementStore, usePlayerStore } from '@/hooks/useStores';

import { EditPlayerButton } from './EditPlayerButton';
import { openPlayers } from './navigation';
import { PlayerList } from './PlayerList';
import { PlayerRow } from './PlayerRow';
import { StorageNotice } from '../storage/StorageNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface SwitchPlayerOptionsProps {
  closeSheet: (afterDismiss: () => void) => void;
  openAddSheet: () => void;
}

/** The contents of the sheet that switches the player. */
export function SwitchPlayerOptions({
  closeSheet,
  openAddSheet,
}: SwitchPlayerOptionsProps): ReactNode {
  const { translate } = useLocalization();
  const players = usePlayerStore((state) => state.players);
  const hasSeveralPlayers = useHasSeveralPlayers();
  const selectedPlayerId = usePlayerId();
  const selectPlayer = useMeasurementStore((state) => state.selectPlayer);

  return (
    <>
      <StorageNotice />
      {!hasSeveralPlayers && (
        <AppText color="textSecondary">{translate('player.switch.intro')}</AppText>
      )}
      <PlayerList
        players={players}
        revealedId={selectedPlayerId}
        renderRow={(player) => (
          <PlayerRow
            key={player.id}
            player={player}
            isSelected={player.id === selectedPlayerId}
            onPress={() => closeSheet(() => selectPlayer(player.id))}
            accessory={<EditPlayerButton player={player} closeSheet={closeSheet} />}
          />
        )}
      />
      <ButtonRow>
        <Button
          variant={hasSeveralPlayers ? 'secondary' : 'primary'}
          glyph={UserRoundPlus}
          label={translate('player.add.title')}
          onPress={() => closeSheet(openAddSheet)}
        />
        {hasSeveralPlayers && (
          <Button
            variant="secondary"
            glyph={ListOrdered}
            label={translate('player.switch.ranking')}
            onPress={() => closeSheet(openPlayers)}
          />
        )}
      </ButtonRow>
    </>
  );
}
