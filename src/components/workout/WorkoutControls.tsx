import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useWorkoutStore } from '@/hooks/useStores';

import { ControlBar } from '../measure/ControlBar';
import { StartGlyph } from '../measure/MeasureControls';
import { SpeechButton } from '../measure/SpeechButton';
import { EndModeSheet } from '../modes/EndModeSheet';
import { openSession } from '../shell/navigation';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { useSheet } from '../ui/screen/useSheet';

interface WorkoutControlsProps {
  sessionId: string;
  hasSwings: boolean;
  isPaused: boolean;
}

/** Ending asks first and leads to the summary, unless the workout has no swings yet. */
export function WorkoutControls({
  sessionId,
  hasSwings,
  isPaused,
}: WorkoutControlsProps): ReactNode {
  const { translate } = useLocalization();
  const resumeWorkout = useWorkoutStore((state) => state.resumeWorkout);
  const endWorkout = useWorkoutStore((state) => state.endWorkout);
  const { sheetProps, openSheet, closeSheet } = useSheet();

  function endWithSummary(): void {
    endWorkout();
    openSession(sessionId);
  }

  return (
    <ControlBar>
      {!isPaused && <SpeechButton />}
      <Button
        variant="secondary"
        label={translate('workout.end')}
        onPress={hasSwings ? openSheet : endWorkout}
        style={layoutStyles.fill}
      />
      {isPaused && (
        <Button
          glyph={StartGlyph}
          label={translate('measure.resume')}
          onPress={resumeWorkout}
          style={layoutStyles.fill}
        />
      )}
      <EndModeSheet
        {...sheetProps}
        modeKind="workout"
        message={translate('workout.endHint')}
        onConfirm={() => closeSheet(endWithSummary)}
      />
    </ControlBar>
  );
}
