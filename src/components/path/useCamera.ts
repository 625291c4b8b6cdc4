import { useEffect, useRef, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

import {
  getNextViewpoint,
  getViewpointCamera,
  interpolateCamera,
  orbitCamera,
  type Camera,
  type Viewpoint,
} from '@/logic/pathView/camera';
import type { BodySide } from '@/logic/pathView/pathCurve';
import { TRANSITION_DURATION_MS } from '@/theme/metrics';

const easeProgress = Easing.inOut(Easing.quad);

interface CameraController {
  camera: Camera;
  /** Null after a drag. */
  viewpoint: Viewpoint | null;
  selectNextViewpoint: () => void;
  applyDrag: (offsetX: number, offsetY: number) => void;
}

/** Starts face on. The camera turns to a selected viewpoint, or jumps there with reduced motion. */
export function useCamera(bodySide: BodySide): CameraController {
  const isMotionReduced = useReducedMotion();
  const [viewpoint, setViewpoint] = useState<Viewpoint | null>('faceOn');
  const [camera, setCamera] = useState(() => getViewpointCamera('faceOn', bodySide));
  const frameIdRef = useRef(0);

  useEffect(() => () => cancelAnimationFrame(frameIdRef.current), []);

  function animateCamera(target: Camera): void {
    const startMs = performance.now();

    function advanceFrame(): void {
      const progress = Math.min((performance.now() - startMs) / TRANSITION_DURATION_MS, 1);
      setCamera(interpolateCamera(camera, target, easeProgress(progress)));
      if (progress < 1) frameIdRef.current = requestAnimationFrame(advanceFrame);
    }

    cancelAnimationFrame(frameIdRef.current);
    advanceFrame();
  }

  function selectNextViewpoint(): void {
    const nextViewpoint = getNextViewpoint(viewpoint);
    const moveCamera = isMotionReduced ? setCamera : animateCamera;
    setViewpoint(nextViewpoint);
    moveCamera(getViewpointCamera(nextViewpoint, bodySide));
  }

  function applyDrag(offsetX: number, offsetY: number): void {
    cancelAnimationFrame(frameIdRef.current);
    setViewpoint(null);
    setCamera((currentCamera) => orbitCamera(currentCamera, offsetX, offsetY));
  }

  return { camera, viewpoint, selectNextViewpoint, applyDrag };
}
