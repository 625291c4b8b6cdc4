import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { SportId } from '@/logic/models/sport';
import { findPartAt, type PathCurve } from '@/logic/pathView/pathCurve';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';

import { PartBar } from './PartBar';
import { getPartLabelKey } from './pathParts';
import type { Replay } from './useReplay';
import { createHorizontalPan, createTap } from '../ui/charts/gestures';

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 5;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 10;

interface ReplayScrubberProps {
  curve: PathCurve;
  sportId: SportId;
  replay: Replay;
}

/** A slider over the time of the path. It must be inside a left-to-right layout. */
export function ReplayScrubber({ curve, sportId, replay }: ReplayScrubberProps): ReactNode {
  const styles = useStyles();
  const { translate, formatSeconds } = useLocalization();
  const { width, onLayout } = useLayoutSize();
  const { startMs, endMs } = curve;
  const { timeMs, pausedTimeMs, seekTo } = replay;
  const getTimeMs = scaleLinear([THUMB_SIZE / 2, width - THUMB_SIZE / 2], [startMs, endMs]);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(timeMs.get(), [startMs, endMs], [0, width - THUMB_SIZE]) },
    ],
  }));

  function seekToTouch({ x }: { x: number }): void {
    seekTo(getTimeMs(x));
  }

  function seekByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const stepMs = (endMs - startMs) / ACCESSIBILITY_STEP_COUNT;
    seekTo(timeMs.get() + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs));
  }

  const gesture = Gesture.Race(
    createHorizontalPan().onUpdate(seekToTouch),
    createTap().onStart(seekToTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // React Native does not map `role="slider"` to the adjustable trait of iOS.
        accessibilityRole="adjustable"
        accessibilityLabel={translate('path.position')}
        aria-valuemin={0}
        aria-valuemax={endMs - startMs}
        aria-valuenow={Math.round(pausedTimeMs - startMs)}
        aria-valuetext={joinSpokenDetails(
          translate(getPartLabelKey(findPartAt(curve, pausedTimeMs), sportId)),
          formatSeconds(pausedTimeMs - startMs).text,
        )}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={seekByStep}
        collapsable={false}
        onLayout={onLayout}
        style={styles.slider}
      >
        <PartBar spans={curve.spans} height={TRACK_HEIGHT} />
        {width > 0 && <Animated.View style={[styles.thumb, thumbStyle]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  slider: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.textPrimary,
    borderColor: colors.surface,
    borderRadius: RADIUS.full,
    borderWidth: 2,
  },
}));
