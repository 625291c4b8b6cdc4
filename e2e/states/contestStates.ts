import { buildSquadContestSeed } from '@dev/fixtures/contestBuilders';

import type { ScreenState } from './screenState';
import { SQUAD_CONTEST, SQUAD_SEED } from './seeds';

const WIDEST_RULES = {
  sportId: 'tableTennis',
  scoring: 'average',
  roundCount: 2,
  turnSwingCount: 5,
} as const;

const activeContest = buildSquadContestSeed([[138.8, 148.8, 140, 141, 142], [128.8], []], {
  ...WIDEST_RULES,
  isActive: true,
});

const tiedContest = buildSquadContestSeed([[128.8], [128.8], []], {
  ...WIDEST_RULES,
  startedAt: '2025-09-28T10:00:00.000Z',
});

const resultUrl = `/contest/${SQUAD_CONTEST.contests[0].id}`;

export const CONTEST_STATES: ScreenState[] = [
  {
    name: 'the contest set-up',
    seed: SQUAD_SEED,
    url: '/contest/new',
    expectedButton: 'Start contest',
  },
  { name: 'the handover', seed: activeContest, expectedButton: 'I’m ready' },
  {
    name: 'the turn order',
    seed: activeContest,
    steps: [/^Change who/],
    expectedButton: 'Add players',
  },
  {
    name: 'the redo sheet',
    seed: activeContest,
    steps: ['Redo last turn'],
    expectedButton: 'Redo turn',
  },
  {
    name: 'the end-contest sheet',
    seed: activeContest,
    steps: ['End contest'],
    expectedButton: 'Keep going',
  },
  { name: 'a turn', seed: activeContest, steps: ['I’m ready'], expectedButton: 'Pause' },
  { name: 'the standings', seed: activeContest, steps: ['Standings'], expectedButton: 'Continue' },
  { name: 'the contest result', seed: SQUAD_SEED, url: resultUrl, expectedButton: 'Rematch' },
  {
    name: 'a tied contest result',
    seed: tiedContest,
    url: `/contest/${tiedContest.contests[0].id}`,
    expectedButton: 'Rematch',
  },
  {
    name: 'the contest reports',
    seed: SQUAD_SEED,
    url: resultUrl,
    steps: ['Player reports'],
    expectedButton: 'Share image',
  },
  {
    name: 'the past contests',
    seed: SQUAD_SEED,
    url: '/contest/past',
    expectedButton: 'New contest',
  },
];
