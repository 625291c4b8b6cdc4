import type { PlayerColor } from '@/logic/models/player';

import type { ColorScheme } from './colors';

export interface PlayerColorPair {
  /** For the ring and the initials. Legible on `background` and on every surface. */
  foreground: string;
  background: string;
}

export const PLAYER_PALETTES: Record<ColorScheme, Record<PlayerColor, PlayerColorPair>> = {
  dark: {
    gold: { foreground: '#F5C23E', background: '#3C3118' },
    blue: { foreground: '#6FB1F2', background: '#262E36' },
    green: { foreground: '#5CC48C', background: '#213226' },
    orange: { foreground: '#F59A6B', background: '#3D2A1F' },
    violet: { foreground: '#C49BF2', background: '#342A37' },
    teal: { foreground: '#66D6D0', background: '#22342F' },
    pink: { foreground: '#F58FB8', background: '#3C282C' },
    lime: { foreground: '#B5D95C', background: '#30341C' },
  },
  light: {
    gold: { foreground: '#8A5C06', background: '#FCF1D3' },
    blue: { foreground: '#1C64AA', background: '#E2EEFA' },
    green: { foreground: '#1E7448', background: '#E0F3E7' },
    orange: { foreground: '#AB4613', background: '#FDE9DD' },
    violet: { foreground: '#7542B5', background: '#F0E7FB' },
    teal: { foreground: '#0C6E6E', background: '#DCF3F1' },
    pink: { foreground: '#B02D69', background: '#FCE5EE' },
    lime: { foreground: '#546D0B', background: '#EDF4D4' },
  },
};
