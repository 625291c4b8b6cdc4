import { Children, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/useTheme';
import { BORDER_WIDTH } from '@/theme/metrics';

import { useSurfaceStyles } from './useSurfaceStyles';

interface ScrollingCardListProps {
  /** As a fraction of the screen's height. */
  maxHeightRatio: number;
  /** The index of a row to scroll to when it is laid out. */
  revealedIndex?: number;
  children: ReactNode;
}

/** A card whose rows scroll inside it, so that the controls after a long list stay in view. */
export function ScrollingCardList({
  maxHeightRatio,
  revealedIndex,
  children,
}: ScrollingCardListProps): ReactNode {
  const { surface } = useSurfaceStyles();
  const styles = useStyles();
  const maxHeight = useSafeAreaFrame().height * maxHeightRatio;
  const scrollViewRef = useRef<ScrollView>(null);

  function revealRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const centeredY = layout.y - (maxHeight - layout.height) / 2;
    scrollViewRef.current?.scrollTo({ y: Math.max(centeredY, 0), animated: false });
  }

  return (
    <View style={[surface, styles.card]}>
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight }}
      >
        {Children.map(children, (child, childIndex) => (
          <View
            onLayout={childIndex === revealedIndex ? revealRow : undefined}
            style={childIndex > 0 && styles.dividedRow}
          >
            {child}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { overflow: 'hidden' },
  dividedRow: { borderTopWidth: BORDER_WIDTH, borderColor: colors.border },
}));
