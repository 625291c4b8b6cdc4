import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerColors } from '@/hooks/usePlayerColors';
import { PLAYER_COLORS, type PlayerColor } from '@/logic/models/player';
import { AVATAR_SIZES } from '@/theme/avatarSizes';
import { ICON_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';

interface ColorChoiceProps {
  selectedColor: PlayerColor;
  onSelect: (color: PlayerColor) => void;
}

function Swatch({
  color,
  selectedColor,
  onSelect,
}: ColorChoiceProps & { color: PlayerColor }): ReactNode {
  const { translate } = useLocalization();
  const { foreground, background } = usePlayerColors(color);
  const isSelected = color === selectedColor;
  const colorStyle = {
    borderColor: foreground,
    backgroundColor: isSelected ? foreground : background,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={translate(`player.colors.${color}`)}
      onPress={() => onSelect(color)}
      style={[layoutStyles.centered, styles.option]}
    >
      <View aria-hidden style={[layoutStyles.centered, styles.swatch, colorStyle]}>
        {isSelected && <Check size={ICON_SIZE.lg} color={background} strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

export function ColorChoice(choiceProps: ColorChoiceProps): ReactNode {
  const { translate } = useLocalization();

  return (
    <View role="radiogroup" accessibilityLabel={translate('player.edit.color')} style={styles.grid}>
      {PLAYER_COLORS.map((color) => (
        <Swatch key={color} color={color} {...choiceProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  option: { width: '25%' },
  swatch: {
    width: AVATAR_SIZES.md.diameter,
    height: AVATAR_SIZES.md.diameter,
    borderRadius: RADIUS.full,
    borderWidth: AVATAR_SIZES.xl.ringWidth,
  },
});
