import type { Insight } from './insight';
import { MIN_Z_SCORE, type NoiseEstimate } from './significance';
import { getDeficitRatio, getLogSpeed, measureDecline, MIN_DEFICIT_RATIO } from './speedNoise';
import { STROKE_SIDES, type SwingSummary } from '../models/swing';
import { selectRegularSwings } from '../stats/speedStats';

const MIN_GROUP_SWING_COUNT = 3;

interface SwingGroup {
  name: Extract<Insight, { kind: 'gap' }>['slowerGroup'];
  swings: readonly SwingSummary[];
}

/** `groups` has two members. */
function findGap(groups: readonly SwingGroup[], usualNoise: NoiseEstimate | null): Insight | null {
  if (groups.some(({ swings }) => swings.length < MIN_GROUP_SWING_COUNT)) return null;
  const observations = groups.flatMap(({ swings }, groupIndex) =>
    swings.map((swing) => ({ x: groupIndex, y: getLogSpeed(swing) })),
  );
  const decline = measureDecline([observations], usualNoise);
  if (!decline || Math.abs(decline.zScore) < MIN_Z_SCORE) return null;

  const deficitRatio = getDeficitRatio(decline.slope);
  if (deficitRatio < MIN_DEFICIT_RATIO) return null;
  return { kind: 'gap', slowerGroup: groups[decline.slope < 0 ? 1 : 0].name, deficitRatio };
}

/** Compares the regular swings of a session with its non-dominant ones. */
export function findSideGap(
  sessionSwings: readonly SwingSummary[],
  usualNoise: NoiseEstimate | null,
): Insight | null {
  const groups: SwingGroup[] = [
    { name: 'usualSide', swings: selectRegularSwings(sessionSwings) },
    { name: 'otherSide', swings: sessionSwings.filter(({ set }) => set?.kind === 'nonDominant') },
  ];
  return findGap(groups, usualNoise);
}

export function findStrokeGap(
  regularSwings: readonly SwingSummary[],
  usualNoise: NoiseEstimate | null,
): Insight | null {
  const groups = STROKE_SIDES.map((name) => ({
    name,
    swings: regularSwings.filter(({ strokeSide }) => strokeSide === name),
  }));
  return findGap(groups, usualNoise);
}
