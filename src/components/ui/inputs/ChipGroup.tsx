import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useLocalization } from '@/hooks/useLocalization';
import { SPACING, TIGHT_SPACING } from '@/theme/metrics';

import type { ChoiceOption, ChoiceProps } from './choiceProps';
import { Touchable } from '../Touchable';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  renderChip: (option: ChoiceOption<Value>, isSelected: boolean) => ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen-wide row of exclusive chips that scrolls sideways when they do not fit. */
export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  renderChip,
  contentStyle,
}: ChipGroupProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const screenWidth = useSafeAreaFrame().width;
  const { direction } = useLocalization();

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
      accessibilityLabel={accessibilityLabel}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onSelect(option.value)}
            onLayout={(event) => isSelected && scrollToChip(event.nativeEvent.layout)}
            style={styles.chip}
          >
            {renderChip(option, isSelected)}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: TIGHT_SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: { flexGrow: 1, justifyContent: 'center' },
});
