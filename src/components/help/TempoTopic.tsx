import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { HelpItem } from './HelpItem';
import { PART_COLORS } from '../path/pathParts';
import { TopicCard } from '../ui/cards/TopicCard';

const TYPICAL_TEMPO_RATIO = 3;

export function TempoTopic(): ReactNode {
  const { translate, formatRatio } = useLocalization();

  return (
    <TopicCard
      glyph={Timer}
      title={translate('help.tempo.title')}
      description={translate('help.tempo.body', { ratio: formatRatio(TYPICAL_TEMPO_RATIO).text })}
    >
      <HelpItem
        color={PART_COLORS.backswing}
        title={translate('path.parts.backswing')}
        text={translate('help.tempo.backswing')}
      />
      <HelpItem
        color={PART_COLORS.forwardSwing}
        title={translate('path.parts.downswing')}
        text={translate('help.tempo.downswing')}
      />
    </TopicCard>
  );
}
