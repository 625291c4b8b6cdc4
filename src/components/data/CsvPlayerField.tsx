import UsersRound from 'lucide-react-native/icons/users-round';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useFocusedSummaries } from '@/hooks/useFocusedSummaries';
import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerStore } from '@/hooks/useStores';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { RADIUS, SPACING } from '@/theme/metrics';

import { PlayerAvatar } from '../players/PlayerAvatar';
import { PlayerList } from '../players/PlayerList';
import { PlayerRow } from '../players/PlayerRow';
import { Button } from '../ui/Button';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Chevron } from '../ui/Chevron';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';
import { Touchable } from '../ui/Touchable';
import { UserText } from '../ui/UserText';

interface CsvPlayerFieldProps {
  /** Undefined for all players. */
  playerId: string | undefined;
  onSelect: (playerId: string | undefined) => void;
}

/** Chooses between all players and one of those who have swings. */
export function CsvPlayerField({ playerId, onSelect }: CsvPlayerFieldProps): ReactNode {
  const { translate } = useLocalization();
  const { surface } = useSurfaceStyles();
  const getDisplayName = useDisplayName();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const summaries = useFocusedSummaries();
  const ownerIds = useMemo(() => new Set(summaries.map((swing) => swing.playerId)), [summaries]);
  const players = usePlayerStore((state) => state.players).filter(({ id }) => ownerIds.has(id));
  const selectedPlayer = players.find(({ id }) => id === playerId);
  const selection = selectedPlayer
    ? getDisplayName(selectedPlayer)
    : translate('data.csv.allPlayers');

  function selectAndClose(selectedId: string | undefined): void {
    onSelect(selectedId);
    closeSheet();
  }

  return (
    <>
      <Touchable
        accessibilityLabel={joinSpokenDetails(translate('data.csv.players'), selection)}
        onPress={openSheet}
        style={[surface, styles.field]}
      >
        {selectedPlayer ? (
          <PlayerAvatar player={selectedPlayer} size="xs" />
        ) : (
          <Icon glyph={UsersRound} color="accentText" />
        )}
        <UserText variant="bodyStrong" style={layoutStyles.fill}>
          {selection}
        </UserText>
        <Chevron />
      </Touchable>
      <Sheet title={translate('data.csv.players')} {...sheetProps}>
        <PlayerList
          players={players}
          renderRow={(player) => (
            <PlayerRow
              key={player.id}
              player={player}
              isSelected={player.id === playerId}
              onPress={() => selectAndClose(player.id)}
            />
          )}
        />
        <Button
          variant="secondary"
          glyph={UsersRound}
          label={translate('data.csv.allPlayers')}
          onPress={() => selectAndClose(undefined)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.lg,
  },
});
