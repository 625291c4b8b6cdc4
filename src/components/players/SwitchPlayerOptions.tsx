import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { useHasSeveralPlayers } from '@/hooks/usePlayer';
import { usePlayerId } from '@/hooks/useSelectedPlayer';
import { useMeasurementStore, usePlayerStore } from '@/hooks/useStores';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { SPACING } from '@/theme/metrics';

import { openPlayerEditor, openPlayers } from './navigation';
import { PlayerList } from './PlayerList';
import { PlayerRow } from './PlayerRow';
import { StorageNotice } from '../storage/StorageNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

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
  const getDisplayName = useDisplayName();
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
            accessory={
              <Touchable
                accessibilityLabel={joinSpokenDetails(
                  translate('player.edit.title'),
                  getDisplayName(player),
                )}
                onPress={() => closeSheet(() => openPlayerEditor(player.id))}
                style={[layoutStyles.centered, styles.editButton]}
              >
                <Icon glyph={Pencil} size="md" />
              </Touchable>
            }
          />
        )}
      />
      <Row style={styles.actions}>
        <Button
          variant={hasSeveralPlayers ? 'secondary' : 'primary'}
          glyph={UserRoundPlus}
          label={translate('player.add.title')}
          onPress={() => closeSheet(openAddSheet)}
          style={styles.action}
        />
        {hasSeveralPlayers && (
          <Button
            variant="secondary"
            glyph={ListOrdered}
            label={translate('player.switch.ranking')}
            onPress={() => closeSheet(openPlayers)}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { alignSelf: 'stretch', paddingHorizontal: SPACING.lg },
  actions: { flexWrap: 'wrap', rowGap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
