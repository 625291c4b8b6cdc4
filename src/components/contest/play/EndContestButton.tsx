import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useContestStore } from '@/hooks/useStores';

import { EndModeSheet } from '../../modes/EndModeSheet';
import { useBackPress } from '../../shell/GripGuard';
import { IconButton } from '../../ui/IconButton';
import { useSheet } from '../../ui/screen/useSheet';

/** Pauses the turn and asks before ending the contest. Android's back button does the same. */
export function EndContestButton(): ReactNode {
  const { translate } = useLocalization();
  const pauseTurn = useContestStore((state) => state.pauseTurn);
  const endContest = useContestStore((state) => state.endContest);
  const { sheetProps, openSheet, closeSheet } = useSheet();

  function requestConfirmation(): void {
    pauseTurn();
    openSheet();
  }

  useBackPress(requestConfirmation);

  return (
    <>
      <IconButton
        glyph={X}
        accessibilityLabel={translate('contest.end')}
        onPress={requestConfirmation}
      />
      <EndModeSheet
        {...sheetProps}
        modeKind="contest"
        message={translate('contest.endHint')}
        onConfirm={() => closeSheet(endContest)}
      />
    </>
  );
}
