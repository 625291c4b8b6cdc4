import clamp from 'lodash/clamp';

import type { BodySide } from './pathCurve';

const VIEWPOINTS = ['faceOn', 'downTheLine', 'above'] as const;
export type Viewpoint = (typeof VIEWPOINTS)[number];

/** High enough to show the floor, and low enough to keep the tilt of the swing's plane. */
const SIDE_ELEVATION_DEG = 10;
const MIN_ELEVATION_DEG = 4;
const MAX_ELEVATION_DEG = 90;

/** A drag across a phone's screen is about half a turn. */
const ORBIT_DEG_PER_POINT = 0.6;

/** The direction from which the path is seen. */
export interface Camera {
  /** Anticlockwise from +x, as seen from above. */
  azimuthDeg: number;
  /** Above the floor. */
  elevationDeg: number;
}

export function getViewpointCamera(viewpoint: Viewpoint, bodySide: BodySide): Camera {
  const frontAzimuthDeg = bodySide === 'left' ? 270 : 90;
  return {
    azimuthDeg: viewpoint === 'downTheLine' ? 180 : frontAzimuthDeg,
    elevationDeg: viewpoint === 'above' ? MAX_ELEVATION_DEG : SIDE_ELEVATION_DEG,
  };
}

/** Returns the first viewpoint after the last one, and for null. */
export function getNextViewpoint(viewpoint: Viewpoint | null): Viewpoint {
  const nextIndex = viewpoint === null ? 0 : VIEWPOINTS.indexOf(viewpoint) + 1;
  return VIEWPOINTS[nextIndex % VIEWPOINTS.length];
}

/** Moves `camera` so that the near side of the scene follows a drag, given in screen points. */
export function orbitCamera(camera: Camera, offsetX: number, offsetY: number): Camera {
  return {
    azimuthDeg: camera.azimuthDeg - offsetX * ORBIT_DEG_PER_POINT,
    elevationDeg: clamp(
      camera.elevationDeg + offsetY * ORBIT_DEG_PER_POINT,
      MIN_ELEVATION_DEG,
      MAX_ELEVATION_DEG,
    ),
  };
}

/** Turns in the shorter direction. `progress` runs from 0 to 1. */
export function interpolateCamera(from: Camera, to: Camera, progress: number): Camera {
  const turnDeg = to.azimuthDeg - from.azimuthDeg;
  const shortestTurnDeg = turnDeg - 360 * Math.round(turnDeg / 360);
  return {
    azimuthDeg: from.azimuthDeg + shortestTurnDeg * progress,
    elevationDeg: from.elevationDeg + (to.elevationDeg - from.elevationDeg) * progress,
  };
}
