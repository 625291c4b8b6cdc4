import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { BUTTON_HEIGHT, SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { ModeSheet } from './ModeSheet';
import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { useSheet } from '../ui/screen/useSheet';
import { Touchable } from '../ui/Touchable';

/** Names the mode that Start begins, and opens the sheet with the other modes. */
export function ModeButton(): ReactNode {
  const { surface } = useSurfaceStyles();
  const styles = useStyles();
  const { translate } = useLocalization();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const label = translate('modes.free');

  return (
    <>
      <Touchable
        accessibilityLabel={label}
        accessibilityHint={translate('modes.open')}
        onPress={openSheet}
        style={[surface, styles.button]}
      >
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={TEXT_VARIANTS.button.maxScale}
          align="center"
          style={layoutStyles.shrink}
        >
          {label}
        </AppText>
        <Icon glyph={ChevronUp} size="md" />
      </Touchable>
      <ModeSheet closeSheet={closeSheet} {...sheetProps} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    maxWidth: '48%',
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: BUTTON_HEIGHT / 2,
    backgroundColor: colors.surfaceRaised,
  },
}));
