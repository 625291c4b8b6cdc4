import Hand from 'lucide-react-native/icons/hand';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useNameDraft } from '@/hooks/useNameDraft';
import { usePlayerId } from '@/hooks/useSelectedPlayer';
import { useMeasurementStore, usePlayerStore } from '@/hooks/useStores';
import { FIRST_PLAYER_ID, type Player } from '@/logic/models/player';
import type { Handedness } from '@/logic/models/settings';
import { MAX_NAME_LENGTH } from '@/logic/players/playerNames';
import { SPACING } from '@/theme/metrics';

import { ColorChoice } from './ColorChoice';
import { DeletePlayerForm } from './DeletePlayerForm';
import { HandednessControl } from './HandednessControl';
import { PlayerAvatar } from './PlayerAvatar';
import { closeScreen } from '../shell/navigation';
import { StorageNotice } from '../storage/StorageNotice';
import { ToastSpacer } from '../toasts/ToastSpacer';
import { Button } from '../ui/Button';
import { Card } from '../ui/cards/Card';
import { CardList } from '../ui/cards/CardList';
import { ListRow } from '../ui/cards/ListRow';
import { CountedTextField } from '../ui/inputs/CountedTextField';
import { layoutStyles } from '../ui/layoutStyles';
import { HeaderAction } from '../ui/screen/HeaderAction';
import { ScreenScrollView } from '../ui/screen/Screen';
import { BackHeader } from '../ui/screen/ScreenHeader';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

interface PlayerEditorProps {
  player: Player;
  /** A null `newOwnerId` deletes the swings too. */
  onDelete: (newOwnerId: string | null) => void;
}

function DeletePlayerButton({ player, onDelete }: PlayerEditorProps): ReactNode {
  const { translate } = useLocalization();
  const { sheetProps, openSheet, closeSheet } = useSheet();

  return (
    <>
      <HeaderAction
        glyph={Trash2}
        accessibilityLabel={translate('common.delete')}
        onPress={openSheet}
      />
      <Sheet title={translate('player.delete.title')} {...sheetProps}>
        <DeletePlayerForm
          player={player}
          onConfirm={(newOwnerId) => closeSheet(() => onDelete(newOwnerId))}
        />
      </Sheet>
    </>
  );
}

/** Every change applies without a Save button, as in Settings. */
export function PlayerEditor({ player, onDelete }: PlayerEditorProps): ReactNode {
  const { translate } = useLocalization();
  const isCompact = useIsCompactScreen();
  const getDisplayName = useDisplayName();
  const isSelected = usePlayerId() === player.id;
  const updatePlayer = usePlayerStore((state) => state.updatePlayer);
  const selectHandedness = useMeasurementStore((state) => state.selectHandedness);
  const { text, name, error, changeText, saveDraft } = useNameDraft(player);

  function saveHandedness(handed: Handedness): void {
    if (isSelected) selectHandedness(handed);
    else void updatePlayer(player.id, () => ({ handed }));
  }

  return (
    <>
      <BackHeader
        title={translate('player.edit.title')}
        accessory={
          player.id !== FIRST_PLAYER_ID && (
            <DeletePlayerButton player={player} onDelete={onDelete} />
          )
        }
      />
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <ScreenScrollView hasBottomInset>
          <StorageNotice />
          <View style={[layoutStyles.centered, styles.avatar]}>
            <PlayerAvatar player={{ ...player, name }} size={isCompact ? 'xl' : 'hero'} />
          </View>
          <Card>
            <CountedTextField
              label={translate('player.name')}
              placeholder={getDisplayName({ ...player, name: null })}
              value={text}
              maxGraphemeCount={MAX_NAME_LENGTH}
              errorMessage={
                error && translate(`player.edit.errors.${error}`, { count: MAX_NAME_LENGTH })
              }
              onChangeText={changeText}
              onBlur={saveDraft}
              autoCapitalize="words"
              autoCorrect={false}
            />
          </Card>
          <Card title={translate('player.edit.color')}>
            <ColorChoice
              selectedColor={player.color}
              onSelect={(color) => updatePlayer(player.id, () => ({ color }))}
            />
          </Card>
          <CardList>
            <ListRow glyph={Hand} label={translate('settings.handedness')}>
              <HandednessControl
                playerName={getDisplayName(player)}
                handed={player.handed}
                onSelect={saveHandedness}
              />
            </ListRow>
          </CardList>
          <Button
            label={translate('common.done')}
            isDisabled={error !== null}
            onPress={closeScreen}
            style={styles.done}
          />
          <ToastSpacer />
        </ScreenScrollView>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { flexGrow: 1 },
  done: { marginTop: SPACING.xs },
});
