import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, useColors } from '@/hooks/useTheme';
import { BORDER_WIDTH, BUTTON_HEIGHT, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'textPrimary', danger: 'onDanger' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  glyph?: Glyph;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();

  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.accentBright, colors.accentShade]}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {glyph && <Icon glyph={glyph} size="md" color={LABEL_COLORS[variant]} />}
      <AppText variant="button" color={LABEL_COLORS[variant]} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  gradient: { borderRadius: BUTTON_HEIGHT / 2 },
  primary: { backgroundColor: colors.accent, boxShadow: `0 6px 20px ${colors.accentGlow}` },
  secondary: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
}));
