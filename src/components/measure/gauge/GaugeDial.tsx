import { range } from 'd3-array';
import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import { ARC_PATH_PROPS, ARC_RADIUS, ARC_WIDTH, buildTickPath, GAUGE_SIZE } from './gaugeGeometry';

const TICK_OUTER_RADIUS = ARC_RADIUS - 18;

interface TickScale {
  intervalCount: number;
  tickLength: number;
}

function buildScalePath({ intervalCount, tickLength }: TickScale): string {
  return range(intervalCount + 1)
    .map((tickIndex) =>
      buildTickPath(tickIndex / intervalCount, TICK_OUTER_RADIUS - tickLength, TICK_OUTER_RADIUS),
    )
    .join('');
}

const MINOR_TICKS_PATH = buildScalePath({ intervalCount: 32, tickLength: 5 });
const MAJOR_TICKS_PATH = buildScalePath({ intervalCount: 8, tickLength: 11 });

/** The static track and ticks. `scale` is relative to `GAUGE_SIZE`. */
export const GaugeDial = memo(function GaugeDial({ scale }: { scale: number }): ReactNode {
  const colors = useColors();
  const { width, height } = GAUGE_SIZE;

  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      <Path d={MINOR_TICKS_PATH} stroke={colors.textSecondary} strokeOpacity={0.45} />
      <Path d={MAJOR_TICKS_PATH} stroke={colors.textSecondary} strokeWidth={1.5} />
      <Path
        {...ARC_PATH_PROPS}
        stroke={colors.border}
        strokeOpacity={0.7}
        strokeWidth={ARC_WIDTH}
      />
    </Svg>
  );
});
