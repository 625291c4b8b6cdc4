import { extent, greatest, range } from 'd3-array';

import { buildArcPath } from '@dev/fixtures/arcPath';
import { buildSwing } from '@dev/fixtures/builders';

import { getViewpointCamera, orbitCamera, type Camera } from '../camera';
import type { LinePoint } from '../lineLayers';
import { buildPathCurve } from '../pathCurve';
import { buildPathScene, type PathScene } from '../pathScene';
import type { ScreenPoint } from '../projection';

const [START_MS, PEAK_MS, END_MS] = [-300, 240, 400];
const viewport = { width: 320, height: 240 };
const swing = buildSwing();
const PATHS_BY_BODY_SIDE = { left: buildArcPath(50), right: buildArcPath(130) };
const FACE_ON_CAMERA = getViewpointCamera('faceOn', 'left');

function buildScene(camera: Camera, path = PATHS_BY_BODY_SIDE.left): PathScene {
  return buildPathScene({ curve: buildPathCurve(path, swing), camera, viewport });
}

function getPointAt({ line }: PathScene, timeMs: number): LinePoint {
  return line.find(({ tMs }) => tMs === timeMs)!;
}

function isInViewport({ x, y }: ScreenPoint): boolean {
  return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
}

describe.each([
  ['left', 1],
  ['right', -1],
] as const)('with the body on the %s', (bodySide, expectedSign) => {
  const path = PATHS_BY_BODY_SIDE[bodySide];

  it('shows the hand in front of the body when face on', () => {
    const scene = buildScene(getViewpointCamera('faceOn', bodySide), path);

    expect(getPointAt(scene, PEAK_MS).scale).toBeGreaterThan(getPointAt(scene, START_MS).scale);
  });

  it('shows the swing toward the player’s lead side when face on', () => {
    const scene = buildScene(getViewpointCamera('faceOn', bodySide), path);

    expect(Math.sign(getPointAt(scene, END_MS).x - getPointAt(scene, START_MS).x)).toBe(
      expectedSign,
    );
  });

  it('shows the hand on the side away from the body when down the line', () => {
    const scene = buildScene(getViewpointCamera('downTheLine', bodySide), path);

    expect(Math.sign(getPointAt(scene, PEAK_MS).x - getPointAt(scene, START_MS).x)).toBe(
      expectedSign,
    );
  });

  it('draws the backswing over the follow-through when down the line', () => {
    const { layers } = buildScene(getViewpointCamera('downTheLine', bodySide), path);

    expect([layers[0].part, layers.at(-1)?.part]).toEqual(['followThrough', 'backswing']);
  });
});

it('shows the floor as a circle from above', () => {
  const [ring] = buildScene(getViewpointCamera('above', 'left')).floor.rings;

  const [minRadius, maxRadius] = extent(ring, ({ x, y }) => Math.hypot(x - 160, y - 120));

  expect(minRadius).toBeCloseTo(maxRadius!);
});

it('moves the near side of the scene with a drag', () => {
  const draggedScene = buildScene(orbitCamera(FACE_ON_CAMERA, 30, 0));

  expect(getPointAt(draggedScene, PEAK_MS).x).toBeGreaterThan(
    getPointAt(buildScene(FACE_ON_CAMERA), PEAK_MS).x,
  );
});

it('draws the line widest at peak speed', () => {
  expect(greatest(buildScene(FACE_ON_CAMERA).line, ({ width }) => width)?.tMs).toBe(PEAK_MS);
});

it('puts the shadow below the line', () => {
  const { line, shadow } = buildScene(FACE_ON_CAMERA);

  expect(line.filter(({ y }, index) => shadow[index].y <= y)).toEqual([]);
});

it('fits both paths and the floor into the viewport from every direction', () => {
  const curve = buildPathCurve(buildArcPath(50), swing);
  const referenceCurve = buildPathCurve(buildArcPath(270), swing);
  const cameras = range(0, 360, 45).flatMap((azimuthDeg) =>
    [5, 45, 90].map((elevationDeg) => ({ azimuthDeg, elevationDeg })),
  );

  const points = cameras
    .map((camera) => buildPathScene({ curve, referenceCurve, camera, viewport }))
    .flatMap(({ line, referenceLine, floor }) => [...line, ...referenceLine, ...floor.rings[0]]);

  expect(points.filter((point) => !isInViewport(point))).toEqual([]);
});

it('projects a path without extent to finite points', () => {
  const points = [0, 400].map((tMs) => ({ tMs, xM: 0, yM: 0, zM: 0 }));

  const { line } = buildScene(FACE_ON_CAMERA, { ...buildArcPath(), points });

  expect(line.flatMap(({ x, y, width }) => [x, y, width]).every(Number.isFinite)).toBe(true);
});
