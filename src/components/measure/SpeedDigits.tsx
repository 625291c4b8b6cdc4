import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { SPEED_FRACTION_DIGIT_COUNT } from '@/logic/speedUnits';
import type { ColorName } from '@/theme/colors';
import { getTextStyle, TEXT_VARIANTS } from '@/theme/typography';

import { AppText } from '../ui/AppText';
import { LEFT_TO_RIGHT_STYLE } from '../ui/layoutStyles';

/** The decimal separator and the digits after it. */
const FRACTION_LENGTH = 1 + SPEED_FRACTION_DIGIT_COUNT;
const FRACTION_SCALE = 0.5;

interface SpeedDigitsProps {
  /** Renders as a muted zero when null. */
  speedKmh: number | null;
  color: ColorName;
  /** Relative to the `reading` text variant. */
  scale: number;
}

/** The digits of the large reading, with a smaller fraction. */
export function SpeedDigits({ speedKmh, color, scale }: SpeedDigitsProps): ReactNode {
  const { formatNumber, formatSpeed, writingSystem } = useLocalization();

  function getSizeStyle(textScale: number): TextStyle {
    const { fontSize, lineHeight } = TEXT_VARIANTS.reading;
    const { letterSpacing = 0 } = getTextStyle('reading', writingSystem);
    return {
      fontSize: fontSize * textScale,
      lineHeight: lineHeight * textScale,
      letterSpacing: letterSpacing * textScale,
    };
  }

  if (speedKmh === null) {
    return (
      <AppText variant="reading" color="textSecondary" align="center" style={getSizeStyle(scale)}>
        {formatNumber(0)}
      </AppText>
    );
  }

  const { value } = formatSpeed(speedKmh);
  return (
    <View role="img" accessibilityLabel={value} style={[LEFT_TO_RIGHT_STYLE, styles.digits]}>
      <AppText aria-hidden variant="reading" color={color} style={getSizeStyle(scale)}>
        {value.slice(0, -FRACTION_LENGTH)}
      </AppText>
      <AppText
        aria-hidden
        variant="reading"
        color={color}
        style={getSizeStyle(scale * FRACTION_SCALE)}
      >
        {value.slice(-FRACTION_LENGTH)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
});
