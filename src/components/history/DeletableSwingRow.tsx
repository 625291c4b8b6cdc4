import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useContext, useRef, useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useLocalization } from '@/hooks/useLocalization';
import { useUndoStore } from '@/hooks/useStores';
import { createStylesHook } from '@/hooks/useTheme';

import { SwingRow, type SwingRowProps } from './SwingRow';
import { Icon } from '../ui/Icon';
import { layoutStyles, LEFT_TO_RIGHT_STYLE } from '../ui/layoutStyles';
import { TapFilterContext } from '../ui/Touchable';

/** A swipe past half of this width deletes the swing. */
const DELETE_ACTION_WIDTH = 120;

/** A row that a swipe against the reading direction, or a screen-reader action, deletes. */
export const DeletableSwingRow = memo(function DeletableSwingRow({
  swing,
  barRatio,
}: Pick<SwingRowProps, 'swing' | 'barRatio'>): ReactNode {
  const styles = useStyles();
  const { translate, direction } = useLocalization();
  const deleteSwingWithUndo = useUndoStore((state) => state.deleteSwingWithUndo);
  const isTap = useContext(TapFilterContext);
  const [swipeableKey, setSwipeableKey] = useState(0);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const touchStartMsRef = useRef(Infinity);
  const swipeEndMsRef = useRef(-Infinity);

  async function deleteSwing(): Promise<void> {
    await deleteSwingWithUndo(swing.id);
    // The list recycles this row for another swing, and a failed deletion leaves it in place.
    // `reset()` would leave the tap gesture enabled, which cancels the row's presses on Android.
    setSwipeableKey((key) => key + 1);
  }

  // A grip that slips while the phone measures must not delete a swing.
  function handleSwipe(): void {
    if (isTap(touchStartMsRef.current)) void deleteSwing();
    else swipeableRef.current?.close();
  }

  // iOS can also send `increment` and `decrement`, which the row does not declare.
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') void deleteSwing();
  }

  function isTapWithoutSwipe(pressStartMs: number): boolean {
    return pressStartMs > swipeEndMsRef.current && isTap(pressStartMs);
  }

  function renderDeleteAction(): ReactNode {
    return (
      <View style={[layoutStyles.centered, styles.deleteAction]}>
        <Icon glyph={Trash2} color="onDanger" />
      </View>
    );
  }

  return (
    <Swipeable
      key={swipeableKey}
      ref={swipeableRef}
      renderLeftActions={direction === 'rtl' ? renderDeleteAction : undefined}
      renderRightActions={direction === 'ltr' ? renderDeleteAction : undefined}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableWillClose={() => (swipeEndMsRef.current = Date.now())}
      // Swipeable measures its actions in the native direction, which is always left to right.
      containerStyle={LEFT_TO_RIGHT_STYLE}
      childrenContainerStyle={{ direction }}
    >
      <View onTouchStart={() => (touchStartMsRef.current = Date.now())} style={styles.background}>
        <TapFilterContext value={isTapWithoutSwipe}>
          <SwingRow
            swing={swing}
            barRatio={barRatio}
            accessibilityActions={[{ name: 'delete', label: translate('common.delete') }]}
            onAccessibilityAction={handleAccessibilityAction}
          />
        </TapFilterContext>
      </View>
    </Swipeable>
  );
});

const useStyles = createStylesHook((colors) => ({
  // A pressed row is translucent, and would show the delete action under it.
  background: { backgroundColor: colors.surface },
  deleteAction: { width: DELETE_ACTION_WIDTH, backgroundColor: colors.danger },
}));
