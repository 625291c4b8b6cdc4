import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useImageShare } from '@/hooks/useImageShare';
import { useLocalization } from '@/hooks/useLocalization';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { COLOR_PALETTES } from '@/theme/colors';
import { BORDER_WIDTH, SPACING } from '@/theme/metrics';

import { SHARE_CARD_SIZE } from './ShareCard';
import { FontScalingContext } from '../ui/AppText';
import { Button } from '../ui/Button';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { layoutStyles } from '../ui/layoutStyles';
import { HeaderAction } from '../ui/screen/HeaderAction';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

const IMAGE_SIZE = { widthPx: 1080, heightPx: 1350 };

/** The sheet's padding, and the borders of the sheet and of the preview. */
const PREVIEW_SIDE_INSET = SPACING.lg + 2 * BORDER_WIDTH;

/** Gives the 4:5 card a whole height. A fractional one leaves a blank line in the capture. */
const PREVIEW_WIDTH_STEP = 4;

interface ShareButtonProps {
  label: string;
  /** A `ShareCard`. */
  children: ReactNode;
}

/** A header action that opens a preview of `children`, and shares it as an image. */
export function ShareButton({ label, children }: ShareButtonProps): ReactNode {
  const { surface } = useSurfaceStyles();
  const { translate } = useLocalization();
  const { isSharing, shareImage } = useImageShare();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const captureViewRef = useRef<View>(null);

  const availableWidth = useSafeAreaFrame().width - 2 * PREVIEW_SIDE_INSET;
  const width = Math.min(
    availableWidth - (availableWidth % PREVIEW_WIDTH_STEP),
    SHARE_CARD_SIZE.width,
  );
  const scale = width / SHARE_CARD_SIZE.width;
  const previewSize = { width, height: Math.round(SHARE_CARD_SIZE.height * scale) };

  async function sharePreview(): Promise<void> {
    if (captureViewRef.current === null) return;
    if (await shareImage(captureViewRef.current, IMAGE_SIZE)) closeSheet();
  }

  return (
    <>
      <HeaderAction isPrimary glyph={Share} accessibilityLabel={label} onPress={openSheet} />
      <Sheet title={translate('share.preview')} {...sheetProps}>
        <View style={[surface, styles.frame]}>
          <View
            ref={captureViewRef}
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
        <Button
          glyph={Share}
          label={translate('share.action')}
          isDisabled={isSharing}
          onPress={sharePreview}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden' },
  captureView: { backgroundColor: COLOR_PALETTES.dark.background },
});
