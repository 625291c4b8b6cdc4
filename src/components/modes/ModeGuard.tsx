import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useModeStore } from '@/hooks/useStores';

import { EndModeSheet } from './EndModeSheet';
import { useSheet } from '../ui/screen/useSheet';

/** Asks before a change that would end the active workout or contest. Mounted once, at the root. */
export function ModeGuard(): ReactNode {
  const { translate } = useLocalization();
  const { pendingChange, confirmChange, cancelChange } = useModeStore((state) => state);
  const { sheetProps, openSheet, closeSheet } = useSheet();

  const showConfirmation = useEffectEvent(openSheet);
  useEffect(() => {
    if (pendingChange) showConfirmation();
  }, [pendingChange]);

  return (
    pendingChange && (
      <EndModeSheet
        {...sheetProps}
        modeKind={pendingChange.modeKind}
        message={translate(`modes.end.${pendingChange.modeKind}.change`)}
        onConfirm={() => closeSheet(confirmChange)}
        onClose={() => closeSheet(cancelChange)}
      />
    )
  );
}
