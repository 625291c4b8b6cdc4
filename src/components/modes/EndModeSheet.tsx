import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { GuidedMode } from '@/store/modes/modeStore';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet, type SheetVisibilityProps } from '../ui/screen/Sheet';

interface EndModeSheetProps extends SheetVisibilityProps {
  modeKind: GuidedMode['kind'];
  message: string;
  onConfirm: () => void;
}

/** Asks whether to end a workout or a contest early. */
export function EndModeSheet({
  modeKind,
  message,
  onConfirm,
  ...sheetProps
}: EndModeSheetProps): ReactNode {
  const { translate } = useLocalization();

  return (
    <Sheet title={translate(`modes.end.${modeKind}.title`)} {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      <Button label={translate('modes.endNow')} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={translate('modes.keepGoing')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
