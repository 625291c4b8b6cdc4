import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useWorkoutStore } from '@/hooks/useStores';
import type { SportId } from '@/logic/models/sport';
import type { WorkoutPlan } from '@/logic/models/workout';

import { returnToMeasure } from './navigation';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';
import { WorkoutPreview } from '../workout/WorkoutPreview';

interface NextWorkoutButtonProps {
  plan: WorkoutPlan;
  sportId: SportId;
  /** False while a rest is suggested. */
  isDue: boolean;
}

/** Previews `plan`, and starts it on Measure. */
export function NextWorkoutButton({ plan, sportId, isDue }: NextWorkoutButtonProps): ReactNode {
  const { translate } = useLocalization();
  const startWorkout = useWorkoutStore((state) => state.startWorkout);
  const { sheetProps, openSheet, closeSheet } = useSheet();

  function startOnMeasure(): void {
    returnToMeasure();
    startWorkout(plan);
  }

  return (
    <>
      <Button
        variant={isDue ? 'primary' : 'secondary'}
        glyph={Play}
        label={translate(isDue ? 'programme.openWorkout' : 'programme.trainAnyway')}
        onPress={openSheet}
      />
      <Sheet title={translate(`workout.kinds.${plan.kind}`)} {...sheetProps}>
        <WorkoutPreview plan={plan} sportId={sportId} onStart={() => closeSheet(startOnMeasure)} />
      </Sheet>
    </>
  );
}
