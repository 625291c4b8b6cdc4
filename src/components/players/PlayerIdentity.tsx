import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Player } from '@/logic/models/player';
import type { AvatarSize } from '@/theme/avatarSizes';

import { PlayerAvatar } from './PlayerAvatar';
import { PlayerName } from './PlayerName';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';

interface PlayerIdentityProps {
  player: Player;
  caption: string;
  avatarSize?: AvatarSize;
}

/** The contents of a row: a player's avatar, and their name above `caption`. */
export function PlayerIdentity({ player, caption, avatarSize }: PlayerIdentityProps): ReactNode {
  return (
    <>
      <PlayerAvatar player={player} size={avatarSize} />
      <View style={layoutStyles.fill}>
        <PlayerName player={player} numberOfLines={2} />
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </>
  );
}
