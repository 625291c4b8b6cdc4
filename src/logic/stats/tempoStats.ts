import { deviation, mean } from 'd3-array';

import { isRegularSwing, type SwingSummary, type SwingTempo } from '../models/swing';

/** The durations are means. */
export interface TempoStats extends SwingTempo {
  averageRatio: number;
  /** The sample standard deviation of the ratios. Undefined for a single swing. */
  ratioSpread: number | undefined;
}

export function getTempoRatio({ backswingMs, downswingMs }: SwingTempo): number {
  return backswingMs / downswingMs;
}

/** Covers the regular swings that have a tempo. Returns null if there is none. */
export function computeTempoStats(swings: readonly SwingSummary[]): TempoStats | null {
  const tempos = swings.filter(isRegularSwing).flatMap(({ tempo }) => tempo ?? []);
  if (tempos.length === 0) return null;

  return {
    backswingMs: mean(tempos, ({ backswingMs }) => backswingMs) ?? 0,
    downswingMs: mean(tempos, ({ downswingMs }) => downswingMs) ?? 0,
    averageRatio: mean(tempos, getTempoRatio) ?? 0,
    ratioSpread: deviation(tempos, getTempoRatio),
  };
}
