import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { Player } from '@/logic/models/player';
import { SPACING } from '@/theme/metrics';

import { openPlayerEditor } from './navigation';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';

interface EditPlayerButtonProps {
  player: Player;
  closeSheet: (afterDismiss: () => void) => void;
}

/** The `accessory` of a `PlayerRow` in a sheet. It closes the sheet and opens the editor. */
export function EditPlayerButton({ player, closeSheet }: EditPlayerButtonProps): ReactNode {
  const { translate } = useLocalization();
  const getDisplayName = useDisplayName();

  return (
    <Touchable
      accessibilityLabel={joinSpokenDetails(translate('player.edit.title'), getDisplayName(player))}
      onPress={() => closeSheet(() => openPlayerEditor(player.id))}
      style={[layoutStyles.centered, styles.button]}
    >
      <Icon glyph={Pencil} size="md" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', paddingHorizontal: SPACING.lg },
});
