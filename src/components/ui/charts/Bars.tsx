import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';

import { projectPoints, type ChartPoint, type Plot } from './plot';

const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 22;
const MIN_BAR_HEIGHT = 2;
const MAX_CORNER_RADIUS = 5;
const DIMMED_OPACITY = 0.5;

interface BarsProps {
  plot: Plot;
  points: readonly ChartPoint[];
  /** The x distance between adjacent bars, in data units. */
  xStep: number;
  color: ColorName;
  highlightedIndex: number;
}

export function Bars({ plot, points, xStep, color, highlightedIndex }: BarsProps): ReactNode {
  const colors = useColors();
  const width = Math.min((plot.xScale(xStep) - plot.xScale(0)) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  return projectPoints(plot, points).map(([x, y], barIndex) => {
    const height = Math.max(plot.bottom - y, MIN_BAR_HEIGHT);
    return (
      <Rect
        key={points[barIndex].x}
        x={x - width / 2}
        y={plot.bottom - height}
        width={width}
        height={height}
        rx={Math.min(width / 2, MAX_CORNER_RADIUS)}
        fill={colors[color]}
        fillOpacity={barIndex === highlightedIndex ? 1 : DIMMED_OPACITY}
      />
    );
  });
}
