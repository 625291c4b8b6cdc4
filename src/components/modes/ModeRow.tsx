import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { joinDetails, joinSpokenDetails } from '@/i18n/joinDetails';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Chevron } from '../ui/Chevron';
import { GlyphTile } from '../ui/GlyphTile';
import { Icon, type Glyph } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';
import { UserText } from '../ui/UserText';

interface ModeRowProps {
  glyph: Glyph;
  title: string;
  /** Independent facts, shown in one line under `title`. */
  details: string[];
  /** Shows a tick instead of the chevron. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One entry of the mode sheet, or of the past contests. */
export function ModeRow({
  glyph,
  title,
  details,
  isSelected,
  onPress,
  style,
}: ModeRowProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={joinSpokenDetails(title, ...details)}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <GlyphTile glyph={glyph} />
      <View style={layoutStyles.fill}>
        <UserText variant="bodyStrong">{title}</UserText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(...details)}
        </AppText>
      </View>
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
