import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '@/i18n/quantity';
import type { ColorName } from '@/theme/colors';

import { AppText } from './AppText';

const NO_VALUE = '–';

const UNIT_VARIANTS = {
  reading: 'bodyLarge',
  metric: 'bodyLarge',
  value: 'unit',
  valueSmall: 'unit',
} as const;

interface QuantityTextProps {
  /** Renders as a dash when absent. */
  quantity: Quantity | undefined;
  variant?: keyof typeof UNIT_VARIANTS;
  color?: ColorName;
}

/** A large number with its small unit on the same baseline. */
export function QuantityText({ quantity, variant = 'value', color }: QuantityTextProps): ReactNode {
  return (
    <View style={styles.quantity}>
      <AppText variant={variant} color={quantity ? color : 'textSecondary'}>
        {quantity?.value ?? NO_VALUE}
      </AppText>
      {quantity?.unit ? (
        <AppText variant={UNIT_VARIANTS[variant]} color="textSecondary">
          {quantity.unit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
