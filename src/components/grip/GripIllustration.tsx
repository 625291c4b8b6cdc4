import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useColors } from '@/hooks/useTheme';
import type { SportId } from '@/logic/models/sport';

import {
  BADMINTON_RACKET,
  BAT,
  CLUB,
  PADDLE,
  TENNIS_RACKET,
  type EquipmentShape,
} from './equipmentShapes';
import { Hands } from './Hands';
import {
  BAT_GRIP,
  CLUB_GRIP,
  HANDSHAKE_GRIP,
  PADDLE_GRIP,
  THUMB_GRIP,
  type HandPart,
} from './handShapes';

interface GripDrawing {
  equipment: EquipmentShape;
  handParts: HandPart[];
  /** Rotates the drawing into its playing position and centres it in the view box. */
  transform: string;
}

const GRIP_DRAWINGS: Record<SportId, GripDrawing> = {
  tennis: {
    equipment: TENNIS_RACKET,
    handParts: HANDSHAKE_GRIP,
    transform: 'translate(46 80) rotate(-44)',
  },
  badminton: {
    equipment: BADMINTON_RACKET,
    handParts: THUMB_GRIP,
    transform: 'translate(44 78) rotate(-44)',
  },
  tableTennis: {
    equipment: PADDLE,
    handParts: PADDLE_GRIP,
    transform: 'translate(6 34) rotate(32) scale(1.16)',
  },
  baseball: {
    equipment: BAT,
    handParts: BAT_GRIP,
    transform: 'translate(-6 90) rotate(28) scale(0.94)',
  },
  golf: {
    equipment: CLUB,
    handParts: CLUB_GRIP,
    transform: 'translate(20 -34) rotate(188) scale(0.88)',
  },
};

/** The selected player's hands around the phone, over the equipment that the phone replaces. */
export function GripIllustration({ sportId }: { sportId: SportId }): ReactNode {
  const colors = useColors();
  const isLeftHanded = useSelectedPlayer().handed === 'left';
  const { equipment, handParts, transform } = GRIP_DRAWINGS[sportId];

  return (
    <Svg width="100%" height="100%" viewBox="-210 -182 420 364">
      <Circle r={170} fill={colors.accent} fillOpacity={0.06} />
      <G testID={`grip-illustration-${sportId}`} transform={`scale(${isLeftHanded ? -1 : 1} 1)`}>
        <G transform={transform} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={equipment.outline}
            fill={colors.accent}
            fillOpacity={0.14}
            fillRule="evenodd"
            stroke={colors.accentText}
            strokeOpacity={0.6}
            strokeWidth={1.5}
          />
          <Path d={equipment.details} stroke={colors.accentText} strokeOpacity={0.3} />
          <G stroke={colors.accent} strokeWidth={3}>
            <Rect x={-30} y={-80} width={60} height={132} rx={11} fill={colors.onAccent} />
            <Path d="M-6 -72H6" />
          </G>
          <Hands parts={handParts} />
        </G>
      </G>
    </Svg>
  );
}
