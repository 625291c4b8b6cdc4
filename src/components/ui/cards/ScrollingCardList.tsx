import { Children, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/useTheme';
import { BORDER_WIDTH } from '@/theme/metrics';

import { useSurfaceStyles } from './useSurfaceStyles';

interface ScrollingCardListProps {
  /** As a fraction of the screen's height. */
  maxHeightRatio: number;
  children: ReactNode;
}

/** A card whose rows scroll inside it, so that the controls after a long list stay in view. */
export function ScrollingCardList({ maxHeightRatio, children }: ScrollingCardListProps): ReactNode {
  const { surface } = useSurfaceStyles();
  const styles = useStyles();
  const maxHeight = useSafeAreaFrame().height * maxHeightRatio;

  return (
    <View style={[surface, styles.card]}>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight }}
      >
        {Children.map(children, (child, childIndex) => (
          <View style={childIndex > 0 && styles.dividedRow}>{child}</View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { overflow: 'hidden' },
  dividedRow: { borderTopWidth: BORDER_WIDTH, borderColor: colors.border },
}));
