import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalization } from '@/hooks/useLocalization';
import { useLiveSpeedStore } from '@/hooks/useStores';
import { MS_PER_S } from '@/logic/motion/physics';
import { LIVE_WINDOW_MS, type SpeedPoint } from '@/store/liveSpeed/liveSpeedStore';

import { AreaCurve } from '../ui/charts/Curves';
import type { PlotPoint } from '../ui/charts/plot';

/** Keeps the tremor of a resting hand from filling the chart. */
const MIN_RANGE_KMH = 40;
const STROKE_INSET = 2;

const NO_POINTS: readonly SpeedPoint[] = [];

export const LIVE_WINDOW_S = LIVE_WINDOW_MS / MS_PER_S;

/** Fills its parent with the speed of the last `LIVE_WINDOW_MS`. */
export function LiveSpeedChart(): ReactNode {
  const { translate } = useLocalization();
  const { width, height, onLayout } = useLayoutSize();

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={translate('measure.liveChartSummary', { count: LIVE_WINDOW_S })}
      onLayout={onLayout}
      style={StyleSheet.absoluteFill}
    >
      {width > 0 && <LiveSpeedCurve width={width} height={height} />}
    </View>
  );
}

function LiveSpeedCurve({ width, height }: { width: number; height: number }): ReactNode {
  const isFocused = useIsFocused();
  const points = useLiveSpeedStore((state) => (isFocused ? state.points : NO_POINTS));
  const endTimeMs = points.at(-1)?.timeMs ?? 0;
  const peakKmh = max(points, (point) => point.speedKmh) ?? 0;

  const xScale = scaleLinear(
    [endTimeMs - LIVE_WINDOW_MS, endTimeMs],
    [STROKE_INSET, width - STROKE_INSET],
  );
  const yScale = scaleLinear(
    [0, Math.max(peakKmh, MIN_RANGE_KMH)],
    [height - STROKE_INSET, STROKE_INSET],
  );

  // The line rests at zero for the part of the window that precedes the first sample.
  const baselineY = yScale(0);
  const plotPoints: PlotPoint[] = [
    [STROKE_INSET, baselineY],
    [xScale(points[0]?.timeMs ?? endTimeMs), baselineY],
    ...points.slice(1).map(({ timeMs, speedKmh }): PlotPoint => [xScale(timeMs), yScale(speedKmh)]),
  ];

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <AreaCurve points={plotPoints} baselineY={baselineY} />
    </Svg>
  );
}
