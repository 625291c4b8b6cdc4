import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useIsHistoryAvailable } from '@/hooks/useIsHistoryAvailable';
import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { describeChange, describeReadiness, describeStage } from './programmeTexts';
import { useProgrammeProgress } from './useProgramme';
import { WorkoutPips } from './WorkoutPips';
import { AccentCard } from '../ui/cards/AccentCard';
import { Chevron } from '../ui/Chevron';
import { GlyphTile } from '../ui/GlyphTile';
import { Row } from '../ui/Row';
import { TitledText } from '../ui/TitledText';
import { Touchable } from '../ui/Touchable';

interface ProgrammeCardProps {
  /** `next` shows what is due and the workouts done, and `result` the change between the tests. */
  variant: 'next' | 'result';
  onPress: () => void;
}

/** The link to the Speed builder of the selected player and sport. */
export function ProgrammeCard({ variant, onPress }: ProgrammeCardProps): ReactNode {
  const localization = useLocalization();
  const { translate } = localization;
  const isCompact = useIsCompactScreen();
  const isHistoryAvailable = useIsHistoryAvailable();
  const progress = useProgrammeProgress();
  const title = translate('programme.title');

  function getDetails(): (string | null)[] {
    if (!progress || !isHistoryAvailable) return [translate('programme.outline')];
    return [
      describeStage(progress, translate),
      variant === 'next' && progress.nextWorkout
        ? describeReadiness(progress, translate)
        : describeChange(progress, localization),
    ];
  }

  const details = getDetails();
  return (
    <Touchable
      accessibilityLabel={joinSpokenDetails(title, ...details)}
      onPress={onPress}
      style={styles.card}
    >
      <AccentCard style={styles.card}>
        <Row gap="md" style={isCompact ? styles.compactContent : styles.content}>
          {!(isCompact && variant === 'next') && <GlyphTile glyph={CalendarCheck} />}
          <TitledText title={title} text={joinDetails(...details)}>
            {variant === 'next' && progress && (
              <View style={styles.pips}>
                <WorkoutPips isThin doneCount={progress.doneCount} />
              </View>
            )}
          </TitledText>
          <Chevron />
        </Row>
      </AccentCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  content: { paddingVertical: SPACING.md },
  compactContent: { paddingVertical: SPACING.sm },
  pips: { marginTop: TIGHT_SPACING.sm },
});
