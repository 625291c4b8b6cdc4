import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

/** A status or legend marker. */
export function Dot({ color }: { color: ColorName }): ReactNode {
  const colors = useColors();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.full },
});
