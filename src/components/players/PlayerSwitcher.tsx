import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useHasSeveralPlayers } from '@/hooks/usePlayer';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useMeasurementStore } from '@/hooks/useStores';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { Player } from '@/logic/models/player';
import { RADIUS, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { AddPlayersSheet } from './AddPlayersSheet';
import { PlayerAvatar } from './PlayerAvatar';
import { PlayerName } from './PlayerName';
import { SwitchPlayerOptions } from './SwitchPlayerOptions';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';
import { Touchable } from '../ui/Touchable';

interface PlayerSwitcherProps {
  /** A phone with only one player always shows `avatar`. */
  variant: 'avatar' | 'pill' | 'title';
}

function SwitchButton({
  variant,
  onPress,
}: PlayerSwitcherProps & { onPress: () => void }): ReactNode {
  const { translate } = useLocalization();
  const { surface } = useSurfaceStyles();
  const getDisplayName = useDisplayName();
  const player = useSelectedPlayer();
  const titleVariant = useIsCompactScreen() ? 'sectionTitle' : 'headerTitle';

  return (
    <Touchable
      accessibilityLabel={joinSpokenDetails(
        translate('player.switch.open'),
        getDisplayName(player),
      )}
      onPress={onPress}
      style={[styles.button, variant === 'pill' && surface, styles[variant]]}
    >
      <PlayerAvatar player={player} size={variant === 'title' ? 'md' : 'sm'} />
      {variant !== 'avatar' && (
        <>
          <PlayerName
            player={player}
            variant={variant === 'title' ? titleVariant : 'captionStrong'}
          />
          <Icon glyph={ChevronDown} size="md" />
        </>
      )}
    </Touchable>
  );
}

/** Shows the selected player, and opens the sheet that picks or adds one. */
export function PlayerSwitcher({ variant }: PlayerSwitcherProps): ReactNode {
  const { translate } = useLocalization();
  const hasSeveralPlayers = useHasSeveralPlayers();
  const selectPlayer = useMeasurementStore((state) => state.selectPlayer);
  const switchSheet = useSheet();
  const addSheet = useSheet();

  /** Selects a single added player. With several, it reopens the switch sheet. */
  function handleAdded(players: Player[]): void {
    addSheet.closeSheet(
      players.length === 1 ? () => selectPlayer(players[0].id) : switchSheet.openSheet,
    );
  }

  return (
    <>
      <SwitchButton
        variant={hasSeveralPlayers ? variant : 'avatar'}
        onPress={switchSheet.openSheet}
      />
      <Sheet title={translate('player.switch.title')} {...switchSheet.sheetProps}>
        <SwitchPlayerOptions
          closeSheet={switchSheet.closeSheet}
          openAddSheet={addSheet.openSheet}
        />
      </Sheet>
      <AddPlayersSheet onAdded={handleAdded} {...addSheet.sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  avatar: { justifyContent: 'center' },
  pill: {
    maxWidth: 200,
    gap: TIGHT_SPACING.sm,
    paddingStart: SPACING.xs,
    paddingEnd: TIGHT_SPACING.md,
    borderRadius: RADIUS.full,
  },
  title: { flex: 1, minWidth: 132, gap: SPACING.sm },
});
