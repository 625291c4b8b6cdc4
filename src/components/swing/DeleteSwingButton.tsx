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

export function DeleteSwingButton({ swingId }: { swingId: string }): ReactNode {
  const { translate } = useLocalization();
  const deleteSwingWithUndo = useUndoStore((state) => state.deleteSwingWithUndo);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  // An effect runs once after a double tap, and not at all if the user has already left.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) closeScreen();
    }, [isDeleted]),
  );

  function closeSheet(): void {
    setIsConfirming(false);
  }

  async function deleteSwing(): Promise<void> {
    closeSheet();
    if (await deleteSwingWithUndo(swingId)) setIsDeleted(true);
  }

  return (
    <>
      <HeaderAction
        glyph={Trash2}
        accessibilityLabel={translate('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <Sheet title={translate('swing.deleteTitle')} isVisible={isConfirming} onClose={closeSheet}>
        <AppText color="textSecondary">{translate('swing.deleteBody')}</AppText>
        <Button variant="danger" label={translate('swing.deleteAction')} onPress={deleteSwing} />
        <Button variant="secondary" label={translate('common.cancel')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
