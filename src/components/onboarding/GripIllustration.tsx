import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useColors } from '@/hooks/useTheme';

import { PhoneShape } from './PhoneShape';

const FINGERS = [
  { y: -14, width: 44 },
  { y: 8, width: 48 },
  { y: 30, width: 45 },
  { y: 52, width: 38 },
];

const PALM_PATH = 'M40 20L70 50C74 84 60 100 60 122V144H-4V122C-4 104 -34 96 -44 66Z';
const THUMB_PATH =
  'M70 50C66 22 52 4 36 -24C28 -38 8 -30 12 -13C16 4 26 16 26 34C26 52 20 70 34 88';

/** A hand around the phone, with a wrist strap, inside a ring of clear space. */
export function GripIllustration(): ReactNode {
  const colors = useColors();
  const isLeftHanded = useSelectedPlayer().handed === 'left';
  const skinProps = { fill: colors.surfaceRaised, stroke: colors.textSecondary };

  return (
    <Svg width="100%" height="100%" viewBox="-160 -160 320 320">
      <Circle
        r={156}
        fill="none"
        stroke={colors.accentMuted}
        strokeDasharray="2 8"
        strokeLinecap="round"
        strokeWidth={2}
      />
      <Circle r={124} fill={colors.accent} fillOpacity={0.06} />
      <G
        testID="grip-illustration"
        transform={`scale(${isLeftHanded ? -1 : 1} 1) translate(-10 -8) rotate(-16)`}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={PALM_PATH} {...skinProps} />
        <PhoneShape hasGauge />
        {FINGERS.map((finger) => (
          <Rect key={finger.y} {...finger} x={-64} height={22} rx={11} {...skinProps} />
        ))}
        <Path d={THUMB_PATH} {...skinProps} />
        <Path
          d="M-8 82C-24 98 -24 118 -8 124"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
        />
        <Rect x={-9} y={118} width={74} height={11} rx={5.5} fill={colors.accent} />
      </G>
    </Svg>
  );
}
