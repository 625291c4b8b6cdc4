import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';

import { LevelBubble } from './LevelBubble';
import { DIAL_RADIUS, ProgressRing, RING_PROPS } from './ProgressRing';
import type { CalibrationStatus } from './useCalibrationFlow';
import { Icon, type Glyph } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';

const LEVEL_RADIUS = 104;
const MIDDLE_RING_RADIUS = LEVEL_RADIUS * 0.66;
const TARGET_RADIUS = LEVEL_RADIUS * 0.33;
const CROSSHAIR_PATH = `M${-LEVEL_RADIUS} 0H${LEVEL_RADIUS}M0 ${-LEVEL_RADIUS}V${LEVEL_RADIUS}`;

/** Keeps the whole bubble inside the level. */
const MAX_BUBBLE_OFFSET = LEVEL_RADIUS * 0.85;

/** A status without a glyph shows the level. */
const STATUS_APPEARANCES: Record<CalibrationStatus, { color: ColorName; glyph?: Glyph }> = {
  ready: { color: 'surfaceRaised' },
  sampling: { color: 'surfaceRaised' },
  saved: { color: 'success', glyph: Check },
  moved: { color: 'danger' },
  notFlat: { color: 'danger' },
  tooFewSamples: { color: 'danger', glyph: TriangleAlert },
  saveFailed: { color: 'danger', glyph: TriangleAlert },
};

/** A spirit level inside a ring that shows the progress or the outcome. */
export function CalibrationDial({ status }: { status: CalibrationStatus }): ReactNode {
  const colors = useColors();
  const { color, glyph } = STATUS_APPEARANCES[status];

  return (
    <View aria-hidden>
      <Svg width={2 * DIAL_RADIUS} height={2 * DIAL_RADIUS}>
        <G transform={`translate(${DIAL_RADIUS} ${DIAL_RADIUS})`}>
          <Circle {...RING_PROPS} stroke={colors[color]} />
          <Circle r={LEVEL_RADIUS} fill={colors.surface} stroke={colors.border} />
          {glyph ? (
            <Circle r={LEVEL_RADIUS / 2} fill={colors[color]} fillOpacity={0.14} />
          ) : (
            <>
              <Circle r={MIDDLE_RING_RADIUS} fill="none" stroke={colors.border} />
              <Path d={CROSSHAIR_PATH} stroke={colors.border} />
              <Circle
                r={TARGET_RADIUS}
                fill={colors.success}
                fillOpacity={0.1}
                stroke={colors.success}
              />
            </>
          )}
        </G>
      </Svg>
      {status === 'sampling' && <ProgressRing />}
      <View style={[layoutStyles.overlay, layoutStyles.centered]}>
        {glyph ? (
          <Icon glyph={glyph} size="xl" color={color} />
        ) : (
          <LevelBubble maxOffset={MAX_BUBBLE_OFFSET} />
        )}
      </View>
    </View>
  );
}
