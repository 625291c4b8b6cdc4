import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { compareSpeeds } from '@/logic/speedUnits';

import { AppText } from '../AppText';

interface SpeedComparisonProps {
  speedKmh: number;
  baselineKmh: number;
  /** Names the baseline, under the difference. */
  label: string;
  /** Replaces the difference and `label` when both speeds are displayed alike. */
  tieLabel: string;
}

/** The difference between the speed of a `Headline` and a baseline. */
export function SpeedComparison({
  speedKmh,
  baselineKmh,
  label,
  tieLabel,
}: SpeedComparisonProps): ReactNode {
  const { formatSpeedDifference } = useLocalization();
  const speedOrder = compareSpeeds(speedKmh, baselineKmh);
  const isTie = speedOrder === 0;

  return (
    <View accessible style={styles.comparison}>
      {!isTie && (
        <AppText
          variant="bodyStrong"
          color={speedOrder > 0 ? 'success' : 'textPrimary'}
          align="end"
        >
          {formatSpeedDifference(speedKmh, baselineKmh).text}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" align="end">
        {isTie ? tieLabel : label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { alignSelf: 'stretch' },
});
