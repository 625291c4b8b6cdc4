import { SPORT_IDS } from '@/logic/models/sport';

import { createMeasurementFactory } from '../demoMeasurements';

const createMeasurement = createMeasurementFactory();

it.each(SPORT_IDS)('ends the path of a scaled %s swing with the swing', (sportId) => {
  const { path, durationMs } = createMeasurement(sportId, 'forehand', 94);

  expect(path?.points.at(-1)?.tMs).toBe(durationMs);
});

it('shortens the downswing of a faster golf swing from the same simulation', () => {
  const { tempo: slowerTempo } = createMeasurement('golf', 'forehand', 86);
  const { tempo: fasterTempo } = createMeasurement('golf', 'forehand', 94);

  expect(fasterTempo?.downswingMs).toBeLessThan(slowerTempo?.downswingMs ?? 0);
});
