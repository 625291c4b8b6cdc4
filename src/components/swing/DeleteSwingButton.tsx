import { useFocusEffect } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useUndoStore } from '@/hooks/useStores';

import { closeScreen } from '../shell/navigation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeaderAction } from '../ui/screen/HeaderAction';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

export function DeleteSwingButton({ swingId }: { swingId: string }): ReactNode {
  const { translate } = useLocalization();
  const deleteSwingWithUndo = useUndoStore((state) => state.deleteSwingWithUndo);
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const [isDeleted, setIsDeleted] = useState(false);

  // A focus effect does not run if the user has left before the deletion finishes.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) closeScreen();
    }, [isDeleted]),
  );

  async function deleteSwing(): Promise<void> {
    if (await deleteSwingWithUndo(swingId)) setIsDeleted(true);
  }

  return (
    <>
      <HeaderAction
        glyph={Trash2}
        accessibilityLabel={translate('common.delete')}
        onPress={openSheet}
      />
      <Sheet title={translate('swing.deleteTitle')} {...sheetProps}>
        <AppText color="textSecondary">{translate('swing.deleteBody')}</AppText>
        <Button
          variant="danger"
          label={translate('swing.deleteAction')}
          onPress={() => closeSheet(deleteSwing)}
        />
        <Button
          variant="secondary"
          label={translate('common.cancel')}
          onPress={sheetProps.onClose}
        />
      </Sheet>
    </>
  );
}
