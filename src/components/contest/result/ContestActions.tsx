import compact from 'lodash/compact';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useStores } from '@/hooks/useStores';
import { selectContestSwings } from '@/logic/contests/contestSwings';
import type { Contest } from '@/logic/models/contest';

import { closeScreen, returnToMeasure } from '../../shell/navigation';
import { ActionMenu } from '../../ui/screen/ActionMenu';
import { ConfirmationSheet } from '../../ui/screen/ConfirmationSheet';
import { useSheet } from '../../ui/screen/useSheet';
import { RedoSheet } from '../RedoSheet';
import { useContestHistory } from '../useContestHistory';

interface ContestActionsProps {
  contest: Contest;
  /** True if the contest has just ended, so that its last turn can still be redone. */
  isNew: boolean;
}

/** The menu of an ended contest. */
export function ContestActions({ contest, isNew }: ContestActionsProps): ReactNode {
  const { translate } = useLocalization();
  const { reopenContest, deleteContest } = useStores().contestStore.getState();
  const swings = selectContestSwings(contest, useContestHistory());
  const redoSheet = useSheet();
  const deleteSheet = useSheet();
  const canRedo = isNew && swings.length > 0;

  function handleDelete(): void {
    closeScreen();
    void deleteContest(contest.id);
  }

  return (
    <>
      <ActionMenu
        title={translate(`contest.title.${contest.sportId}`)}
        actions={compact([
          canRedo && {
            glyph: Undo2,
            label: translate('contest.redo.open'),
            onPress: redoSheet.openSheet,
          },
          {
            glyph: Trash2,
            label: translate('contest.delete.open'),
            isDestructive: true,
            onPress: deleteSheet.openSheet,
          },
        ])}
      />
      <RedoSheet
        swings={swings}
        onConfirm={() => redoSheet.closeSheet(() => reopenContest(contest, returnToMeasure))}
        {...redoSheet.sheetProps}
      />
      <ConfirmationSheet
        title={translate('contest.delete.title')}
        message={translate('contest.delete.hint')}
        confirmLabel={translate('common.delete')}
        onConfirm={() => deleteSheet.closeSheet(handleDelete)}
        {...deleteSheet.sheetProps}
      />
    </>
  );
}
