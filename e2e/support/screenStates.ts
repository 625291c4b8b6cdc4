import type { Locator, Page } from '@playwright/test';

import { createSpeedSetsPlan } from '@/logic/workouts/workoutPlans';
import { createDemoProgramme } from '@dev/demo/demoProgramme';
import { buildArcPath } from '@dev/fixtures/arcPath';
import { buildSwing } from '@dev/fixtures/builders';
import { buildSquadContestSeed, mergeContestSeeds } from '@dev/fixtures/contestBuilders';
import { buildWorkoutSeed } from '@dev/fixtures/workoutBuilders';
import type { StorageSeed } from '@dev/testing/seedStorage';

import { tapControl } from './gestures';
import { MAIN_SCREEN_GOALS_KMH, MAIN_SCREEN_SWINGS } from './mainScreens';
import { getButton } from './steps';

type ControlName = string | RegExp;

type ScreenState = [
  name: string,
  url: string,
  controlsToTap: ControlName[],
  expectedButton: string,
];

interface ScreenGroup {
  seed: StorageSeed;
  /** Each can follow the launch or the one before it, so those that change the data come last. */
  states: ScreenState[];
}

const startedAt = new Date().toISOString();

const swing = buildSwing({ startedAt, path: buildArcPath() });
const swingUrl = `/swing/${swing.id}`;
const golfSwing = buildSwing({ sportId: 'golf', tempo: { backswingMs: 900, downswingMs: 300 } });
const sessionUrl = `/session/${MAIN_SCREEN_SWINGS[0].sessionId}`;

const workout = buildWorkoutSeed({
  startedAt,
  sportId: 'golf',
  plan: createSpeedSetsPlan('golf'),
  setSpeedsKmh: [
    [128.8, 138.8, 148.8],
    [100.8, 108.8, 118.8],
  ],
  isActive: true,
});

const activeContest = buildSquadContestSeed([[138.8, 148.8, 140, 141, 142], [128.8], []], {
  roundCount: 2,
  turnSwingCount: 5,
  isActive: true,
});

// With the first player, eight contestants give each list of players its search field.
const contestSpeedsKmh = [[148.8], [138.8], [128.8], [118.8], [108.8], [98.8], [88.8], []];
const endedContest = buildSquadContestSeed(contestSpeedsKmh, { startedAt, turnSwingCount: 1 });
const earlierContest = buildSquadContestSeed([[118.8], [128.8]], {
  label: 'earlier',
  startedAt: '2025-09-28T10:00:00.000Z',
});
const contestUrl = `/contest/${endedContest.contests[0].id}`;
const contestSessionUrl = `/session/${endedContest.sessions[0].id}`;
const playerUrl = `/player/${endedContest.otherPlayers[0].id}`;

