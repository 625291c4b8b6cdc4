import { memo, useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolateColor,
  useAnimatedStyle,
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
  getGaugeAngleRad,
} from './gaugeGeometry';
import { layoutStyles } from '../../ui/layoutStyles';
import { SectorClip, type CircleSide } from '../../ui/SectorClip';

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

interface ArcCapProps extends ArcAppearance {
  endAngleRad: SharedValue<number>;
}

interface ArcHalfProps extends ArcAppearance {
  side: CircleSide;
}

/** Fills the track of a `GaugeDial`. */
export function GaugeArc({ ratio, ...appearance }: GaugeArcProps): ReactNode {
  const endAngleRad = useSharedValue(getGaugeAngleRad(ratio));
  useEffect(() => {
    endAngleRad.set(withTiming(getGaugeAngleRad(ratio), ARC_ANIMATION));
  }, [endAngleRad, ratio]);

  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: endAngleRad.get() < MIN_VISIBLE_ANGLE_RAD ? 0 : 1,
  }));

  return (
    <View style={[layoutStyles.overlay, styles.bounds]}>
      <Animated.View style={visibilityStyle}>
        <SectorClip
          radius={GAUGE_CENTER * appearance.scale}
          endAngleRad={endAngleRad}
          renderHalf={(side) => <ArcHalf side={side} {...appearance} />}
          endCap={<ArcCap endAngleRad={endAngleRad} {...appearance} />}
        />
      </Animated.View>
    </View>
  );
}

const ArcHalf = memo(function ArcHalf({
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
function ArcCap({ endAngleRad, startColor, endColor, glowColor, scale }: ArcCapProps): ReactNode {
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
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  bounds: { overflow: 'hidden' },
});
