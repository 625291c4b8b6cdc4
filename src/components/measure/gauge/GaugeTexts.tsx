import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';

import { AppText, FontScalingContext } from '../../ui/AppText';
import { SpeedDigits } from '../SpeedDigits';

/** A smaller gauge has no room for the label above the digits, so it replaces the limits. */
const MIN_REGULAR_SCALE = 0.75;

/** Keeps a three-digit speed clear of the ticks. */
const DIGIT_SCALE = 0.95;

interface GaugeTextsProps {
  /** Shown only with a speed. */
  label: string;
  speedKmh: number | null;
  /** The gauge's upper limit, in the user's unit. */
  maximum: number;
  /** Relative to `GAUGE_SIZE`. */
  scale: number;
}

/** The reading and the limits, positioned over a `GaugeDial`. */
export function GaugeTexts({ label, speedKmh, maximum, scale }: GaugeTextsProps): ReactNode {
  const { translate, formatNumber, unit } = useLocalization();
  const isRegular = scale >= MIN_REGULAR_SCALE;
  const labelText = speedKmh !== null && (
    <AppText variant="label" color="textSecondary" align="center">
      {label}
    </AppText>
  );

  return (
    <FontScalingContext value={false}>
      <View style={[styles.reading, isRegular && styles.regularReading]}>
        {isRegular && labelText}
        <SpeedDigits speedKmh={speedKmh} color="textPrimary" scale={scale * DIGIT_SCALE} />
        <AppText variant={isRegular ? 'body' : 'unit'} color="textSecondary" style={styles.unit}>
          {translate(`units.${unit}`)}
        </AppText>
        {!isRegular && labelText}
      </View>
      {isRegular && (
        <View style={styles.limits}>
          {[0, maximum].map((limit) => (
            <AppText key={limit} variant="axis" color="textSecondary">
              {formatNumber(limit)}
            </AppText>
          ))}
        </View>
      )}
    </FontScalingContext>
  );
}

const styles = StyleSheet.create({
  reading: {
    position: 'absolute',
    minHeight: '60%',
    bottom: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  regularReading: { top: 0, bottom: '8%', justifyContent: 'flex-end' },
  // Digits fill only the middle of their line box.
  unit: { marginTop: -SPACING.xs },
  limits: {
    position: 'absolute',
    bottom: 0,
    left: '18%',
    right: '18%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
