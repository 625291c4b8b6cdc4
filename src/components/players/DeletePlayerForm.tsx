import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useSportSwings } from '@/hooks/useSportSwings';
import { useSwingStore } from '@/hooks/useStores';
import type { Player } from '@/logic/models/player';

import { OtherPlayerList } from './OtherPlayerList';
import { PlayerAvatar } from './PlayerAvatar';
import { PlayerName } from './PlayerName';
import { StorageNotice } from '../storage/StorageNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/cards/Card';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { LoadingState } from '../ui/screen/LoadingState';

interface DeletePlayerFormProps {
  player: Player;
  /** A null `newOwnerId` deletes the swings too. */
  onConfirm: (newOwnerId: string | null) => void;
}

/** Says how many swings go with `player`, and offers to move them to another player instead. */
export function DeletePlayerForm({ player, onConfirm }: DeletePlayerFormProps): ReactNode {
  const { translate } = useLocalization();
  const loadStatus = useSwingStore((state) => state.loadStatus);
  const count = useSportSwings(null, player.id).length;
  const [isMoving, setIsMoving] = useState(false);
  const [newOwnerId, setNewOwnerId] = useState<string>();

  // `count` is too low until every swing has loaded.
  if (loadStatus !== 'ready') {
    return loadStatus === 'loading' ? <LoadingState /> : <StorageNotice />;
  }

  if (isMoving) {
    return (
      <>
        <AppText color="textSecondary">{translate('player.move.hint', { count })}</AppText>
        <OtherPlayerList ownerId={player.id} selectedId={newOwnerId} onSelect={setNewOwnerId} />
        <Button
          label={translate('player.delete.afterMove')}
          isDisabled={newOwnerId === undefined}
          onPress={() => newOwnerId !== undefined && onConfirm(newOwnerId)}
        />
      </>
    );
  }

  return (
    <>
      <Card>
        <Row gap="md">
          <PlayerAvatar player={player} size="lg" />
          <View style={layoutStyles.fill}>
            <PlayerName player={player} numberOfLines={2} />
            <AppText variant="caption" color="textSecondary">
              {translate('common.swingCount', { count })}
            </AppText>
          </View>
        </Row>
      </Card>
      <AppText color="textSecondary">
        {count > 0
          ? translate('player.delete.body', { count })
          : translate('player.delete.noSwings')}
      </AppText>
      {count > 0 && (
        <Button
          variant="secondary"
          glyph={ArrowRightLeft}
          label={translate('player.delete.moveInstead')}
          onPress={() => setIsMoving(true)}
        />
      )}
      <Button
        variant="danger"
        label={translate(count > 0 ? 'player.delete.withSwings' : 'player.delete.action')}
        onPress={() => onConfirm(null)}
      />
    </>
  );
}
