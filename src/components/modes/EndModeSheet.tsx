import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { GuidedMode } from '@/store/modes/modeStore';

import { ConfirmationSheet } from '../ui/screen/ConfirmationSheet';
import type { SheetVisibilityProps } from '../ui/screen/Sheet';

interface EndModeSheetProps extends SheetVisibilityProps {
  modeKind: GuidedMode['kind'];
  message: string;
  onConfirm: () => void;
}

/** Asks whether to end a workout or a contest early. */
export function EndModeSheet({ modeKind, ...sheetProps }: EndModeSheetProps): ReactNode {
  const { translate } = useLocalization();

  return (
    <ConfirmationSheet
      title={translate(`modes.end.${modeKind}.title`)}
      confirmLabel={translate('modes.endNow')}
      confirmVariant="primary"
      cancelLabel={translate('modes.keepGoing')}
      {...sheetProps}
    />
  );
}
