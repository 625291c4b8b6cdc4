import { getNextViewpoint, interpolateCamera, orbitCamera } from '../camera';

const camera = { azimuthDeg: 350, elevationDeg: 20 };

it.each([
  ['faceOn', 'downTheLine'],
  ['downTheLine', 'above'],
  ['above', 'faceOn'],
  [null, 'faceOn'],
] as const)('advances from the viewpoint %s to %s', (viewpoint, expectedViewpoint) => {
  expect(getNextViewpoint(viewpoint)).toBe(expectedViewpoint);
});

it('stops an orbit directly above the scene', () => {
  expect(orbitCamera(camera, 0, 1000).elevationDeg).toBe(90);
});

it('keeps an orbit above the floor', () => {
  expect(orbitCamera(camera, 0, -1000).elevationDeg).toBeGreaterThan(0);
});

it('interpolates the azimuth in the shorter direction', () => {
  const target = { azimuthDeg: 30, elevationDeg: 60 };

  expect(interpolateCamera(camera, target, 0.5)).toEqual({ azimuthDeg: 370, elevationDeg: 40 });
});
