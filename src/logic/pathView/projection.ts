import { range } from 'd3-array';
import { mat4, vec3, type ReadonlyVec3 } from 'gl-matrix';

import type { Camera } from './camera';
import { RAD_PER_DEG } from '../motion/physics';
import { createVector } from '../motion/vectors';

/** Keeps the scale finite for a path without horizontal extent. */
const MIN_RADIUS_M = 0.1;
/** The floor's true height is unknown. It is drawn this many radii below the lowest point. */
const FLOOR_GAP_RATIO = 0.38;
/** In half diagonals of the bounds. A nearer camera distorts the path. */
const CAMERA_DISTANCE_RATIO = 5;
/** In screen points. Leaves room for the width of the line and for the hand marker. */
const VIEWPORT_PADDING = 10;
const CIRCLE_SEGMENT_COUNT = 48;

/** An upright cylinder that stands on the floor and contains the paths. */
export interface SceneBounds {
  center: ReadonlyVec3;
  radiusM: number;
  floorZM: number;
  topZM: number;
}

export interface Viewport {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
  /** The distance from the camera, along its axis. */
  depthM: number;
  /** The magnification by perspective: 1 at the centre of the scene, and more when nearer. */
  scale: number;
}

export type Projection = (position: ReadonlyVec3) => ScreenPoint;

function computeBox(positions: readonly ReadonlyVec3[]): { center: vec3; size: vec3 } {
  const lower = vec3.copy(createVector(), positions[0]);
  const upper = vec3.copy(createVector(), positions[0]);
  for (const position of positions) {
    vec3.min(lower, lower, position);
    vec3.max(upper, upper, position);
  }
  return {
    center: vec3.lerp(createVector(), lower, upper, 0.5),
    size: vec3.subtract(createVector(), upper, lower),
  };
}

/** `positions` must not be empty. */
export function computeSceneBounds(positions: readonly ReadonlyVec3[]): SceneBounds {
  const { center, size } = computeBox(positions);
  const radiusM = Math.max(
    MIN_RADIUS_M,
    ...positions.map(([x, y]) => Math.hypot(x - center[0], y - center[1])),
  );
  const topZM = center[2] + size[2] / 2;
  const floorZM = topZM - size[2] - FLOOR_GAP_RATIO * radiusM;
  return { center: [center[0], center[1], (floorZM + topZM) / 2], radiusM, floorZM, topZM };
}

/** Returns a closed horizontal circle around the axis of `bounds`. */
export function buildCircle({ center }: SceneBounds, radiusM: number, zM: number): vec3[] {
  return range(CIRCLE_SEGMENT_COUNT + 1).map((index) => {
    const angleRad = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return [center[0] + radiusM * Math.cos(angleRad), center[1] + radiusM * Math.sin(angleRad), zM];
  });
}

/** In view space, x points right, y up and z at the camera. */
function createViewMatrix({ azimuthDeg, elevationDeg }: Camera, target: ReadonlyVec3): mat4 {
  const matrix = mat4.fromXRotation(mat4.create(), (elevationDeg - 90) * RAD_PER_DEG);
  mat4.rotateZ(matrix, matrix, -(azimuthDeg + 90) * RAD_PER_DEG);
  return mat4.translate(matrix, matrix, vec3.negate(createVector(), target));
}

/**
 * Returns the perspective projection that fits `bounds` into `viewport`. A cylinder looks the same
 * from every azimuth, so the scene keeps its size and position while it turns.
 */
export function createProjection(
  bounds: SceneBounds,
  camera: Camera,
  viewport: Viewport,
): Projection {
  const { radiusM, floorZM, topZM } = bounds;
  const viewMatrix = createViewMatrix(camera, bounds.center);
  const distanceM = CAMERA_DISTANCE_RATIO * Math.hypot(radiusM, (topZM - floorZM) / 2);

  /** Returns x and y in metres on the image plane, and the magnification. */
  function applyPerspective(position: ReadonlyVec3): vec3 {
    const [x, y, z] = vec3.transformMat4(createVector(), position, viewMatrix);
    const scale = distanceM / (distanceM - z);
    return [x * scale, y * scale, scale];
  }

  const rims = [floorZM, topZM].flatMap((zM) => buildCircle(bounds, radiusM, zM));
  const { center, size } = computeBox(rims.map(applyPerspective));
  const pointsPerM = Math.min(
    (viewport.width - 2 * VIEWPORT_PADDING) / size[0],
    (viewport.height - 2 * VIEWPORT_PADDING) / size[1],
  );

  return (position) => {
    const [x, y, scale] = applyPerspective(position);
    return {
      x: viewport.width / 2 + (x - center[0]) * pointsPerM,
      y: viewport.height / 2 - (y - center[1]) * pointsPerM,
      depthM: distanceM / scale,
      scale,
    };
  };
}
