import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { BORDER_WIDTH, BUTTON_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import type { ChoiceProps } from './choiceProps';
import { useSurfaceStyles } from '../cards/useSurfaceStyles';
import { Touchable } from '../Touchable';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /**
   * Sizes the control to its labels. Required inside a row, where Yoga gives a view with growing
   * children the whole available width.
   */
  isInline?: boolean;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  isInline,
}: SegmentedControlProps<Value>): ReactNode {
  const surfaceStyles = useSurfaceStyles();
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[surfaceStyles.surface, styles.track]}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(value)}
            style={[styles.segment, !isInline && styles.growingSegment]}
          >
            {isSelected && <View style={styles.thumb} />}
            <AppText variant="captionStrong" color={isSelected ? 'accentText' : 'textSecondary'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    borderRadius: BUTTON_HEIGHT / 2,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: THUMB_INSET + SPACING.md,
    paddingVertical: THUMB_INSET + BORDER_WIDTH,
  },
  growingSegment: { flexGrow: 1 },
  thumb: {
    position: 'absolute',
    inset: THUMB_INSET,
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH,
  },
}));
