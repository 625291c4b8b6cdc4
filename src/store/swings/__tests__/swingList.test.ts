import fc from 'fast-check';

import { buildSwingSummary } from '@dev/fixtures/builders';

import { completeLoad, upsertSummaries, type SwingList } from '../swingList';

const LOADING_LIST: SwingList = { loadStatus: 'loading', summaries: [], records: {} };

const summariesArbitrary = fc.array(
  fc.nat({ max: 20 }).map((startedAtMs) => buildSwingSummary({ startedAtMs })),
);

describe('swing list', () => {
  it('stays in ascending start time whatever the order of loading and adding', () => {
    fc.assert(
      fc.property(summariesArbitrary, summariesArbitrary, (loaded, added) => {
        const { summaries } = upsertSummaries(completeLoad(LOADING_LIST, loaded), added);

        expect(summaries).toEqual(
          [...loaded, ...added].sort((first, second) => first.startedAtMs - second.startedAtMs),
        );
      }),
      { seed: 1 },
    );
  });

  it('lists a swing once when it is both loaded and added during the load', () => {
    const summary = buildSwingSummary();

    const list = completeLoad(upsertSummaries(LOADING_LIST, [summary]), [{ ...summary }]);

    expect(list.summaries).toEqual([summary]);
  });
});
