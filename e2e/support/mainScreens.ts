import { FIRST_PLAYER_ID } from '@/logic/models/player';
import { SPORT_IDS } from '@/logic/models/sport';
import { MS_PER_DAY } from '@/logic/timeUnits';
import { buildId, buildSwing } from '@dev/fixtures/builders';

// Three-digit speeds and four-digit durations are the widest values, and five days give a trend.
export const MAIN_SCREEN_SWINGS = SPORT_IDS.flatMap((sportId) =>
  [0, 0, 1, 2, 3, 4].map((daysAgo, swingIndex) =>
    buildSwing({
      sportId,
      sessionId: buildId(sportId + daysAgo),
      startedAt: new Date(Date.now() - daysAgo * MS_PER_DAY).toISOString(),
      maxSpeedKmh: 148.8 - 8 * swingIndex,
      avgSpeedKmh: 100.8,
      durationMs: 1200,
      isSaturated: true,
      strokeSide: swingIndex % 2 === 0 ? 'forehand' : 'backhand',
    }),
  ),
);

export const MAIN_SCREEN_GOALS_KMH = { tennis: 160 };

/** By screen name, for an app that is seeded with `MAIN_SCREEN_SWINGS`. */
export const MAIN_SCREEN_URLS = {
  measure: '/',
  history: '/history',
  progress: '/progress',
  settings: '/settings',
  swing: `/swing/${MAIN_SCREEN_SWINGS[0].id}`,
  session: `/session/${MAIN_SCREEN_SWINGS[0].sessionId}`,
  players: '/players',
  playerEditor: `/player/${FIRST_PLAYER_ID}`,
  reports: '/reports',
  programme: '/programme',
  calibration: '/calibration',
  data: '/data',
  help: '/help',
};
