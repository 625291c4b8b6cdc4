import { range } from 'd3-array';
import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { computeSwingRank, type Standing } from '@/logic/contests/standings';
import type { Contest } from '@/logic/models/contest';
import type { SwingSummary } from '@/logic/models/swing';
import { BORDER_WIDTH, RADIUS, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { AppText } from '../../ui/AppText';
import { useSurfaceStyles } from '../../ui/cards/useSurfaceStyles';
import { layoutStyles } from '../../ui/layoutStyles';

/** Five three-digit speeds fit the narrowest phone. */
const MAX_COLUMN_COUNT = 5;
const TILE_HEIGHT = 56;

interface TurnSwingTilesProps {
  contest: Contest;
  turnSwings: readonly SwingSummary[];
  standings: readonly Standing[];
}

/** One tile for each swing of a turn: its speed and the rank that it earns, or its number. */
export function TurnSwingTiles({ contest, turnSwings, standings }: TurnSwingTilesProps): ReactNode {
  const { surface, selected } = useSurfaceStyles();
  const styles = useStyles();
  const { translate, formatNumber, formatSpeed } = useLocalization();
  const { turnSwingCount, scoring } = contest;
  const rowCount = Math.ceil(turnSwingCount / MAX_COLUMN_COUNT);
  const rows = chunk(range(turnSwingCount), Math.ceil(turnSwingCount / rowCount));

  function renderTile(swingIndex: number): ReactNode {
    const swing = turnSwings.at(swingIndex);
    if (!swing) {
      return (
        <View
          key={swingIndex}
          aria-hidden
          style={[layoutStyles.centered, styles.tile, styles.pending]}
        >
          <AppText variant="bodyStrong" color="textSecondary">
            {formatNumber(swingIndex + 1)}
          </AppText>
        </View>
      );
    }

    const rank = computeSwingRank(swing, standings, scoring);
    const rankText = translate('ranking.rank', { rank });
    const speed = formatSpeed(swing.maxSpeedKmh);
    return (
      <View
        key={swingIndex}
        accessible
        role="group"
        accessibilityLabel={joinSpokenDetails(
          translate('session.swingNumber', { number: swingIndex + 1 }),
          speed.text,
          rankText,
        )}
        style={[surface, layoutStyles.centered, styles.tile, rank === 1 && selected]}
      >
        <AppText variant="valueSmall" allowFontScaling={false}>
          {speed.value}
        </AppText>
        <AppText variant="unit" color={rank === 1 ? 'accentText' : 'textSecondary'} align="center">
          {rankText}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {rows.map((swingIndexes) => (
        <View key={swingIndexes[0]} style={styles.row}>
          {swingIndexes.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { gap: TIGHT_SPACING.sm },
  row: { flexDirection: 'row', gap: TIGHT_SPACING.sm },
  tile: { flex: 1, minHeight: TILE_HEIGHT, paddingVertical: SPACING.xs },
  pending: {
    borderColor: colors.accentMuted,
    borderRadius: RADIUS.md,
    borderStyle: 'dashed',
    borderWidth: BORDER_WIDTH,
  },
}));
