import Moon from 'lucide-react-native/icons/moon';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import type { Translate } from '@/i18n/translator';
import type { ProgrammeProgress } from '@/logic/programme/programmeProgress';
import { SPACING } from '@/theme/metrics';

import { describeReadiness } from './programmeTexts';
import { AccentCard } from '../ui/cards/AccentCard';
import { GlyphTile } from '../ui/GlyphTile';
import type { Glyph } from '../ui/Icon';
import { Row } from '../ui/Row';
import { TitledText } from '../ui/TitledText';
import { WORKOUT_GLYPHS } from '../workout/workoutGlyphs';
import { describePlan } from '../workout/workoutTexts';

function describeNextStep(
  progress: ProgrammeProgress,
  translate: Translate,
): { glyph: Glyph; title: string; message: string } {
  const { nextWorkout, readiness, sportId } = progress;
  if (!nextWorkout) {
    const message = translate('programme.completedHint');
    return { glyph: Trophy, title: translate('programme.completed'), message };
  }
  const title = describeReadiness(progress, translate);
  if (readiness !== 'due') {
    return { glyph: Moon, title, message: translate(`programme.advice.${readiness}`) };
  }
  const { plan } = nextWorkout;
  const message = joinDetails(
    translate(`workout.kinds.${plan.kind}`),
    ...describePlan(plan, sportId, translate),
  );
  return { glyph: WORKOUT_GLYPHS[plan.kind], title, message };
}

/** Names the workout that is due, suggests a rest, or says that the programme is complete. */
export function NextStepCard({ progress }: { progress: ProgrammeProgress }): ReactNode {
  const { translate } = useLocalization();
  const { glyph, title, message } = describeNextStep(progress, translate);

  return (
    <AccentCard>
      <Row accessible gap="md" style={styles.content}>
        <GlyphTile glyph={glyph} />
        <TitledText title={title} text={message} />
      </Row>
    </AccentCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.md },
});
