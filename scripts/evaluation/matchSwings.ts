import type { DetectedSwing } from '@/logic/motion/types';

const MATCH_TOLERANCE_MS = 100;

type SwingSpan = Pick<DetectedSwing, 'startMs' | 'durationMs'>;

export interface SwingMatching<Swing> {
  matches: { swing: Swing; labelIndex: number }[];
  falseSwings: Swing[];
}

function containsTime({ startMs, durationMs }: SwingSpan, timeMs: number): boolean {
  return (
    timeMs >= startMs - MATCH_TOLERANCE_MS && timeMs <= startMs + durationMs + MATCH_TOLERANCE_MS
  );
}

/** Pairs swings with labels one to one. An unmatched swing at an ambiguous time is ignored. */
export function matchSwings<Swing extends SwingSpan>(
  swings: readonly Swing[],
  labelTimesMs: readonly number[],
  ambiguousTimesMs: readonly number[] = [],
): SwingMatching<Swing> {
  const matching: SwingMatching<Swing> = { matches: [], falseSwings: [] };
  const matchedIndexes = new Set<number>();
  for (const swing of swings) {
    const labelIndex = labelTimesMs.findIndex(
      (timeMs, index) => !matchedIndexes.has(index) && containsTime(swing, timeMs),
    );
    if (labelIndex !== -1) {
      matchedIndexes.add(labelIndex);
      matching.matches.push({ swing, labelIndex });
    } else if (!ambiguousTimesMs.some((timeMs) => containsTime(swing, timeMs))) {
      matching.falseSwings.push(swing);
    }
  }
  return matching;
}
