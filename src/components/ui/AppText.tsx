import { createContext, useContext, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { getTextStyle, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
}

// React Native mirrors `left` and `right` in a right-to-left layout. On iOS the default, `auto`,
// follows the device language instead of the layout.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

/** Set to false around a fixed-size graphic whose text must ignore the system text size. */
export const FontScalingContext = createContext(true);

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align = 'start',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const { writingSystem, direction } = useLocalization();
  const isFontScalingAllowed = useContext(FontScalingContext);

  return (
    <Text
      allowFontScaling={isFontScalingAllowed}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        getTextStyle(variant, writingSystem),
        { color: colors[color], textAlign: TEXT_ALIGNMENTS[align], writingDirection: direction },
        style,
      ]}
      {...textProps}
    />
  );
}
