// The rules that compare a session's regular swings with those of the player's earlier sessions.
import type { Insight } from './insight';
import {
  fitSlope,
  getSlopeZScore,
  getVarianceZScore,
  MIN_Z_SCORE,
  type NoiseEstimate,
  type Observation,
} from './significance';
import { estimateSpeedNoise, MIN_SWING_COUNT } from './speedNoise';
import type { SwingSummary } from '../models/swing';
import { computeTempoStats, getTempoRatio } from '../stats/tempoStats';

/** Half a percentage point, so that the two displayed figures clearly differ. */
const MIN_SPREAD_DIFFERENCE = 0.005;

/** A speed test has five swings. */
const MIN_TEMPO_COUNT = 5;
const MIN_USUAL_TEMPO_COUNT = 20;

/** From 3.0 : 1 to 2.7 : 1. */
const MIN_TEMPO_DIFFERENCE = 0.3;

export function findConsistencyChange(
  swings: readonly SwingSummary[],
  usualNoise: NoiseEstimate | null,
): Insight | null {
  if (!usualNoise || swings.length < MIN_SWING_COUNT) return null;
  const noise = estimateSpeedNoise(swings);
  if (!noise || Math.abs(getVarianceZScore(noise, usualNoise)) < MIN_Z_SCORE) return null;

  const spreadRatio = Math.sqrt(noise.variance);
  const usualSpreadRatio = Math.sqrt(usualNoise.variance);
  if (Math.abs(spreadRatio - usualSpreadRatio) < MIN_SPREAD_DIFFERENCE) return null;
  return { kind: 'consistency', spreadRatio, usualSpreadRatio };
}

function observeTempos(swings: readonly SwingSummary[], x: number): Observation[] {
  return swings.flatMap(({ tempo }) => (tempo ? { x, y: Math.log(getTempoRatio(tempo)) } : []));
}

export function findTempoChange(
  swings: readonly SwingSummary[],
  earlierSwings: readonly SwingSummary[],
): Insight | null {
  const observations = observeTempos(swings, 1);
  const usualObservations = observeTempos(earlierSwings, 0);
  if (observations.length < MIN_TEMPO_COUNT) return null;
  if (usualObservations.length < MIN_USUAL_TEMPO_COUNT) return null;
  const fit = fitSlope([[...usualObservations, ...observations]]);
  if (!fit || Math.abs(getSlopeZScore(fit)) < MIN_Z_SCORE) return null;

  const tempoRatio = computeTempoStats(swings)?.averageRatio ?? 0;
  const usualTempoRatio = computeTempoStats(earlierSwings)?.averageRatio ?? 0;
  if (Math.abs(tempoRatio - usualTempoRatio) < MIN_TEMPO_DIFFERENCE) return null;
  return { kind: 'tempo', tempoRatio, usualTempoRatio };
}
