import { range } from 'd3-array';

import type { ContestSetup } from '@/logic/models/contest';
import { FIRST_PLAYER_ID, type Player } from '@/logic/models/player';
import { MS_PER_DAY } from '@/logic/timeUnits';
import {
  buildContestSeed,
  mergeContestSeeds,
  type ContestSeed,
} from '@dev/fixtures/contestBuilders';
import { createRandom } from '@dev/simulator/random';

import { createMeasurementFactory } from './demoMeasurements';
import { createDemoPlayers } from './demoPlayers';
import { convertLevelToKmh } from './speedLevels';
import { drawStrokeType } from './strokeTypes';

interface DemoContest extends Pick<ContestSetup, 'sportId' | 'roundCount' | 'scoring'> {
  ageDays: number;
  /** Includes the first player. */
  playerCount: number;
}

const DEMO_CONTESTS: readonly DemoContest[] = [
  { ageDays: 2, playerCount: 6, sportId: 'tennis', roundCount: 3, scoring: 'best' },
  { ageDays: 12, playerCount: 4, sportId: 'golf', roundCount: 1, scoring: 'average' },
  { ageDays: 30, playerCount: 5, sportId: 'tennis', roundCount: 2, scoring: 'best' },
];

const TURN_SWING_COUNT = 3;

/** Fractions of the sport's speed range. Some players get slower. */
const MIN_CURRENT_LEVEL = 0.35;
const MAX_CURRENT_LEVEL = 0.8;
const MIN_DAILY_IMPROVEMENT = -0.001;
const MAX_DAILY_IMPROVEMENT = 0.012;
const SWING_VARIATION = 0.2;

function drawSpeedsKmh(
  { ageDays, sportId, roundCount }: DemoContest,
  playerIndex: number,
): number[] {
  const random = createRandom(playerIndex);
  const swingRandom = createRandom(playerIndex * ageDays);
  const level =
    random.drawUniform(MIN_CURRENT_LEVEL, MAX_CURRENT_LEVEL) -
    ageDays * random.drawUniform(MIN_DAILY_IMPROVEMENT, MAX_DAILY_IMPROVEMENT);
  return range(roundCount * TURN_SWING_COUNT).map(() =>
    convertLevelToKmh(level + swingRandom.drawUniform(0, SWING_VARIATION), sportId),
  );
}

/**
 * Returns three past contests of the first player and members of the demo squad, latest first. The
 * ids are the same on every call, so importing them twice adds nothing.
 */
export function createDemoContests(nowMs: number): ContestSeed & { otherPlayers: Player[] } {
  const otherPlayers = createDemoPlayers(DEMO_CONTESTS[0].playerCount - 1);
  const playerIds = [FIRST_PLAYER_ID, ...otherPlayers.map(({ id }) => id)];
  const seeds = DEMO_CONTESTS.map((contest) => {
    const { ageDays, playerCount, ...rules } = contest;
    const speedEntries = playerIds
      .slice(0, playerCount)
      .map((playerId, playerIndex) => [playerId, drawSpeedsKmh(contest, playerIndex)]);
    return buildContestSeed(Object.fromEntries(speedEntries), {
      ...rules,
      turnSwingCount: TURN_SWING_COUNT,
      label: `contest${ageDays}`,
      startedAt: new Date(nowMs - ageDays * MS_PER_DAY).toISOString(),
    });
  });

  const { contests, sessions, swings } = mergeContestSeeds(seeds);
  const getMeasurement = createMeasurementFactory();
  const random = createRandom(1);
  const measuredSwings = swings.map((swing) => ({
    ...swing,
    ...getMeasurement(swing.sportId, drawStrokeType(swing.sportId, random), swing.maxSpeedKmh),
  }));
  return { otherPlayers, contests, sessions, swings: measuredSwings };
}
