import type { ScreenState } from './screenState';
import { SINGLE_PLAYER_SEED } from './seeds';
import type { AppFixtures } from '../support/appDriver';

const seed = SINGLE_PLAYER_SEED;
const firstLaunch = { settings: { onboardingDone: false } };

function playSwing({ app }: AppFixtures): Promise<void> {
  return app.playSwing({ speedKmh: 108 });
}

export const MEASURE_STATES: ScreenState[] = [
  { name: 'the grip introduction', seed: firstLaunch, expectedButton: 'Next' },
  { name: 'the start introduction', seed: firstLaunch, steps: ['Next'], expectedButton: 'Next' },
  {
    name: 'the calibration introduction',
    seed: firstLaunch,
    steps: ['Next', 'Next'],
    expectedButton: 'Next',
  },
  { name: 'the sport choice', seed: firstLaunch, steps: ['Skip'], expectedButton: 'Let’s swing' },
  { name: 'Measure', seed, expectedButton: 'Start' },
  { name: 'Measure without swings', expectedButton: 'Start' },
  {
    name: 'Measure without sensors',
    seed: { devOptions: { isSensorAvailable: false } },
    expectedButton: 'Switch player',
  },
  { name: 'a running session', seed, steps: ['Start'], expectedButton: 'Stop' },
  {
    name: 'a stopped session',
    seed,
    steps: ['Start', playSwing, 'Stop'],
    expectedButton: 'Session summary',
  },
  {
    name: 'an interrupted session',
    seed,
    steps: ['Start', playSwing, ({ app }) => app.interruptApp()],
    expectedButton: 'Resume',
  },
  { name: 'the watch sheet', steps: [/^Watch:/], expectedButton: 'Done' },
  { name: 'Calibration', url: '/calibration', expectedButton: 'Calibrate' },
  {
    name: 'a failed calibration',
    url: '/calibration',
    steps: ['Calibrate', ({ app }) => app.playShake()],
    expectedButton: 'Retry',
  },
];
