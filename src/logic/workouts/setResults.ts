import { groups } from 'd3-array';

import type { SetKind, SwingSummary } from '../models/swing';
import { computeGroupStats, type GroupStats } from '../stats/speedStats';

export interface SetResult extends GroupStats {
  setIndex: number;
  /** Counts from the session's first swing. */
  firstSwingIndex: number;
}

const SET_KINDS_BY_SIDE = { usualSide: 'regular', otherSide: 'nonDominant' } satisfies Record<
  string,
  SetKind
>;

export interface SideResult extends GroupStats {
  side: keyof typeof SET_KINDS_BY_SIDE;
}

/** `swings` are those of one session, oldest first. Omits a set without swings. */
export function computeSetResults(swings: readonly SwingSummary[]): SetResult[] {
  return groups(swings, ({ set }) => set?.index).flatMap(([setIndex, setSwings]) =>
    setIndex === undefined
      ? []
      : {
          ...computeGroupStats(setSwings),
          setIndex,
          firstSwingIndex: swings.indexOf(setSwings[0]),
        },
  );
}

/** Returns the usual and the other side, without the warm-up. Empty unless both have swings. */
export function computeSideResults(swings: readonly SwingSummary[]): SideResult[] {
  const results = (['usualSide', 'otherSide'] as const).map((side) => ({
    ...computeGroupStats(swings.filter(({ set }) => set?.kind === SET_KINDS_BY_SIDE[side])),
    side,
  }));
  return results.every(({ swingCount }) => swingCount > 0) ? results : [];
}
