import { SPORT_IDS } from '@/logic/models/sport';
import { MS_PER_DAY } from '@/logic/timeUnits';
import { buildArcPath } from '@dev/fixtures/arcPath';
import { buildId, buildSession, buildSwing } from '@dev/fixtures/builders';
import { buildSquadContestSeed, mergeContestSeeds } from '@dev/fixtures/contestBuilders';

export const NOW = new Date().toISOString();

// Three-digit speeds and four-digit durations are the widest values, and five days give a trend.
const widestSwings = SPORT_IDS.flatMap((sportId) =>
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

export const [TENNIS_SWING] = widestSwings;

export const GOLF_SWING = buildSwing({
  sportId: 'golf',
  path: buildArcPath(),
  tempo: { backswingMs: 900, downswingMs: 300 },
});

export const SINGLE_PLAYER_SEED = {
  swings: [...widestSwings, GOLF_SWING],
  sessions: [
    buildSession({ id: TENNIS_SWING.sessionId, startedAt: TENNIS_SWING.startedAt, swingCount: 2 }),
  ],
  player: {
    goalsKmh: { tennis: 160 },
    radarMatches: { tennis: { radarKmh: 160, measuredKmh: 130 } },
  },
};

// With the first player, eight contestants give each list of players its search field.
export const SQUAD_CONTEST = buildSquadContestSeed(
  [[148.8], [138.8], [128.8], [118.8], [108.8], [98.8], [88.8], []],
  { startedAt: NOW, turnSwingCount: 1 },
);

const earlierContest = buildSquadContestSeed([[118.8], [128.8]], {
  label: 'earlier',
  startedAt: '2025-09-28T10:00:00.000Z',
});

export const SQUAD_SEED = {
  ...SQUAD_CONTEST,
  ...mergeContestSeeds([earlierContest, SQUAD_CONTEST]),
};
