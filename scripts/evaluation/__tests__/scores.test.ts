import { createRest } from '@dev/simulator/motion';
import { recordPulses } from '@dev/simulator/pulses';
import { recordMotion } from '@dev/simulator/sensorModel';

import type { Metric } from '../../cli/metrics';
import type { Recording } from '../recordings';
import { scoreAccuracy } from '../scoreAccuracy';
import { scoreDetection } from '../scoreDetection';
import { scoreGentleStrokes, scoreHandling, scoreNegatives } from '../scoreNegatives';
import { scoreOrientation } from '../scoreOrientation';
import { scoreStillness } from '../scoreStillness';

/** 4.39 s with one forehand, which peaks at 2200 ms and lasts 348 ms in tennis. */
const SWING_SAMPLES = recordPulses([
  { startMs: 2000, durationMs: 400, peakAccelMs2: 60, peakYawRateRadS: 4 },
]);
const REST_SAMPLES = recordMotion(createRest(5000));

function buildRecording(overrides: Partial<Recording<'swing'>> = {}): Recording<'swing'> {
  return {
    file: 'forehand.csv',
    sport: 'tennis',
    samples: SWING_SAMPLES,
    swingTimesMs: [2200],
    ambiguousTimesMs: [],
    handed: 'right',
    ...overrides,
  };
}

function getValue(metrics: Metric[], namePrefix: string) {
  return metrics.find(({ name }) => name.startsWith(namePrefix))?.value;
}

it('weights each sport equally in the mean recall', () => {
  const golfRecording = buildRecording({ sport: 'golf', swingTimesMs: [500, 1000, 2200, 4000] });

  const metrics = scoreDetection([buildRecording(), golfRecording]);

  expect(getValue(metrics, 'Recall, mean')).toBe((100 + 25) / 2);
});

it('takes the weakest recall from the sports that have labels', () => {
  const golfRecording = buildRecording({ sport: 'golf', swingTimesMs: [500, 2200] });

  expect(getValue(scoreDetection([buildRecording(), golfRecording]), 'Recall, weakest')).toBe(50);
});

it('compares durations only within the files of one golfer', () => {
  const recordings = Object.entries({
    'first01.csv': 400,
    'first02.csv': 600,
    'second01.csv': 900,
  }).map(([file, durationMs]) => {
    const samples = recordPulses([{ startMs: 2000, durationMs, peakAccelMs2: 60 }]);
    return buildRecording({ file, sport: 'golf', samples });
  });

  expect(getValue(scoreDetection(recordings), 'One golfer')).toBeCloseTo(600 / 400, 1);
});

it('excludes a swing under twice the trigger from the median latency', () => {
  const samples = recordPulses([{ startMs: 2000, durationMs: 400, peakAccelMs2: 35 }]);

  const metrics = scoreDetection([buildRecording({ samples })]);

  expect(metrics).toContainEqual(
    expect.objectContaining({ name: 'Swing end to result, tennis median', value: undefined }),
  );
});

it('scores handling as the percentage of replays that save a swing', () => {
  const metrics = scoreHandling([buildRecording(), buildRecording({ samples: REST_SAMPLES })]);

  expect(getValue(metrics, 'Handling')).toBe(50);
});

it('scores a gentle stroke without a rejection as missing its hint', () => {
  const samples = recordPulses([
    { startMs: 2000, durationMs: 700, peakAccelMs2: 17, peakYawRateRadS: 7 },
  ]);

  const metrics = scoreGentleStrokes([
    buildRecording({ samples }),
    buildRecording({ samples: REST_SAMPLES }),
  ]);

  expect(getValue(metrics, 'Gentle')).toBe(50);
});

it('lowers the precision for an unlabelled swing', () => {
  const metrics = scoreDetection([buildRecording(), buildRecording({ swingTimesMs: [] })]);

  expect(getValue(metrics, 'Precision')).toBe(50);
});

it('checks the stroke side against the file name', () => {
  const metrics = scoreDetection([buildRecording(), buildRecording({ file: 'backhand.csv' })]);

  expect(getValue(metrics, 'Side labels correct')).toBe(50);
});

it('counts a false gesture once for each sport', () => {
  const metrics = scoreNegatives([{ file: 'utd_mhad/wave.csv', samples: SWING_SAMPLES }]);

  expect(getValue(metrics, 'False swings from gestures')).toBe(5);
});

it('scales false swings in locomotion to ten minutes', () => {
  const metrics = scoreNegatives([{ file: 'running.csv', samples: SWING_SAMPLES }]);

  expect(getValue(metrics, 'False swings per 10 min')).toBeCloseTo(600 / 4.39);
});

it('takes the duration error as an absolute value', () => {
  const expectedSwings = [{ peakMs: 2200, durationMs: 400, maxSpeedKmh: 50, isSaturated: false }];

  const metrics = scoreAccuracy([{ ...buildRecording(), expectedSwings }]);

  expect(getValue(metrics, 'Mean duration error')).toBeCloseTo(400 - 348, -1);
});

it('scores tilt only on reference rows with movement and a finite quaternion', () => {
  // The first row is a rotation of 90° about x, and the samples are level.
  const referenceRows = [
    { t: 100, qw: Math.SQRT1_2, qx: Math.SQRT1_2, qy: 0, qz: 0, movement: 1 },
    { t: 110, qw: 1, qx: 0, qy: 0, qz: 0, movement: 0 },
    { t: 120, qw: NaN, qx: NaN, qy: NaN, qz: NaN, movement: 1 },
  ];

  const metrics = scoreOrientation([{ samples: REST_SAMPLES, referenceRows }]);

  expect(getValue(metrics, 'Mean tilt RMSE')).toBeCloseTo(90);
});

it('does not count a recording that moves after 2 s as still', () => {
  const metrics = scoreStillness([buildRecording(), buildRecording({ samples: REST_SAMPLES })]);

  expect(getValue(metrics, 'Stationary')).toBe(50);
});
