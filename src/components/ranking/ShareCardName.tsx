import type { ComponentProps, ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { isUnnamedFirstPlayer } from '@/logic/players/playerNames';

import { PlayerName } from '../players/PlayerName';

/** `PlayerName` for a shared image, where "You" would mean the recipient. */
export function ShareCardName({
  player,
  ...textProps
}: ComponentProps<typeof PlayerName>): ReactNode {
  const { translate } = useLocalization();
  const name = isUnnamedFirstPlayer(player) ? translate('ranking.me') : player.name;

  return <PlayerName player={{ id: player.id, name }} {...textProps} />;
}
