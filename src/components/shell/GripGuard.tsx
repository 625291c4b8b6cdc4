import { useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useStores } from '@/hooks/useStores';

import { layoutStyles } from '../layoutStyles';
import { TapFilterContext } from '../Touchable';

const MAX_TAP_DURATION_MS = 500;

/**
 * Keeps the hand that grips the phone from operating it. While the phone measures, controls ignore
 * a press that is long, overlaps another touch or overlaps a swing.
 */
export function GripGuard({ children }: PropsWithChildren): ReactNode {
  const { measurementStore } = useStores();
  const lastMultiTouchMsRef = useRef(-Infinity);

  function recordMultiTouch({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length > 1) lastMultiTouchMsRef.current = Date.now();
  }

  const isTap = useCallback(
    (pressStartMs: number) => {
      const { session, hasSwungSince } = measurementStore.getState();
      if (session?.state !== 'measuring') return true;

      const isLongPress = Date.now() - pressStartMs > MAX_TAP_DURATION_MS;
      const isMultiTouch = lastMultiTouchMsRef.current >= pressStartMs;
      return !isLongPress && !isMultiTouch && !hasSwungSince(pressStartMs);
    },
    [measurementStore],
  );

  return (
    <View onTouchStart={recordMultiTouch} style={layoutStyles.fill}>
      <TapFilterContext value={isTap}>{children}</TapFilterContext>
    </View>
  );
}
