import HandGrab from 'lucide-react-native/icons/hand-grab';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedSport } from '@/hooks/useSelectedSport';

import { GripGuide } from '../grip/GripGuide';
import { TopicCard } from '../ui/cards/TopicCard';

const ILLUSTRATION_HEIGHT = 240;

/** Opens on the sport of Measure. Viewing another grip does not change that sport. */
export function GripTopic(): ReactNode {
  const { translate } = useLocalization();
  const [sportId, setSportId] = useState(useSelectedSport());

  return (
    <TopicCard
      glyph={HandGrab}
      title={translate('help.grip.title')}
      description={translate('help.grip.safety')}
    >
      <GripGuide
        sportId={sportId}
        onSelectSport={setSportId}
        minIllustrationHeight={ILLUSTRATION_HEIGHT}
      />
    </TopicCard>
  );
}
