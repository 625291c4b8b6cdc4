import { Children, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocalization } from '@/hooks/useLocalization';
import { TRANSITION_DURATION_MS } from '@/theme/metrics';

const SNAP_ANIMATION = { duration: TRANSITION_DURATION_MS };
const DRAG_THRESHOLD: [number, number] = [-12, 12];

/** A release lands on the page that the finger would reach in this time at its current velocity. */
const FLING_PROJECTION_SECONDS = 0.25;

interface SwipePagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  children: ReactNode;
}

/**
 * Shows one screen-wide child at a time. It is not a paging ScrollView, because the platforms
 * disagree on the origin of a right-to-left scroll offset.
 */
export function SwipePager({ pageIndex, onPageChange, children }: SwipePagerProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const pageOffset = useLocalization().direction === 'rtl' ? width : -width;
  const lastPageIndex = Children.count(children) - 1;
  const position = useSharedValue(pageIndex);

  useEffect(() => position.set(withTiming(pageIndex, SNAP_ANIMATION)), [position, pageIndex]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(DRAG_THRESHOLD)
    .failOffsetY(DRAG_THRESHOLD)
    .onUpdate(({ translationX }) => {
      position.set(clamp(pageIndex + translationX / pageOffset, 0, lastPageIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const projectedPages = (translationX + velocityX * FLING_PROJECTION_SECONDS) / pageOffset;
      const targetIndex = clamp(
        pageIndex + Math.sign(Math.round(projectedPages)),
        0,
        lastPageIndex,
      );
      position.set(withTiming(targetIndex, SNAP_ANIMATION));
      scheduleOnRN(onPageChange, targetIndex);
    });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * pageOffset }],
  }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.track, { width: width * (lastPageIndex + 1) }, trackStyle]}>
          {Children.map(children, (page, childIndex) => (
            <View aria-hidden={childIndex !== pageIndex} style={{ width }}>
              {page}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
});
