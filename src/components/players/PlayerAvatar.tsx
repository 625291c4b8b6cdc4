import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { usePlayerColors } from '@/hooks/usePlayerColors';
import type { Player } from '@/logic/models/player';
import { getInitials } from '@/logic/players/playerNames';
import { AVATAR_SIZES, TWO_INITIALS_FONT_SCALE, type AvatarSize } from '@/theme/avatarSizes';
import { RADIUS } from '@/theme/metrics';

import { layoutStyles } from '../ui/layoutStyles';
import { UserText } from '../ui/UserText';

interface PlayerAvatarProps {
  player: Pick<Player, 'name' | 'color'>;
  size?: AvatarSize;
}

/** A player's initials in a ring of their colour. It is decorative, and has no label. */
export function PlayerAvatar({ player, size = 'md' }: PlayerAvatarProps): ReactNode {
  const { foreground, background } = usePlayerColors(player.color);
  const { diameter, ringWidth, fontSize, maxInitialCount } = AVATAR_SIZES[size];
  const initials = collectGraphemes(getInitials(player.name ?? '')).slice(0, maxInitialCount);
  const ringStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: background,
    borderColor: foreground,
    borderRadius: RADIUS.full,
    borderWidth: ringWidth,
  };
  const initialsStyle = {
    color: foreground,
    fontSize: fontSize * (initials.length > 1 ? TWO_INITIALS_FONT_SCALE : 1),
    lineHeight: diameter - 2 * ringWidth,
  };

  return (
    <View aria-hidden style={[layoutStyles.centered, ringStyle]}>
      {initials.length === 0 ? (
        <UserRound size={diameter / 2} color={foreground} />
      ) : (
        <UserText variant="button" align="center" allowFontScaling={false} style={initialsStyle}>
          {initials.join('')}
        </UserText>
      )}
    </View>
  );
}
