import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSurfaceStyles } from './useSurfaceStyles';

interface CardSegmentProps {
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** One row of a card. Rows draw their own part of the border, so a list can virtualise them. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const { surface } = useSurfaceStyles();

  return (
    <View
      style={[surface, styles.segment, !isFirst && styles.openTop, !isLast && styles.openBottom]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
