import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { createStylesHook } from '@/hooks/useTheme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

import type { ChartPoint, Plot } from './plot';
import { AppText } from '../AppText';
import { layoutStyles } from '../layoutStyles';

const MARKER_RADIUS = 6;

export interface PointDescription {
  /** The y value with its unit. */
  value: string;
  /** The x value, and any secondary series. */
  details: string[];
}

interface ChartTooltipProps extends PointDescription {
  plot: Plot;
  point: ChartPoint;
}

export function ChartTooltip({ plot, point, value, details }: ChartTooltipProps): ReactNode {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const x = plot.xScale(point.x);
  const y = plot.yScale(point.y);
  const isInLeftHalf = x < (plot.left + plot.right) / 2;
  const left = isInLeftHalf
    ? Math.min(x + SPACING.md, plot.right - width)
    : Math.max(x - SPACING.md - width, 0);

  return (
    <View style={layoutStyles.overlay}>
      <View
        style={[styles.cursorLine, { left: x, top: plot.top, height: plot.bottom - plot.top }]}
      />
      <View style={[styles.marker, { left: x - MARKER_RADIUS, top: y - MARKER_RADIUS }]} />
      <View onLayout={onLayout} style={[styles.valueBox, { left, opacity: width > 0 ? 1 : 0 }]}>
        <AppText variant="bodyStrong" allowFontScaling={false}>
          {value}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="axis" color="textSecondary">
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cursorLine: { position: 'absolute', width: BORDER_WIDTH, backgroundColor: colors.textSecondary },
  marker: {
    position: 'absolute',
    width: MARKER_RADIUS * 2,
    height: MARKER_RADIUS * 2,
    backgroundColor: colors.textPrimary,
    borderColor: colors.surface,
    borderRadius: MARKER_RADIUS,
    borderWidth: 2,
  },
  valueBox: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.accentMuted,
    borderRadius: RADIUS.sm,
    borderWidth: BORDER_WIDTH,
  },
}));
