import type { StrokeSide } from '../models/swing';

/** A difference in one session that is beyond the swing-to-swing noise. A ratio of 0.1 is 10 %. */
export type Insight =
  | {
      kind: 'fade';
      dropRatio: number;
      swingCount: number;
      /** True if the swings may be of different strokes that nobody has labelled. */
      hasUnknownStrokes: boolean;
    }
  | { kind: 'slowStart'; deficitRatio: number; swingCount: number }
  | { kind: 'gap'; slowerGroup: StrokeSide | 'usualSide' | 'otherSide'; deficitRatio: number }
  | {
      kind: 'speedSource';
      source: 'arm' | 'wrist';
      /** The mean term of `source` in the fastest and in the slowest third of the swings. */
      fastestKmh: number;
      slowestKmh: number;
    }
  | { kind: 'consistency'; spreadRatio: number; usualSpreadRatio: number }
  | { kind: 'tempo'; tempoRatio: number; usualTempoRatio: number };
