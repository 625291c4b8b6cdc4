import { groups } from 'd3-array';
import compact from 'lodash/compact';

import type { Standing } from './standings';

const MAX_STEP_COUNT = 3;

export interface PodiumStep extends Pick<Standing, 'rank' | 'speedKmh'> {
  playerIds: string[];
}

/**
 * Returns at most three steps for ranks 1 to 3, in display order: second, first, third. Tied
 * players share a step only if there are too many for one each.
 */
export function arrangePodium(standings: readonly Standing[]): PodiumStep[] {
  const topStandings = standings.filter(({ rank }) => rank <= MAX_STEP_COUNT);
  const isGrouped = topStandings.length > MAX_STEP_COUNT;
  const [first, second, third] = groups(topStandings, ({ rank, playerId }) =>
    isGrouped ? rank : playerId,
  ).map(([, members]) => ({
    rank: members[0].rank,
    speedKmh: members[0].speedKmh,
    playerIds: members.map(({ playerId }) => playerId),
  }));
  return compact([second, first, third]);
}
