import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '@/i18n/quantity';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';

export const NO_VALUE = '–';
/** As many as in "148.8" and "km/h". */
const MAX_SHORT_CHARACTER_COUNT = 9;

const LARGE_UNIT = { variant: 'bodyLarge', gap: SPACING.sm } as const;
const SMALL_UNIT = { variant: 'unit', gap: SPACING.xs } as const;
const UNIT_LAYOUTS = {
  reading: LARGE_UNIT,
  metric: LARGE_UNIT,
  value: SMALL_UNIT,
  valueSmall: SMALL_UNIT,
};

/** Returns true if `quantity` needs the variant `valueSmall` to fit a third of the screen. */
export function isLongQuantity(quantity: Quantity | undefined): boolean {
  if (!quantity) return false;
  return quantity.value.length + quantity.unit.length > MAX_SHORT_CHARACTER_COUNT;
}

interface QuantityTextProps {
  /** Renders as a dash when absent. */
  quantity: Quantity | undefined;
  variant?: keyof typeof UNIT_LAYOUTS;
  color?: ColorName;
}

/** A large number with its small unit on the same baseline, or under it if that does not fit. */
export function QuantityText({ quantity, variant = 'value', color }: QuantityTextProps): ReactNode {
  const unitLayout = UNIT_LAYOUTS[variant];

  return (
    <View style={[styles.quantity, { columnGap: unitLayout.gap }]}>
      <AppText variant={variant} color={quantity ? color : 'textSecondary'}>
        {quantity?.value ?? NO_VALUE}
      </AppText>
      {quantity?.unit ? (
        <AppText variant={unitLayout.variant} color="textSecondary">
          {quantity.unit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
