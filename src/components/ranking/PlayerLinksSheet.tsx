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
import { ActionSheet } from '../ui/screen/ActionMenu';
import { type SheetVisibilityProps } from '../ui/screen/Sheet';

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

  const actions = compact([
    hasReport && {
      glyph: FileChartLine,
      label: translate('report.title'),
      description: translate('ranking.reportHint'),
      onPress: () => openReports(selection, playerId),
    },
    {
      glyph: ChartLine,
      label: translate('tabs.progress'),
      description: isSelected ? undefined : translate('ranking.progressHint'),
      onPress: openPlayerProgress,
    },
    {
      glyph: UserRoundPen,
      label: translate('ranking.edit'),
      onPress: () => openPlayerEditor(playerId),
    },
  ]);

  return <ActionSheet title={getDisplayName(player)} actions={actions} {...sheetProps} />;
}
