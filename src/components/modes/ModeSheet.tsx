import InfinityGlyph from 'lucide-react-native/icons/infinity';
import Podium from 'lucide-react-native/icons/podium';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useWorkoutStore } from '@/hooks/useStores';
import { WORKOUT_KINDS, type WorkoutKind } from '@/logic/models/workout';
import { createWorkoutPlan } from '@/logic/workouts/workoutPlans';

import { openContestSetup } from '../contest/navigation';
import { openProgramme } from '../programme/navigation';
import { ProgrammeCard } from '../programme/ProgrammeCard';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/cards/CardList';
import { DetailRow } from '../ui/cards/DetailRow';
import { Sheet, type SheetVisibilityProps } from '../ui/screen/Sheet';
import { CustomVolumeFields } from '../workout/CustomVolumeFields';
import { WORKOUT_GLYPHS } from '../workout/workoutGlyphs';
import { WorkoutPreview } from '../workout/WorkoutPreview';
import { describePlan } from '../workout/workoutTexts';

interface ModeSheetProps extends SheetVisibilityProps {
  closeSheet: (afterDismiss?: () => void) => void;
}

/** Lists the ways to measure. A workout's row replaces the list with that workout's plan. */
export function ModeSheet({ closeSheet, onDismiss, ...sheetProps }: ModeSheetProps): ReactNode {
  const { translate } = useLocalization();
  const sportId = useSelectedSport();
  const { customWorkout } = useSelectedPlayer();
  const startWorkout = useWorkoutStore((state) => state.startWorkout);
  const [previewedKind, setPreviewedKind] = useState<WorkoutKind | null>(null);
  const plans = WORKOUT_KINDS.map((kind) => createWorkoutPlan(kind, sportId, customWorkout));
  const previewedPlan = plans.find(({ kind }) => kind === previewedKind);

  function handleDismiss(): void {
    setPreviewedKind(null);
    onDismiss?.();
  }

  if (previewedPlan) {
    return (
      <Sheet
        title={translate(`workout.kinds.${previewedPlan.kind}`)}
        onBack={() => setPreviewedKind(null)}
        onDismiss={handleDismiss}
        {...sheetProps}
      >
        <WorkoutPreview
          plan={previewedPlan}
          sportId={sportId}
          editor={previewedPlan.kind === 'custom' ? <CustomVolumeFields /> : undefined}
          onStart={() => closeSheet(() => startWorkout(previewedPlan))}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={translate('modes.title')} onDismiss={handleDismiss} {...sheetProps}>
      <CardList>
        <DetailRow
          glyph={InfinityGlyph}
          title={translate('modes.free')}
          details={[translate('modes.freeHint')]}
          isSelected
          onPress={() => closeSheet()}
        />
        <DetailRow
          glyph={Podium}
          title={translate('contest.name')}
          details={[translate('contest.hint')]}
          onPress={() => closeSheet(openContestSetup)}
        />
      </CardList>
      <AppText role="heading" variant="label" color="textSecondary">
        {translate(`modes.workouts.${sportId}`)}
      </AppText>
      <CardList>
        {plans.map((plan) => (
          <DetailRow
            key={plan.kind}
            glyph={WORKOUT_GLYPHS[plan.kind]}
            title={translate(`workout.kinds.${plan.kind}`)}
            details={
              plan.kind === 'custom' && !customWorkout
                ? [translate('workout.customHint')]
                : describePlan(plan, sportId, translate)
            }
            onPress={() => setPreviewedKind(plan.kind)}
          />
        ))}
      </CardList>
      <ProgrammeCard variant="result" onPress={() => closeSheet(openProgramme)} />
    </Sheet>
  );
}
