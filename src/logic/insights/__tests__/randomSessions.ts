import { range } from 'd3-array';

import type { SportId } from '@/logic/models/sport';
import { STROKE_SIDES, type SwingSummary } from '@/logic/models/swing';
import { MS_PER_DAY } from '@/logic/timeUnits';
import { createRandom, type Random } from '@dev/simulator/random';

import type { Insight } from '../insight';
import { findInsights } from '../sessionInsights';
import { sampleSpeedSourceSwings } from '../speedSourceRule';

const SPEED_NOISE = 0.04;
const TEMPO_NOISE = 0.08;
const ARM_SHARE = 0.3;

/** Independent noise of this size in the arm and the wrist adds up to `SPEED_NOISE`. */
const TERM_NOISE = SPEED_NOISE / Math.hypot(ARM_SHARE, 1 - ARM_SHARE);

export interface Scenario {
  /** Tennis mixes its strokes at random, golf has a tempo, and badminton has unlabelled strokes. */
  sportId: SportId;
  swingCount: number;
  /** Earlier sessions of twelve swings without a fade. */
  earlierSessionCount: number;
  /** The linear loss of speed from the first swing to the last. */
  fadeRatio?: number;
  /** The loss of speed between the first half of the swings and the second. */
  stepRatio?: number;
  /** Makes every second set of three non-dominant, at the same speed. */
  hasBothSides?: boolean;
}

export function drawSession(
  {
    sportId,
    swingCount,
    fadeRatio = 0,
    stepRatio = 0,
    hasBothSides,
  }: Omit<Scenario, 'earlierSessionCount'>,
  { drawItem, drawNormal }: Random,
  dayIndex = 0,
) {
  return range(swingCount).map((swingIndex): SwingSummary & { handSpeedAtPeakKmh: number } => {
    const levelKmh = swingIndex < swingCount / 2 ? 100 : 100 * (1 - stepRatio);
    const meanKmh = levelKmh * (1 - (fadeRatio * swingIndex) / (swingCount - 1));
    const armKmh = meanKmh * ARM_SHARE * (1 + drawNormal(TERM_NOISE));
    const wristKmh = meanKmh * (1 - ARM_SHARE) * (1 + drawNormal(TERM_NOISE));
    const setIndex = Math.floor(swingIndex / 3);
    return {
      id: `${dayIndex}-${swingIndex}`,
      sessionId: String(dayIndex),
      playerId: 'first',
      sportId,
      startedAtMs: dayIndex * MS_PER_DAY + swingIndex,
      utcOffsetMinutes: 0,
      durationMs: 400,
      hasNote: false,
      maxSpeedKmh: armKmh + wristKmh,
      handSpeedAtPeakKmh: armKmh,
      strokeSide: sportId === 'tennis' ? drawItem(STROKE_SIDES) : null,
      tempo:
        sportId === 'golf'
          ? {
              backswingMs: 810 * (1 + drawNormal(TEMPO_NOISE)),
              downswingMs: 27_000 / (armKmh + wristKmh),
            }
          : undefined,
      set: hasBothSides
        ? { index: setIndex, kind: setIndex % 2 === 0 ? 'regular' : 'nonDominant' }
        : undefined,
    };
  });
}

export function drawInsights(scenario: Scenario, seed: number): Insight[] {
  const { sportId, earlierSessionCount } = scenario;
  const random = createRandom(seed);
  const earlierSwings = range(earlierSessionCount).flatMap((dayIndex) =>
    drawSession({ sportId, swingCount: 12 }, random, dayIndex),
  );
  const sessionSwings = drawSession(scenario, random, earlierSessionCount);
  const sampledSwings = sampleSpeedSourceSwings(sessionSwings);
  return findInsights({
    sessionSwings,
    sportSwings: [...earlierSwings, ...sessionSwings],
    speedSplits: sessionSwings.filter((swing) => sampledSwings.includes(swing)),
  });
}

/** Returns the fraction of the seeds from 0 to `seedCount` − 1 for which `predicate` holds. */
export function measureRate(seedCount: number, predicate: (seed: number) => boolean): number {
  return range(seedCount).filter(predicate).length / seedCount;
}
