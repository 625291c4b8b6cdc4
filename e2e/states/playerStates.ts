import { FIRST_PLAYER_ID } from '@/logic/models/player';

import type { ScreenState } from './screenState';
import { SINGLE_PLAYER_SEED, SQUAD_CONTEST, SQUAD_SEED } from './seeds';
import { fillField } from '../support/steps';

const seed = SQUAD_SEED;
const playerUrl = `/player/${SQUAD_CONTEST.otherPlayers[0].id}`;

export const PLAYER_STATES: ScreenState[] = [
  { name: 'Measure with a player’s name', seed, expectedButton: 'Start' },
  {
    name: 'the player sheet of a single player',
    steps: [/^Switch player/],
    expectedButton: 'Add players',
  },
  { name: 'the player sheet', seed, steps: [/^Switch player/], expectedButton: 'Ranking' },
  {
    name: 'Players with a single player',
    seed: SINGLE_PLAYER_SEED,
    url: '/players',
    expectedButton: 'Add players',
  },
  { name: 'Players', seed, url: '/players', expectedButton: 'New contest' },
  {
    name: 'a player’s links',
    seed,
    url: '/players',
    steps: [/^Place 1,/],
    expectedButton: 'Edit player',
  },
  {
    name: 'the ranking share preview',
    seed,
    url: '/players',
    steps: ['Share ranking'],
    expectedButton: 'Share image',
  },
  {
    name: 'the add-players sheet',
    seed,
    url: '/players',
    steps: ['Add players', ({ page }) => fillField(page, 'Names', 'Maya, Ravi, Olga, Ravi')],
    expectedButton: 'Add 2 players',
  },
  {
    name: 'the report of a single player',
    seed: SINGLE_PLAYER_SEED,
    url: '/reports',
    expectedButton: 'Share image',
  },
  { name: 'the player reports', seed, url: '/reports', expectedButton: 'Share image' },
  { name: 'the player editor', url: `/player/${FIRST_PLAYER_ID}`, expectedButton: 'Done' },
  {
    name: 'the player editor with an error',
    seed,
    url: playerUrl,
    steps: [({ page }) => fillField(page, 'Name', 'Leo')],
    expectedButton: 'Delete',
  },
  {
    name: 'the delete-player sheet',
    seed,
    url: playerUrl,
    steps: ['Delete'],
    expectedButton: 'Delete player and swings',
  },
  {
    name: 'the move-swings sheet',
    seed,
    url: playerUrl,
    steps: ['Delete', 'Move swings to another player', /^Leo/],
    expectedButton: 'Move swings, delete player',
  },
];
