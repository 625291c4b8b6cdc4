import compact from 'lodash/compact';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactNode } from 'react';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { usePlayer } from '@/hooks/usePlayer';
import { usePlayerId } from '@/hooks/useSelectedPlayer';
import type { SportAndRange } from '@/hooks/useSportAndRangeParams';
import { useMeasurementStore } from '@/hooks/useStores';

import { openProgress, openReports } from './navigation';
import { openPlayerEditor } from '../players/navigation';
import { CardList } from '../ui/cards/CardList';
import { LinkRow } from '../ui/cards/ListRow';
import { Sheet, type SheetVisibilityProps } from '../ui/screen/Sheet';

interface PlayerLinksSheetProps extends SheetVisibilityProps {
  playerId: string;
  selection: SportAndRange;
  /** False if the player has no swings in `selection`. */
  hasReport: boolean;
  closeSheet: (afterDismiss: () => void) => void;
}

/** Leads to one player's report, progress and editor. */
export function PlayerLinksSheet({
  playerId,
  selection,
  hasReport,
  closeSheet,
  ...sheetProps
}: PlayerLinksSheetProps): ReactNode {
  const { translate } = useLocalization();
  const getDisplayName = useDisplayName();
  const player = usePlayer(playerId);
  const isSelected = usePlayerId() === playerId;
  const selectPlayer = useMeasurementStore((state) => state.selectPlayer);

  function openPlayerProgress(): void {
    if (!isSelected) selectPlayer(playerId);
    openProgress(selection);
  }

  const links = compact([
    hasReport && {
      glyph: FileChartLine,
      label: translate('report.title'),
      description: translate('ranking.reportHint'),
      openScreen: () => openReports(selection, playerId),
    },
    {
      glyph: ChartLine,
      label: translate('tabs.progress'),
      description: isSelected ? undefined : translate('ranking.progressHint'),
      openScreen: openPlayerProgress,
    },
    {
      glyph: UserRoundPen,
      label: translate('ranking.edit'),
      openScreen: () => openPlayerEditor(playerId),
    },
  ]);

  return (
    <Sheet title={getDisplayName(player)} {...sheetProps}>
      <CardList>
        {links.map(({ openScreen, ...rowProps }) => (
          <LinkRow key={rowProps.label} {...rowProps} onPress={() => closeSheet(openScreen)} />
        ))}
      </CardList>
    </Sheet>
  );
}
