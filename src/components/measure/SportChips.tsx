import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSportOptions } from '@/hooks/useSportOptions';
import { useMeasurementStore } from '@/hooks/useStores';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Icon } from '../ui/Icon';
import { SPORT_GLYPHS } from '../ui/sportGlyphs';
import { Touchable } from '../ui/Touchable';

const CHIP_COLORS = { selected: 'accentText', unselected: 'textSecondary' } as const;

/** A screen-wide row of chips that scrolls sideways when a language's names do not fit. */
export function SportChips(): ReactNode {
  const { surface, selected } = useSurfaceStyles();
  const { translate, direction } = useLocalization();
  const isCompact = useIsCompactScreen();
  const screenWidth = useSafeAreaFrame().width;
  const selectSport = useMeasurementStore((state) => state.selectSport);
  const sportOptions = useSportOptions();
  const selectedSportId = useSelectedSport();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToChip({ x, width }: LayoutRectangle): void {
    const rightAlignedOffset = x + width + SPACING.lg - screenWidth;
    const leftAlignedOffset = x - SPACING.lg;
    const offset = Math.min(rightAlignedOffset, leftAlignedOffset);
    // The platforms disagree on the origin of a right-to-left scroll offset.
    if (offset > 0 && direction === 'ltr') {
      scrollViewRef.current?.scrollTo({ x: offset, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      accessibilityLabel={translate('measure.sport')}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {sportOptions.map(({ value: sportId, label }) => {
        const isSelected = sportId === selectedSportId;
        const color = isSelected ? CHIP_COLORS.selected : CHIP_COLORS.unselected;
        return (
          <Touchable
            key={sportId}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => selectSport(sportId)}
            onLayout={(event) => isSelected && scrollToChip(event.nativeEvent.layout)}
            style={[surface, styles.chip, isCompact && styles.compactChip, isSelected && selected]}
          >
            <Icon glyph={SPORT_GLYPHS[sportId]} size={isCompact ? 'md' : 'lg'} color={color} />
            <AppText variant="iconLabel" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  chip: {
    flexGrow: 1,
    minWidth: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  compactChip: { minWidth: 48, gap: 0, paddingVertical: SPACING.xs, borderRadius: RADIUS.sm },
});
