import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { AppText } from '../ui/AppText';
import { TopicCard } from '../ui/cards/TopicCard';

export function RadarTopic(): ReactNode {
  const { translate } = useLocalization();

  return (
    <TopicCard
      glyph={Radar}
      title={translate('radar.title')}
      description={translate('help.radar.body')}
    >
      <AppText color="textSecondary">{translate('radar.scope')}</AppText>
    </TopicCard>
  );
}
