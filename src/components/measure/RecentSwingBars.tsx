import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { SwingSummary } from '@/logic/models/swing';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { LEFT_TO_RIGHT_STYLE } from '../ui/layoutStyles';

const BAR_COUNT = 8;

/** Keeps a difference of 1 km/h from looking like a large one. */
const MIN_RANGE_KMH = 15;

const MIN_HEIGHT_PERCENT = 35;

/** A bar for the max speed of each of the last `swings`, with the latest one highlighted. */
export function RecentSwingBars({ swings }: { swings: readonly SwingSummary[] }): ReactNode {
  const styles = useStyles();
  const { translate, formatSpeed } = useLocalization();
  const speedsKmh = swings.slice(-BAR_COUNT).map((swing) => swing.maxSpeedKmh);
  const highestKmh = Math.max(0, ...speedsKmh);
  const heightScale = scaleLinear(
    [Math.min(highestKmh - MIN_RANGE_KMH, ...speedsKmh), highestKmh],
    [MIN_HEIGHT_PERCENT, 100],
  );

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={joinSpokenDetails(
        translate('measure.recentSwings'),
        speedsKmh.length === 0 && translate('common.noValue'),
        ...speedsKmh.map((speedKmh) => formatSpeed(speedKmh).text),
      )}
      style={[LEFT_TO_RIGHT_STYLE, styles.bars]}
    >
      {range(BAR_COUNT).map((index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < speedsKmh.length && [
              styles.filledBar,
              { height: `${heightScale(speedsKmh[index])}%` },
            ],
            index === speedsKmh.length - 1 && styles.latestBar,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bars: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: TIGHT_SPACING.sm,
  },
  bar: { flex: 1, height: SPACING.xs, borderRadius: SPACING.xs, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.accentMuted },
  latestBar: { backgroundColor: colors.accent },
}));
