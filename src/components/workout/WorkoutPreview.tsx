import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHasSensors } from '@/hooks/useHasSensors';
import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStore } from '@/hooks/useStores';
import { formatMinutes } from '@/i18n/formatMinutes';
import type { Quantity } from '@/i18n/quantity';
import type { SportId } from '@/logic/models/sport';
import type { WorkoutPlan } from '@/logic/models/workout';
import { countPlannedSwings, estimateWorkoutMinutes } from '@/logic/workouts/workoutPlans';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { SetName } from './SetName';
import { formatRestTime } from './workoutTexts';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Banner } from '../ui/cards/Banner';
import { CardList } from '../ui/cards/CardList';
import { Row } from '../ui/Row';
import { StatRow, type Stat } from '../ui/stats/StatRow';

interface PlanProps {
  plan: WorkoutPlan;
  sportId: SportId;
}

interface WorkoutPreviewProps extends PlanProps {
  /** Controls that change `plan`. They replace the list of sets. */
  editor?: ReactNode;
  onStart: () => void;
}

/** The contents of a sheet that shows a workout's purpose, length and sets before it starts. */
export function WorkoutPreview({ plan, sportId, editor, onStart }: WorkoutPreviewProps): ReactNode {
  const { translate } = useLocalization();
  const hasSensors = useHasSensors();
  const isWatchSource = useMeasurementStore((state) => state.source === 'watch');

  return (
    <>
      <AppText color="textSecondary">{translate(`workout.purpose.${plan.kind}`)}</AppText>
      <PlanTotals plan={plan} sportId={sportId} />
      {editor ?? (
        <CardList>
          {plan.sets.map(({ swingCount }, setIndex) => (
            <Row key={setIndex} accessible style={styles.set}>
              <SetName plan={plan} setIndex={setIndex} />
              <AppText variant="caption">
                {translate('common.swingCount', { count: swingCount })}
              </AppText>
            </Row>
          ))}
        </CardList>
      )}
      {!hasSensors && <Banner tone="error" message={translate('measure.sensorsUnavailable')} />}
      {isWatchSource && hasSensors && <Banner message={translate('workout.usesPhone')} />}
      <Button label={translate('workout.start')} isDisabled={!hasSensors} onPress={onStart} />
    </>
  );
}

function createTextQuantity(text: string): Quantity {
  return { value: text, unit: '', text };
}

function PlanTotals({ plan, sportId }: PlanProps): ReactNode {
  const { translate, formatCount, formatNumber } = useLocalization();
  const length = formatMinutes(estimateWorkoutMinutes(plan, sportId), translate);
  const stats: Stat[] = [
    { label: translate('workout.length'), quantity: createTextQuantity(length) },
    { label: translate('measure.swings'), quantity: formatCount(countPlannedSwings(plan)) },
  ];
  const lastRestMs = plan.sets.at(-2)?.restMs;
  if (lastRestMs !== undefined) {
    const quantity = createTextQuantity(formatRestTime(lastRestMs, formatNumber));
    stats.push({ label: translate('workout.rest'), quantity });
  }

  return <StatRow stats={stats} />;
}

const styles = StyleSheet.create({
  set: { paddingHorizontal: SPACING.md, paddingVertical: TIGHT_SPACING.md },
});
