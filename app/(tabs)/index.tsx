import type { ReactNode } from 'react';

import { FreeSwingsView } from '@/components/measure/FreeSwingsView';
import { Screen } from '@/components/ui/screen/Screen';
import { useSummaryOnCompletion } from '@/components/workout/useSummaryOnCompletion';
import { WorkoutView } from '@/components/workout/WorkoutView';
import { useWorkoutStore } from '@/hooks/useStores';

export default function MeasureScreen(): ReactNode {
  const activeWorkout = useWorkoutStore((state) => state.activeWorkout);
  useSummaryOnCompletion();

  return (
    <Screen>{activeWorkout ? <WorkoutView session={activeWorkout} /> : <FreeSwingsView />}</Screen>
  );
}
