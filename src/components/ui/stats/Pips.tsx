import { range, sum } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING, TIGHT_SPACING } from '@/theme/metrics';

/** With more steps, the pips of a group join into one bar, as each would be narrower than high. */
const MAX_SEPARATE_PIP_COUNT = 32;

export interface PipsProps {
  groupSizes: readonly number[];
  doneCount: number;
  isThin?: boolean;
}

/** One pip for each step. Screen readers skip it, so a text must state the same progress. */
export function Pips({ groupSizes, doneCount, isThin }: PipsProps): ReactNode {
  const styles = useStyles();
  const isSeparate = sum(groupSizes) <= MAX_SEPARATE_PIP_COUNT;

  return (
    <View aria-hidden style={[styles.groups, isThin && styles.thinGroups]}>
      {groupSizes.map((groupSize, groupIndex) => {
        const startIndex = sum(groupSizes.slice(0, groupIndex));
        return (
          <View
            key={groupIndex}
            style={[styles.group, isSeparate && styles.separatedGroup, { flex: groupSize }]}
          >
            {range(startIndex, startIndex + groupSize).map((pipIndex) => (
              <View
                key={pipIndex}
                style={[
                  styles.pip,
                  isSeparate && styles.separatePip,
                  pipIndex < doneCount && styles.donePip,
                ]}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  groups: { height: SPACING.sm, flexDirection: 'row', gap: SPACING.sm },
  thinGroups: { height: SPACING.xs, gap: TIGHT_SPACING.sm },
  group: { flexDirection: 'row', borderRadius: RADIUS.full, overflow: 'hidden' },
  separatedGroup: { gap: TIGHT_SPACING.xs },
  pip: { flex: 1, backgroundColor: colors.border },
  separatePip: { borderRadius: RADIUS.full },
  donePip: { backgroundColor: colors.accent },
}));
