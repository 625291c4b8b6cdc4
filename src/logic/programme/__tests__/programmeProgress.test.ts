import { summarizeSwing } from '@/logic/models/swing';
import { getDayIndex } from '@/logic/time/localTime';
import { getTimeInZone } from '@/logic/time/timeZones';
import { buildProgrammeSeed, PROGRAMME_ID } from '@dev/fixtures/programmeBuilders';
import { getTimestampDaysAgo } from '@dev/testing/testClock';

import { computeProgrammeProgress } from '../programmeProgress';

type Seed = ReturnType<typeof buildProgrammeSeed>;

function getProgress({ sessions, swings }: Seed) {
  return computeProgrammeProgress({
    programmeId: PROGRAMME_ID,
    sportId: 'tennis',
    sportSwings: swings.map(summarizeSwing),
    sessionsById: new Map(sessions.map((session) => [session.id, session])),
    todayIndex: getDayIndex(getTimeInZone(Date.parse(getTimestampDaysAgo(0)), null)),
  });
}

function omitWorkoutSwings(seed: Seed, workoutIndex: number): Seed {
  const { id } = seed.sessions[workoutIndex];
  return { ...seed, swings: seed.swings.filter(({ sessionId }) => sessionId !== id) };
}

it('begins with a speed test that is due', () => {
  expect(getProgress(buildProgrammeSeed(0))).toMatchObject({
    readiness: 'due',
    nextWorkout: { plan: { kind: 'speedTest', programme: { id: PROGRAMME_ID, workoutIndex: 0 } } },
  });
});

it.each([
  [0, 'doneToday'],
  [1, 'restDay'],
  [2, 'due'],
  [-3, 'due'],
])('%i days after a workout, has the readiness %s', (daysSinceLastWorkout, expected) => {
  expect(getProgress(buildProgrammeSeed(4, { daysSinceLastWorkout })).readiness).toBe(expected);
});

it('resets nothing after a break of a month', () => {
  expect(getProgress(buildProgrammeSeed(7, { daysSinceLastWorkout: 30 })).doneCount).toBe(7);
});

it('has no next workout after the eighteenth', () => {
  expect(getProgress(buildProgrammeSeed(18)).nextWorkout).toBeUndefined();
});

// The seed adds 0.5 km/h a workout, so the tests at indexes 0, 8 and 17 are 80, 84 and 88.5 km/h.
describe('the change', () => {
  it('is null until the second test', () => {
    expect(getProgress(buildProgrammeSeed(8)).change).toBeNull();
  });

  it('compares the latest test with the first, without their warm-ups', () => {
    expect(getProgress(buildProgrammeSeed(18)).change).toEqual({ baselineKmh: 80, speedKmh: 88.5 });
  });

  it('starts from the middle test if the first is deleted', () => {
    expect(getProgress(omitWorkoutSwings(buildProgrammeSeed(18), 0)).change?.baselineKmh).toBe(84);
  });
});

describe('a workout without swings', () => {
  it('is offered again if it was the latest', () => {
    expect(getProgress(omitWorkoutSwings(buildProgrammeSeed(5), 4)).doneCount).toBe(4);
  });

  it('stays done if a later one is completed', () => {
    expect(getProgress(omitWorkoutSwings(buildProgrammeSeed(5), 2)).doneCount).toBe(5);
  });
});
