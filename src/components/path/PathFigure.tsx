import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Camera } from '@/logic/pathView/camera';
import type { PathCurve } from '@/logic/pathView/pathCurve';
import { buildPathScene } from '@/logic/pathView/pathScene';

import { HandMarker } from './HandMarker';
import { PathDrawing } from './PathDrawing';
import { layoutStyles } from '../ui/layoutStyles';

interface PathFigureProps {
  curve: PathCurve;
  /** Drawn as a dashed line. */
  referenceCurve?: PathCurve | null;
  camera: Camera;
  /** The time at which the hand is marked. */
  timeMs: SharedValue<number>;
}

/** A path as seen from `camera`, fitted into the parent view. */
export function PathFigure({ curve, referenceCurve, camera, timeMs }: PathFigureProps): ReactNode {
  const { width, height, onLayout } = useLayoutSize();
  const scene = useMemo(
    () =>
      width > 0 && buildPathScene({ curve, referenceCurve, camera, viewport: { width, height } }),
    [curve, referenceCurve, camera, width, height],
  );

  return (
    <View onLayout={onLayout} style={layoutStyles.overlay}>
      {scene && <PathDrawing scene={scene} />}
      {scene && <HandMarker scene={scene} timeMs={timeMs} />}
    </View>
  );
}
