import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useLiveReading } from '@/hooks/useLiveSpeed';
import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStatus } from '@/hooks/useMeasurementStatus';
import { useRecord } from '@/hooks/useRecord';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { getGaugeMaximum } from '@/logic/gaugeRange';
import { convertFromKmh } from '@/logic/speedUnits';
import { TRANSITION_DURATION_MS } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { GaugeDial } from './GaugeDial';
import { GAUGE_SIZE } from './gaugeGeometry';
import { AppText } from '../ui/AppText';
import { LEFT_TO_RIGHT_STYLE } from '../ui/layoutStyles';

// Each new speed restarts the animation, so a curve that starts slowly would barely move.
const ARC_ANIMATION = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** The dial and the live reading. `scale` is relative to `GAUGE_SIZE`. */
export function SpeedGauge({ scale }: { scale: number }): ReactNode {
  const { translate, formatNumber, unit } = useLocalization();
  const sportId = useSelectedSport();
  const isMeasuring = useMeasurementStatus() === 'measuring';
  const recordKmh = useRecord(sportId)?.maxSpeedKmh;
  const goalKmh = useGoalKmh(sportId);
  const reading = useLiveReading(unit);

  const maximum = getGaugeMaximum(sportId, unit, Math.max(recordKmh ?? 0, goalKmh ?? 0));
  const speedRatio = useSharedValue(0);
  useEffect(() => {
    speedRatio.set(withTiming(Math.min(reading / maximum, 1), ARC_ANIMATION));
  }, [speedRatio, reading, maximum]);

  function getMarkerRatio(speedKmh: number | undefined): number | undefined {
    return speedKmh === undefined ? undefined : convertFromKmh(speedKmh, unit) / maximum;
  }

  const unitLabel = translate(`units.${unit}`);
  const { fontSize, lineHeight } = TEXT_VARIANTS.reading;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={joinSpokenDetails(
        translate('measure.liveSpeed'),
        formatNumber(reading),
        unitLabel,
      )}
      style={[
        LEFT_TO_RIGHT_STYLE,
        { width: GAUGE_SIZE.width * scale, height: GAUGE_SIZE.height * scale },
      ]}
    >
      <GaugeDial
        scale={scale}
        speedRatio={speedRatio}
        recordRatio={getMarkerRatio(recordKmh)}
        goalRatio={getMarkerRatio(goalKmh)}
      />
      <View style={styles.reading}>
        <AppText
          variant="reading"
          color={isMeasuring ? 'textPrimary' : 'textSecondary'}
          style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
        >
          {formatNumber(reading)}
        </AppText>
        <AppText variant="bodyLarge" color="textSecondary" allowFontScaling={false}>
          {unitLabel}
        </AppText>
      </View>
      <View style={styles.limits}>
        {[0, maximum].map((limit) => (
          <AppText
            key={limit}
            variant="axis"
            color="textSecondary"
            align="center"
            style={styles.limit}
          >
            {formatNumber(limit)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { position: 'absolute', top: '36%', left: 0, right: 0, alignItems: 'center' },
  limits: {
    position: 'absolute',
    bottom: '1%',
    left: '11%',
    right: '11%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  limit: { width: '22%' },
});
