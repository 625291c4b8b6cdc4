import { concatenateMotions, createRest } from '@dev/simulator/motion';
import { createGripOrientation, recordMotion } from '@dev/simulator/sensorModel';
import { createSwing } from '@dev/simulator/swings';

import type { Recording } from '../recordings';
import { scoreClipping } from '../scoreClipping';

function buildOpticalRecording(speedKmh: number): Recording<'swing'> {
  const motion = concatenateMotions([
    createRest(1000),
    createSwing({ sportId: 'tennis', speedKmh }),
  ]);
  return {
    file: 'forehand.csv',
    positionFile: 'positions/forehand.csv',
    sport: 'tennis',
    handed: 'right',
    samples: recordMotion(motion, { gripOrientation: createGripOrientation(1) }),
    swingTimesMs: [...motion.strokePeakTimesMs],
    ambiguousTimesMs: [],
  };
}

function computeMetricValue(recording: Recording<'swing'>, name: string): number | undefined {
  return scoreClipping([recording]).find((metric) => metric.name === name)?.value;
}

describe.each(['Mean speed change at 1000 °/s', 'Mean speed change at 4 g'])('%s', (name) => {
  it('is zero for a swing within the range', () => {
    expect(computeMetricValue(buildOpticalRecording(45), name)).toBe(0);
  });

  it('is positive for a swing beyond the range', () => {
    expect(computeMetricValue(buildOpticalRecording(90), name)).toBeGreaterThan(0);
  });
});

it('skips a tennis recording that is not optical', () => {
  expect(scoreClipping([{ ...buildOpticalRecording(90), positionFile: undefined }])).toEqual([]);
});
