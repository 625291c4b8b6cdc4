import type { Workout } from '../../models/workout';
import { createWorkout, getRemainingRestMs, reduceWorkout } from '../workoutMachine';
import { createSpeedSetsPlan } from '../workoutPlans';

const PLAN = createSpeedSetsPlan('tennis', { setCount: 3, swingCount: 2, restMs: 30_000 });

function applySwings(workout: Workout, setIndexes: number[], nowMs = 0) {
  const swings = setIndexes.map((index) => ({ set: { index, kind: 'regular' } as const }));
  return reduceWorkout(workout, { type: 'swingsChanged', swings }, nowMs);
}

/** Its first set ended at time 0. */
const RESTING_WORKOUT = applySwings(createWorkout(PLAN), [0, 0]);

describe('reduceWorkout', () => {
  it('stays in a set until it has all its swings', () => {
    expect(applySwings(createWorkout(PLAN), [0])).toMatchObject({ setIndex: 0, rest: null });
  });

  it('starts the rest with the last swing of a set', () => {
    expect(RESTING_WORKOUT).toMatchObject({ setIndex: 1, rest: { remainingMs: 30_000 } });
  });

  it('does not restart the rest when the same swings are reported again', () => {
    expect(applySwings(RESTING_WORKOUT, [0, 0], 5000)).toEqual(RESTING_WORKOUT);
  });

  it('completes without a rest after the last set', () => {
    expect(applySwings(RESTING_WORKOUT, [0, 0, 1, 1, 2, 2])).toMatchObject({
      status: 'completed',
      rest: null,
    });
  });

  it('does not reopen an earlier set that has lost a swing', () => {
    const workout = applySwings(RESTING_WORKOUT, [0, 0, 1]);

    expect(applySwings(workout, [0, 1]).setIndex).toBe(1);
  });

  it.each([
    [29_999, true],
    [30_000, false],
    [90_000, false],
  ])('with a timer that fires at %i ms, is resting: %s', (nowMs, isResting) => {
    const { rest } = reduceWorkout(RESTING_WORKOUT, { type: 'timerFired' }, nowMs);

    expect(rest !== null).toBe(isResting);
  });

  it('does not count the time of a pause', () => {
    const pausedWorkout = reduceWorkout(RESTING_WORKOUT, { type: 'pause' }, 10_000);
    const { rest } = reduceWorkout(pausedWorkout, { type: 'resume' }, 500_000);

    expect(getRemainingRestMs(rest!, 505_000)).toBe(15_000);
  });

  it('does not lengthen a rest beyond its duration when the clock is set back', () => {
    expect(getRemainingRestMs(RESTING_WORKOUT.rest!, -3_600_000)).toBe(30_000);
  });

  it('ignores events once it is completed', () => {
    const workout = applySwings(RESTING_WORKOUT, [0, 0, 1, 1, 2, 2]);

    expect(applySwings(workout, [0])).toBe(workout);
  });
});
