import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { SPEED_FRACTION_DIGIT_COUNT } from '@/logic/speedUnits';
import type { ColorName } from '@/theme/colors';

import { ReadingText } from './ReadingText';
import { LEFT_TO_RIGHT_STYLE } from '../ui/layoutStyles';
import { NO_VALUE } from '../ui/stats/QuantityText';

/** The decimal separator and the digits after it. */
const FRACTION_LENGTH = 1 + SPEED_FRACTION_DIGIT_COUNT;
const FRACTION_SCALE = 0.5;

/** The Arabic-Indic and Persian zeros, which are dots and do not read as a figure on their own. */
const DOT_ZERO_PATTERN = /[\u0660\u06F0]/;

interface SpeedDigitsProps {
  /** Renders as a muted zero or dash when null. */
  speedKmh: number | null;
  color: ColorName;
  /** Relative to the `reading` text variant. */
  scale: number;
}

/** The digits of the large reading, with a smaller fraction. */
export function SpeedDigits({ speedKmh, color, scale }: SpeedDigitsProps): ReactNode {
  const { formatNumber, formatSpeed } = useLocalization();

  if (speedKmh === null) {
    return (
      <ReadingText testID="empty-reading" color="textSecondary" align="center" scale={scale}>
        {formatNumber(0).replace(DOT_ZERO_PATTERN, NO_VALUE)}
      </ReadingText>
    );
  }

  const { value } = formatSpeed(speedKmh);
  return (
    <View role="img" accessibilityLabel={value} style={[LEFT_TO_RIGHT_STYLE, styles.digits]}>
      <ReadingText aria-hidden color={color} scale={scale}>
        {value.slice(0, -FRACTION_LENGTH)}
      </ReadingText>
      <ReadingText aria-hidden color={color} scale={scale * FRACTION_SCALE}>
        {value.slice(-FRACTION_LENGTH)}
      </ReadingText>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
});
