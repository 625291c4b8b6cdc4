import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { REJECTION_REASONS } from '@/logic/motion/types';

import { HelpItem } from './HelpItem';
import { TopicCard } from '../ui/cards/TopicCard';

/** Each message of Measure with its remedy. A rejection reason without one is a type error. */
export function NotCountedTopic(): ReactNode {
  const { translate } = useLocalization();

  return (
    <TopicCard glyph={CircleOff} title={translate('help.notCounted.title')}>
      <HelpItem
        title={translate('help.notCounted.noMessage')}
        text={translate('help.remedies.noMessage')}
      />
      {REJECTION_REASONS.map((reason) => (
        <HelpItem
          key={reason}
          title={translate(`measure.rejection.${reason}`)}
          text={translate(`help.remedies.${reason}`)}
        />
      ))}
      <HelpItem
        title={translate('measure.interruption.title')}
        text={translate('help.remedies.interruption')}
      />
    </TopicCard>
  );
}
