import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { SwingSummary } from '@/logic/models/swing';
import { computeSideResults } from '@/logic/workouts/setResults';

import { SidesCard } from '../session/SidesCard';

/** Compares the usual side with the other. Renders nothing unless both have swings. */
export function WorkoutSidesCard({ swings }: { swings: SwingSummary[] }): ReactNode {
  const { translate } = useLocalization();
  const sides = computeSideResults(swings).map((result) => ({
    ...result,
    label: translate(`workout.instructions.${result.side}`),
  }));

  return <SidesCard title={translate('workout.summary.sides')} sides={sides} />;
}
