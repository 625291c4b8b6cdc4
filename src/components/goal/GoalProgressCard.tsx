import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import { isGoalReached } from '@/logic/stats/goals';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/cards/Card';
import { Chevron } from '../ui/Chevron';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { ProgressBar } from '../ui/stats/ProgressBar';
import { Touchable } from '../ui/Touchable';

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
