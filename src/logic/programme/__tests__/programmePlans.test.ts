import { pairs } from 'd3-array';

import { SPORT_IDS } from '@/logic/models/sport';

import { createProgrammePlans } from '../programmePlans';

describe.each(SPORT_IDS)('the %s programme', (sportId) => {
  const plans = createProgrammePlans(sportId);

  it('has six weeks of three workouts', () => {
    expect(plans).toHaveLength(18);
  });

  it('has a speed test at the start, in the middle and at the end', () => {
    const testNumbers = plans.flatMap(({ kind }, index) => (kind === 'speedTest' ? index + 1 : []));

    expect(testNumbers).toEqual([1, 9, 18]);
  });

  it('grows twice by one set, and never shrinks', () => {
    const setCounts = plans
      .filter(({ kind }) => kind === 'speedSets')
      .map(({ sets }) => sets.length);

    const steps = pairs(setCounts, (earlier, later) => later - earlier);

    expect(steps.filter((step) => step !== 0)).toEqual([1, 1]);
  });
});
