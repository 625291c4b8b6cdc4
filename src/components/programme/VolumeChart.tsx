import { extent } from 'd3-array';
import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import type { WorkoutPlan } from '@/logic/models/workout';
import { WORKOUTS_PER_WEEK } from '@/logic/programme/programmePlans';
import { countPlannedSwings } from '@/logic/workouts/workoutPlans';
import { RADIUS, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';
import { Legend, LegendItem } from '../ui/charts/Legend';
import { LEFT_TO_RIGHT_STYLE } from '../ui/layoutStyles';

const MAX_BAR_HEIGHT = 112;

/** One bar for each of `plans`, as high as its swing count and grouped by week. */
export function VolumeChart({ plans }: { plans: readonly WorkoutPlan[] }): ReactNode {
  const styles = useStyles();
  const { translate, formatNumber } = useLocalization();
  const [minSwingCount = 0, maxSwingCount = 0] = extent(
    plans.filter(({ kind }) => kind === 'speedSets').map(countPlannedSwings),
  );

  return (
    <Card title={translate('programme.intro.volume')}>
      <View
        accessible
        role="img"
        accessibilityLabel={translate('programme.intro.volumeSummary', {
          first: minSwingCount,
          last: maxSwingCount,
        })}
        style={[styles.weeks, LEFT_TO_RIGHT_STYLE]}
      >
        {chunk(plans, WORKOUTS_PER_WEEK).map((weekPlans, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            <AppText variant="valueSmall" align="center">
              {formatNumber(Math.max(...weekPlans.map(countPlannedSwings)))}
            </AppText>
            <View style={styles.bars}>
              {weekPlans.map((plan, planIndex) => (
                <View
                  key={planIndex}
                  style={[
                    styles.bar,
                    plan.kind === 'speedTest' && styles.testBar,
                    { height: (MAX_BAR_HEIGHT * countPlannedSwings(plan)) / maxSwingCount },
                  ]}
                />
              ))}
            </View>
            <AppText variant="axis" color="textSecondary" align="center">
              {formatNumber(weekIndex + 1)}
            </AppText>
          </View>
        ))}
      </View>
      <Legend>
        <LegendItem color="accent" label={translate('workout.kinds.speedTest')} />
        <LegendItem color="accentMuted" label={translate('workout.kinds.speedSets')} />
      </Legend>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  weeks: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  week: { flex: 1, gap: SPACING.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: TIGHT_SPACING.xs },
  bar: { flex: 1, borderRadius: RADIUS.full, backgroundColor: colors.accentMuted },
  testBar: { backgroundColor: colors.accent },
}));
