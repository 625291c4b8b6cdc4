import CircleCheck from 'lucide-react-native/icons/circle-check';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import { hasReachedGoal } from '@/logic/stats/goals';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Chevron } from '../ui/Chevron';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { ProgressBar } from '../ui/stats/ProgressBar';
import { Touchable } from '../ui/Touchable';

interface GoalProgressProps {
  goalKmh: number | undefined;
  bestKmh: number;
  onEdit: () => void;
}

/** How close `bestKmh` is to the goal, or the offer to set one. */
export function GoalProgress({ goalKmh, bestKmh, onEdit }: GoalProgressProps): ReactNode {
  const { translate, formatGoalSpeed, formatSpeedGap } = useLocalization();
  if (goalKmh === undefined) {
    return (
      <GoalButton
        title={translate('goal.set')}
        status={translate('goal.prompt')}
        onPress={onEdit}
      />
    );
  }

  const isReached = hasReachedGoal(bestKmh, goalKmh);
  const status = isReached
    ? translate('goal.reached')
    : translate('goal.remaining', { speed: formatSpeedGap(goalKmh, bestKmh).text });

  return (
    <GoalButton
      title={joinDetails(translate('goal.name'), formatGoalSpeed(goalKmh).text)}
      status={status}
      isReached={isReached}
      accessibilityHint={translate('goal.edit')}
      onPress={onEdit}
    >
      <ProgressBar
        accessibilityLabel={translate('goal.title')}
        ratio={bestKmh / goalKmh}
        color={isReached ? 'success' : 'accent'}
      />
    </GoalButton>
  );
}

interface GoalButtonProps {
  title: string;
  status: string;
  isReached?: boolean;
  accessibilityHint?: string;
  onPress: () => void;
  children?: ReactNode;
}

function GoalButton({
  title,
  status,
  isReached,
  children,
  ...touchableProps
}: GoalButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={joinSpokenDetails(title, status)}
      style={styles.button}
      {...touchableProps}
    >
      <Row>
        <Icon
          glyph={isReached ? CircleCheck : Target}
          size="md"
          color={isReached ? 'success' : 'accentText'}
        />
        <Row isJustified style={layoutStyles.fill}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText
            variant={isReached ? 'captionStrong' : 'caption'}
            color={isReached ? 'success' : 'textSecondary'}
          >
            {status}
          </AppText>
        </Row>
        <Chevron />
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
