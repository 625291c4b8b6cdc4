import type { TextStyle } from 'react-native';

import type { WritingSystem } from '@/i18n/languages';

import type { BundledFontFamily } from './fontAssets';

interface Font {
  family: BundledFontFamily;
  /** The weight of the system font that replaces `family` outside `writingSystems`. */
  systemWeight: TextStyle['fontWeight'];
  writingSystems: readonly WritingSystem[];
}

const SERIF: Font = {
  family: 'CormorantGaramond_700Bold',
  systemWeight: '700',
  writingSystems: ['latin', 'turkish', 'vietnamese', 'cyrillic'],
};
const SANS: Font = {
  family: 'Sora_400Regular',
  systemWeight: '400',
  writingSystems: ['latin', 'turkish'],
};
const SANS_SEMIBOLD: Font = { ...SANS, family: 'Sora_600SemiBold', systemWeight: '600' };
const SANS_BOLD: Font = { ...SANS, family: 'Sora_700Bold', systemWeight: '700' };

/** Sets digits only, so it serves every writing system that uses Western digits. */
const NUMERIC: Font = {
  family: 'SpaceGrotesk_700Bold',
  systemWeight: '700',
  writingSystems: [...SERIF.writingSystems, 'greek', 'hebrew', 'devanagari', 'thai', 'cjk'],
};

interface TextVariantDefinition {
  font: Font;
  fontSize: number;
  lineHeight: number;
  /** The limit on the system text size. Text that is already large needs less enlargement. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  heroTitle: { font: SERIF, fontSize: 56, lineHeight: 66, maxScale: 1 },
  screenTitle: { font: SERIF, fontSize: 36, lineHeight: 44, maxScale: 1.25 },
  headerTitle: { font: SERIF, fontSize: 28, lineHeight: 34, maxScale: 1.4 },
  sectionTitle: { font: SERIF, fontSize: 24, lineHeight: 28, maxScale: 1.6 },
  quote: { font: SERIF, fontSize: 18, lineHeight: 22, maxScale: 1.6 },
  bodyLarge: { font: SANS, fontSize: 15, lineHeight: 23, maxScale: 2 },
  body: { font: SANS, fontSize: 14, lineHeight: 20, maxScale: 2 },
  bodyStrong: { font: SANS_SEMIBOLD, fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { font: SANS, fontSize: 12, lineHeight: 17, maxScale: 2 },
  captionStrong: { font: SANS_SEMIBOLD, fontSize: 12, lineHeight: 17, maxScale: 2 },
  label: { font: SANS_SEMIBOLD, fontSize: 11, lineHeight: 16, maxScale: 2 },
  iconLabel: { font: SANS_SEMIBOLD, fontSize: 11, lineHeight: 16, maxScale: 2 },
  unit: { font: SANS, fontSize: 11, lineHeight: 16, maxScale: 1.6 },
  axis: { font: SANS, fontSize: 11, lineHeight: 16, maxScale: 1 },
  button: { font: SANS_BOLD, fontSize: 16, lineHeight: 22, maxScale: 1.6 },
  reading: { font: NUMERIC, fontSize: 84, lineHeight: 92, maxScale: 1 },
  metric: { font: NUMERIC, fontSize: 56, lineHeight: 64, maxScale: 1 },
  valueLarge: { font: NUMERIC, fontSize: 40, lineHeight: 48, maxScale: 1 },
  value: { font: NUMERIC, fontSize: 24, lineHeight: 30, maxScale: 1.6 },
  valueSmall: { font: NUMERIC, fontSize: 19, lineHeight: 24, maxScale: 1.8 },
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The name Velarc is never translated, so it keeps the serif in every language. */
export const WORDMARK_STYLE: TextStyle = { fontFamily: SERIF.family, fontSize: 26, lineHeight: 32 };

// The serif has a small x-height: a system font matches its apparent size at this fraction.
const SERIF_FALLBACK_SCALE = 0.8;

// Tabular digits are loosely spaced at display sizes.
const NUMERIC_TRACKING_EM = -0.03;

// These scripts stack marks above and below the line, which a tighter line box clips.
const TALL_WRITING_SYSTEMS: readonly WritingSystem[] = ['arabic', 'bengali', 'devanagari', 'thai'];
const TALL_LINE_HEIGHT_RATIO = 1.6;

// `textTransform` ignores the app's language, which misspells Turkish and Greek capitals.
const UPPERCASE_WRITING_SYSTEMS: readonly WritingSystem[] = ['latin', 'vietnamese', 'cyrillic'];
const UPPERCASE_LABEL_STYLE: TextStyle = { textTransform: 'uppercase', letterSpacing: 1.1 };

/**
 * iOS also tightens the space after the last digit, and clips the crossbar of a 4 at the view's
 * bounds. The padding extends those bounds, and the margin cancels its effect on the layout.
 */
function getNumericTrackingStyle(fontSize: number): TextStyle {
  const letterSpacing = fontSize * NUMERIC_TRACKING_EM;
  return { letterSpacing, paddingHorizontal: -letterSpacing, marginHorizontal: letterSpacing };
}

export function getTextStyle(variant: TextVariant, writingSystem: WritingSystem): TextStyle {
  const { font, fontSize: nominalFontSize, lineHeight } = TEXT_VARIANTS[variant];
  const isBundled = font.writingSystems.includes(writingSystem);
  const isSerifFallback = font === SERIF && !isBundled;
  const isTall = font !== NUMERIC && TALL_WRITING_SYSTEMS.includes(writingSystem);
  const isUppercase = variant === 'label' && UPPERCASE_WRITING_SYSTEMS.includes(writingSystem);
  const fontSize = Math.round(nominalFontSize * (isSerifFallback ? SERIF_FALLBACK_SCALE : 1));

  return {
    ...(isBundled ? { fontFamily: font.family } : { fontWeight: font.systemWeight }),
    ...(isUppercase && UPPERCASE_LABEL_STYLE),
    ...(isBundled && font === NUMERIC && getNumericTrackingStyle(fontSize)),
    fontSize,
    lineHeight: isTall ? Math.ceil(fontSize * TALL_LINE_HEIGHT_RATIO) : lineHeight,
    fontVariant: font === NUMERIC ? ['tabular-nums'] : ['lining-nums'],
  };
}
