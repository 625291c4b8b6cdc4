import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { Quantity } from '@/i18n/quantity';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { useSurfaceStyles } from './Card';
import { QuantityText } from './QuantityText';
import { TextColumn } from './TextColumn';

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
      <QuantityText quantity={quantity} variant={isNarrow ? 'valueSmall' : 'value'} color={color} />
    </TextColumn>
  );
}

export function TileGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingVertical: SPACING.md - 2,
    paddingStart: SPACING.md,
    paddingEnd: 2,
  },
  narrowTile: { paddingStart: SPACING.sm },
  compactTile: { paddingVertical: SPACING.sm - 2 },
});
