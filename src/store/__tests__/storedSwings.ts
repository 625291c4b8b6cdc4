import { summarizeSwing, type SwingSummary } from '@/logic/models/swing';
import { unpackSwing } from '@/storage/formats/packing';
import { SWING_INDEX_KEY_PREFIX, SWING_KEY_PREFIX } from '@/storage/storageKeys';

import type { TestApp } from './testApp';

/** Parses the stored values without the app's repositories. */
function parseStoredData({ storage }: TestApp, keyPrefix: string) {
  return [...storage.values]
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, text]) => JSON.parse(text).data);
}

/** Ignores the order of the summaries and of their fields. Jest compares strings much faster. */
function serializeSummaries(summaries: readonly SwingSummary[]) {
  return summaries
    .map((summary) => Object.entries(summary).filter(([, value]) => value !== undefined))
    .map((entries) =>
      entries
        .map((entry) => JSON.stringify(entry))
        .sort()
        .join(),
    )
    .sort();
}

export function parseStoredSwings(app: TestApp) {
  return parseStoredData(app, SWING_KEY_PREFIX).map(unpackSwing);
}

function summarizeStoredSwings(app: TestApp) {
  return serializeSummaries(parseStoredData(app, SWING_KEY_PREFIX).map(summarizeSwing));
}

export function expectListToMatchStorage(app: TestApp) {
  expect(serializeSummaries(app.swingStore.getState().summaries)).toEqual(
    summarizeStoredSwings(app),
  );
}

export function expectIndexToMatchStorage(app: TestApp) {
  const storedIndex = parseStoredData(app, SWING_INDEX_KEY_PREFIX).flat();

  expect(serializeSummaries(storedIndex)).toEqual(summarizeStoredSwings(app));
}
