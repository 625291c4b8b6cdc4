import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ColorSchemeContext } from '@/hooks/useTheme';
import { COLOR_PALETTES } from '@/theme/colors';
import { BORDER_WIDTH, SPACING } from '@/theme/metrics';

import { SHARE_CARD_SIZE } from './ShareCardFrame';
import { FontScalingContext } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { layoutStyles } from '../ui/layoutStyles';

/** The sheet's padding, and the borders of the sheet and of the preview. */
const PREVIEW_SIDE_INSET = SPACING.lg + 2 * BORDER_WIDTH;

interface ShareCardPreviewProps {
  /** Receives the view to capture. */
  ref: Ref<View>;
  /** A card in a `ShareCardFrame`. */
  children: ReactNode;
}

/** Shows a card as it is shared, dark and at the default text size, scaled to fit the screen. */
export function ShareCardPreview({ ref, children }: ShareCardPreviewProps): ReactNode {
  const { surface } = useSurfaceStyles();
  const availableWidth = useSafeAreaFrame().width - 2 * PREVIEW_SIDE_INSET;
  const width = Math.min(availableWidth, SHARE_CARD_SIZE.width);
  const scale = width / SHARE_CARD_SIZE.width;
  const previewSize = { width, height: SHARE_CARD_SIZE.height * scale };

  return (
    <View style={[surface, styles.frame]}>
      <View
        ref={ref}
        testID="share-card"
        collapsable={false}
        style={[layoutStyles.centered, styles.captureView, previewSize]}
      >
        <View style={{ transform: [{ scale }] }}>
          <ColorSchemeContext value="dark">
            <FontScalingContext value={false}>{children}</FontScalingContext>
          </ColorSchemeContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden' },
  captureView: { backgroundColor: COLOR_PALETTES.dark.background },
});
