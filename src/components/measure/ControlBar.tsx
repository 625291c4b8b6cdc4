import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { SPACING } from '@/theme/metrics';

/** The buttons pinned under Measure. The last child is on the side of the playing hand. */
export function ControlBar({ children }: PropsWithChildren): ReactNode {
  const { direction } = useLocalization();
  const paddingVertical = useIsCompactScreen() ? SPACING.sm : SPACING.md;
  const trailingSide = direction === 'ltr' ? 'right' : 'left';
  const flexDirection = useSelectedPlayer().handed === trailingSide ? 'row' : 'row-reverse';

  return <View style={[styles.bar, { flexDirection, paddingVertical }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
