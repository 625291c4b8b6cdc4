import { useContext, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { ColorSchemeContext, createStylesHook, useColors } from '@/hooks/useTheme';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

/** Uses the system font, because typed text can be in any script. */
export function TextField({
  style,
  ...inputProps
}: TextInputProps & { accessibilityLabel: string }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const colorScheme = useContext(ColorSchemeContext);
  const { direction } = useLocalization();

  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      maxFontSizeMultiplier={TEXT_VARIANTS.bodyLarge.maxScale}
      // Unlike Text, TextInput does not mirror `textAlign` in a right-to-left layout.
      style={[styles.field, { textAlign: direction === 'rtl' ? 'right' : 'left' }, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
    color: colors.textPrimary,
    fontSize: TEXT_VARIANTS.bodyLarge.fontSize,
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: RADIUS.sm,
    borderWidth: BORDER_WIDTH,
  },
}));
