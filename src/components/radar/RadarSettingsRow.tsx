import Radar from 'lucide-react-native/icons/radar';
import { useState, type ReactNode } from 'react';

import { useOwnerName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSportOptions } from '@/hooks/useSportOptions';
import { joinDetails } from '@/i18n/joinDetails';

import { RadarEditor } from './RadarEditor';
import { LinkRow } from '../ui/cards/ListRow';
import { SportFilter } from '../ui/inputs/SportFilter';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

/** Lists the selected player's matched sports, and opens the match of any sport. */
export function RadarSettingsRow(): ReactNode {
  const { translate } = useLocalization();
  const player = useSelectedPlayer();
  const ownerName = useOwnerName(player.id);
  const selectedSportId = useSelectedSport();
  const sportOptions = useSportOptions();
  const [sportId, setSportId] = useState(selectedSportId);
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const title = translate('radar.title');
  const matchedSportNames = sportOptions
    .filter(({ value }) => player.radarMatches[value])
    .map(({ label }) => label);

  function openSelectedSport(): void {
    setSportId(selectedSportId);
    openSheet();
  }

  return (
    <>
      <LinkRow
        glyph={Radar}
        label={title}
        description={ownerName}
        value={joinDetails(...matchedSportNames)}
        onPress={openSelectedSport}
      />
      <Sheet title={joinDetails(title, ownerName)} {...sheetProps}>
        <SportFilter options={sportOptions} selectedValue={sportId} onSelect={setSportId} />
        <RadarEditor sportId={sportId} playerId={player.id} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
