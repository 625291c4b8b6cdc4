import { range } from 'd3-array';

import { PLAYER_COLORS, type Player } from '@/logic/models/player';
import { buildId, buildPlayer } from '@dev/fixtures/builders';

const GIVEN_NAMES = 'Maya Leo Noor Sam Iris Kai Amara Mateo Yuki Elif Tomás'.split(' ');

/** Combined with `GIVEN_NAMES`, these give a distinct name to each of the 200 possible players. */
const FAMILY_NAMES = [
  ...'Adeyemi Berg Costa Dubois Evans Fischer Garcia Haddad Ito'.split(' '),
  ...'Jansen Kowalski Lindqvist Mehta Novak Okafor Park Rossi Silva'.split(' '),
];

const LEFT_HANDER_INTERVAL = 6;

/** With the first player, a squad of twelve. */
export const DEMO_PLAYER_COUNT = GIVEN_NAMES.length;

function getDemoName(playerIndex: number): string {
  const givenName = GIVEN_NAMES[playerIndex % GIVEN_NAMES.length];
  const cycleIndex = Math.floor(playerIndex / GIVEN_NAMES.length);
  return cycleIndex === 0 ? givenName : `${givenName} ${FAMILY_NAMES[cycleIndex - 1]}`;
}

/** Returns the players that follow the first player. A player's id depends only on their index. */
export function createDemoPlayers(playerCount: number): Player[] {
  return range(playerCount).map((playerIndex) =>
    buildPlayer({
      id: buildId(`demoPlayer${playerIndex}`),
      name: getDemoName(playerIndex),
      color: PLAYER_COLORS[(playerIndex + 1) % PLAYER_COLORS.length],
      handed: playerIndex % LEFT_HANDER_INTERVAL === 1 ? 'left' : 'right',
    }),
  );
}
