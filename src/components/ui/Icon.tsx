import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { ICON_SIZE } from '@/theme/metrics';

export interface GlyphProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A lucide icon or a sport glyph. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  glyph: Glyph;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** In units of the 24-unit glyph grid, so that strokes look equally heavy at every size. */
const STROKE_WIDTHS = { sm: 2.4, md: 2, lg: 1.8, xl: 1.3 } as const;

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({
  glyph: GlyphComponent,
  size = 'lg',
  color = 'textSecondary',
}: IconProps): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden>
      <GlyphComponent
        size={ICON_SIZE[size]}
        color={colors[color]}
        strokeWidth={STROKE_WIDTHS[size]}
      />
    </View>
  );
}
