import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, TIGHT_SPACING } from '@/theme/metrics';

interface SpeedBarProps {
  /** The fraction of the parent's width. The fastest speed has 1, and is highlighted. */
  ratio: number;
}

/** Illustrates a speed that is also shown as text, so screen readers skip it. */
export function SpeedBar({ ratio }: SpeedBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, ratio === 1 && styles.highlighted, { width: `${ratio * 100}%` }]} />
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { height: TIGHT_SPACING.sm, borderRadius: RADIUS.full, backgroundColor: colors.accentMuted },
  highlighted: { backgroundColor: colors.accent },
}));
