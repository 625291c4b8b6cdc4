import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSportSwings } from '@/hooks/useSportSwings';
import { useSwingStore } from '@/hooks/useStores';
import type { Player } from '@/logic/models/player';

import { OtherPlayerList } from './OtherPlayerList';
import { PlayerIdentity } from './PlayerIdentity';
import { StorageNotice } from '../storage/StorageNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/cards/Card';
import { Row } from '../ui/Row';
import { HeaderAction } from '../ui/screen/HeaderAction';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

interface DeletePlayerProps {
  player: Player;
  /** A null `newOwnerId` deletes the swings too. */
  onDelete: (newOwnerId: string | null) => void;
}

function NewOwnerPage({ player, onDelete }: DeletePlayerProps): ReactNode {
  const { translate } = useLocalization();
  const swingCount = useSportSwings(null, player.id).length;
  const [newOwnerId, setNewOwnerId] = useState<string>();

  return (
    <>
      <AppText color="textSecondary">
        {translate('player.move.hint', { count: swingCount })}
      </AppText>
      <OtherPlayerList ownerId={player.id} selectedId={newOwnerId} onSelect={setNewOwnerId} />
      <Button
        label={translate('player.delete.afterMove')}
        isDisabled={newOwnerId === undefined}
        onPress={() => newOwnerId !== undefined && onDelete(newOwnerId)}
      />
    </>
  );
}

function ConfirmationPage({
  player,
  onDelete,
  onMoveInstead,
}: DeletePlayerProps & { onMoveInstead: () => void }): ReactNode {
  const { translate } = useLocalization();
  const loadStatus = useSwingStore((state) => state.loadStatus);
  const swingCount = useSportSwings(null, player.id).length;

  // `swingCount` is too low until every swing has loaded.
  if (loadStatus === 'loading') {
    return <AppText color="textSecondary">{translate('common.loading')}</AppText>;
  }
  if (loadStatus !== 'ready') return <StorageNotice />;

  return (
    <>
      <Card>
        <Row gap="md">
          <PlayerIdentity
            player={player}
            caption={translate('common.swingCount', { count: swingCount })}
            avatarSize="lg"
          />
        </Row>
      </Card>
      <AppText color="textSecondary">
        {swingCount > 0
          ? translate('player.delete.body', { count: swingCount })
          : translate('player.delete.noSwings')}
      </AppText>
      {swingCount > 0 && (
        <Button
          variant="secondary"
          glyph={ArrowRightLeft}
          label={translate('player.delete.moveInstead')}
          onPress={onMoveInstead}
        />
      )}
      <Button
        variant="danger"
        label={translate(swingCount > 0 ? 'player.delete.withSwings' : 'player.delete.action')}
        onPress={() => onDelete(null)}
      />
    </>
  );
}

/** Opens a confirmation that either deletes the swings of `player` or moves them to another. */
export function DeletePlayerButton({ player, onDelete }: DeletePlayerProps): ReactNode {
  const { translate } = useLocalization();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const [isMoving, setIsMoving] = useState(false);

  function requestConfirmation(): void {
    setIsMoving(false);
    openSheet();
  }

  function confirmDeletion(newOwnerId: string | null): void {
    closeSheet(() => onDelete(newOwnerId));
  }

  return (
    <>
      <HeaderAction
        glyph={Trash2}
        accessibilityLabel={translate('common.delete')}
        onPress={requestConfirmation}
      />
      <Sheet
        title={translate('player.delete.title')}
        onBack={isMoving ? () => setIsMoving(false) : undefined}
        {...sheetProps}
      >
        {isMoving ? (
          <NewOwnerPage player={player} onDelete={confirmDeletion} />
        ) : (
          <ConfirmationPage
            player={player}
            onDelete={confirmDeletion}
            onMoveInstead={() => setIsMoving(true)}
          />
        )}
      </Sheet>
    </>
  );
}
