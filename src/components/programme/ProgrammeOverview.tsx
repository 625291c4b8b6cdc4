import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { ProgrammeProgress } from '@/logic/programme/programmeProgress';

import { NextStepCard } from './NextStepCard';
import { NextWorkoutSheet } from './NextWorkoutSheet';
import { ProgrammeShareCard } from './ProgrammeShareCard';
import { describeDoneCount, describeStage, getHeadline } from './programmeTexts';
import { TestsCard } from './TestsCard';
import { WeekList } from './WeekList';
import { WorkoutPips } from './WorkoutPips';
import { ShareButton } from '../share/ShareButton';
import { StorageNotice } from '../storage/StorageNotice';
import { ToastSpacer } from '../toasts/ToastSpacer';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ScreenFooter, ScreenScrollView } from '../ui/screen/Screen';
import { useSheet } from '../ui/screen/useSheet';
import { Headline } from '../ui/stats/Headline';

/** A started programme: its result so far, the next step, the tests and the weeks. */
export function ProgrammeOverview({ progress }: { progress: ProgrammeProgress }): ReactNode {
  const localization = useLocalization();
  const { translate } = localization;
  const { sportId, workouts, nextWorkout, readiness } = progress;
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const isDue = readiness === 'due';
  const finalResult = workouts[workouts.length - 1].result;

  return (
    <>
      <ScreenScrollView>
        <StorageNotice />
        <Headline {...getHeadline(progress, localization)}>
          {nextWorkout && (
            <AppText variant="bodyStrong" align="end">
              {describeStage(progress, translate)}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary" align="end">
            {describeDoneCount(progress, translate)}
          </AppText>
        </Headline>
        <WorkoutPips doneCount={progress.doneCount} />
        <NextStepCard progress={progress} />
        <TestsCard progress={progress} />
        <WeekList progress={progress} onNextPress={openSheet} />
        <ToastSpacer />
      </ScreenScrollView>
      <ScreenFooter>
        {nextWorkout && (
          <>
            <Button
              variant={isDue ? 'primary' : 'secondary'}
              label={translate(isDue ? 'programme.openWorkout' : 'programme.trainAnyway')}
              onPress={openSheet}
            />
            <NextWorkoutSheet
              plan={nextWorkout.plan}
              sportId={sportId}
              closeSheet={closeSheet}
              {...sheetProps}
            />
          </>
        )}
        {finalResult && (
          <ShareButton variant="footer" label={translate('programme.share')}>
            <ProgrammeShareCard progress={progress} finalResult={finalResult} />
          </ShareButton>
        )}
      </ScreenFooter>
    </>
  );
}
