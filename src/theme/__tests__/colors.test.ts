import { cross } from 'd3-array';

import { COLOR_PALETTES, type ColorName } from '../colors';

const TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'accentText',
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

describe.each(['dark', 'light'] as const)('the %s palette', (colorScheme) => {
  it.each(TEXT_ON_BACKGROUND_PAIRS)(
    'gives %s on %s a contrast of at least 4.5:1',
    (...colorNames) => {
      const luminances = colorNames.map(
        (name) => computeLuminance(COLOR_PALETTES[colorScheme][name]) + 0.05,
      );

      expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
