import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** Clamped to 1. */
  ratio: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  accessibilityLabel,
  ratio,
  color = 'accent',
  trackColor = 'border',
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(Math.min(ratio, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
});
