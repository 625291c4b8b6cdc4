import { useContext } from 'react';

import type { PlayerColor } from '@/logic/models/player';
import { PLAYER_PALETTES, type PlayerColorPair } from '@/theme/playerColors';

import { ColorSchemeContext } from './useTheme';

export function usePlayerColors(color: PlayerColor): PlayerColorPair {
  return PLAYER_PALETTES[useContext(ColorSchemeContext)][color];
}
