import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useWorkoutStore } from '@/hooks/useStores';
import type { SportId } from '@/logic/models/sport';
import type { WorkoutPlan } from '@/logic/models/workout';

import { returnToMeasure } from '../shell/navigation';
import { Sheet, type SheetVisibilityProps } from '../ui/screen/Sheet';
import { WorkoutPreview } from '../workout/WorkoutPreview';

interface NextWorkoutSheetProps extends SheetVisibilityProps {
  plan: WorkoutPlan;
  sportId: SportId;
  closeSheet: (afterDismiss: () => void) => void;
}

/** Previews `plan`, and starts it on Measure. */
export function NextWorkoutSheet({
  plan,
  sportId,
  closeSheet,
  ...sheetProps
}: NextWorkoutSheetProps): ReactNode {
  const { translate } = useLocalization();
  const startWorkout = useWorkoutStore((state) => state.startWorkout);

  function startOnMeasure(): void {
    returnToMeasure();
    startWorkout(plan);
  }

  return (
    <Sheet title={translate(`workout.kinds.${plan.kind}`)} {...sheetProps}>
      <WorkoutPreview plan={plan} sportId={sportId} onStart={() => closeSheet(startOnMeasure)} />
    </Sheet>
  );
}
