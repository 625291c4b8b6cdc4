import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useColors } from '@/hooks/useTheme';

import { AxisLabels } from './AxisLabels';
import { createPlot, type AxisTick, type Domain, type Plot } from './plot';
import { TouchLayer, type TouchLayerProps } from './TouchLayer';
import { LEFT_TO_RIGHT_STYLE } from '../layoutStyles';

const Y_TICK_COUNT = 3;

interface ChartProps extends Omit<TouchLayerProps, 'plot'> {
  /** The spoken summary of the data. */
  accessibilityLabel: string;
  height: number;
  xDomain: Domain;
  xTicks: AxisTick[];
  yDomain: Domain;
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
  yUnit,
  renderSeries,
  ...touchLayerProps
}: ChartProps): ReactNode {
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const plot = createPlot({ width, height, xDomain, yDomain, hasUnitLabel: yUnit !== undefined });
  const yTicks = plot.yScale.ticks(Y_TICK_COUNT).filter(Number.isInteger);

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
          <AxisLabels plot={plot} xTicks={xTicks} yTicks={yTicks} yUnit={yUnit} />
          <TouchLayer plot={plot} {...touchLayerProps} />
        </>
      )}
    </View>
  );
}
