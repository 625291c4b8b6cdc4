import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useMeasurementStore, useWorkoutStore } from '@/hooks/useStores';
import type { SwingSummary } from '@/logic/models/swing';
import type { Workout } from '@/logic/models/workout';
import { MS_PER_S } from '@/logic/motion/physics';
import { countSetSwings, REST_EXTENSION_MS } from '@/logic/workouts/workoutMachine';
import { getSetInstruction } from '@/logic/workouts/workoutPlans';
import { IDLE_TIMEOUT_MINUTES } from '@/store/measurement/sessionController';
import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import { RestGauge } from './RestGauge';
import { GaugeFrame } from '../measure/gauge/GaugeFrame';
import { SpeedGauge } from '../measure/gauge/SpeedGauge';
import { RadarEstimate } from '../radar/RadarEstimate';
import { TempoCaption } from '../tempo/TempoCaption';
import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { layoutStyles } from '../ui/layoutStyles';
import { LiveText } from '../ui/LiveText';
import { Row } from '../ui/Row';
import type { LabelledAction } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';

interface WorkoutGaugeProps {
  workout: Workout;
  swings: readonly SwingSummary[];
  isPaused: boolean;
}

/** The speed or the rest's countdown, above what the player should do next. */
export function WorkoutGauge(props: WorkoutGaugeProps): ReactNode {
  const { workout, swings } = props;
  const sportId = useSelectedSport();
  const lastSwing = swings.at(-1);

  return (
    <GaugeFrame
      renderGauge={(scale) =>
        workout.rest ? (
          <RestGauge rest={workout.rest} scale={scale} />
        ) : (
          <SpeedGauge lastSwing={lastSwing} scale={scale} />
        )
      }
    >
      <RadarEstimate
        speedKmh={workout.rest ? undefined : lastSwing?.maxSpeedKmh}
        sportId={sportId}
        align="center"
      />
      {sportId === 'golf' && <TempoCaption tempo={lastSwing?.tempo} />}
      <PhasePrompt {...props} />
    </GaugeFrame>
  );
}

function PhasePrompt({ workout, swings, isPaused }: WorkoutGaugeProps): ReactNode {
  const { translate } = useLocalization();
  const skipRest = useWorkoutStore((state) => state.skipRest);
  const extendRest = useWorkoutStore((state) => state.extendRest);
  const pauseReason = usePauseReason();
  const { plan, setIndex, rest } = workout;
  const instruction = getSetInstruction(plan, setIndex);

  if (isPaused) {
    return (
      <Prompt color="accentText" text={translate('workout.paused')}>
        <AppText variant="caption" color="textSecondary" align="center" style={layoutStyles.shrink}>
          {pauseReason}
        </AppText>
      </Prompt>
    );
  }
  if (rest) {
    return (
      <Prompt color="textPrimary" text={translate(`workout.next.${instruction}`)}>
        <RestButton
          label={translate('workout.extendRest', { seconds: REST_EXTENSION_MS / MS_PER_S })}
          onPress={extendRest}
        />
        <RestButton label={translate('workout.skipRest')} onPress={skipRest} />
      </Prompt>
    );
  }
  return (
    <Prompt color="success" text={translate(`workout.prompt.${instruction}`)}>
      <AppText variant="button" align="center" style={layoutStyles.shrink}>
        {translate('workout.swingsLeft', {
          count: plan.sets[setIndex].swingCount - countSetSwings(swings, setIndex),
        })}
      </AppText>
    </Prompt>
  );
}

function usePauseReason(): string {
  const { translate } = useLocalization();
  const interruption = useMeasurementStore((state) => state.interruption);
  const hasTimedOut = useMeasurementStore((state) => state.hasTimedOut);

  if (interruption !== null) return translate(`measure.interruption.${interruption}`);
  if (hasTimedOut) return translate('measure.idleTimeout', { count: IDLE_TIMEOUT_MINUTES });
  return translate('workout.pausedHint');
}

interface PromptProps {
  text: string;
  color: ColorName;
  children: ReactNode;
}

/** It has the same height in every phase, so that the gauge above it does not move. */
function Prompt({ text, color, children }: PromptProps): ReactNode {
  return (
    <>
      <LiveText variant="bodyStrong" color={color} align="center">
        {text}
      </LiveText>
      <Row style={styles.details}>{children}</Row>
    </>
  );
}

function RestButton({ label, onPress }: LabelledAction): ReactNode {
  const { surface } = useSurfaceStyles();

  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[surface, layoutStyles.centered, layoutStyles.shrink, styles.button]}
    >
      <AppText variant="captionStrong" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-start',
    justifyContent: 'center',
    marginTop: SPACING.sm,
  },
  button: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.full },
});
