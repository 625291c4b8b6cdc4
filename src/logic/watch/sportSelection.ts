import type { SportId } from '../models/sport';

/** A last-writer-wins register that the phone and the watch repeat to each other. */
export interface SportSelection {
  sportId: SportId;
  /** On the phone's clock. 0 if the time of the selection is unknown. */
  selectedAtMs: number;
}

/** Returns a selection that supersedes `previous` even if `nowMs` is behind its timestamp. */
export function createNextSelection(
  previous: SportSelection,
  sportId: SportId,
  nowMs: number,
): SportSelection {
  return { sportId, selectedAtMs: Math.max(nowMs, previous.selectedAtMs + 1) };
}

/** Returns the later selection. The phone wins a tie, so both ends reach the same result. */
export function mergeSelections(selections: {
  phone: SportSelection;
  watch: SportSelection;
}): SportSelection {
  const { phone, watch } = selections;
  return watch.selectedAtMs > phone.selectedAtMs ? watch : phone;
}
