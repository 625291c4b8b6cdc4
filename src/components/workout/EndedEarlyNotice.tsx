import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { Workout } from '@/logic/models/workout';
import { countPlannedSwings } from '@/logic/workouts/workoutPlans';

import { Banner } from '../ui/cards/Banner';

interface EndedEarlyNoticeProps {
  workout: Workout;
  swingCount: number;
}

/** Renders nothing for a workout that is active or completed. */
export function EndedEarlyNotice({ workout, swingCount }: EndedEarlyNoticeProps): ReactNode {
  const { translate } = useLocalization();
  if (workout.status !== 'endedEarly') return null;
  const counts = { done: swingCount, count: countPlannedSwings(workout.plan) };

  return <Banner glyph={Flag} message={translate('workout.summary.endedEarly', counts)} />;
}
