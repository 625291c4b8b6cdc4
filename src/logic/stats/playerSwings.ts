import type { SportId } from '../models/sport';
import type { SwingSummary } from '../models/swing';

interface PlayerSwings {
  all: SwingSummary[];
  bySportId: Partial<Record<SportId, SwingSummary[]>>;
}

const NO_SWINGS: readonly SwingSummary[] = [];

/** The swing store replaces its array on every change, so the array's identity is a cache key. */
const groupCache = new WeakMap<readonly SwingSummary[], Map<string, PlayerSwings>>();

function groupByPlayer(summaries: readonly SwingSummary[]): Map<string, PlayerSwings> {
  const swingsByPlayerId = new Map<string, PlayerSwings>();
  for (const swing of summaries) {
    let playerSwings = swingsByPlayerId.get(swing.playerId);
    if (!playerSwings) {
      playerSwings = { all: [], bySportId: {} };
      swingsByPlayerId.set(swing.playerId, playerSwings);
    }
    playerSwings.all.push(swing);
    (playerSwings.bySportId[swing.sportId] ??= []).push(swing);
  }
  return swingsByPlayerId;
}

/**
 * Returns one player's swings of `sportId`, or of every sport for null, in the order of
 * `summaries`. All calls with the same `summaries` share one pass over them.
 */
export function selectPlayerSwings(
  summaries: readonly SwingSummary[],
  playerId: string,
  sportId: SportId | null,
): readonly SwingSummary[] {
  const swingsByPlayerId = groupCache.get(summaries) ?? groupByPlayer(summaries);
  groupCache.set(summaries, swingsByPlayerId);

  const playerSwings = swingsByPlayerId.get(playerId);
  return (sportId === null ? playerSwings?.all : playerSwings?.bySportId[sportId]) ?? NO_SWINGS;
}
