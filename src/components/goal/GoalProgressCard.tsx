import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import { isGoalReached } from '@/logic/stats/goals';

import { AppText } from '../AppText';
import { Card } from '../cards/Card';
import { Chevron } from '../Chevron';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { ProgressBar } from '../stats/ProgressBar';
import { Touchable } from '../Touchable';

interface GoalProgressCardProps {
  goalKmh: number;
  bestKmh: number;
  /** Makes the card a button. */
  onEdit?: () => void;
}

export function GoalProgressCard({ goalKmh, bestKmh, onEdit }: GoalProgressCardProps): ReactNode {
  const { translate, formatGoalSpeed, formatSpeed, unit } = useLocalization();
  const isReached = isGoalReached(bestKmh, goalKmh, unit);
  const title = joinDetails(translate('goal.name'), formatGoalSpeed(goalKmh).text);
  const status = isReached
    ? translate('goal.reached')
    : translate('goal.remaining', { speed: formatSpeed(goalKmh - bestKmh).text });

  const card = (
    <Card
      title={title}
      accessory={
        <Row gap="xs">
          {isReached && <Icon glyph={CircleCheck} size="sm" color="success" />}
          <AppText
            variant={isReached ? 'captionStrong' : 'caption'}
            color={isReached ? 'success' : 'textSecondary'}
          >
            {status}
          </AppText>
          {onEdit && <Chevron />}
        </Row>
      }
    >
      <ProgressBar
        accessibilityLabel={translate('goal.title')}
        ratio={bestKmh / goalKmh}
        color={isReached ? 'success' : 'accent'}
      />
    </Card>
  );
  if (!onEdit) return card;

  return (
    <Touchable
      accessibilityLabel={joinSpokenDetails(title, status)}
      accessibilityHint={translate('goal.edit')}
      onPress={onEdit}
    >
      {card}
    </Touchable>
  );
}
