import { range } from 'd3-array';
import { memo, useId, type ReactNode } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import {
  ARC_LENGTH,
  ARC_PATH,
  ARC_RADIUS,
  ARC_WIDTH,
  buildTickPath,
  GAUGE_SIZE,
  getGaugePoint,
} from './gaugeGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TICK_OUTER_RADIUS = ARC_RADIUS - 18;
const GLOW_WIDTH = ARC_WIDTH + 10;
const RECORD_MARKER_LENGTH = 22;
const RECORD_INNER_RADIUS = ARC_RADIUS - RECORD_MARKER_LENGTH / 2;
const RECORD_OUTER_RADIUS = ARC_RADIUS + RECORD_MARKER_LENGTH / 2;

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
const ARC_PROPS = { d: ARC_PATH, fill: 'none', strokeLinecap: 'round' } as const;

/** Each ratio is a position from 0 to 1 along the arc. */
interface GaugeDialProps {
  speedRatio: SharedValue<number>;
  recordRatio: number | undefined;
  goalRatio: number | undefined;
  /** Relative to `GAUGE_SIZE`. */
  scale: number;
}

/** The arc follows `speedRatio` on the UI thread, so a change of speed does not re-render it. */
export const GaugeDial = memo(function GaugeDial({
  speedRatio,
  recordRatio,
  goalRatio,
  scale,
}: GaugeDialProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const { width, height } = GAUGE_SIZE;
  const goalPoint = goalRatio === undefined ? undefined : getGaugePoint(goalRatio, ARC_RADIUS);

  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accentDeep} />
          <Stop offset={0.8} stopColor={colors.accentBright} />
        </LinearGradient>
      </Defs>
      <Path d={MINOR_TICKS_PATH} stroke={colors.textSecondary} strokeOpacity={0.45} />
      <Path d={MAJOR_TICKS_PATH} stroke={colors.textSecondary} strokeWidth={1.5} />
      <Path {...ARC_PROPS} stroke={colors.surfaceRaised} strokeWidth={ARC_WIDTH} />
      <SpeedArc ratio={speedRatio} stroke={colors.accentGlow} strokeWidth={GLOW_WIDTH} />
      <SpeedArc ratio={speedRatio} stroke={`url(#${gradientId})`} strokeWidth={ARC_WIDTH} />
      {goalPoint && (
        <Circle
          testID="gauge-goal-marker"
          cx={goalPoint.x}
          cy={goalPoint.y}
          r={7}
          fill={colors.background}
          stroke={colors.success}
          strokeWidth={3.5}
        />
      )}
      {recordRatio !== undefined && (
        <Path
          testID="gauge-record-marker"
          d={buildTickPath(recordRatio, RECORD_INNER_RADIUS, RECORD_OUTER_RADIUS)}
          stroke={colors.textPrimary}
          strokeWidth={3}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
});

interface SpeedArcProps {
  ratio: SharedValue<number>;
  stroke: string;
  strokeWidth: number;
}

/** Below this ratio the arc is hidden, because its round cap would show as a dot at rest. */
const MIN_VISIBLE_RATIO = 0.004;

function SpeedArc({ ratio, ...strokeProps }: SpeedArcProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - ratio.get()),
    strokeOpacity: ratio.get() < MIN_VISIBLE_RATIO ? 0 : 1,
  }));

  return (
    <AnimatedPath
      {...ARC_PROPS}
      {...strokeProps}
      strokeDasharray={[ARC_LENGTH, ARC_LENGTH * 2]}
      animatedProps={animatedProps}
    />
  );
}
