import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { createStylesHook, useColors } from '@/hooks/useTheme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

/** The gold-tinted card of a screen's headline figure. It has no vertical padding. */
export function AccentCard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const colors = useColors();
  const styles = useStyles();

  return (
    <LinearGradient
      colors={[colors.accentSurface, colors.surface]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.md,
    borderColor: colors.accentMuted,
    borderRadius: RADIUS.md,
    borderWidth: BORDER_WIDTH,
  },
}));
