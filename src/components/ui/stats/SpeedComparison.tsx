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
  const { formatSpeed, formatSpeedDifference } = useLocalization();
  const isTie = formatSpeed(speedKmh).value === formatSpeed(baselineKmh).value;

  return (
    <View accessible style={styles.comparison}>
      {!isTie && (
        <AppText
          variant="bodyStrong"
          color={compareSpeeds(speedKmh, baselineKmh) > 0 ? 'success' : 'textPrimary'}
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
