import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useColors } from '@/hooks/useTheme';

import { XAxisLabels, YAxisLabels } from './AxisLabels';
import { createPlot, getYTicks, type AxisTick, type Plot, type PlotDomains } from './plot';
import { TouchLayer, type TouchLayerProps } from './TouchLayer';
import { LEFT_TO_RIGHT_STYLE } from '../layoutStyles';

interface ChartProps extends PlotDomains, Omit<TouchLayerProps, 'plot'> {
  /** The spoken summary of the data. */
  accessibilityLabel: string;
  height: number;
  /** In ascending `value`. Labels that would overlap are omitted. */
  xTicks: AxisTick[];
  yUnit?: string;
  /** Returns the SVG elements that draw the data. */
  renderSeries: (plot: Plot) => ReactNode;
}

/** The frame of every chart: scales, grid, axis labels and the value on touch. */
export function Chart({
  accessibilityLabel,
  height,
  xDomain,
  xTicks,
  yDomain,
  siblingYDomain,
  yUnit,
  renderSeries,
  ...touchLayerProps
}: ChartProps): ReactNode {
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const plot = createPlot({
    width,
    height,
    xDomain,
    yDomain,
    siblingYDomain,
    hasUnitLabel: yUnit !== undefined,
    hasXLabels: xTicks.length > 0,
  });
  const yTicks = getYTicks(plot);

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      onLayout={onLayout}
      style={[LEFT_TO_RIGHT_STYLE, { height }]}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height}>
            {yTicks.map(plot.yScale).map((y) => (
              <Line
                key={y}
                x1={plot.left}
                x2={plot.right}
                y1={y}
                y2={y}
                stroke={colors.border}
                strokeDasharray="3 4"
              />
            ))}
            {renderSeries(plot)}
          </Svg>
          <YAxisLabels plot={plot} ticks={yTicks} unit={yUnit} />
          <XAxisLabels plot={plot} ticks={xTicks} />
          <TouchLayer plot={plot} {...touchLayerProps} />
        </>
      )}
    </View>
  );
}
