import { range } from 'd3-array';

import {
  createDrop,
  createLob,
  createToss,
  createTurnOnTheSpot,
} from '@dev/simulator/handlingMotions';
import { createGripOrientation } from '@dev/simulator/sensorModel';
import { createSwing } from '@dev/simulator/swings';
import { createJolt, createKnock } from '@dev/simulator/transientMotions';

import { replayMotion, surroundWithRest } from './scenarios';
import { SPORT_IDS } from '../../models/sport';

describe.each(SPORT_IDS)('in %s', (sportId) => {
  it.each([
    ['a low drop', createDrop({ heightM: 0.3, spinRadS: 0 })],
    ['a tumbling drop', createDrop({ heightM: 1.5, spinRadS: 15 })],
    ['a toss without spin', createToss({ spinRadS: 0 })],
    ['a toss with a fast spin', createToss({ spinRadS: 30 })],
    ['a high toss', createToss({ heightM: 2 })],
    ['a lob', createLob()],
  ])('rejects %s once as free flight', (_name, motion) => {
    const result = replayMotion(surroundWithRest(motion), sportId);

    expect(result).toMatchObject({ swings: [], rejections: [{ reason: 'freeFlight' }] });
  });

  it.each([
    ['a knock', createKnock()],
    ['a jolt', createJolt()],
    ['a turn on the spot', createTurnOnTheSpot()],
  ])('rejects %s for having no arc', (_name, motion) => {
    const result = replayMotion(surroundWithRest(motion), sportId);

    expect(result).toMatchObject({ swings: [], rejections: [{ reason: 'noArc' }] });
  });

  it('counts a swing that follows a toss', () => {
    const motion = surroundWithRest(createToss(), createSwing({ sportId }));

    expect(replayMotion(motion, sportId).swings).toHaveLength(1);
  });
});

it.each([
  ['drop', createDrop],
  ['toss', createToss],
  ['lob', createLob],
])('saves no %s at 50 Hz, for any spin, grip and sensor position', (_name, createFlight) => {
  const swings = range(30).flatMap((seed) => {
    const motion = surroundWithRest(createFlight({ spinRadS: seed, seed }));
    const sensor = { sampleRateHz: 50, gripOrientation: createGripOrientation(seed) };
    return replayMotion(motion, 'tableTennis', sensor).swings;
  });

  expect(swings).toEqual([]);
});
