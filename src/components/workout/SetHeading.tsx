import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import type { WorkoutPlan } from '@/logic/models/workout';
import type { SetResult } from '@/logic/workouts/setResults';
import { SPACING } from '@/theme/metrics';

import { SetName } from './SetName';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

interface SetHeadingProps {
  plan: WorkoutPlan;
  result: SetResult;
}

/** The name and the results of a set, above its swings in a session's list. */
export function SetHeading({ plan, result }: SetHeadingProps): ReactNode {
  const styles = useStyles();
  const { translate, formatSpeed } = useLocalization();

  return (
    <Row accessible role="heading" style={styles.heading}>
      <SetName plan={plan} setIndex={result.setIndex} />
      <View>
        <AppText variant="captionStrong" align="end">
          {translate('session.bestSpeed', { speed: formatSpeed(result.bestKmh).value })}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="end">
          {translate('session.averageSpeed', { speed: formatSpeed(result.averageKmh).value })}
        </AppText>
      </View>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
