import Activity from 'lucide-react-native/icons/activity';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Gauge from 'lucide-react-native/icons/gauge';
import HandGrab from 'lucide-react-native/icons/hand-grab';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { HelpItem } from '@/components/help/HelpItem';
import { PHASES } from '@/components/swing/phases';
import { TopicCard } from '@/components/ui/cards/TopicCard';
import { Screen, ScreenScrollView } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { SPORT_GLYPHS } from '@/components/ui/sportGlyphs';
import { useLocalization } from '@/hooks/useLocalization';
import { SPORT_IDS } from '@/logic/models/sport';

const NOT_COUNTED_REASONS = ['gentle', 'tooSoon', 'notAStroke', 'tooFast'] as const;

export default function HelpScreen(): ReactNode {
  const { translate } = useLocalization();

  return (
    <Screen>
      <BackHeader title={translate('help.title')} />
      <ScreenScrollView hasBottomInset>
        <TopicCard
          glyph={HandGrab}
          title={translate('help.grip.title')}
          description={translate('help.grip.safety')}
        >
          {SPORT_IDS.map((sportId) => (
            <HelpItem
              key={sportId}
              glyph={SPORT_GLYPHS[sportId]}
              title={translate(`sports.${sportId}`)}
              text={translate(`help.grip.${sportId}`)}
            />
          ))}
        </TopicCard>
        <TopicCard
          glyph={Gauge}
          title={translate('help.speed.title')}
          description={translate('help.speed.body')}
        />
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
        <TopicCard glyph={CircleOff} title={translate('help.notCounted.title')}>
          {NOT_COUNTED_REASONS.map((reason) => (
            <HelpItem key={reason} text={translate(`help.notCounted.${reason}`)} />
          ))}
        </TopicCard>
        <TopicCard
          glyph={ShieldCheck}
          title={translate('help.privacy.title')}
          description={translate('help.privacy.body')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
