import { MS_PER_MINUTE } from '@/logic/timeUnits';
import { createSpeedSetsPlan, createSpeedTestPlan } from '@/logic/workouts/workoutPlans';
import { createDemoProgramme } from '@dev/demo/demoProgramme';
import { buildWorkoutSeed } from '@dev/fixtures/workoutBuilders';
import type { StorageSeed } from '@dev/testing/seedStorage';

import type { ScreenState } from './screenState';
import { NOW } from './seeds';

/** Paused in a rest that is longer than a test. */
const speedSets = {
  ...buildWorkoutSeed({
    startedAt: NOW,
    sportId: 'golf',
    plan: createSpeedSetsPlan('golf', { setCount: 6, swingCount: 3, restMs: 3 * MS_PER_MINUTE }),
    setSpeedsKmh: [
      [128.8, 138.8, 148.8],
      [100.8, 108.8, 118.8],
    ],
    isActive: true,
  }),
  settings: { defaultSport: 'golf' as const },
};

/** Paused after the warm-up and one swing at full effort. */
const speedTest = buildWorkoutSeed({
  startedAt: NOW,
  plan: createSpeedTestPlan(),
  setSpeedsKmh: [[100, 102, 104, 106, 108.8], [148.8]],
  isActive: true,
});

function buildProgramme(doneCount: number, daysSinceLastWorkout = 2): StorageSeed {
  return createDemoProgramme({ sportId: 'tennis', doneCount, daysSinceLastWorkout }, Date.now());
}

const startedProgramme = buildProgramme(10);
const completedProgramme = buildProgramme(18);

export const WORKOUT_STATES: ScreenState[] = [
  { name: 'the mode sheet', steps: ['Free swings'], expectedButton: 'Speed builder' },
  {
    name: 'the workout preview',
    steps: ['Free swings', /^Speed sets/],
    expectedButton: 'Start workout',
  },
  {
    name: 'the custom workout',
    steps: ['Free swings', /^Your own/],
    expectedButton: 'Start workout',
  },
  { name: 'a paused workout', seed: speedSets, expectedButton: 'Resume' },
  { name: 'a rest', seed: speedSets, steps: ['Resume'], expectedButton: 'Skip rest' },
  {
    name: 'a set',
    seed: speedSets,
    steps: ['Resume', 'Skip rest'],
    expectedButton: 'Discard last swing',
  },
  {
    name: 'the end-workout sheet',
    seed: speedSets,
    steps: ['End workout'],
    expectedButton: 'Keep going',
  },
  {
    name: 'the workout summary',
    seed: speedSets,
    steps: ['End workout', 'End now'],
    expectedButton: 'Share session',
  },
  {
    name: 'a speed test',
    seed: speedTest,
    steps: ['Resume'],
    expectedButton: 'Discard last swing',
  },
  {
    name: 'the speed test summary',
    seed: speedTest,
    steps: ['End workout', 'End now'],
    expectedButton: 'Share session',
  },
  { name: 'the programme introduction', url: '/programme', expectedButton: 'Start the programme' },
  { name: 'Measure with a programme', seed: startedProgramme, expectedButton: 'Speed builder' },
  {
    name: 'a started programme',
    seed: startedProgramme,
    url: '/programme',
    expectedButton: 'Next workout',
  },
  {
    name: 'a rest day of the programme',
    seed: buildProgramme(2, 1),
    url: '/programme',
    expectedButton: 'Train anyway',
  },
  {
    name: 'the leave-programme sheet',
    seed: startedProgramme,
    url: '/programme',
    steps: ['More actions', 'Leave programme'],
    expectedButton: 'Cancel',
  },
  {
    name: 'a completed programme',
    seed: completedProgramme,
    url: '/programme',
    expectedButton: 'Share your result',
  },
  {
    name: 'the programme share preview',
    seed: completedProgramme,
    url: '/programme',
    steps: ['Share your result'],
    expectedButton: 'Share image',
  },
];
