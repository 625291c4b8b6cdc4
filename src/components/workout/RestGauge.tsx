import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useColors } from '@/hooks/useTheme';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { WorkoutRest } from '@/logic/models/workout';

import { useRemainingRestMs } from './useRemainingRestMs';
import { formatRestTime } from './workoutTexts';
import { GaugeArc } from '../measure/gauge/GaugeArc';
import { GaugeFace } from '../measure/gauge/GaugeFace';
import { ReadingText } from '../measure/ReadingText';
import { AppText, FontScalingContext } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';

/** Keeps the minutes and seconds clear of the ticks. */
const DIGIT_SCALE = 0.9;

interface RestGaugeProps {
  rest: WorkoutRest;
  /** Relative to `GAUGE_SIZE`. */
  scale: number;
}

/** Counts a rest down. */
export function RestGauge({ rest, scale }: RestGaugeProps): ReactNode {
  const colors = useColors();
  const { translate, formatNumber } = useLocalization();
  const remainingMs = useRemainingRestMs(rest);
  const label = translate('workout.rest');
  const time = formatRestTime(remainingMs, formatNumber);

  return (
    <GaugeFace accessibilityLabel={joinSpokenDetails(label, time)} scale={scale}>
      <GaugeArc
        ratio={remainingMs === 0 ? 0 : Math.min(remainingMs / rest.durationMs, 1)}
        startColor={colors.restDeep}
        endColor={colors.restBright}
        glowColor={colors.restGlow}
        scale={scale}
      />
      <FontScalingContext value={false}>
        <View style={[layoutStyles.overlay, layoutStyles.centered, styles.reading]}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <ReadingText scale={scale * DIGIT_SCALE}>{time}</ReadingText>
        </View>
      </FontScalingContext>
    </GaugeFace>
  );
}

const styles = StyleSheet.create({
  reading: { top: '32%' },
});
