import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { Player } from '@/logic/models/player';
import { SPACING } from '@/theme/metrics';

import { PlayerIdentity } from './PlayerIdentity';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface PlayerRowProps {
  player: Player;
  /** Defaults to the player's handedness. */
  caption?: string;
  isSelected: boolean;
  onPress: () => void;
  /** A separate control at the trailing edge. */
  accessory?: ReactNode;
}

/** One option in a choice of players. */
export function PlayerRow({
  player,
  caption,
  isSelected,
  onPress,
  accessory,
}: PlayerRowProps): ReactNode {
  const styles = useStyles();
  const { translate } = useLocalization();
  const getDisplayName = useDisplayName();
  const details = caption ?? translate(`player.hands.${player.handed}`);

  return (
    <Row style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={joinSpokenDetails(getDisplayName(player), details)}
        onPress={onPress}
        style={styles.option}
      >
        <PlayerIdentity player={player} caption={details} />
        {isSelected && <Icon glyph={CircleCheck} color="accentText" />}
      </Touchable>
      {accessory}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { columnGap: 0 },
  selectedRow: { backgroundColor: colors.accentSurface },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
