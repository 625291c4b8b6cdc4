import { useNavigation } from 'expo-router';
import compact from 'lodash/compact';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSession } from '@/hooks/useSession';
import { useSessionStore, useStores } from '@/hooks/useStores';
import type { SessionStats } from '@/logic/stats/sessionStats';

import { SessionTitleForm } from './SessionTitleForm';
import { useMoveAction } from '../players/useMoveAction';
import { closeScreen } from '../shell/navigation';
import { ActionMenu } from '../ui/screen/ActionMenu';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

/** The menu that titles, moves or deletes the session on screen. */
export function SessionActions({ stats }: { stats: SessionStats }): ReactNode {
  const { sessionId, playerId, sportId, swingCount } = stats;
  const { translate } = useLocalization();
  const navigation = useNavigation<{ setParams: (params: { id: string }) => void }>();
  const { moveSession, deleteSession } = useStores().correctionStore.getState();
  const session = useSession(sessionId);
  const setSessionTitle = useSessionStore((state) => state.setSessionTitle);
  const titleSheet = useSheet();
  // Kept here, so that closing the sheet loses no typed text.
  const [draftTitle, setDraftTitle] = useState<string | null>(null);
  const { moveAction, moveSheet } = useMoveAction({
    ownerId: playerId,
    swingCount,
    onMove: handleMove,
  });
  const titleLabel = translate(session?.title ? 'session.editTitle' : 'session.addTitle');

  async function handleMove(newOwnerId: string): Promise<void> {
    const id = await moveSession(sessionId, newOwnerId);
    if (id !== null) navigation.setParams({ id });
  }

  function handleDelete(): void {
    closeScreen();
    void deleteSession(sessionId);
  }

  function saveTitle(title: string): void {
    void setSessionTitle(sessionId, title);
    setDraftTitle(null);
    titleSheet.closeSheet();
  }

  return (
    <>
      <ActionMenu
        title={translate(`session.title.${sportId}`)}
        actions={compact([
          session && { glyph: Pencil, label: titleLabel, onPress: titleSheet.openSheet },
          moveAction,
          {
            glyph: Trash2,
            label: translate('session.delete'),
            isDestructive: true,
            onPress: handleDelete,
          },
        ])}
      />
      <Sheet title={titleLabel} {...titleSheet.sheetProps}>
        <SessionTitleForm
          text={draftTitle ?? session?.title ?? ''}
          onChangeText={setDraftTitle}
          onSubmit={saveTitle}
        />
      </Sheet>
      {moveSheet}
    </>
  );
}
