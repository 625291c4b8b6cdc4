import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';
import { useColors } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/metrics';

const BUBBLE_SIZE = 32;

/** A spirit level's bubble. It is `maxOffset` from the centre when the phone stands on an edge. */
export function LevelBubble({ maxOffset }: { maxOffset: number }): ReactNode {
  const { success } = useColors();
  const { motionSource } = useServices();
  const tilt = useSharedValue({ x: 0, y: 0 });

  useEffect(
    () =>
      motionSource.onSample(({ ax, ay, az }) => {
        const magnitudeMs2 = Math.hypot(ax, ay, az);
        // The device's y axis points up the screen, and the layout's y axis down.
        if (magnitudeMs2 > 0) tilt.set({ x: ax / magnitudeMs2, y: -ay / magnitudeMs2 });
      }),
    [motionSource, tilt],
  );

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: tilt.get().x * maxOffset }, { translateY: tilt.get().y * maxOffset }],
  }));

  return <Animated.View style={[styles.bubble, { backgroundColor: success }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  bubble: { width: BUBBLE_SIZE, height: BUBBLE_SIZE, borderRadius: RADIUS.full },
});
