import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useColors } from '@/hooks/useTheme';
import type { SportId } from '@/logic/models/sport';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

import { RecordHeadline } from './RecordHeadline';
import { GoalSection } from '../goal/GoalSection';

export function RecordAndGoalCard({ sportId }: { sportId: SportId }): ReactNode {
  const colors = useColors();
  const styles = useStyles();

  return (
    <LinearGradient
      colors={[colors.accentSurface, colors.surface]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <RecordHeadline sportId={sportId} />
      <View style={styles.divider} />
      <GoalSection sportId={sportId} />
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.md,
    borderColor: colors.accentMuted,
    borderRadius: RADIUS.md,
    borderWidth: BORDER_WIDTH,
  },
  divider: { height: BORDER_WIDTH, backgroundColor: colors.accentGlow },
}));
