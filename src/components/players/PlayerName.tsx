import type { ReactNode } from 'react';

import { useDisplayName } from '@/hooks/useDisplayName';
import type { Player } from '@/logic/models/player';

import { layoutStyles } from '../ui/layoutStyles';
import { UserText, type UserTextProps } from '../ui/UserText';

interface PlayerNameProps extends Omit<UserTextProps, 'children'> {
  player: Pick<Player, 'id' | 'name'>;
}

/** A player's display name. By default it takes one line, and shrinks to fit a row. */
export function PlayerName({ player, style, ...textProps }: PlayerNameProps): ReactNode {
  const getDisplayName = useDisplayName();

  return (
    <UserText
      variant="bodyStrong"
      numberOfLines={1}
      style={[layoutStyles.shrink, style]}
      {...textProps}
    >
      {getDisplayName(player)}
    </UserText>
  );
}
