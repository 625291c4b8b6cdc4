import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useLocalization } from '@/hooks/useLocalization';
import { SPACING, TRANSITION_DURATION_MS } from '@/theme/metrics';

import { useSurfaceStyles } from '../cards/useSurfaceStyles';

const SKELETON_BLOCKS = [
  { height: 44, opacity: 1 },
  { height: 180, opacity: 0.8 },
  { height: 120, opacity: 0.55 },
  { height: 88, opacity: 0.3 },
];

/** A skeleton that fades in, so that a fast load shows no flash. */
export function LoadingState(): ReactNode {
  const { surface } = useSurfaceStyles();
  const { translate } = useLocalization();

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={translate('common.loading')}
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={styles.skeleton}
    >
      {SKELETON_BLOCKS.map((blockStyle) => (
        <View key={blockStyle.height} style={[surface, blockStyle]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, overflow: 'hidden' },
});
