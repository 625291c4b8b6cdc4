import type { SwingSummary } from '@/logic/models/swing';
import { startTimeBisector } from '@/logic/stats/startTimeBisector';

function splitIntoAscendingRuns(summaries: readonly SwingSummary[]): SwingSummary[][] {
  const startIndexes = [0];
  for (let index = 1; index < summaries.length; index += 1) {
    if (summaries[index].startedAtMs < summaries[index - 1].startedAtMs) startIndexes.push(index);
  }
  return startIndexes.map((startIndex, runIndex) =>
    summaries.slice(startIndex, startIndexes[runIndex + 1]),
  );
}

/** Copies alternating segments of two ascending lists. On equal start times, `first` goes first. */
function mergeTwoRuns(first: SwingSummary[], second: SwingSummary[]): SwingSummary[] {
  const segments: SwingSummary[][] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (secondIndex < second.length) {
    const firstEndIndex = startTimeBisector.right(first, second[secondIndex].startedAtMs);
    const secondEndIndex = startTimeBisector.left(
      second,
      first[firstEndIndex]?.startedAtMs ?? Infinity,
    );
    segments.push(
      first.slice(firstIndex, firstEndIndex),
      second.slice(secondIndex, secondEndIndex),
    );
    firstIndex = firstEndIndex;
    secondIndex = secondEndIndex;
  }
  return [...segments, first.slice(firstIndex)].flat();
}

function mergeRuns(runs: readonly SwingSummary[][]): SwingSummary[] {
  if (runs.length === 1) return runs[0];
  const middleIndex = Math.floor(runs.length / 2);
  return mergeTwoRuns(mergeRuns(runs.slice(0, middleIndex)), mergeRuns(runs.slice(middleIndex)));
}

/**
 * A stable natural merge sort by `startedAtMs`. The index and a backup consist of a few ascending
 * runs, which `Array.prototype.sort` on Hermes does not detect.
 */
export function sortSummaries(summaries: readonly SwingSummary[]): SwingSummary[] {
  return mergeRuns(splitIntoAscendingRuns(summaries));
}
