import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { HelpItem } from './HelpItem';
import { TopicCard } from '../ui/cards/TopicCard';

const PATH_FIGURES = ['planeTilt', 'length', 'handSpeed'] as const;

export function PathTopic(): ReactNode {
  const { translate } = useLocalization();

  return (
    <TopicCard
      glyph={Rotate3d}
      title={translate('help.path.title')}
      description={translate('help.path.body')}
    >
      {PATH_FIGURES.map((figure) => (
        <HelpItem
          key={figure}
          title={translate(`path.${figure}`)}
          text={translate(`help.path.${figure}`)}
        />
      ))}
    </TopicCard>
  );
}
