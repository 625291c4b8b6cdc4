import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { useGoalKmh, useGoalSetter } from '@/hooks/useGoalKmh';
import { useLocalization } from '@/hooks/useLocalization';
import type { SportId } from '@/logic/models/sport';
import { stepGoal, suggestGoal } from '@/logic/stats/goals';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { QuantityText } from '../ui/stats/QuantityText';
import { TextButton } from '../ui/TextButton';

/** In the user's unit. */
const GOAL_STEPS = [-5, -1, 1, 5];

interface GoalEditorProps {
  sportId: SportId;
  recordKmh: number | undefined;
  onDone: () => void;
}

export function GoalEditor({ sportId, recordKmh, onDone }: GoalEditorProps): ReactNode {
  const { translate, formatGoalSpeed, formatSpeed, formatStep, unit } = useLocalization();
  const savedGoalKmh = useGoalKmh(sportId);
  const setGoal = useGoalSetter(sportId);
  const [draftKmh, setDraftKmh] = useState(savedGoalKmh ?? suggestGoal(recordKmh, sportId, unit));

  function stepDraft(step: number): void {
    const steppedKmh = stepGoal(draftKmh, step, sportId, unit);
    setDraftKmh(steppedKmh);
    // React Native implements `aria-live` on Android only.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(formatGoalSpeed(steppedKmh).text);
    }
  }

  function saveGoal(goalKmh: number | null): void {
    setGoal(goalKmh);
    onDone();
  }

  return (
    <>
      <View accessible aria-live="polite" style={[layoutStyles.centered, styles.draft]}>
        <QuantityText quantity={formatGoalSpeed(draftKmh)} variant="metric" color="accentText" />
        {recordKmh !== undefined && (
          <AppText variant="caption" color="textSecondary" align="center">
            {translate('goal.currentRecord', { speed: formatSpeed(recordKmh).text })}
          </AppText>
        )}
      </View>
      <Row>
        {GOAL_STEPS.map((step) => (
          <Button
            key={step}
            variant="secondary"
            label={formatStep(step).text}
            onPress={() => stepDraft(step)}
            style={styles.stepButton}
          />
        ))}
      </Row>
      <Button label={translate('common.save')} onPress={() => saveGoal(draftKmh)} />
      {savedGoalKmh !== undefined && (
        <View style={layoutStyles.centered}>
          <TextButton
            label={translate('goal.clear')}
            color="danger"
            onPress={() => saveGoal(null)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  draft: { paddingVertical: SPACING.sm },
  stepButton: { flex: 1, paddingHorizontal: 0 },
});
