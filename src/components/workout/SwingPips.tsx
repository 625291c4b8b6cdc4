import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import type { Workout } from '@/logic/models/workout';
import { countPlannedSwings } from '@/logic/workouts/workoutPlans';
import { RADIUS, SPACING, TIGHT_SPACING } from '@/theme/metrics';

/** With more swings, the pips of a set join into one bar, as each would be narrower than high. */
const MAX_SEPARATE_PIP_COUNT = 32;

interface SwingPipsProps {
  workout: Workout;
  /** The swings done in the current set. */
  setSwingCount: number;
}

/** One pip for each planned swing, grouped by set. The screen's texts state the same progress. */
export function SwingPips({ workout, setSwingCount }: SwingPipsProps): ReactNode {
  const styles = useStyles();
  const isSeparate = countPlannedSwings(workout.plan) <= MAX_SEPARATE_PIP_COUNT;

  function isDone(setIndex: number, swingIndex: number): boolean {
    return setIndex === workout.setIndex ? swingIndex < setSwingCount : setIndex < workout.setIndex;
  }

  return (
    <View aria-hidden style={styles.sets}>
      {workout.plan.sets.map(({ swingCount }, setIndex) => (
        <View
          key={setIndex}
          style={[styles.set, isSeparate && styles.separatedSet, { flex: swingCount }]}
        >
          {range(swingCount).map((swingIndex) => (
            <View
              key={swingIndex}
              style={[
                styles.pip,
                isSeparate && styles.separatePip,
                isDone(setIndex, swingIndex) && styles.donePip,
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  sets: { flexDirection: 'row', gap: SPACING.sm },
  set: { flexDirection: 'row', borderRadius: RADIUS.full, overflow: 'hidden' },
  separatedSet: { gap: TIGHT_SPACING.xs },
  pip: { flex: 1, height: SPACING.sm, backgroundColor: colors.border },
  separatePip: { borderRadius: RADIUS.full },
  donePip: { backgroundColor: colors.accent },
}));
