import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { Sheet, type SheetVisibilityProps } from './Sheet';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface ConfirmationSheetProps extends SheetVisibilityProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  onConfirm: () => void;
  /** Shown above `message`. */
  children?: ReactNode;
}

/** Asks for the confirmation of an action. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const { translate } = useLocalization();

  return (
    <Sheet {...sheetProps}>
      {children}
      <AppText color="textSecondary">{message}</AppText>
      <Button variant={confirmVariant} label={confirmLabel} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={cancelLabel ?? translate('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
