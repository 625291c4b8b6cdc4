import { sort } from 'd3-array';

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

function sortById(summaries: readonly SwingSummary[]) {
  return sort(summaries, (summary) => summary.id);
}

export function parseStoredSwings(app: TestApp) {
  return parseStoredData(app, SWING_KEY_PREFIX).map(unpackSwing);
}

function summarizeStoredSwings(app: TestApp) {
  return sortById(parseStoredData(app, SWING_KEY_PREFIX).map(summarizeSwing));
}

export function expectListToMatchStorage(app: TestApp) {
  expect(sortById(app.swingStore.getState().summaries)).toEqual(summarizeStoredSwings(app));
}

export function expectIndexToMatchStorage(app: TestApp) {
  const storedIndex = parseStoredData(app, SWING_INDEX_KEY_PREFIX).flat();

  expect(sortById(storedIndex)).toEqual(summarizeStoredSwings(app));
}
