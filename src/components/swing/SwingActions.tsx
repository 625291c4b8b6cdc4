import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useCorrectionStore, useUndoStore } from '@/hooks/useStores';
import type { Swing } from '@/logic/models/swing';

import { useMoveAction } from '../players/useMoveAction';
import { ActionMenu } from '../ui/screen/ActionMenu';
import { ConfirmationSheet } from '../ui/screen/ConfirmationSheet';
import { HeaderAction } from '../ui/screen/HeaderAction';
import { useCloseWhenFocused } from '../ui/screen/useCloseWhenFocused';
import { useSheet } from '../ui/screen/useSheet';

interface SwingActionsProps {
  swing: Swing;
  onMoved: () => void;
}

/** The button that deletes a swing. With several players it is a menu, which can also move it. */
export function SwingActions({ swing, onMoved }: SwingActionsProps): ReactNode {
  const { translate } = useLocalization();
  const deleteSwingWithUndo = useUndoStore((state) => state.deleteSwingWithUndo);
  const moveSwing = useCorrectionStore((state) => state.moveSwing);
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const [isDeleted, setIsDeleted] = useState(false);
  const { moveAction, moveSheet } = useMoveAction({
    ownerId: swing.playerId,
    swingCount: 1,
    onMove: (playerId) => moveSwing(swing.id, playerId).then(onMoved),
  });
  const label = translate('common.delete');
  useCloseWhenFocused(isDeleted);

  async function deleteSwing(): Promise<void> {
    if (await deleteSwingWithUndo(swing.id)) setIsDeleted(true);
  }

  return (
    <>
      {moveAction ? (
        <ActionMenu
          title={translate(`swing.title.${swing.sportId}`)}
          actions={[moveAction, { glyph: Trash2, label, isDestructive: true, onPress: openSheet }]}
        />
      ) : (
        <HeaderAction glyph={Trash2} accessibilityLabel={label} onPress={openSheet} />
      )}
      {moveSheet}
      <ConfirmationSheet
        title={translate('swing.deleteTitle')}
        message={translate('swing.deleteBody')}
        confirmLabel={translate('swing.deleteAction')}
        onConfirm={() => closeSheet(deleteSwing)}
        {...sheetProps}
      />
    </>
  );
}
