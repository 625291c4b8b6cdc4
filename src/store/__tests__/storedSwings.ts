import { sort } from 'd3-array';

import { summarizeSwing, type Swing, type SwingSummary } from '@/logic/models/swing';
import { SWING_INDEX_KEY_PREFIX, SWING_KEY_PREFIX } from '@/storage/storageKeys';

import type { TestApp } from './testApp';

/** Parses the stored values without the app's repositories. */
function parseStoredValues<Value>({ storage }: TestApp, keyPrefix: string): Value[] {
  return [...storage.values]
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, text]) => JSON.parse(text).data);
}

function sortById(summaries: readonly SwingSummary[]) {
  return sort(summaries, (summary) => summary.id);
}

export function parseStoredSwings(app: TestApp) {
  return parseStoredValues<Swing>(app, SWING_KEY_PREFIX);
}

function summarizeStoredSwings(app: TestApp) {
  return sortById(parseStoredSwings(app).map(summarizeSwing));
}

export function expectListToMatchStorage(app: TestApp) {
  expect(sortById(app.swingStore.getState().summaries)).toEqual(summarizeStoredSwings(app));
}

export function expectIndexToMatchStorage(app: TestApp) {
  const storedIndex = parseStoredValues<SwingSummary[]>(app, SWING_INDEX_KEY_PREFIX).flat();

  expect(sortById(storedIndex)).toEqual(summarizeStoredSwings(app));
}
