import { cross } from 'd3-array';

import { PLAYER_COLORS } from '@/logic/models/player';

import { COLOR_PALETTES, type ColorName } from '../colors';
import { PLAYER_PALETTES } from '../playerColors';

const TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'silver',
  'bronze',
  'success',
  'danger',
];
const SURFACE_COLORS: ColorName[] = ['background', 'surface', 'surfaceRaised', 'dangerSurface'];

const TEXT_ON_BACKGROUND_PAIRS: ColorName[][] = [
  ...cross(TEXT_COLORS, SURFACE_COLORS),
  ['textPrimary', 'accentSurface'],
  ['textSecondary', 'accentSurface'],
  ['accentText', 'accentSurface'],
  ['success', 'accentSurface'],
  ['onAccent', 'accentBright'],
  ['onAccent', 'accentShade'],
  ['onDanger', 'danger'],
];

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(hexColors: string[]) {
  const luminances = hexColors.map((hexColor) => computeLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['dark', 'light'] as const)('the %s palette', (colorScheme) => {
  it.each(TEXT_ON_BACKGROUND_PAIRS)(
    'gives %s on %s a contrast of at least 4.5:1',
    (...colorNames) => {
      const hexColors = colorNames.map((name) => COLOR_PALETTES[colorScheme][name]);

      expect(computeContrast(hexColors)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(PLAYER_COLORS)('gives the player colour %s a contrast of at least 4.5:1', (color) => {
    const { foreground, background } = PLAYER_PALETTES[colorScheme][color];
    const surfaces = SURFACE_COLORS.map((name) => COLOR_PALETTES[colorScheme][name]);

    const contrasts = [background, ...surfaces].map((surface) =>
      computeContrast([foreground, surface]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
