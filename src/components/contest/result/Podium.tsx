import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useColors } from '@/hooks/useTheme';
import { arrangePodium, type PodiumStep } from '@/logic/contests/podium';
import type { Standing } from '@/logic/contests/standings';
import { RADIUS, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { PodiumPlayers } from './PodiumPlayers';
import { AppText, FontScalingContext } from '../../ui/AppText';

/** By rank, from the first. */
const STEP_APPEARANCES = [
  { fill: 'accent', text: 'accentText', extraHeight: 64 },
  { fill: 'silver', text: 'silver', extraHeight: 28 },
  { fill: 'bronze', text: 'bronze', extraHeight: 0 },
] as const;

const BASE_STEP_HEIGHT = 92;
const MAX_STEP_WIDTH = 176;

function Step({ rank, speedKmh }: PodiumStep): ReactNode {
  const colors = useColors();
  const { formatNumber, formatSpeed } = useLocalization();
  const { fill, text, extraHeight } = STEP_APPEARANCES[rank - 1];
  const minHeight = BASE_STEP_HEIGHT + extraHeight * (useIsCompactScreen() ? 0.5 : 1);
  const speed = formatSpeed(speedKmh);

  return (
    <View style={[styles.step, { minHeight }]}>
      <LinearGradient
        colors={[colors[fill], colors.background]}
        style={[StyleSheet.absoluteFill, styles.tint]}
      />
      <View style={[styles.edge, { backgroundColor: colors[fill] }]} />
      <AppText variant="value">{speed.value}</AppText>
      <AppText variant="unit">{speed.unit}</AppText>
      <AppText variant={rank === 1 ? 'screenTitle' : 'headerTitle'} color={text}>
        {formatNumber(rank)}
      </AppText>
    </View>
  );
}

interface PodiumProps {
  standings: readonly Standing[];
  isCelebrating: boolean;
}

/** The first three ranks. It is decorative, because the table under it has the same facts. */
export function Podium({ standings, isCelebrating }: PodiumProps): ReactNode {
  return (
    <View aria-hidden testID="podium" style={styles.podium}>
      <FontScalingContext value={false}>
        {arrangePodium(standings).map((step) => (
          <View key={step.playerIds[0]} style={styles.column}>
            <PodiumPlayers
              playerIds={step.playerIds}
              isFirst={step.rank === 1}
              isCelebrating={isCelebrating}
            />
            <Step {...step} />
          </View>
        ))}
      </FontScalingContext>
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: TIGHT_SPACING.sm,
    paddingTop: SPACING.md,
  },
  column: { flex: 1, maxWidth: MAX_STEP_WIDTH, gap: TIGHT_SPACING.sm },
  step: {
    alignItems: 'center',
    borderTopLeftRadius: RADIUS.sm,
    borderTopRightRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  tint: { opacity: 0.3 },
  edge: { alignSelf: 'stretch', height: 3, marginBottom: SPACING.sm },
});
