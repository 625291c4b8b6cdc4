import type { ComponentProps, ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { FIRST_PLAYER_ID } from '@/logic/models/player';

import { PlayerName } from '../players/PlayerName';

/** `PlayerName` for a shared image, where "You" would mean the recipient. */
export function ShareCardName({
  player,
  ...textProps
}: ComponentProps<typeof PlayerName>): ReactNode {
  const { translate } = useLocalization();
  const defaultName = player.id === FIRST_PLAYER_ID ? translate('ranking.me') : null;

  return <PlayerName player={{ id: player.id, name: player.name ?? defaultName }} {...textProps} />;
}
