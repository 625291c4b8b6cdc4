import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { SPEED_FRACTION_DIGIT_COUNT } from '@/logic/speedUnits';
import type { ColorName } from '@/theme/colors';

import { ReadingText } from './ReadingText';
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
  const { formatNumber, formatSpeed } = useLocalization();

  if (speedKmh === null) {
    return (
      <ReadingText color="textSecondary" align="center" scale={scale}>
        {formatNumber(0)}
      </ReadingText>
    );
  }

  const { value } = formatSpeed(speedKmh);
  return (
    <View role="img" accessibilityLabel={value} style={[LEFT_TO_RIGHT_STYLE, styles.digits]}>
      <ReadingText aria-hidden color={color} scale={scale}>
        {value.slice(0, -FRACTION_LENGTH)}
      </ReadingText>
      <ReadingText
        aria-hidden

        color={color}
        scale={scale * FRACTION_SCALE}
      >
        {value.slice(-FRACTION_LENGTH)}
      </ReadingText>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
});
