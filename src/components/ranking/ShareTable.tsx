import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayer } from '@/hooks/usePlayer';
import { createStylesHook } from '@/hooks/useTheme';
import type { RankedScore } from '@/logic/stats/ranking';
import { BORDER_WIDTH, SPACING } from '@/theme/metrics';

import { ChangeText } from './ChangeText';
import { ShareCardName } from './ShareCardName';
import type { TableDensity } from './tableLayout';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';

const ROW_LAYOUTS = {
  spacious: {
    gap: 'md',
    rankWidth: 12,
    speedWidth: 48,
    nameVariant: 'bodyStrong',
    speedVariant: 'valueSmall',
  },
  regular: {
    gap: 'sm',
    rankWidth: 18,
    speedWidth: 44,
    nameVariant: 'captionStrong',
    speedVariant: 'bodyStrong',
  },
  compact: {
    gap: 'xs',
    rankWidth: 20,
    speedWidth: 24,
    nameVariant: 'unit',
    speedVariant: 'iconLabel',
  },
} as const;

function ShareTableRow({
  score,
  density,
}: {
  score: RankedScore;
  density: TableDensity;
}): ReactNode {
  const { formatNumber, formatSpeed } = useLocalization();
  const { playerId, rank, speedKmh, change } = score;
  const player = usePlayer(playerId);
  const { gap, rankWidth, speedWidth, nameVariant, speedVariant } = ROW_LAYOUTS[density];
  const isSpacious = density === 'spacious';

  return (
    <Row gap={gap}>
      <AppText
        variant={nameVariant}
        color={rank === 1 ? 'accentText' : 'textSecondary'}
        style={{ minWidth: rankWidth }}
      >
        {formatNumber(rank)}
      </AppText>
      {isSpacious && <PlayerAvatar player={player} size="sm" />}
      <View style={layoutStyles.fill}>
        <ShareCardName player={player} variant={nameVariant} numberOfLines={isSpacious ? 2 : 1} />
      </View>
      {change && density === 'regular' && <ChangeText change={change} variant="caption" />}
      <View style={{ minWidth: speedWidth }}>
        <AppText
          variant={speedVariant}
          color={rank === 1 ? 'accentText' : 'textPrimary'}
          align="end"
        >
          {formatSpeed(speedKmh).value}
        </AppText>
        {change && isSpacious && <ChangeText change={change} variant="unit" align="end" />}
      </View>
    </Row>
  );
}

interface ShareTableProps {
  /** The first is the longest. */
  columns: readonly RankedScore[][];
  density: TableDensity;
}

/** Fills the free height of a share card. The rows divide that height, so none is cut off. */
export function ShareTable({ columns, density }: ShareTableProps): ReactNode {
  const styles = useStyles();
  const rowHeight = `${100 / columns[0].length}%` as const;

  return (
    <View style={styles.table}>
      {columns.map((scores, columnIndex) => (
        <View
          key={columnIndex}
          style={[layoutStyles.fill, columnIndex > 0 && styles.dividedColumn]}
        >
          {scores.map((score) => (
            <View
              key={score.playerId}
              style={[
                styles.row,
                density !== 'compact' && styles.dividedRow,
                { height: rowHeight },
              ]}
            >
              <ShareTableRow score={score} density={density} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { flex: 1, flexDirection: 'row', gap: SPACING.sm, marginVertical: SPACING.sm },
  dividedColumn: {
    paddingStart: SPACING.sm,
    borderStartWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  row: { justifyContent: 'center' },
  dividedRow: { borderTopWidth: BORDER_WIDTH, borderColor: colors.border },
}));
