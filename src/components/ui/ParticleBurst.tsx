import { range } from 'd3-array';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/metrics';

import { layoutStyles } from './layoutStyles';

const BURST_ANIMATION = { duration: 700, easing: Easing.out(Easing.cubic) };
const PARTICLE_ANGLES_DEG = range(0, 360, 20);

interface ParticleBurstProps {
  radius: number;
  delayMs?: number;
}

/**
 * Plays once from the centre of its parent. With reduced motion the animation jumps to its end,
 * where the particles are transparent.
 */
export function ParticleBurst({ radius, delayMs = 0 }: ParticleBurstProps): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withDelay(delayMs, withTiming(1, BURST_ANIMATION))),
    [progress, delayMs],
  );

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.6, 1], [0, 1, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.4, 1.05]) }],
  }));

  return (
    <Animated.View
      testID="particle-burst"
      style={[layoutStyles.overlay, layoutStyles.centered, animatedStyle]}
    >
      {PARTICLE_ANGLES_DEG.map((angleDeg, particleIndex) => {
        const distance = particleIndex % 2 === 0 ? radius : radius * 0.8;
        return (
          <View
            key={angleDeg}
            style={[
              styles.particle,
              { transform: [{ rotate: `${angleDeg}deg` }, { translateY: -distance }] },
            ]}
          />
        );
      })}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  particle: {
    position: 'absolute',
    width: 4,
    height: 16,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
