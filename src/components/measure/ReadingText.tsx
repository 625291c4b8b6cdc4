import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { getTextStyle, TEXT_VARIANTS } from '@/theme/typography';

import { AppText } from '../ui/AppText';

interface ReadingTextProps extends Omit<ComponentProps<typeof AppText>, 'variant' | 'style'> {
  /** Relative to the `reading` text variant. */
  scale: number;
}

/** The large text inside a gauge. */
export function ReadingText({ scale, ...textProps }: ReadingTextProps): ReactNode {
  const { writingSystem } = useLocalization();
  const { fontSize, lineHeight } = TEXT_VARIANTS.reading;
  const { letterSpacing = 0 } = getTextStyle('reading', writingSystem);
  const sizeStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
  };

  return <AppText variant="reading" style={[styles.text, sizeStyle]} {...textProps} />;
}

const styles = StyleSheet.create({
  // A right-to-left paragraph would show the fraction ".9" as "9.".
  text: { writingDirection: 'ltr' },
});
