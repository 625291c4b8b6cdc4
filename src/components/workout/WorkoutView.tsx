import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStatus } from '@/hooks/useMeasurementStatus';
import { useSessionStats } from '@/hooks/useSessionStats';
import { useToastStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/joinDetails';
import { countSetSwings } from '@/logic/workouts/workoutMachine';
import type { WorkoutSession } from '@/store/workouts/workoutStore';

import { SetProgressCard } from './SetProgressCard';
import { SwingPips } from './SwingPips';
import { WorkoutControls } from './WorkoutControls';
import { WorkoutGauge } from './WorkoutGauge';
import { describeProgress } from './workoutTexts';
import { MeasureScrollView } from '../measure/MeasureScrollView';
import { PlayerSwitcher } from '../players/PlayerSwitcher';
import { StorageNotice } from '../storage/StorageNotice';
import { SubtitledHeader } from '../ui/screen/ScreenHeader';

/** The contents of Measure while a workout is running or paused. */
export function WorkoutView({ session }: { session: WorkoutSession }): ReactNode {
  const { translate } = useLocalization();
  const { id: sessionId, sportId, workout } = session;
  const isPaused = useMeasurementStatus() !== 'measuring';
  const hasToast = useToastStore((state) => state.toasts.length > 0);
  const stats = useSessionStats(sessionId);
  const swings = stats?.swings ?? [];

  return (
    <>
      {/* Not flattened, so that a change of opacity does not reparent its native children. */}
      <View collapsable={false} style={hasToast && styles.hiddenHeader}>
        <SubtitledHeader
          title={translate(`workout.kinds.${workout.plan.kind}`)}
          subtitle={joinDetails(
            translate(`sports.${sportId}`),
            describeProgress(workout, translate),
          )}
          accessory={<PlayerSwitcher variant="avatar" />}
        />
      </View>
      <MeasureScrollView>
        <SwingPips workout={workout} setSwingCount={countSetSwings(swings, workout.setIndex)} />
        <StorageNotice />
        <WorkoutGauge workout={workout} swings={swings} isPaused={isPaused} />
        <SetProgressCard workout={workout} stats={stats} />
      </MeasureScrollView>
      <WorkoutControls sessionId={sessionId} hasSwings={stats !== null} isPaused={isPaused} />
    </>
  );
}

const styles = StyleSheet.create({
  // A toast overlays the header, and its rounded corner would expose the start of the subtitle.
  hiddenHeader: { opacity: 0 },
});
