import { MS_PER_MINUTE } from '@/logic/timeUnits';
import { buildSwing } from '@dev/fixtures/builders';

import type { ScreenState } from './screenState';
import { GOLF_SWING, SINGLE_PLAYER_SEED, TENNIS_SWING } from './seeds';

const seed = SINGLE_PLAYER_SEED;
const sessionUrl = `/session/${TENNIS_SWING.sessionId}`;
const swingUrl = `/swing/${TENNIS_SWING.id}`;
const golfSwingUrl = `/swing/${GOLF_SWING.id}`;

/** One session, with a slow start and a fade. */
const insightSwings = [88, 90, 92, 110, 111, 108, 109, 106, 106, 103, 101, 99].map(
  (maxSpeedKmh, swingIndex) =>
    buildSwing({
      sportId: 'golf',
      maxSpeedKmh,
      startedAt: new Date(Date.UTC(2026, 2, 14) + swingIndex * MS_PER_MINUTE).toISOString(),
      tempo: GOLF_SWING.tempo,
    }),
);

export const HISTORY_STATES: ScreenState[] = [
  { name: 'History', seed, url: '/history', expectedButton: 'session' },
  { name: 'History without swings', url: '/history', expectedButton: 'Go to Measure' },
  {
    name: 'History after a read failure',
    seed: { ...seed, devOptions: { isHistoryReadFailing: true } },
    url: '/history',
    expectedButton: 'Retry',
  },
  { name: 'Progress', seed, url: '/progress', expectedButton: 'Record, Tennis' },
  { name: 'Progress without swings', url: '/progress', expectedButton: 'Set a goal' },
  {
    name: 'the goal editor',
    seed,
    url: '/progress',
    steps: [/^Goal/],
    expectedButton: 'Clear goal',
  },
  { name: 'the session summary', seed, url: sessionUrl, expectedButton: 'Share session' },
  {
    name: 'the session insights',
    seed: { swings: insightSwings },
    url: `/session/${insightSwings[0].sessionId}`,
    expectedButton: 'Share session',
  },
  {
    name: 'the session menu',
    seed,
    url: sessionUrl,
    steps: ['More actions'],
    expectedButton: 'Delete session',
  },
  {
    name: 'the title form',
    seed,
    url: sessionUrl,
    steps: ['More actions', 'Add a title'],
    expectedButton: 'Save',
  },
  {
    name: 'the session share preview',
    seed,
    url: sessionUrl,
    steps: ['Share session'],
    expectedButton: 'Share image',
  },
  { name: 'Swing Detail', seed, url: swingUrl, expectedButton: 'Session summary' },
  { name: 'a golf swing', seed, url: golfSwingUrl, expectedButton: 'Session summary' },
  {
    name: 'the path view',
    seed,
    url: golfSwingUrl,
    steps: ['Path'],
    expectedButton: 'Replay in slow motion',
  },
  {
    name: 'the swing share preview',
    seed,
    url: golfSwingUrl,
    steps: ['Share'],
    expectedButton: 'Share image',
  },
  {
    name: 'the delete-swing sheet',
    seed,
    url: swingUrl,
    steps: ['Delete'],
    expectedButton: 'Cancel',
  },
  {
    name: 'the Undo toast',
    seed,
    url: swingUrl,
    steps: ['Delete', 'Delete swing'],
    expectedButton: 'Undo',
    isTransient: true,
  },
];
