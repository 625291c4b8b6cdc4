import { range } from 'd3-array';
import CircleArrowLeft from 'lucide-react-native/icons/circle-arrow-left';
import CircleArrowRight from 'lucide-react-native/icons/circle-arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useUndoStore } from '@/hooks/useStores';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { SwingSummary } from '@/logic/models/swing';
import type { Workout } from '@/logic/models/workout';
import { compareSpeeds } from '@/logic/speedUnits';
import type { SessionStats } from '@/logic/stats/sessionStats';
import { computeSetResults, type SetResult } from '@/logic/workouts/setResults';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { SetName } from './SetName';
import { WORKOUT_GLYPHS } from './workoutGlyphs';
import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/cards/CardSegment';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { QuantityText } from '../ui/stats/QuantityText';
import { Touchable } from '../ui/Touchable';

const VISIBLE_SET_COUNTS = { regular: 4, compact: 2 };

interface SetProgressCardProps {
  workout: Workout;
  stats: SessionStats | null;
}

/** The sets up to the current one, as many as fit, and the button that discards the last swing. */
export function SetProgressCard({ workout, stats }: SetProgressCardProps): ReactNode {
  const visibleSetCount = VISIBLE_SET_COUNTS[useIsCompactScreen() ? 'compact' : 'regular'];
  const startIndex = Math.max(workout.setIndex + 1 - visibleSetCount, 0);
  const endIndex = Math.min(startIndex + visibleSetCount, workout.plan.sets.length);
  const results = computeSetResults(workout.plan, stats?.swings ?? []);

  return (
    <View>
      {range(startIndex, endIndex).map((setIndex) => (
        <CardSegment key={setIndex} isFirst={setIndex === startIndex}>
          <SetProgressRow
            workout={workout}
            setIndex={setIndex}
            result={results.find((result) => result.setIndex === setIndex)}
            workoutBestKmh={stats?.bestKmh ?? 0}
          />
        </CardSegment>
      ))}
      {workout.plan.kind === 'consistency' && (
        <CardSegment>
          <SpreadRow spreadKmh={stats?.spreadKmh} />
        </CardSegment>
      )}
      <CardSegment isLast>
        <DiscardRow swing={stats?.swings.at(-1)} />
      </CardSegment>
    </View>
  );
}

interface SetProgressRowProps {
  workout: Workout;
  setIndex: number;
  result: SetResult | undefined;
  workoutBestKmh: number;
}

function SetProgressRow({
  workout,
  setIndex,
  result,
  workoutBestKmh,
}: SetProgressRowProps): ReactNode {
  const { translate, formatSpeed, direction } = useLocalization();
  const currentGlyph = direction === 'rtl' ? CircleArrowLeft : CircleArrowRight;

  return (
    <Row accessible gap="md" style={styles.row}>
      {setIndex < workout.setIndex && <Icon glyph={CircleCheck} color="success" />}
      {setIndex === workout.setIndex && <Icon glyph={currentGlyph} color="accentText" />}
      {setIndex > workout.setIndex && <Icon glyph={CircleDashed} />}
      <SetName plan={workout.plan} setIndex={setIndex} />
      {result ? (
        <QuantityText
          quantity={formatSpeed(result.bestKmh)}
          variant="valueSmall"
          color={compareSpeeds(result.bestKmh, workoutBestKmh) === 0 ? 'accentText' : 'textPrimary'}
        />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {translate('common.swingCount', { count: workout.plan.sets[setIndex].swingCount })}
        </AppText>
      )}
    </Row>
  );
}

function SpreadRow({ spreadKmh }: Pick<SessionStats, 'spreadKmh'>): ReactNode {
  const { translate, formatSpeedSpread } = useLocalization();

  return (
    <Row accessible gap="md" style={styles.row}>
      <Icon glyph={WORKOUT_GLYPHS.consistency} />
      <AppText variant="bodyStrong" style={layoutStyles.fill}>
        {translate('session.spread')}
      </AppText>
      <QuantityText
        quantity={spreadKmh === undefined ? undefined : formatSpeedSpread(spreadKmh)}
        variant="valueSmall"
      />
    </Row>
  );
}

function DiscardRow({ swing }: { swing: SwingSummary | undefined }): ReactNode {
  const { translate, formatOptionalSpeed } = useLocalization();
  const deleteSwingWithUndo = useUndoStore((state) => state.deleteSwingWithUndo);
  const label = translate('workout.discardSwing');
  const speed = formatOptionalSpeed(swing?.maxSpeedKmh)?.text;

  return (
    <Touchable
      // A new control for each swing, so that a double tap discards only one.
      key={swing?.id}
      accessibilityLabel={joinSpokenDetails(label, speed)}
      disabled={!swing}
      onPress={() => swing && void deleteSwingWithUndo(swing.id)}
    >
      <Row gap="md" style={styles.row}>
        <Icon glyph={Undo2} />
        <AppText variant="captionStrong" color="accentText" style={layoutStyles.fill}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {speed}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
});
