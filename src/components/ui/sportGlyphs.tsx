import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { SportId } from '@/logic/models/sport';

import type { Glyph, GlyphProps } from './Icon';

/** Wraps `shapes`, drawn on lucide's 24-unit grid, in lucide's stroke style. */
function createGlyph(shapes: ReactNode): Glyph {
  return function SportGlyph({ size, color, strokeWidth }: GlyphProps) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <G
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {shapes}
        </G>
      </Svg>
    );
  };
}

const DIAGONAL_TRANSFORM = 'rotate(45 12 12)';

export const SPORT_GLYPHS: Record<SportId, Glyph> = {
  tennis: createGlyph(
    <>
      <G transform={DIAGONAL_TRANSFORM}>
        <Ellipse cx={12} cy={6.6} rx={5.2} ry={6.6} />
        <Path d="M9 12.2 12 17.5l3-5.3M12 17.5v7.5" />
        <Path d="M10.3.6v12M13.7.6v12M7.2 4.7h9.6M7.2 8.5h9.6" strokeWidth={0.7} />
      </G>
      <Circle cx={18.8} cy={19.6} r={2.2} />
    </>,
  ),
  badminton: createGlyph(
    <G transform={DIAGONAL_TRANSFORM}>
      <Path d="M9 17h6v2.5a3 3 0 0 1-6 0zM9 17 4.5 4.5 7 2.8l2.5 1.7L12 2.2l2.5 2.3L17 2.8l2.5 1.7L15 17" />
      <Path d="M9.5 4.5 11 17M14.5 4.5 13 17M7.4 12.3h9.2" strokeWidth={1} />
    </G>,
  ),
  tableTennis: createGlyph(
    <>
      <G transform={DIAGONAL_TRANSFORM}>
        <Path d="M10.3 17.5c0-1-.7-1.6-1.7-2.2a7 7 0 1 1 6.8 0c-1 .6-1.7 1.2-1.7 2.2V23h-3.4zM6.5 13.2h11" />
      </G>
      <Circle cx={20} cy={20.3} r={1.5} />
    </>,
  ),
  baseball: createGlyph(
    <>
      <G transform={DIAGONAL_TRANSFORM}>
        <Path d="M9.5 1.7a2.5 2.5 0 0 1 5 0C14.5 9 12.8 13 12.7 18v6h-1.4v-6C11.2 13 9.5 9 9.5 1.7zM10 24.3h4" />
      </G>
      <Circle cx={18.2} cy={18.4} r={3} />
    </>,
  ),
  golf: createGlyph(
    <>
      <Path d="M20.5 2 11.6 19.8a2.8 2.8 0 0 1-2.5 1.5H5.6a3.1 3.1 0 0 1-3.1-3.1v-.7a1.7 1.7 0 0 1 2.1-1.6l7.8 2.2" />
      <Path d="m20.5 2-2 4" strokeWidth={3} />
      <Circle cx={19} cy={19} r={2.3} />
    </>,
  ),
};
