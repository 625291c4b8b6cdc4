import { range } from 'd3-array';

import { buildSession, buildSwing, MAX_SWING_SAMPLE_COUNT } from '@dev/fixtures/builders';

import { buildBatch } from '../batching';

function buildEntry(sampleCount: number) {
  const samples = range(sampleCount).map(() => ({
    tMs: 2500,
    accelMs2: 1000 / 7,
    speedKmh: 800 / 7,
  }));
  const swing = buildSwing({ samples });
  return { id: swing.id, session: buildSession(), swing };
}

it('takes every entry of a short queue', () => {
  const entries = [buildEntry(20), buildEntry(20)];

  expect(buildBatch(entries)).toMatchObject({
    entries: entries.map(({ id }) => ({ id })),
    hasMoreEntries: false,
  });
});

it('fits a swing with the maximum number of unrounded samples', () => {
  expect(buildBatch([buildEntry(MAX_SWING_SAMPLE_COUNT)]).entries).toHaveLength(1);
});

it('ends at the first entry that does not fit, even if a later one would', () => {
  const entries = [buildEntry(400), buildEntry(400), buildEntry(1)];

  expect(buildBatch(entries)).toMatchObject({
    entries: [{ id: entries[0].id }],
    hasMoreEntries: true,
  });
});
