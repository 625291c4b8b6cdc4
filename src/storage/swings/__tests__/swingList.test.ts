import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { SPORT_IDS } from '@/logic/models/sport';
import { findRecords } from '@/logic/stats/records';
import { buildSwingSummary } from '@dev/fixtures/builders';

import { createSwingList, upsertSummaries } from '../swingList';

const summariesArbitrary = fc.array(
  fc
    .record({
      startedAtMs: fc.nat({ max: 20 }),
      maxSpeedKmh: fc.nat({ max: 3 }),
      sportId: fc.constantFrom(...SPORT_IDS),
    })
    .map(buildSwingSummary),
);

describe('swing list', () => {
  it('stays in ascending start time whatever the order of adding', () => {
    fc.assert(
      fc.property(summariesArbitrary, summariesArbitrary, (loaded, added) => {
        const { summaries } = upsertSummaries(
          createSwingList(sortBy(loaded, 'startedAtMs'), 'ready'),
          added,
        );

        expect(summaries).toEqual(
          [...loaded, ...added].sort((first, second) => first.startedAtMs - second.startedAtMs),
        );
      }),
      { seed: 1 },
    );
  });

  it('has the records of the whole list after adding', () => {
    fc.assert(
      fc.property(summariesArbitrary, summariesArbitrary, (loaded, added) => {
        const { summaries, records } = upsertSummaries(
          createSwingList(sortBy(loaded, 'startedAtMs'), 'ready'),
          added,
        );

        expect(new Set(records)).toEqual(new Set(Object.values(findRecords(summaries))));
      }),
      { seed: 1 },
    );
  });

  it('updates a record whose swing is edited', () => {
    const summary = buildSwingSummary();
    const editedSummary = { ...summary, hasNote: true };

    const { records } = upsertSummaries(createSwingList([summary], 'ready'), [editedSummary]);

    expect(records).toEqual([editedSummary]);
  });

  it('lists a swing once when it is both loaded and added during the load', () => {
    const summary = buildSwingSummary();

    const list = upsertSummaries(createSwingList([summary], 'ready'), [{ ...summary }]);

    expect(list.summaries).toEqual([summary]);
  });
});
