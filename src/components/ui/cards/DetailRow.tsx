import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { Chevron } from '../Chevron';
import { GlyphTile } from '../GlyphTile';
import { Icon, type Glyph } from '../Icon';
import { TitledText } from '../TitledText';
import { Touchable } from '../Touchable';

interface DetailRowProps {
  glyph: Glyph;
  title: string;
  /** Independent facts, shown in one line under `title`. */
  details: string[];
  /** Shows a tick instead of the chevron. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A pressable row with an icon tile, a title and a line of details. */
export function DetailRow({
  glyph,
  title,
  details,
  isSelected,
  onPress,
  style,
}: DetailRowProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={joinSpokenDetails(title, ...details)}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <GlyphTile glyph={glyph} />
      <TitledText title={title} text={joinDetails(...details)} />
      {isSelected ? <Icon glyph={CircleCheck} color="accentText" /> : <Chevron />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: TIGHT_SPACING.md,
  },
});
