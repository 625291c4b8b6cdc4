import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocalization } from '@/hooks/useLocalization';
import type { SportId } from '@/logic/models/sport';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import type { ChoiceProps } from './choiceProps';
import { AppText } from '../AppText';
import { useSurfaceStyles } from '../cards/useSurfaceStyles';
import { Icon } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { SPORT_GLYPHS } from '../sportGlyphs';
import { Touchable } from '../Touchable';

const PILL_HEIGHT = 38;

/** The gap between pills lies inside their touch targets, so that six targets fit in 360 pt. */
const PILL_INSET = 3;

/** Fits a glyph beside the longest word of any sport's name. */
const MIN_GLYPH_AND_NAME_WIDTH = 136;

/** `Value` includes null if `options` has an entry for all sports. */
interface SportFilterProps<Value> extends Omit<ChoiceProps<Value>, 'accessibilityLabel'> {
  /** Names every sport, on as many lines as that takes. */
  hasAllNames?: boolean;
}

/** A row of icon pills between the screen's margins. The selected pill shows its sport's name. */
export function SportFilter<Value extends SportId | null>({
  options,
  selectedValue,
  onSelect,
  hasAllNames,
}: SportFilterProps<Value>): ReactNode {
  const { surface, selected } = useSurfaceStyles();
  const { translate } = useLocalization();
  const hasLargeText = useHasLargeText();
  const rowWidth = useSafeAreaFrame().width - 2 * SPACING.lg;
  const maxPillWidth = rowWidth - (options.length - 1) * MIN_TOUCH_SIZE;
  const hasGlyphBesideName = hasAllNames || maxPillWidth >= MIN_GLYPH_AND_NAME_WIDTH;

  return (
    <View
      role="radiogroup"
      accessibilityLabel={translate('measure.sport')}
      style={[styles.row, (hasAllNames || hasLargeText) && styles.wrappingRow]}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        const isNamed = hasAllNames || isSelected;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(value)}
            style={[styles.target, isSelected && layoutStyles.shrink]}
          >
            <View
              style={[surface, styles.pill, isNamed && styles.namedPill, isSelected && selected]}
            >
              {value !== null && (!isNamed || hasGlyphBesideName) && (
                <Icon
                  glyph={SPORT_GLYPHS[value]}
                  size={hasAllNames ? 'md' : 'lg'}
                  color={isSelected ? 'accentText' : 'textSecondary'}
                />
              )}
              {(value === null || isNamed) && (
                <AppText
                  variant="captionStrong"
                  color={isSelected ? 'accentText' : 'textSecondary'}
                  align="center"
                  style={layoutStyles.shrink}
                >
                  {label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -PILL_INSET },
  wrappingRow: { flexWrap: 'wrap' },
  target: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: PILL_INSET },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: TIGHT_SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  namedPill: { paddingHorizontal: SPACING.sm },
});
