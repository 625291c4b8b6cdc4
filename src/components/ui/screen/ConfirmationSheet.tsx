import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { Sheet, type SheetVisibilityProps } from './Sheet';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface ConfirmationSheetProps extends SheetVisibilityProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const { translate } = useLocalization();

  return (
    <Sheet {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={translate('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
