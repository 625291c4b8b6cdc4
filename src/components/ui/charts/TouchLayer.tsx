import { minIndex } from 'd3-array';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ChartTooltip, type PointDescription } from './ChartTooltip';
import type { ChartPoint, Plot } from './plot';
import { TapFilterContext } from '../Touchable';
import { createHorizontalPan, createTap } from './gestures';

/** The value stays after the finger lifts, because the finger can cover it. */
const TOOLTIP_TIMEOUT_MS = 2500;

export interface TouchLayerProps {
  plot: Plot;
  /** The points that a touch can select. */
  points: readonly ChartPoint[];
  describePoint: (pointIndex: number) => PointDescription;
  onPointPress?: (pointIndex: number) => void;
}

/** Shows the value of the point nearest to the finger. */
export function TouchLayer({
  plot,
  points,
  describePoint,
  onPointPress,
}: TouchLayerProps): ReactNode {
  const isTap = useContext(TapFilterContext);
  const [touch, setTouch] = useState<{ x: number; isReleased: boolean } | null>(null);
  const [touchStartMs, setTouchStartMs] = useState(Infinity);

  useEffect(() => {
    if (!touch?.isReleased) return;
    const tooltipTimer = setTimeout(() => setTouch(null), TOOLTIP_TIMEOUT_MS);
    return () => clearTimeout(tooltipTimer);
  }, [touch]);

  if (points.length === 0) return null;

  function findNearestIndex(touchX: number): number {
    return minIndex(points, (point) => Math.abs(plot.xScale(point.x) - touchX));
  }

  function handleTap({ x }: { x: number }): void {
    if (isTap(touchStartMs)) onPointPress?.(findNearestIndex(x));
  }

  const scrubGesture = createHorizontalPan()
    .onBegin(({ x }) => setTouch({ x, isReleased: false }))
    .onUpdate(({ x }) => setTouch({ x, isReleased: false }))
    .onFinalize(() => setTouch((lastTouch) => lastTouch && { ...lastTouch, isReleased: true }));
  const tapGesture = createTap().onStart(handleTap);

  const selectedIndex = touch && findNearestIndex(touch.x);

  return (
    <GestureDetector gesture={Gesture.Race(scrubGesture, tapGesture)}>
      <View
        collapsable={false}
        onTouchStart={() => setTouchStartMs(Date.now())}
        style={StyleSheet.absoluteFill}
      >
        {selectedIndex !== null && (
          <ChartTooltip
            plot={plot}
            point={points[selectedIndex]}
            {...describePoint(selectedIndex)}
          />
        )}
      </View>
    </GestureDetector>
  );
}
