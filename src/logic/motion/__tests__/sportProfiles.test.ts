import { computeRelativeError, replayPulses } from './scenarios';
import { SPORT_PROFILES } from '../sportProfiles';

it.each([
  ['badminton', 0.65, 0.9],
  ['tennis', 0.9, 0.5],
  ['baseball', 1.0, 0.5],
  ['golf', 1.1, 0.6],
  ['tableTennis', 0.4, 0.7],
] as const)('has the specified speed model for %s', (sportId, leverM, wristWeight) => {
  expect(SPORT_PROFILES[sportId]).toMatchObject({ leverM, wristWeight });
});

it.each([
  ['badminton', 25, 5, 80, 800],
  ['tennis', 20, 4, 150, 1500],
  ['tableTennis', 15, 4, 60, 700],
  ['baseball', 22, 4, 150, 1500],
  ['golf', 18, 3, 300, 2500],
] as const)(
  'has the specified thresholds for %s',
  (sportId, triggerAccelMs2, endAccelMs2, minDurationMs, maxDurationMs) => {
    expect(SPORT_PROFILES[sportId]).toMatchObject({
      triggerAccelMs2,
      endAccelMs2,
      minDurationMs,
      maxDurationMs,
    });
  },
);

// A half sine of 50 m/s² over 0.4 s, at a constant 10 rad/s. From its trigger crossing to its end
// crossing, the hand gains 50 · 0.4 / π · (√(1 − (trigger / 50)²) + √(1 − (end / 50)²)) m/s.
it.each([
  ['badminton', 63.71], // (11.848 + 10 · 0.65 · 0.9) · 3.6
  ['tennis', 60.05], // (12.181 + 10 · 0.9 · 0.5) · 3.6
  ['baseball', 61.43], // (12.063 + 10 · 1.0 · 0.5) · 3.6
  ['golf', 68.02], // (12.294 + 10 · 1.1 · 0.6) · 3.6
  ['tableTennis', 54.79], // (12.419 + 10 · 0.4 · 0.7) · 3.6
] as const)('measures the worked example in %s as %d km/h', (sportId, expectedSpeedKmh) => {
  const { swings } = replayPulses(
    [
      { startMs: 2000, durationMs: 400, peakAccelMs2: 50 },
      { startMs: 1950, durationMs: 550, peakYawRateRadS: 10, isConstant: true },
    ],
    sportId,
  );

  expect(computeRelativeError(swings[0].maxSpeedKmh, expectedSpeedKmh)).toBeLessThan(0.005);
});
