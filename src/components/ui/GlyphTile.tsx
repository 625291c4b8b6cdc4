import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/metrics';

import { Icon, type Glyph } from './Icon';
import { layoutStyles } from './layoutStyles';

/** An accent icon on a raised square. */
export function GlyphTile({ glyph }: { glyph: Glyph }): ReactNode {
  const styles = useStyles();

  return (
    <View style={[layoutStyles.centered, styles.tile]}>
      <Icon glyph={glyph} color="accentText" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { width: 40, height: 40, borderRadius: RADIUS.sm, backgroundColor: colors.surfaceRaised },
}));
