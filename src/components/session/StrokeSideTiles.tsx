import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { strokeSideSchema, type SwingSummary } from '@/logic/models/swing';
import { computeSpeedStats } from '@/logic/stats/speedStats';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { TileGrid } from '../ui/stats/TileGrid';
import { TextColumn } from '../ui/TextColumn';

/** Compares forehands with backhands. Renders nothing if no swing has a stroke side. */
export function StrokeSideTiles({ swings }: { swings: SwingSummary[] }): ReactNode {
  const { surface } = useSurfaceStyles();
  const { translate, formatSpeed } = useLocalization();
  const sides = strokeSideSchema.options
    .map((side) => ({
      side,
      ...computeSpeedStats(swings.filter((swing) => swing.strokeSide === side)),
    }))
    .filter(({ swingCount }) => swingCount > 0);
  if (sides.length === 0) return null;

  return (
    <TileGrid>
      {sides.map(({ side, swingCount, bestKmh, averageKmh }) => (
        <TextColumn key={side} accessible style={[surface, styles.tile]}>
          <AppText variant="label" color="textSecondary">
            {translate(`strokeSides.${side}`)}
          </AppText>
          <AppText variant="button">
            {translate('common.swingCount', { count: swingCount })}
          </AppText>
          <AppText variant="caption" color="accentText">
            {translate('session.bestSpeed', { speed: formatSpeed(bestKmh).text })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {translate('session.averageSpeed', { speed: formatSpeed(averageKmh).text })}
          </AppText>
        </TextColumn>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { gap: TIGHT_SPACING.xs, padding: SPACING.md },
});
