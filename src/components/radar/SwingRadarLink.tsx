import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';

import { useOwnerName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import type { Swing } from '@/logic/models/swing';

import { RadarEditor } from './RadarEditor';
import { useRadarMatch } from './useRadarMatch';
import { CardList } from '../ui/cards/CardList';
import { DetailRow } from '../ui/cards/DetailRow';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

/** Opens the radar match of the swing's player and sport. */
export function SwingRadarLink({ swing: { sportId, playerId } }: { swing: Swing }): ReactNode {
  const { translate } = useLocalization();
  const match = useRadarMatch(sportId, playerId);
  const ownerName = useOwnerName(playerId);
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const title = translate('radar.title');

  return (
    <>
      <CardList>
        <DetailRow
          glyph={Radar}
          title={title}
          details={[translate(match ? 'radar.matched' : 'radar.prompt')]}
          onPress={openSheet}
        />
      </CardList>
      <Sheet title={joinDetails(title, translate(`sports.${sportId}`), ownerName)} {...sheetProps}>
        <RadarEditor sportId={sportId} playerId={playerId} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
