import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import type { PartSpan } from '@/logic/pathView/pathCurve';
import { RADIUS, TIGHT_SPACING } from '@/theme/metrics';

import { PART_COLORS } from './pathParts';

interface PartBarProps {
  spans: readonly PartSpan[];
  height: number;
}

/** One coloured segment for each part of a swing, in proportion to its duration. */
export function PartBar({ spans, height }: PartBarProps): ReactNode {
  const colors = useColors();

  return (
    <View style={[styles.bar, { height }]}>
      {spans.map(({ part, startMs, endMs }) => (
        <View
          key={part}
          style={[
            styles.segment,
            { flex: endMs - startMs, backgroundColor: colors[PART_COLORS[part]] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: TIGHT_SPACING.xs },
  segment: { borderRadius: RADIUS.full },
});
