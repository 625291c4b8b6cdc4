import type { ReactNode } from 'react';

import { ContestView } from '@/components/contest/play/ContestView';
import { useResultOnEnd } from '@/components/contest/play/useResultOnEnd';
import { FreeSwingsView } from '@/components/measure/FreeSwingsView';
import { Screen } from '@/components/ui/screen/Screen';
import { useSummaryOnCompletion } from '@/components/workout/useSummaryOnCompletion';
import { WorkoutView } from '@/components/workout/WorkoutView';
import { useContestStore, useWorkoutStore } from '@/hooks/useStores';

export default function MeasureScreen(): ReactNode {
  const activeWorkout = useWorkoutStore((state) => state.activeWorkout);
  const activeContest = useContestStore((state) => state.activeContest);
  useSummaryOnCompletion();
  useResultOnEnd();

  function renderMode(): ReactNode {
    if (activeContest) return <ContestView contest={activeContest} />;
    return activeWorkout ? <WorkoutView session={activeWorkout} /> : <FreeSwingsView />;
  }

  return <Screen>{renderMode()}</Screen>;
}
