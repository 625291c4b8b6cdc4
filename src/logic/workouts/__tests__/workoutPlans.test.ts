import { SPORT_IDS } from '../../models/sport';
import {
  createSpeedSetsPlan,
  createSpeedTestPlan,
  createWorkoutPlan,
  estimateWorkoutMinutes,
  hasBothSides,
  isSideChange,
} from '../workoutPlans';

it('plans a speed test as a warm-up and five swings at full effort', () => {
  expect(createSpeedTestPlan().sets).toMatchObject([
    { kind: 'warmUp' },
    { kind: 'regular', swingCount: 5 },
  ]);
});

it('plans speed sets on both sides only in baseball and golf', () => {
  const sportIds = SPORT_IDS.filter((sportId) => hasBothSides(createSpeedSetsPlan(sportId)));

  expect(sportIds).toEqual(['baseball', 'golf']);
});

it('changes sides both to and from a non-dominant set', () => {
  const plan = createSpeedSetsPlan('golf');

  expect([0, 1, 2].map((setIndex) => isSideChange(plan, setIndex))).toEqual([false, true, true]);
});

it('excludes the rest after the last set from the duration', () => {
  const plan = createWorkoutPlan('custom', 'golf', { setCount: 2, swingCount: 1, restMs: 300_000 });

  // One rest of 5 min and two swings of 15 s, rounded up.
  expect(estimateWorkoutMinutes(plan, 'golf')).toBe(6);
});
