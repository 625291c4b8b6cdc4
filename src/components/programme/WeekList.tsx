import chunk from 'lodash/chunk';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useLocalization } from '@/hooks/useLocalization';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { WORKOUTS_PER_WEEK } from '@/logic/programme/programmePlans';
import type { ProgrammeProgress, ProgrammeWorkout } from '@/logic/programme/programmeProgress';
import { countPlannedSwings } from '@/logic/workouts/workoutPlans';
import { RADIUS, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { openSession } from '../shell/navigation';
import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Icon } from '../ui/Icon';
import { TextColumn } from '../ui/TextColumn';
import { Touchable } from '../ui/Touchable';
import { WORKOUT_GLYPHS } from '../workout/workoutGlyphs';

/** Three tiles fit on the narrowest phone. */
const MIN_TILE_WIDTH = 90;

interface WeekListProps {
  progress: ProgrammeProgress;
  /** Called for the tile of the next workout. */
  onNextPress: () => void;
}

export function WeekList({ progress, onNextPress }: WeekListProps): ReactNode {
  const { translate } = useLocalization();

  return chunk(progress.workouts, WORKOUTS_PER_WEEK).map((workouts, weekIndex) => (
    <View key={weekIndex} style={styles.week}>
      <AppText role="heading" variant="label" color="textSecondary">
        {translate('programme.week', { number: weekIndex + 1 })}
      </AppText>
      <View style={styles.tiles}>
        {workouts.map((workout) => (
          <TextColumn key={workout.workoutIndex} minWidth={MIN_TILE_WIDTH}>
            <WorkoutTile
              workout={workout}
              doneCount={progress.doneCount}
              onNextPress={onNextPress}
            />
          </TextColumn>
        ))}
      </View>
    </View>
  ));
}

interface WorkoutTileProps extends Pick<WeekListProps, 'onNextPress'> {
  workout: ProgrammeWorkout;
  doneCount: number;
}

/** The tile of a workout that has a session opens that session. */
function WorkoutTile({ workout, doneCount, onNextPress }: WorkoutTileProps): ReactNode {
  const { surface, selected } = useSurfaceStyles();
  const { translate } = useLocalization();
  const formatDay = useDayFormatter();
  const { workoutIndex, plan, result } = workout;
  const isDone = workoutIndex < doneCount;
  const isNext = workoutIndex === doneCount;
  const name = translate(`workout.kinds.${plan.kind}`);

  function getDetail(): string {
    if (result) return formatDay(result.startTime);
    if (isDone) return translate('programme.done');
    if (isNext) return translate('programme.next');
    return translate('common.swingCount', { count: countPlannedSwings(plan) });
  }

  const detail = getDetail();
  const style = [surface, styles.tile, isNext && selected, !isDone && !isNext && styles.laterTile];
  const content = (
    <>
      {isDone ? (
        <Icon glyph={CircleCheck} size="md" color="success" />
      ) : (
        <Icon
          glyph={WORKOUT_GLYPHS[plan.kind]}
          size="md"
          color={isNext ? 'accentText' : 'textSecondary'}
        />
      )}
      <AppText variant="iconLabel" align="center">
        {name}
      </AppText>
      <AppText variant="unit" color={isNext ? 'accentText' : 'textSecondary'} align="center">
        {detail}
      </AppText>
    </>
  );

  return result || isNext ? (
    <Touchable
      accessibilityLabel={joinSpokenDetails(name, isDone && translate('programme.done'), detail)}
      onPress={result ? () => openSession(result.sessionId) : onNextPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: TIGHT_SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: TIGHT_SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  laterTile: { backgroundColor: 'transparent', borderStyle: 'dashed' },
});
