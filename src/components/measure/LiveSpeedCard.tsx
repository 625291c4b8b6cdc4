import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLivePoints } from '@/hooks/useLiveSpeed';
import { useLocalization } from '@/hooks/useLocalization';
import { LIVE_WINDOW_MS } from '@/store/liveSpeed/liveSpeedStore';
import { SPACING } from '@/theme/metrics';

import { Card } from '../ui/cards/Card';
import { AreaCurve } from '../ui/charts/Curves';
import type { PlotPoint } from '../ui/charts/plot';

/** Keeps the tremor of a resting hand from filling the chart. */
const MIN_RANGE_KMH = 40;
const STROKE_INSET = 2;

export function LiveSpeedCard(): ReactNode {
  const { translate } = useLocalization();
  const { width, height, onLayout } = useLayoutSize();

  return (
    <Card
      title={translate('measure.liveSpeed')}
      accessory={translate('measure.liveWindow')}
      style={styles.card}
    >
      <View
        accessible
        role="img"
        accessibilityLabel={translate('measure.liveChartSummary')}
        onLayout={onLayout}
        style={styles.plot}
      >
        {width > 0 && <LiveSpeedCurve width={width} height={height} />}
      </View>
    </Card>
  );
}

function LiveSpeedCurve({ width, height }: { width: number; height: number }): ReactNode {
  const points = useLivePoints();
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

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingVertical: SPACING.sm },
  plot: { flexGrow: 1, minHeight: SPACING.xl },
});
