import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { ICON_SIZE, MIN_TOUCH_SIZE } from '@/theme/metrics';

import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  glyph: Glyph;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({ glyph, color, ...touchableProps }: IconButtonProps): ReactNode {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon glyph={glyph} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    // Aligns the glyph, rather than its larger touch target, with the neighbouring content.
    marginHorizontal: (ICON_SIZE.lg - MIN_TOUCH_SIZE) / 2,
  },
});
