import { maxIndex, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { curveLinear } from 'd3-shape';
import uniq from 'lodash/uniq';
import uniqWith from 'lodash/uniqWith';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalization } from '@/hooks/useLocalization';
import { computeSpeedAxis } from '@/logic/stats/speedScales';
import type { DailyBest } from '@/logic/stats/trend';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { AreaCurve, LineCurve, PointMarker } from '../ui/charts/Curves';
import { AXIS_LABEL_HEIGHT, type PlotPoint } from '../ui/charts/plot';
import { layoutStyles, LEFT_TO_RIGHT_STYLE } from '../ui/layoutStyles';

/** Fits a three-digit speed. */
const VALUE_LABEL_WIDTH = 36;

/** With more points, the line would cross their labels, so only the highest gets one. */
const MAX_LABELLED_POINT_COUNT = 8;

const MARKER_RADIUS = 4.5;

/** Of two labels that would overlap, keeps that of the best day, and otherwise the later one. */
function selectLabelledIndexes(days: readonly DailyBest[], points: readonly PlotPoint[]): number[] {
  const otherIndexes = days.length <= MAX_LABELLED_POINT_COUNT ? range(days.length).reverse() : [];
  return uniqWith(
    [maxIndex(days, (day) => day.bestKmh), ...otherIndexes],
    (first, second) => Math.abs(points[first][0] - points[second][0]) < VALUE_LABEL_WIDTH,
  );
}

interface DailyBestChartProps {
  /** Not empty, and oldest first. */
  days: readonly DailyBest[];
  formatDay: (dayIndex: number) => string;
}

/** Daily bests on a true time scale. It fills the free height of a share card. */
export function DailyBestChart({ days, formatDay }: DailyBestChartProps): ReactNode {
  const { formatSpeed } = useLocalization();
  const { width, height, onLayout } = useLayoutSize();
  const xDomain = [days[0].dayIndex, days[days.length - 1].dayIndex];
  const xScale = scaleLinear(xDomain, [VALUE_LABEL_WIDTH / 2, width - VALUE_LABEL_WIDTH / 2]);
  const yDomain = computeSpeedAxis(days.map((day) => ({ maxSpeedKmh: day.bestKmh })));
  const yScale = scaleLinear(yDomain, [height - MARKER_RADIUS, AXIS_LABEL_HEIGHT]);
  const points = days.map((day): PlotPoint => [xScale(day.dayIndex), yScale(day.bestKmh)]);
  const labelledIndexes = selectLabelledIndexes(days, points);
  const isSingleDay = days.length === 1;

  return (
    <View style={[styles.chart, LEFT_TO_RIGHT_STYLE]}>
      <View style={layoutStyles.fill} onLayout={onLayout}>
        {width > 0 && (
          <>
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              {isSingleDay ? (
                <LineCurve
                  isSecondary
                  color="accentMuted"
                  points={[0, width].map((x) => [x, points[0][1]])}
                />
              ) : (
                <AreaCurve points={points} interpolation={curveLinear} baselineY={height} />
              )}
              {labelledIndexes.map((index) => (
                <PointMarker key={index} point={points[index]} radius={MARKER_RADIUS} />
              ))}
            </Svg>
            {labelledIndexes.map((index) => (
              <View
                key={index}
                style={[
                  styles.valueLabel,
                  { left: points[index][0] - VALUE_LABEL_WIDTH / 2, top: points[index][1] },
                ]}
              >
                <AppText variant="axis">{formatSpeed(days[index].bestKmh).value}</AppText>
              </View>
            ))}
          </>
        )}
      </View>
      <View style={[styles.dates, isSingleDay && layoutStyles.centered]}>
        {uniq(xDomain).map((dayIndex) => (
          <AppText key={dayIndex} variant="axis" color="textSecondary">
            {formatDay(dayIndex)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, marginBottom: SPACING.sm },
  valueLabel: {
    position: 'absolute',
    width: VALUE_LABEL_WIDTH,
    alignItems: 'center',
    marginTop: -(AXIS_LABEL_HEIGHT + MARKER_RADIUS),
  },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
