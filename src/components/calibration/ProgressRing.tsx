import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { createStylesHook, useColors } from '@/hooks/useTheme';
import { CALIBRATION_DURATION_MS } from '@/logic/motion/calibration';
import { RADIUS } from '@/theme/metrics';

import { layoutStyles } from '../ui/layoutStyles';
import { SectorClip, type CircleSide } from '../ui/SectorClip';

export const DIAL_RADIUS = 136;
export const RING_PROPS = { r: 129, strokeWidth: 12, fill: 'none' } as const;

const RING_ANIMATION = {
  duration: CALIBRATION_DURATION_MS,
  easing: Easing.linear,
  // The ring conveys the remaining time, so it also moves with reduced motion.
  reduceMotion: ReduceMotion.Never,
};

/** Fills the ring of a `CalibrationDial` clockwise from the top, in `CALIBRATION_DURATION_MS`. */
export function ProgressRing(): ReactNode {
  const styles = useStyles();
  const endAngleRad = useSharedValue(-Math.PI);

  useEffect(() => endAngleRad.set(withTiming(Math.PI, RING_ANIMATION)), [endAngleRad]);

  return (
    <View style={[layoutStyles.overlay, layoutStyles.centered, styles.upsideDown]}>
      <SectorClip
        radius={DIAL_RADIUS}
        endAngleRad={endAngleRad}
        renderHalf={(side) => <RingHalf side={side} />}
        endCap={<View style={[styles.cap, styles.endCap]} />}
      />
      <View style={[styles.cap, styles.startCap]} />
    </View>
  );
}

function RingHalf({ side }: { side: CircleSide }): ReactNode {
  const { accent } = useColors();

  return (
    <Svg width={DIAL_RADIUS} height={2 * DIAL_RADIUS}>
      <Circle
        {...RING_PROPS}
        cx={side === 'left' ? DIAL_RADIUS : 0}
        cy={DIAL_RADIUS}
        stroke={accent}
      />
    </Svg>
  );
}

const useStyles = createStylesHook((colors) => ({
  upsideDown: { transform: [{ rotate: '180deg' }] },
  cap: {
    position: 'absolute',
    width: RING_PROPS.strokeWidth,
    height: RING_PROPS.strokeWidth,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  startCap: { transform: [{ translateY: RING_PROPS.r }] },
  endCap: { transform: [{ translateY: -RING_PROPS.r }] },
}));
