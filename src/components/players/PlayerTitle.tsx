import type { ReactNode } from 'react';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { detectWritingSystem } from '@/i18n/userTextScript';
import type { Player } from '@/logic/models/player';

import { PlayerName } from './PlayerName';

const MAX_LARGE_NAME_WIDTH = 18;

/** In Latin letters. A CJK character is as wide as two. */
export function estimateNameWidth(name: string): number {
  return countGraphemes(name) * (detectWritingSystem(name) === 'cjk' ? 2 : 1);
}

/** A player's name as the title of a card. A long name is set smaller, to fit in two lines. */
export function PlayerTitle({ player }: { player: Player }): ReactNode {
  const nameWidth = estimateNameWidth(player.name ?? '');

  return (
    <PlayerName
      player={player}
      variant={nameWidth > MAX_LARGE_NAME_WIDTH ? 'button' : 'headerTitle'}
      numberOfLines={2}
    />
  );
}
