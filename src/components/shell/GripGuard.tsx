import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Platform, View, type GestureResponderEvent } from 'react-native';

import { useMeasurementStore, useStores } from '@/hooks/useStores';
import type { MeasurementStore } from '@/store/measurement/measurementStore';

import { layoutStyles } from '../ui/layoutStyles';
import { TapFilterContext } from '../ui/Touchable';

const MAX_TAP_DURATION_MS = 500;

function isBackGestureUnintended(measurementStore: MeasurementStore): boolean {
  return measurementStore.getState().hasSwungSince(Date.now() - MAX_TAP_DURATION_MS);
}

/** While the calling screen is focused, Android's back button calls `onPress` instead of leaving. */
export function useBackPress(onPress: () => void): void {
  const { measurementStore } = useStores();
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!isBackGestureUnintended(measurementStore)) handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [measurementStore, isFocused]);
}

/**
 * Keeps the hand that grips the phone from operating it. While the phone measures or is passed
 * around in a contest, controls ignore a press that is long, overlaps another touch or overlaps a
 * swing. Android's back gesture, which fingers at the edge can trigger, is ignored during a swing.
 */
export function GripGuard({ children }: PropsWithChildren): ReactNode {
  const { measurementStore, contestStore } = useStores();
  const isMeasuring = useMeasurementStore((state) => state.session?.state === 'measuring');
  const lastMultiTouchMsRef = useRef(-Infinity);

  function recordMultiTouch({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length > 1) lastMultiTouchMsRef.current = Date.now();
  }

  const isTap = useCallback(
    (pressStartMs: number) => {
      const { session, hasSwungSince } = measurementStore.getState();
      if (session?.state !== 'measuring' && !contestStore.getState().activeContest) return true;

      const isLongPress = Date.now() - pressStartMs > MAX_TAP_DURATION_MS;
      const isMultiTouch = lastMultiTouchMsRef.current >= pressStartMs;
      return !isLongPress && !isMultiTouch && !hasSwungSince(pressStartMs);
    },
    [measurementStore, contestStore],
  );

  // BackHandler calls the latest listener first, so this one precedes the navigator's.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isMeasuring) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      isBackGestureUnintended(measurementStore),
    );
    return () => subscription.remove();
  }, [measurementStore, isMeasuring]);

  return (
    <View onTouchStart={recordMultiTouch} style={layoutStyles.fill}>
      <TapFilterContext value={isTap}>{children}</TapFilterContext>
    </View>
  );
}
