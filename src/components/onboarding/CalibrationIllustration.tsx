import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import { PhoneShape } from './PhoneShape';

const FLAT_PROJECTION = 'scale(1.25 0.56) rotate(58) translate(0 12)';
const TABLE_RING_RADII = [132, 158];

/** The phone flat on a table, under a spirit level. */
export function CalibrationIllustration(): ReactNode {
  const colors = useColors();

  return (
    <Svg width="100%" height="100%" viewBox="-165 -230 330 320">
      {TABLE_RING_RADII.map((radius) => (
        <Ellipse
          key={radius}
          cy={6}
          rx={radius}
          ry={radius * 0.45}
          fill={colors.accent}
          fillOpacity={0.05}
          stroke={colors.accent}
          strokeOpacity={0.2}
        />
      ))}
      <G transform={`translate(0 9) ${FLAT_PROJECTION}`} opacity={0.5}>
        <PhoneShape />
      </G>
      <G transform={FLAT_PROJECTION}>
        <PhoneShape />
      </G>
      <Ellipse rx={20} ry={9} fill={colors.success} fillOpacity={0.25} />
      <Path
        d="M0 0V-84"
        stroke={colors.success}
        strokeWidth={2}
        strokeDasharray="1 7"
        strokeLinecap="round"
      />
      <G transform="translate(0 -152)" fill="none">
        <Circle r={62} stroke={colors.surfaceRaised} strokeWidth={7} />
        <Path
          d="M0 -62A62 62 0 1 1 -58.3 21.2"
          stroke={colors.accent}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Circle r={48} fill={colors.surface} stroke={colors.border} />
        <Path d="M-48 0H48M0 -48V48" stroke={colors.border} />
        <Circle r={20} stroke={colors.success} />
        <Circle r={10} fill={colors.success} />
      </G>
    </Svg>
  );
}
