import Activity from 'lucide-react-native/icons/activity';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { GripTopic } from '@/components/help/GripTopic';
import { HelpItem } from '@/components/help/HelpItem';
import { NotCountedTopic } from '@/components/help/NotCountedTopic';
import { PathTopic } from '@/components/help/PathTopic';
import { RadarTopic } from '@/components/help/RadarTopic';
import { TempoTopic } from '@/components/help/TempoTopic';
import { PHASES } from '@/components/swing/phases';
import { TopicCard } from '@/components/ui/cards/TopicCard';
import { Screen, ScreenScrollView } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { useLocalization } from '@/hooks/useLocalization';

export default function HelpScreen(): ReactNode {
  const { translate } = useLocalization();

  return (
    <Screen>
      <BackHeader title={translate('help.title')} />
      <ScreenScrollView hasBottomInset>
        <GripTopic />
        <TopicCard
          glyph={Gauge}
          title={translate('help.speed.title')}
          description={translate('help.speed.body')}
        />
        <RadarTopic />
        <TopicCard glyph={Activity} title={translate('help.phases.title')}>
          {PHASES.map(({ key, color }) => (
            <HelpItem
              key={key}
              color={color}
              title={translate(`swing.phases.${key}`)}
              text={translate(`help.phases.${key}`)}
            />
          ))}
        </TopicCard>
        <TempoTopic />
        <PathTopic />
        <NotCountedTopic />
        <TopicCard
          glyph={ShieldCheck}
          title={translate('help.privacy.title')}
          description={translate('help.privacy.body')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