/** Every screen and the main sheets, in English, grouped by the data that they need. */
export const SCREEN_GROUPS: Record<string, ScreenGroup> = {
  onboarding: {
    seed: { settings: { onboardingDone: false } },
    states: [
      ['the introduction', '/onboarding', [], 'Next'],
      ['the sport choice', '/onboarding', ['Skip'], 'Let’s swing'],
    ],
  },
  'a single player': {
    seed: {
      player: { goalsKmh: MAIN_SCREEN_GOALS_KMH },
      swings: [...MAIN_SCREEN_SWINGS, swing, golfSwing],
    },
    states: [
      ['Measure', '/', [], 'Start'],
      ['the watch sheet', '/', [/^Watch:/], 'Done'],
      ['the player sheet', '/', [/^Switch player/], 'Add players'],
      ['the mode sheet', '/', ['Free swings'], 'Speed builder'],
      ['the workout preview', '/', ['Free swings', /^Speed sets/], 'Start workout'],
      ['the custom workout', '/', ['Free swings', /^Your own/], 'Start workout'],
      ['History', '/history', [], 'session'],
      ['Progress', '/progress', [], 'Record, Tennis'],
      ['the goal editor', '/progress', [/^Goal/], 'Clear goal'],
      ['Settings', '/settings', [], 'Help'],
      ['the radar sheet', '/settings', [/^Match my radar/], 'Save'],
      ['the language sheet', '/settings', [/^Language/], 'Done'],
      ['the appearance sheet', '/settings', [/^Appearance/], 'Close'],
      ['the delete-all sheet', '/settings', ['Delete all data'], 'Delete everything'],
      ['a running session', '/', ['Start'], 'Stop'],
      ['the player editor', '/player/first', [], 'Done'],
      ['the session summary', sessionUrl, [], 'Share session'],
      ['the session menu', sessionUrl, ['More actions'], 'Delete session'],
      ['the Speed builder introduction', '/programme', [], 'Start the programme'],
      ['the backup screen', '/data', [], 'Export CSV'],
      ['Help', '/help', [], 'Back'],
      ['the not-found screen', '/unknown', [], 'Go to Measure'],
      ['Calibration', '/calibration', [], 'Calibrate'],
      ['a golf swing', `/swing/${golfSwing.id}`, [], 'Session summary'],
      ['Swing Detail', swingUrl, [], 'Session summary'],
      ['the path view', swingUrl, ['Path'], 'Replay in slow motion'],
      ['the share preview', swingUrl, ['Share'], 'Share image'],
      ['the delete confirmation', swingUrl, ['Delete'], 'Cancel'],
      ['the Undo toast', swingUrl, ['Delete', 'Delete swing'], 'Undo'],
    ],
  },
  'a squad': {
    seed: { ...endedContest, ...mergeContestSeeds([earlierContest, endedContest]) },
    states: [
      ['Measure with a player’s name', '/', [], 'Start'],
      ['the player list', '/', [/^Switch player/], 'Ranking'],
      ['Players', '/players', [], 'New contest'],
      ['a player’s links', '/players', [/^Place 1,/], 'Edit player'],
      ['the ranking preview', '/players', ['Share ranking'], 'Share image'],
      ['the add-players sheet', '/players', ['Add players'], 'Close'],
      ['the reports', '/reports', [], 'Share image'],
      ['the delete-player sheet', playerUrl, ['Delete'], 'Delete player and swings'],
      ['the title form', contestSessionUrl, ['More actions', 'Add a title'], 'Save'],
      ['the contest set-up', '/contest/new', [], 'Start contest'],
      ['the contest result', contestUrl, [], 'Rematch'],
      ['the contest reports', contestUrl, ['Player reports'], 'Share image'],
      ['the past contests', '/contest/past', [], 'New contest'],
    ],
  },
  'a workout': {
    seed: { ...workout, settings: { defaultSport: 'golf' } },
    states: [
      ['a paused workout', '/', [], 'Resume'],
      ['the end-workout sheet', '/', ['End workout'], 'Keep going'],
      ['a rest', '/', ['Resume'], 'Skip rest'],
      ['the workout summary', `/session/${workout.sessions[0].id}`, [], 'Share session'],
    ],
  },
  'a contest': {
    seed: activeContest,
    states: [
      ['the handover', '/', [], 'I’m ready'],
      ['the turn order', '/', [/^Change who/], 'Add players'],
      ['the redo sheet', '/', ['Redo last turn'], 'Redo turn'],
      ['a turn', '/', ['I’m ready'], 'Pause'],
    ],
  },
  'the Speed builder': {
    seed: createDemoProgramme({ sportId: 'tennis', doneCount: 10 }, Date.now()),
    states: [
      ['Measure with a programme', '/', [], 'Speed builder'],
      ['the programme overview', '/programme', [], 'Next workout'],
    ],
  },
};

/** Taps each button or option in turn. One in a sheet takes precedence over one behind it. */
export async function tapControls(page: Page, names: ControlName[]): Promise<void> {
  for (const name of names) {
    const option = page.getByRole('radio', { name, exact: true });
    await tapControl(getButton(page, name).or(option).last());
  }
}

/** `expectedButton` can be any part of the button's name. */
export function getExpectedButton(page: Page, expectedButton: string): Locator {
  return page.getByRole('button', { name: expectedButton }).first();
}
