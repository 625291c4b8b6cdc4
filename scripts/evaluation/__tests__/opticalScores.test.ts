import { buildSwing } from '@dev/fixtures/builders';

import type { OpticalSwing } from '../opticalSwings';
import { scorePath } from '../scorePath';
import { scoreTempo } from '../scoreTempo';

/** The hand moves 1 m at 20 km/h, and the path reports 1.2 m at 21 km/h. */
const MEASURED_SWING: OpticalSwing = {
  sport: 'golf',
  positionRows: [
    { t: 1000, x: 0, y: 0, z: 0 },
    { t: 1200, x: 0, y: 1, z: 0 },
  ],
  reference: {
    peakMs: 1100,
    maxHandSpeedKmh: 20,
    backswingMs: 900,
    downswingMs: 300,
  },
  swing: {
    ...buildSwing(),
    startMs: 1000,
    tempo: { backswingMs: 870, downswingMs: 310 },
    path: {
      points: [
        { tMs: 0, xM: 0, yM: 0, zM: 0 },
        { tMs: 200, xM: 1.2, yM: 0, zM: 0 },
      ],
      planeTiltDeg: 0,
      lengthM: 1.2,
      maxHandSpeedKmh: 21,
    },
  },
};
const SWINGS = [
  MEASURED_SWING,
  { ...MEASURED_SWING, swing: { ...MEASURED_SWING.swing, path: null, tempo: null } },
];

it.each([
  ['Optical swings with a path', 50],
  // Once the paths are centred, each end is 10 cm from its true position.
  ['Mean path error, golf', 10],
  ['Mean error of the top hand speed', 100 * (21 / 20 - 1)],
  ['Optical golf swings with a tempo', 50],
  ['Mean backswing error', 900 - 870],
  ['Mean downswing error', 310 - 300],
])('scores "%s" as %d', (name, expectedValue) => {
  const metrics = [...scorePath(SWINGS), ...scoreTempo(SWINGS)];

  expect(metrics.find((metric) => metric.name === name)?.value).toBeCloseTo(expectedValue);
});
