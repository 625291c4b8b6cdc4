import { memo, useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { TRANSITION_DURATION_MS } from '@/theme/metrics';

import {
  ARC_PATH_PROPS,
  ARC_RADIUS,
  ARC_WIDTH,
  GAUGE_CENTER,
  GAUGE_SIZE,
  getGaugeAngleRad,
} from './gaugeGeometry';
import { layoutStyles } from '../../ui/layoutStyles';

// Each new ratio restarts the animation, so a curve that starts slowly would barely move.
const ARC_ANIMATION = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

const GLOW_WIDTH = ARC_WIDTH + 12;

/** Below this angle the arc is hidden, because its round caps would show as a dot at rest. */
const MIN_VISIBLE_ANGLE_RAD = getGaugeAngleRad(0.004);

interface ArcAppearance {
  startColor: string;
  endColor: string;
  glowColor: string;
  /** Relative to `GAUGE_SIZE`. */
  scale: number;
}

interface GaugeArcProps extends ArcAppearance {
  /** The filled part of the arc, from 0 to 1. */
  ratio: number;
}

interface ArcPartProps extends ArcAppearance {
  endAngleRad: SharedValue<number>;
}

interface ArcHalfProps extends ArcAppearance {
  side: 'left' | 'right';
}

/**
 * Fills the track of a `GaugeDial`. It animates views only: Android redraws a changed SVG in
 * software on the UI thread, which also delivers the sensor events.
 */
export function GaugeArc({ ratio, ...appearance }: GaugeArcProps): ReactNode {
  const endAngleRad = useSharedValue(getGaugeAngleRad(ratio));
  useEffect(() => {
    endAngleRad.set(withTiming(getGaugeAngleRad(ratio), ARC_ANIMATION));
  }, [endAngleRad, ratio]);

  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: endAngleRad.get() < MIN_VISIBLE_ANGLE_RAD ? 0 : 1,
  }));
  const diameter = GAUGE_SIZE.width * appearance.scale;

  return (
    <View style={[layoutStyles.overlay, styles.bounds]}>
      <Animated.View style={[{ width: diameter, height: diameter }, visibilityStyle]}>
        <ArcHalf side="left" endAngleRad={endAngleRad} {...appearance} />
        <ArcHalf side="right" endAngleRad={endAngleRad} {...appearance} />
        <ArcCap endAngleRad={endAngleRad} {...appearance} />
      </Animated.View>
    </View>
  );
}

/** A rotating clip uncovers the SVG, and the opposite rotation keeps the SVG stationary. */
function ArcHalf({ side, endAngleRad, ...appearance }: ArcPartProps & ArcHalfProps): ReactNode {
  const radius = GAUGE_CENTER * appearance.scale;

  // The clip spans the half turn before `clipAngleRad`, which is less than the whole arc.
  const clipAngleRad = useDerivedValue(() =>
    side === 'left' ? Math.min(endAngleRad.get(), 0) : Math.max(endAngleRad.get(), 0),
  );
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: formatAngle(clipAngleRad.get()) }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: formatAngle(-clipAngleRad.get()) }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, clipStyle]}>
      <View style={[styles.bounds, { width: radius }]}>
        <Animated.View
          style={[{ width: 2 * radius, paddingLeft: side === 'left' ? 0 : radius }, contentStyle]}
        >
          <ArcHalfSvg side={side} {...appearance} />
        </Animated.View>
      </View>
    </Animated.View>
  );
}

const ArcHalfSvg = memo(function ArcHalfSvg({
  side,
  startColor,
  endColor,
  glowColor,
  scale,
}: ArcHalfProps): ReactNode {
  const gradientId = useId();
  const radius = GAUGE_CENTER * scale;
  const offsetX = side === 'left' ? 0 : GAUGE_CENTER;

  return (
    <Svg
      width={radius}
      height={2 * radius}
      viewBox={`${offsetX} 0 ${GAUGE_CENTER} ${2 * GAUGE_CENTER}`}
    >
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={GAUGE_CENTER - ARC_RADIUS}
          x2={GAUGE_CENTER + ARC_RADIUS}
        >
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Path {...ARC_PATH_PROPS} stroke={glowColor} strokeWidth={GLOW_WIDTH} />
      <Path {...ARC_PATH_PROPS} stroke={`url(#${gradientId})`} strokeWidth={ARC_WIDTH} />
    </Svg>
  );
});

/** Rounds the straight edge that the clip leaves, in the gradient's colour at that point. */
function ArcCap({ endAngleRad, startColor, endColor, glowColor, scale }: ArcPartProps): ReactNode {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: formatAngle(endAngleRad.get()) }],
  }));
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      Math.sin(endAngleRad.get()),
      [-1, 1],
      [startColor, endColor],
      'RGB',
      { gamma: 1 },
    ),
  }));
  const capRadius = (ARC_WIDTH / 2) * scale;
  const glowRadius = (GLOW_WIDTH / 2) * scale;
  const translateY = -ARC_RADIUS * scale;

  return (
    <Animated.View style={[StyleSheet.absoluteFill, layoutStyles.centered, rotationStyle]}>
      <View
        style={{
          position: 'absolute',
          width: glowRadius,
          height: 2 * glowRadius,
          borderTopRightRadius: glowRadius,
          borderBottomRightRadius: glowRadius,
          backgroundColor: glowColor,
          transform: [{ translateX: glowRadius / 2 }, { translateY }],
        }}
      />
      <Animated.View
        style={[
          {
            width: 2 * capRadius,
            height: 2 * capRadius,
            borderRadius: capRadius,
            transform: [{ translateY }],
          },
          colorStyle,
        ]}
      />
    </Animated.View>
  );
}

/** Avoids the exponent notation that a template literal gives an angle near zero. */
function formatAngle(angleRad: number): string {
  'worklet';
  return `${angleRad.toFixed(4)}rad`;
}

const styles = StyleSheet.create({
  bounds: { overflow: 'hidden' },
});
