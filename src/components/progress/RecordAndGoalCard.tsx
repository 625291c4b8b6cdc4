import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import type { SportId } from '@/logic/models/sport';
import { BORDER_WIDTH } from '@/theme/metrics';

import { RecordHeadline } from './RecordHeadline';
import { GoalSection } from '../goal/GoalSection';
import { AccentCard } from '../ui/cards/AccentCard';

export function RecordAndGoalCard({ sportId }: { sportId: SportId }): ReactNode {
  const styles = useStyles();

  return (
    <AccentCard>
      <RecordHeadline sportId={sportId} />
      <View style={styles.divider} />
      <GoalSection sportId={sportId} />
    </AccentCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: BORDER_WIDTH, backgroundColor: colors.accentGlow },
}));
