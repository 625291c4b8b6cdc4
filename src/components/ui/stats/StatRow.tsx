import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import type { Quantity } from '@/i18n/quantity';
import type { ColorName } from '@/theme/colors';
import { BORDER_WIDTH, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { UserText } from '../UserText';
import { isLongQuantity, QuantityText } from './QuantityText';
import { AppText } from '../AppText';
import { TextColumn } from '../TextColumn';

/** Three columns fit on the narrowest phone. */
const MIN_COLUMN_WIDTH = 90;

export interface Stat {
  label: string;
  /** Shown after `label`. */
  playerName?: string;
  quantity: Quantity | undefined;
  color?: ColorName;
}

function StatLabel({ label, playerName }: Pick<Stat, 'label' | 'playerName'>): ReactNode {
  const TextComponent = playerName === undefined ? AppText : UserText;

  return (
    <TextComponent variant="unit" color="textSecondary" align="center">
      {joinDetails(label, playerName)}
    </TextComponent>
  );
}

/** Secondary figures in columns between hairlines. With large system text, the columns wrap. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const styles = useStyles();
  const { translate } = useLocalization();
  const hasLongQuantity = stats.some(({ quantity }) => isLongQuantity(quantity));

  return (
    <View style={styles.row}>
      {stats.map(({ label, playerName, quantity, color }) => (
        <TextColumn
          key={label}
          minWidth={MIN_COLUMN_WIDTH}
          accessible
          role="group"
          accessibilityLabel={joinSpokenDetails(
            label,
            playerName,
            quantity?.text ?? translate('common.noValue'),
          )}
          style={styles.column}
        >
          <QuantityText
            quantity={quantity}
            variant={hasLongQuantity ? 'valueSmall' : 'value'}
            color={color}
          />
          <StatLabel label={label} playerName={playerName} />
        </TextColumn>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, overflow: 'hidden' },
  column: {
    alignItems: 'center',
    paddingHorizontal: TIGHT_SPACING.xs,
    borderColor: colors.border,
    borderStartWidth: BORDER_WIDTH,
    // Moves the hairline of each line's first column outside the row, which clips it.
    marginStart: -BORDER_WIDTH,
  },
}));
