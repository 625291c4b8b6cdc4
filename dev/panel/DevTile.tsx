import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useSurfaceStyles } from '@/components/ui/cards/useSurfaceStyles';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/metrics';

interface DevTileProps {
  glyph: Glyph;
  label: string;
  onPress: () => void;
  /** Makes the tile a switch. Without it, the tile is a button. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function DevTile({ glyph, label, onPress, isChecked, isDisabled }: DevTileProps): ReactNode {
  const { surface, selected } = useSurfaceStyles();
  const isSwitch = isChecked !== undefined;
  const switchColor = isChecked ? 'accentText' : 'textSecondary';
  const color = isSwitch ? switchColor : 'textPrimary';

  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isChecked}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[surface, styles.tile, isChecked && selected]}
    >
      <Icon glyph={glyph} size="md" color={color} />
      <AppText variant="iconLabel" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
