import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { WorkoutPlan } from '@/logic/models/workout';
import { getSetInstruction } from '@/logic/workouts/workoutPlans';

import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

/** The number of a set and its instruction. It takes the free width of a row. */
export function SetName({ plan, setIndex }: { plan: WorkoutPlan; setIndex: number }): ReactNode {
  const { translate } = useLocalization();

  return (
    <Row style={styles.name}>
      <AppText variant="bodyStrong">
        {translate('workout.setNumber', { number: setIndex + 1 })}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {translate(`workout.instructions.${getSetInstruction(plan, setIndex)}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, flexWrap: 'wrap', alignItems: 'baseline' },
});
