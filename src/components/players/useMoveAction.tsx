import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useHasSeveralPlayers } from '@/hooks/usePlayer';

import { OtherPlayerList } from './OtherPlayerList';
import { AppText } from '../ui/AppText';
import type { MenuAction } from '../ui/screen/ActionMenu';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

interface MoveActionOptions {
  ownerId: string;
  swingCount: number;
  onMove: (playerId: string) => void;
}

/** Returns the menu action that moves swings, or null with only one player, and its sheet. */
export function useMoveAction({ ownerId, swingCount, onMove }: MoveActionOptions): {
  moveAction: MenuAction | null;
  moveSheet: ReactNode;
} {
  const { translate } = useLocalization();
  const hasSeveralPlayers = useHasSeveralPlayers();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const label = translate('player.move.title');

  return {
    moveAction: hasSeveralPlayers ? { glyph: ArrowRightLeft, label, onPress: openSheet } : null,
    moveSheet: (
      <Sheet title={label} {...sheetProps}>
        <AppText color="textSecondary">
          {translate('player.move.hint', { count: swingCount })}
        </AppText>
        <OtherPlayerList
          ownerId={ownerId}
          onSelect={(playerId) => closeSheet(() => onMove(playerId))}
        />
      </Sheet>
    ),
  };
}
