import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import { PhoneShape } from './PhoneShape';

/** Positions of the phone along the swing, which turns about a point below the picture. */
const PHONE_POSES = [
  { angleDeg: -25, opacity: 0.14 },
  { angleDeg: -11, opacity: 0.28 },
  { angleDeg: 4, opacity: 0.55 },
  { angleDeg: 22, opacity: 1 },
];

/** The phone travelling along a swing arc. */
export function SwingIllustration(): ReactNode {
  const colors = useColors();

  return (
    <Svg width="100%" height="100%" viewBox="-175 -400 350 300">
      <G fill="none" stroke={colors.accent} strokeLinecap="round">
        <Path d="M-168 -330A370 370 0 0 1 146 -340" strokeOpacity={0.45} strokeWidth={1.5} />
        <Path d="M-160 -316A354 354 0 0 1 140 -325" strokeWidth={3} />
        <Path d="M-74 -145A163 163 0 0 1 66 -149" strokeOpacity={0.45} strokeWidth={1.5} />
      </G>
      <Circle cx={155} cy={-318} r={7} fill={colors.accent} />
      {PHONE_POSES.map(({ angleDeg, opacity }) => (
        <G
          key={angleDeg}
          transform={`rotate(${angleDeg}) translate(0 -242) scale(0.78)`}
          opacity={opacity}
        >
          <PhoneShape hasGauge={opacity === 1} />
        </G>
      ))}
    </Svg>
  );
}
