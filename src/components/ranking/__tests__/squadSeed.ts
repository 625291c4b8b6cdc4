import { buildPlayer, buildSwing } from '@dev/fixtures/builders';
import { getTimestampDaysAgo } from '@dev/testing/testClock';

const [maya, noor, kai] = ['Maya', 'Noor', 'Kai'].map((name) => buildPlayer({ name }));

export function buildPlayerSwing(playerId: string, ageDays: number, maxSpeedKmh: number) {
  return buildSwing({ playerId, maxSpeedKmh, startedAt: getTimestampDaysAgo(ageDays) });
}

/** The first player has no swings, and only Noor has played golf. */
export const SQUAD_SEED = {
  otherPlayers: [kai, noor, maya],
  swings: [
    buildPlayerSwing(maya.id, 40, 92.2),
    buildPlayerSwing(maya.id, 0, 96.4),
    buildPlayerSwing(noor.id, 40, 81.9),
    buildPlayerSwing(noor.id, 0, 88.7),
    buildPlayerSwing(noor.id, 0, 79.5),
    buildPlayerSwing(kai.id, 10, 71.2),
    { ...buildPlayerSwing(noor.id, 0, 105), sportId: 'golf' as const },
  ],
};
