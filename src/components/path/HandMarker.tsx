import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/useTheme';
import type { PathScene } from '@/logic/pathView/pathScene';
import type { ScreenPoint } from '@/logic/pathView/projection';
import { RADIUS } from '@/theme/metrics';

import { layoutStyles, LEFT_TO_RIGHT_STYLE } from '../ui/layoutStyles';

const HAND_SIZE = 18;
const SHADOW_SIZE = 6;

/** The length of the line from the hand to its shadow before it is scaled. */
const CONNECTOR_LENGTH = 100;

interface HandMarkerProps {
  scene: PathScene;
  timeMs: SharedValue<number>;
}

function usePositionAt(
  timeMs: SharedValue<number>,
  timesMs: number[],
  points: readonly ScreenPoint[],
): DerivedValue<{ x: number; y: number }> {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return useDerivedValue(() => ({
    x: interpolate(timeMs.get(), timesMs, xValues),
    y: interpolate(timeMs.get(), timesMs, yValues),
  }));
}

/**
 * The hand at `timeMs`, connected to its shadow. These are views that move on the UI thread, so a
 * replay does not redraw the SVG under them.
 */
export const HandMarker = memo(function HandMarker({ scene, timeMs }: HandMarkerProps): ReactNode {
  const styles = useStyles();
  const timesMs = scene.line.map(({ tMs }) => tMs);
  const hand = usePositionAt(timeMs, timesMs, scene.line);
  const shadow = usePositionAt(timeMs, timesMs, scene.shadow);

  const handStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: hand.get().x }, { translateY: hand.get().y }],
  }));
  const shadowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shadow.get().x }, { translateY: shadow.get().y }],
  }));
  const connectorStyle = useAnimatedStyle(() => {
    const { x, y } = hand.get();
    const offsetX = shadow.get().x - x;
    const offsetY = shadow.get().y - y;
    return {
      transform: [
        { translateX: x + offsetX / 2 },
        { translateY: y + offsetY / 2 },
        { rotate: `${Math.atan2(offsetY, offsetX)}rad` },
        { scaleX: Math.hypot(offsetX, offsetY) / CONNECTOR_LENGTH },
      ],
    };
  });

  return (
    <View style={[layoutStyles.overlay, LEFT_TO_RIGHT_STYLE]}>
      <Animated.View style={[styles.connector, connectorStyle]} />
      <Animated.View style={[styles.shadow, shadowStyle]} />
      <Animated.View testID="path-hand" style={[styles.hand, handStyle]} />
    </View>
  );
});

function centerOnOrigin(width: number, height: number): ViewStyle {
  return { position: 'absolute', left: -width / 2, top: -height / 2, width, height };
}

const useStyles = createStylesHook((colors) => ({
  connector: {
    ...centerOnOrigin(CONNECTOR_LENGTH, 1),
    backgroundColor: colors.textSecondary,
    opacity: 0.6,
  },
  shadow: {
    ...centerOnOrigin(SHADOW_SIZE, SHADOW_SIZE),
    backgroundColor: colors.textSecondary,
    borderRadius: RADIUS.full,
  },
  hand: {
    ...centerOnOrigin(HAND_SIZE, HAND_SIZE),
    backgroundColor: colors.textPrimary,
    borderColor: colors.surface,
    borderRadius: RADIUS.full,
    borderWidth: 3,
  },
}));
