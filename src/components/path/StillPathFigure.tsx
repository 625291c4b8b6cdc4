import type { ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { Swing, SwingPath } from '@/logic/models/swing';
import { getViewpointCamera } from '@/logic/pathView/camera';

import { PathFigure } from './PathFigure';
import { usePathCurve } from './usePathCurve';

/** The path face on, with the hand at peak speed. */
export function StillPathFigure({ swing, path }: { swing: Swing; path: SwingPath }): ReactNode {
  const { curve, bodySide } = usePathCurve(path, swing);
  const timeMs = useSharedValue(curve.peakMs);

  return (
    <PathFigure curve={curve} camera={getViewpointCamera('faceOn', bodySide)} timeMs={timeMs} />
  );
}
