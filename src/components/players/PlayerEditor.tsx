import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerId } from '@/hooks/useSelectedPlayer';
import { useMeasurementStore, usePlayerStore, useContestStore } from '@/hooks/useStores';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { FIRST_PLAYER_ID, type Player } from '@/logic/models/player';
import type { Handedness } from '@/logic/models/settings';
import { MAX_NAME_LENGTH } from '@/logic/players/playerNames';

import { ColorChoice } from './ColorChoice';
import { DeletePlayerButton } from './DeletePlayerButton';
import { HandednessControl } from './HandednessControl';
import { PlayerAvatar } from './PlayerAvatar';
import { useNameDraft } from './useNameDraft';
import { closeScreen } from '../shell/navigation';
import { StorageNotice } from '../storage/StorageNotice';
import { ToastSpacer } from '../toasts/ToastSpacer';
import { Button } from '../ui/Button';
import { Card } from '../ui/cards/Card';
import { CardList } from '../ui/cards/CardList';
import { ListRow } from '../ui/cards/ListRow';
import { CountedTextField } from '../ui/inputs/CountedTextField';
import { layoutStyles } from '../ui/layoutStyles';
import { ScreenFooter, ScreenScrollView } from '../ui/screen/Screen';
import { BackHeader } from '../ui/screen/ScreenHeader';

interface PlayerEditorProps {
  player: Player;
  /** A null `newOwnerId` deletes the swings too. */
  onDelete: (newOwnerId: string | null) => void;
}

/** Every change applies without a Save button, as in Settings. */
export function PlayerEditor({ player, onDelete }: PlayerEditorProps): ReactNode {
  const { translate } = useLocalization();
  const isCompact = useIsCompactScreen();
  const getDisplayName = useDisplayName();
  const isSelected = usePlayerId() === player.id;
  const hasActiveContest = useContestStore((state) => state.activeContest !== null);
  const updatePlayer = usePlayerStore((state) => state.updatePlayer);
  const selectHandedness = useMeasurementStore((state) => state.selectHandedness);
  const { text, name, error, changeText, saveDraft } = useNameDraft(player);

  function saveHandedness(handed: Handedness): void {
    // `selectHandedness` would end a contest, which reads the handedness at each turn's start.
    if (isSelected && !hasActiveContest) selectHandedness(handed);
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
        <ScreenScrollView>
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
                accessibilityLabel={joinSpokenDetails(
                  translate('settings.handedness'),
                  getDisplayName(player),
                )}
                handed={player.handed}
                onSelect={saveHandedness}
              />
            </ListRow>
          </CardList>
          <ToastSpacer />
        </ScreenScrollView>
        <ScreenFooter>
          <Button
            label={translate('common.done')}
            isDisabled={error !== null}
            onPress={closeScreen}
          />
        </ScreenFooter>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { flexGrow: 1 },
});
