import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { Quantity } from '@/i18n/quantity';
import type { ColorName } from '@/theme/colors';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { isLongQuantity, QuantityText } from './QuantityText';
import { useSurfaceStyles } from '../cards/useSurfaceStyles';
import { TextColumn } from '../TextColumn';

/** Three tiles fit on the narrowest phone. */
const MIN_TILE_WIDTH = 90;

/** On a narrower screen, a three-digit speed and its unit need the small value size. */
const MIN_REGULAR_SCREEN_WIDTH = 390;

interface StatTileProps {
  label: string;
  quantity: Quantity | undefined;
  color?: ColorName;
}

export function StatTile({ label, quantity, color }: StatTileProps): ReactNode {
  const { surface } = useSurfaceStyles();
  const { translate } = useLocalization();
  const isNarrow = useSafeAreaFrame().width < MIN_REGULAR_SCREEN_WIDTH;
  const isCompact = useIsCompactScreen();
  const variant = isNarrow || isLongQuantity(quantity) ? 'valueSmall' : 'value';

  return (
    <TextColumn
      minWidth={MIN_TILE_WIDTH}
      accessible
      role="group"
      accessibilityLabel={joinSpokenDetails(label, quantity?.text ?? translate('common.noValue'))}
      style={[surface, styles.tile, isCompact && styles.compactTile, isNarrow && styles.narrowTile]}
    >
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <QuantityText quantity={quantity} variant={variant} color={color} />
    </TextColumn>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'space-between',
    paddingVertical: TIGHT_SPACING.md,
    paddingStart: TIGHT_SPACING.md,
    paddingEnd: TIGHT_SPACING.xs,
  },
  narrowTile: { paddingStart: SPACING.sm },
  compactTile: { paddingVertical: TIGHT_SPACING.sm },
});
