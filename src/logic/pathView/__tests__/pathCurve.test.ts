import { buildArcPath } from '@dev/fixtures/arcPath';
import { buildSwing } from '@dev/fixtures/builders';

import { buildPathCurve, findBodySide, findPartAt } from '../pathCurve';

const path = buildArcPath();
const swing = buildSwing({ phases: { prepMs: 100, accelMs: 140, followMs: 160 } });

it('divides a path at the swing start and at peak speed', () => {
  expect(buildPathCurve(path, swing).spans).toEqual([
    { part: 'backswing', startMs: -300, endMs: 0 },
    { part: 'forwardSwing', startMs: 0, endMs: 240 },
    { part: 'followThrough', startMs: 240, endMs: 400 },
  ]);
});

it('ends a golf backswing one downswing before peak speed', () => {
  const tempo = { backswingMs: 900, downswingMs: 305 };

  expect(buildPathCurve(path, { ...swing, tempo }).spans[0].endMs).toBe(-65);
});

it('has no follow-through if the speed peaks at the end', () => {
  const phases = { prepMs: 100, accelMs: 300, followMs: 0 };

  const { spans } = buildPathCurve(path, { ...swing, phases });

  expect(spans.map(({ part }) => part)).toEqual(['backswing', 'forwardSwing']);
});

it('derives a speed of 7 m/s from 10 rad/s on a radius of 0.7 m', () => {
  const peak = buildPathCurve(path, swing).points.find(({ tMs }) => tMs === 240);

  expect(peak?.speedMps).toBeCloseTo(7, 1);
});

it.each([
  [-300, 'backswing'],
  [240, 'forwardSwing'],
  [241, 'followThrough'],
])('assigns %d ms to the %s', (timeMs, expectedPart) => {
  expect(findPartAt(buildPathCurve(path, swing), timeMs)).toBe(expectedPart);
});

it.each([
  ['forehand', 'right', 20, 'left'],
  ['backhand', 'right', 160, 'right'],
  ['steep backhand', 'right', 95, 'right'],
  ['overhead stroke', 'right', 270, 'left'],
  ['forehand', 'left', 160, 'right'],
  ['backhand', 'left', 20, 'left'],
  ['overhead stroke', 'left', 270, 'right'],
] as const)(
  'finds the body side in the %s of a %s-hander',
  (_stroke, handedness, inclinationDeg, expectedSide) => {
    const curve = buildPathCurve(buildArcPath(inclinationDeg), swing);

    expect(findBodySide(curve, handedness)).toBe(expectedSide);
  },
);
