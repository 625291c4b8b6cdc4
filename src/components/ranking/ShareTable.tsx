import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayer } from '@/hooks/usePlayer';
import { createStylesHook } from '@/hooks/useTheme';
import { isImprovement, type RankedScore } from '@/logic/stats/ranking';
import { BORDER_WIDTH, SPACING } from '@/theme/metrics';

import type { TableDensity } from './tableLayout';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { PlayerName } from '../players/PlayerName';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';

const ROW_LAYOUTS = {
  spacious: { gap: 'md', rankWidth: 12, nameVariant: 'bodyStrong', speedVariant: 'value' },
  regular: { gap: 'sm', rankWidth: 18, nameVariant: 'captionStrong', speedVariant: 'bodyStrong' },
  compact: { gap: 'xs', rankWidth: 22, nameVariant: 'unit', speedVariant: 'iconLabel' },
} as const;

/** A shorter table keeps the row height of this many rows. */
const MIN_ROW_COUNT = 4;

function ShareTableRow({
  score,
  density,
}: {
  score: RankedScore;
  density: TableDensity;
}): ReactNode {
  const { formatNumber, formatSpeed, formatSpeedDifference } = useLocalization();
  const { playerId, rank, speedKmh, change } = score;
  const player = usePlayer(playerId);
  const { gap, rankWidth, nameVariant, speedVariant } = ROW_LAYOUTS[density];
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
      <PlayerName
        player={player}
        variant={nameVariant}
        numberOfLines={isSpacious ? 2 : 1}
        style={layoutStyles.fill}
      />
      {change && density !== 'compact' && (
        <AppText variant="caption" color={isImprovement(change) ? 'success' : 'textSecondary'}>
          {formatSpeedDifference(change.speedKmh, change.baselineKmh).value}
        </AppText>
      )}
      <AppText variant={speedVariant} color={rank === 1 ? 'accentText' : 'textPrimary'}>
        {formatSpeed(speedKmh).value}
      </AppText>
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
  const rowHeight = `${100 / Math.max(columns[0].length, MIN_ROW_COUNT)}%` as const;

  return (
    <View style={styles.table}>
      {columns.map((scores) => (
        <View key={scores[0].playerId} style={layoutStyles.fill}>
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
  table: { flex: 1, flexDirection: 'row', gap: SPACING.lg, marginVertical: SPACING.sm },
  row: { justifyContent: 'center' },
  dividedRow: { borderTopWidth: BORDER_WIDTH, borderColor: colors.border },
}));
