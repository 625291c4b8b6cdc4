import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { Quantity } from '@/i18n/quantity';
import type { ColorName } from '@/theme/colors';

import { LineCurve } from './Curves';
import type { PlotPoint } from './plot';
import { AppText } from '../AppText';
import { Dot, DOT_SIZE } from '../Dot';
import { Row } from '../Row';
import { QuantityText } from '../stats/QuantityText';

const DOT_GAP = 6;
const LINE_SYMBOL_WIDTH = 2 * DOT_SIZE;

/** Keeps the round caps of the line inside its `Svg`. */
const LINE_CAP_INSET = 1.5;
const LINE_SYMBOL_POINTS: PlotPoint[] = [
  [LINE_CAP_INSET, DOT_SIZE / 2],
  [LINE_SYMBOL_WIDTH - LINE_CAP_INSET, DOT_SIZE / 2],
];

interface LegendItemProps {
  color: ColorName;
  label: string;
  symbol?: 'dot' | 'line' | 'dashes';
}

export function LegendItem({ color, label, symbol = 'dot' }: LegendItemProps): ReactNode {
  return (
    <Row style={styles.item}>
      {symbol === 'dot' ? (
        <Dot color={color} />
      ) : (
        <Svg width={LINE_SYMBOL_WIDTH} height={DOT_SIZE}>
          <LineCurve points={LINE_SYMBOL_POINTS} color={color} isSecondary={symbol === 'dashes'} />
        </Svg>
      )}
      <AppText variant="unit" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}

/** A legend entry above the value that it stands for. */
export function LegendValue({
  quantity,
  ...itemProps
}: LegendItemProps & { quantity: Quantity }): ReactNode {
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={joinSpokenDetails(itemProps.label, quantity.text)}
    >
      <LegendItem {...itemProps} />
      <View style={styles.value}>
        <QuantityText quantity={quantity} variant="valueSmall" />
      </View>
    </View>
  );
}

export function Legend({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="md" style={styles.legend}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap' },
  item: { columnGap: DOT_GAP },
  value: { paddingStart: DOT_SIZE + DOT_GAP },
});
