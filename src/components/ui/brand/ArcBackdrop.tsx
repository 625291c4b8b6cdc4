import { range } from 'd3-array';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useLocalization } from '@/hooks/useLocalization';
import { useColors } from '@/hooks/useTheme';

import { layoutStyles } from '../layoutStyles';

const VIEW_BOX_SIZE = 390;
const CENTER = { cx: 400, cy: -40 };
const GLOW_RADIUS = 380;
const ARC_RADII = range(110, 420, 42);
const MAX_ARC_OPACITY = 0.2;

/** The background motif: a glow and fading swing arcs in the trailing top corner. */
export const ArcBackdrop = memo(function ArcBackdrop(): ReactNode {
  const { accent } = useColors();
  const { direction } = useLocalization();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.backdrop, direction === 'rtl' && layoutStyles.mirrored]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={accent} stopOpacity={0.2} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle {...CENTER} r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
        {ARC_RADII.map((radius, arcIndex) => (
          <Circle
            key={radius}
            {...CENTER}
            r={radius}
            fill="none"
            stroke={accent}
            strokeOpacity={MAX_ARC_OPACITY * (1 - arcIndex / ARC_RADII.length)}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    aspectRatio: 1,
    pointerEvents: 'none',
  },
});
