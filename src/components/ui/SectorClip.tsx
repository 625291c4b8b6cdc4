import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { layoutStyles, LEFT_TO_RIGHT_STYLE } from './layoutStyles';

const CIRCLE_SIDES = ['left', 'right'] as const;

export type CircleSide = (typeof CIRCLE_SIDES)[number];

interface Sector {
  radius: number;
  /** Clockwise from the top. The sector starts at the bottom, so -π is empty and π is full. */
  endAngleRad: SharedValue<number>;
}

interface SectorClipProps extends Sector {
  /** Returns one half of the drawing, `radius` wide and twice as high. */
  renderHalf: (side: CircleSide) => ReactNode;
  /** Centred in the circle, and rotated by `endAngleRad`. */
  endCap: ReactNode;
}

/**
 * Shows an animated sector of a circular drawing. It animates views only: Android redraws a changed
 * SVG in software on the UI thread, which also delivers the sensor events.
 */
export function SectorClip({ renderHalf, endCap, ...sector }: SectorClipProps): ReactNode {
  const { radius, endAngleRad } = sector;
  const endCapStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: formatAngle(endAngleRad.get()) }],
  }));

  return (
    <View style={[LEFT_TO_RIGHT_STYLE, { width: 2 * radius, height: 2 * radius }]}>
      {CIRCLE_SIDES.map((side) => (
        <HalfClip key={side} side={side} {...sector}>
          {renderHalf(side)}
        </HalfClip>
      ))}
      <Animated.View style={[StyleSheet.absoluteFill, layoutStyles.centered, endCapStyle]}>
        {endCap}
      </Animated.View>
    </View>
  );
}

interface HalfClipProps extends Sector {
  side: CircleSide;
  children: ReactNode;
}

/** A rotating clip uncovers `children`, and the opposite rotation keeps them stationary. */
function HalfClip({ side, radius, endAngleRad, children }: HalfClipProps): ReactNode {
  // The clip spans the half turn before `clipAngleRad`.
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
          {children}
        </Animated.View>
      </View>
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
