import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import type { Player } from '@/logic/models/player';
import { AVATAR_SIZES } from '@/theme/avatarSizes';
import { BORDER_WIDTH, RADIUS, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { PlayerAvatar } from '../../players/PlayerAvatar';
import { PlayerName } from '../../players/PlayerName';
import { AppText } from '../../ui/AppText';
import { useSurfaceStyles } from '../../ui/cards/useSurfaceStyles';
import { Icon } from '../../ui/Icon';
import { layoutStyles } from '../../ui/layoutStyles';
import { Touchable } from '../../ui/Touchable';

const BADGE_SIZE = 20;

/** From this system text size, a name needs a wider tile. */
const LARGE_FONT_SCALE = 1.3;

function useCellStyle(): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { width: fontScale < LARGE_FONT_SCALE ? '25%' : '50%', padding: SPACING.xs };
}

interface ContestantTileProps {
  player: Player;
  /** The player's index in the order of turns, or -1 if they are not selected. */
  turnIndex: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function ContestantTile({
  player,
  turnIndex,
  isDisabled,
  onPress,
}: ContestantTileProps): ReactNode {
  const { surface, selected } = useSurfaceStyles();
  const styles = useStyles();
  const { formatNumber } = useLocalization();
  const getDisplayName = useDisplayName();
  const isSelected = turnIndex >= 0;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={getDisplayName(player)}
      disabled={isDisabled}
      onPress={onPress}
      style={useCellStyle()}
    >
      <View style={[surface, styles.tile, isSelected && selected]}>
        <PlayerAvatar player={player} />
        <PlayerName
          player={player}
          variant="iconLabel"
          color={isSelected ? 'textPrimary' : 'textSecondary'}
          align="center"
          numberOfLines={2}
          style={styles.label}
        />
        {isSelected && (
          <View style={[layoutStyles.centered, styles.badge]}>
            <AppText variant="iconLabel" color="onAccent" allowFontScaling={false}>
              {formatNumber(turnIndex + 1)}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function AddContestantTile({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { translate } = useLocalization();
  const label = translate('contest.setup.addNames');

  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={useCellStyle()}>
      <View style={[styles.tile, styles.addTile]}>
        <View style={[layoutStyles.centered, styles.addGlyph]}>
          <Icon glyph={Plus} color="accentText" />
        </View>
        <AppText variant="iconLabel" color="accentText" align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  label: { alignSelf: 'stretch' },
  badge: {
    position: 'absolute',
    top: TIGHT_SPACING.xs,
    end: TIGHT_SPACING.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  addTile: {
    borderColor: colors.accentMuted,
    borderRadius: RADIUS.md,
    borderStyle: 'dashed',
    borderWidth: BORDER_WIDTH,
  },
  addGlyph: { height: AVATAR_SIZES.md.diameter },
}));
