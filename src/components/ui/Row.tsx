import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Pushes the children to opposite ends, and wraps them when they do not fit on one line. */
  isJustified?: boolean;
}

/** Lays out its children in the reading direction, centred vertically. */
export function Row({ gap = 'sm', isJustified, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View
      style={[styles.row, { columnGap: SPACING[gap] }, isJustified && styles.justified, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  justified: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
