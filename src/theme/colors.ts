const darkColors = {
  background: '#0C0B0A',
  surface: '#181510',
  surfaceRaised: '#241F16',
  border: '#352D1C',
  textPrimary: '#F7F1E1',
  textSecondary: '#B0A385',
  /** For fills. Text and strokes use `accentText`, which keeps its contrast in the light theme. */
  accent: '#F5C23E',
  accentText: '#F5C23E',
  accentBright: '#FFD65F',
  accentShade: '#EDB424',
  accentDeep: '#B8801A',
  accentSurface: '#372D15',
  accentMuted: '#7D6726',
  accentGlow: 'rgba(245, 194, 62, 0.22)',
  onAccent: '#171204',
  silver: '#C7CBD1',
  bronze: '#D68F52',
  success: '#5CC48C',
  danger: '#F2695E',
  dangerSurface: '#2B1613',
  onDanger: '#171204',
  phasePreparation: '#6FB1F2',
  phaseAcceleration: '#F5C23E',
  phaseFollowThrough: '#5CC48C',
  /** For a wide line, where the light theme's `phaseAcceleration` looks brown. */
  pathForwardSwing: '#F5C23E',
  restDeep: '#2F73B5',
  restBright: '#8CC4FF',
  restGlow: 'rgba(111, 177, 242, 0.22)',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export type ColorPalette = typeof darkColors;
export type ColorName = keyof ColorPalette;
export type ColorScheme = 'dark' | 'light';

const lightColors: ColorPalette = {
  ...darkColors,
  background: '#FAF6EE',
  surface: '#FFFFFF',
  surfaceRaised: '#F3EBDA',
  border: '#E4D7BA',
  textPrimary: '#221D14',
  textSecondary: '#6A5D44',
  accent: '#EDB424',
  accentText: '#8A5C06',
  accentSurface: '#FCF1D3',
  accentMuted: '#E6CD8E',
  accentGlow: 'rgba(237, 180, 36, 0.3)',
  silver: '#5C636D',
  bronze: '#96511A',
  success: '#1E7448',
  danger: '#B92F25',
  dangerSurface: '#FCEDEA',
  onDanger: '#FFFFFF',
  phasePreparation: '#1F6BB5',
  phaseAcceleration: '#8A5C06',
  phaseFollowThrough: '#1E7448',
  pathForwardSwing: '#C4880A',
  restBright: '#5CA3EB',
  scrim: 'rgba(34, 29, 20, 0.45)',
  shadow: 'rgba(90, 70, 20, 0.2)',
};

export const COLOR_PALETTES: Record<ColorScheme, ColorPalette> = {
  dark: darkColors,
  light: lightColors,
};
