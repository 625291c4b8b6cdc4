import { createRest } from '@dev/simulator/motion';
import {
  createRunning,
  createShake,
  createWalking,
  createWindmill,
} from '@dev/simulator/periodicMotions';
import { createSwing } from '@dev/simulator/swings';

import { replayMotion, surroundWithRest } from './scenarios';
import { SPORT_IDS } from '../../models/sport';

it('reports sustained motion again after a saved swing', () => {
  const swing = createSwing({ sportId: 'tableTennis' });
  const motion = surroundWithRest(createRunning(5000), swing, createRunning(5000));

  expect(replayMotion(motion, 'tableTennis').rejections).toHaveLength(2);
});

describe.each(SPORT_IDS)('in %s', (sportId) => {
  it('ignores walking', () => {
    const result = replayMotion(surroundWithRest(createWalking(10_000)), sportId);

    expect(result).toMatchObject({ swings: [], rejections: [] });
  });

  it.each([1, 2, 3])('counts no swing in run %d', (seed) => {
    expect(replayMotion(surroundWithRest(createRunning(20_000, seed)), sportId).swings).toEqual([]);
  });

  it('reports a run at most once', () => {
    const { rejections } = replayMotion(surroundWithRest(createRunning(30_000)), sportId);

    expect(rejections.length).toBeLessThanOrEqual(1);
  });

  it.each([1200, 3000, 15_000])('rejects a shake of %d ms once', (durationMs) => {
    const result = replayMotion(surroundWithRest(createShake(durationMs)), sportId);

    expect(result).toMatchObject({ swings: [], rejections: [{ reason: 'sustainedMotion' }] });
  });

  it.each([3, 8, 15])('counts no swing in %d turns of windmilling', (turnCount) => {
    expect(replayMotion(surroundWithRest(createWindmill(turnCount)), sportId).swings).toEqual([]);
  });

  it('counts a swing that follows a run', () => {
    const motion = surroundWithRest(createRunning(5000), createRest(300), createSwing({ sportId }));

    expect(replayMotion(motion, sportId).swings).toHaveLength(1);
  });
});
