import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

export const DOT_SIZE = 8;

/** A status or legend marker. */
export function Dot({ color }: { color: ColorName }): ReactNode {
  const colors = useColors();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.full },
});
